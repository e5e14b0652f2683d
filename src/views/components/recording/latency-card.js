import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCurrentLatency } from '#core/calibration/selectors.js'
import { adjustLatency, MAX_LATENCY_MS } from '#core/calibration/thunks.js'
import { selectRoute } from '#core/recording/selectors.js'
import { spacing } from '#styles/spacing.js'
import { FramedSection } from '#views/components/common/framed-section.js'
import { ListRow } from '#views/components/common/list-row.js'
import { LoadingRegion } from '#views/components/common/loading-region.js'
import { Skeleton } from '#views/components/common/skeleton.js'
import { StatusText } from '#views/components/common/status-text.js'
import { Stepper } from '#views/components/common/stepper.js'
import { Text } from '#views/components/common/text.js'

import { getPortName } from './port-names.js'

export function LatencyCard ({ isLocked }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const route = useSelector(selectRoute)
  const latency = useSelector(selectCurrentLatency)
  if (!latency) return <LoadingRegion><Skeleton height={170} /></LoadingRegion>
  return (
    <FramedSection title={t('calibration.delay')}>
      <Stepper
        label={t('calibration.delay')}
        canDecrease={!isLocked && latency.latencyMs > 0}
        canIncrease={!isLocked && latency.latencyMs < MAX_LATENCY_MS}
        onDecrease={() => dispatch(adjustLatency(-1))}
        onIncrease={() => dispatch(adjustLatency(1))}
        style={styles.stepper}
      >
        <StatusText variant='display'>{t('calibration.value', { latencyMs: latency.latencyMs })}</StatusText>
        <Text variant='caption' color={latency.isCalibrated ? 'success' : 'textSecondary'} style={styles.source}>
          {t(latency.isCalibrated ? 'calibration.calibrated' : 'calibration.reported')}
        </Text>
      </Stepper>
      <ListRow title={t('calibration.output')} value={getPortName(route.output, t)} />
      {route.input && <ListRow title={t('recording.input.title')} value={getPortName(route.input, t)} />}
    </FramedSection>
  )
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: spacing.lg },
  source: { textAlign: 'center' }
})
