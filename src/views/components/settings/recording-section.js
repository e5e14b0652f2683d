import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectCurrentLatency } from '#core/calibration/selectors.js'
import { refreshRoute } from '#core/recording/input-thunks.js'
import { selectRecoveredTakes } from '#core/recording/selectors.js'
import { Button } from '#views/components/common/button.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { CountInRow } from './count-in-row.js'
import { DownloadsRow } from './downloads-row.js'

export function RecordingSection () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const latencyMs = useSelector((state) => selectCurrentLatency(state)?.latencyMs)
  const recoveredTakeCount = useSelector((state) => selectRecoveredTakes(state).length)

  useEffect(() => {
    dispatch(refreshRoute())
  }, [dispatch])

  return (
    <FramedSection title={t('settings.recording')}>
      <ListRow
        title={t('settings.inputDelay')}
        value={latencyMs === undefined ? undefined : t('settings.milliseconds', { value: Math.round(latencyMs) })}
        action={(
          <Button variant='secondary' size='compact' label={t('settings.calibrate')} onPress={() => navigate('/settings/calibration')} />
        )}
      />
      <CountInRow />
      <ListRow title={t('settings.microphoneTest')} onPress={() => navigate('/settings/microphone-test')} />
      <ListRow
        title={t('settings.recoveredRecordings')}
        value={recoveredTakeCount > 0 ? String(recoveredTakeCount) : undefined}
        valueColor='accent'
        onPress={() => navigate('/settings/recovered-recordings')}
      />
      <DownloadsRow />
    </FramedSection>
  )
}
