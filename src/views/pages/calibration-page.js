import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { PROBE_COUNT } from '#core/calibration/evaluate-probes.js'
import { selectCurrentLatency } from '#core/calibration/selectors.js'
import { selectCalibrationRun } from '#core/calibration/slice.js'
import { calibrateLatency, endCalibration, resetLatency } from '#core/calibration/thunks.js'
import { refreshRoute } from '#core/recording/input-thunks.js'
import { Banner } from '#views/components/common/banner.js'
import { Button } from '#views/components/common/button.js'
import { ProgressBar } from '#views/components/common/progress-bar.js'
import { Text } from '#views/components/common/text.js'
import { LatencyCard } from '#views/components/recording/latency-card.js'
import { MicrophoneDialog } from '#views/components/recording/microphone-dialog.js'
import { DetailLayout } from '#views/layouts/detail-layout.js'

export function CalibrationPage () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { status, probeCount, failure } = useSelector(selectCalibrationRun)
  const isCalibrated = useSelector(selectCurrentLatency)?.isCalibrated
  const isMeasuring = status === 'measuring'

  useEffect(() => {
    dispatch(refreshRoute())
    return () => { dispatch(endCalibration()) }
  }, [dispatch])

  const footer = (
    <>
      {isMeasuring && <ProgressBar ratio={probeCount / PROBE_COUNT} label={t('calibration.measuring')} />}
      {status === 'succeeded' && <Banner tone='success' message={t('calibration.succeeded')} />}
      {failure && <Banner tone='error' message={t(`calibration.failures.${failure}`)} />}
      <Button
        label={t(isMeasuring ? 'calibration.measuring' : 'calibration.start')}
        isLoading={isMeasuring}
        onPress={() => dispatch(calibrateLatency())}
      />
    </>
  )

  return (
    <DetailLayout title={t('calibration.title')} footer={footer}>
      <Text variant='body' color='textSecondary'>{t('calibration.introduction')}</Text>
      <LatencyCard isLocked={isMeasuring} />
      <Text variant='bodySmall' color='textSecondary'>{t('calibration.instructions')}</Text>
      {isCalibrated && (
        <Button variant='secondary' label={t('calibration.reset')} disabled={isMeasuring} onPress={() => dispatch(resetLatency())} />
      )}
      <MicrophoneDialog />
    </DetailLayout>
  )
}
