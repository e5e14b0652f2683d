import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCurrentLatency } from '#core/calibration/selectors.js'
import { requestMonitoring } from '#core/recording/input-thunks.js'
import { selectIsMonitoring } from '#core/recording/selectors.js'
import { selectArmedEffects } from '#core/recording/track-selectors.js'
import { spacing } from '#styles/spacing.js'
import { LevelMeter } from '#views/components/common/level-meter.js'
import { SwitchRow } from '#views/components/common/switch-row.js'
import { useInputLevel } from '#views/hooks/use-engine-status.js'

import { InputHeader } from './input-header.js'
import { RecordChips } from './record-chips.js'
import { RecordingWarning } from './recording-warning.js'

export function SoloControls () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const level = useInputLevel()
  const isMonitoring = useSelector(selectIsMonitoring)
  const latencyMs = useSelector(selectCurrentLatency)?.latencyMs
  const hasEffects = useSelector(selectArmedEffects).length > 0
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <InputHeader level={level} />
      <LevelMeter level={level} />
      <RecordingWarning />
      <SwitchRow
        icon='headphones'
        title={t('recording.monitoring.title')}
        description={t(hasEffects ? 'recording.monitoring.withEffects' : 'recording.monitoring.withoutEffects', { latencyMs })}
        value={isMonitoring}
        onChange={(value) => dispatch(requestMonitoring(value))}
        style={styles.monitoring}
      />
      <RecordChips />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  monitoring: { marginTop: spacing.sm }
})
