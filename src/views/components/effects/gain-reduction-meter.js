import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'

import { spacing } from '#styles/spacing.js'
import { LiveText } from '#views/components/common/live-text.js'
import { Text } from '#views/components/common/text.js'
import { useEffectMeters } from '#views/hooks/use-engine-status.js'
import { useStyles } from '#views/hooks/use-theme.js'

const FULL_SCALE_DB = 24
const MIN_SHOWN_DB = 0.05

/** A bar that grows from the right as the effect turns the sound down. */
export function GainReductionMeter ({ effectId }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const meters = useEffectMeters(effectId)
  const unitText = t('effects.units.db', { value: '' })
  const reductionDb = useDerivedValue(() => meters.value[0] ?? 0)
  const text = useDerivedValue(() => `${reductionDb.value < MIN_SHOWN_DB ? '' : '−'}${Math.abs(reductionDb.value).toFixed(1)}${unitText}`)
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: Math.min(reductionDb.value / FULL_SCALE_DB, 1) }] }))

  return (
    <View style={styles.row}>
      <Text variant='label' color='textSecondary'>{t('effects.gainReduction')}</Text>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
      <LiveText text={text} label={t('effects.gainReductionLabel')} variant='caption' style={styles.value} />
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 24 },
  track: { flex: 1, height: 10, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceSunken },
  bar: { flex: 1, transformOrigin: 'right', backgroundColor: colors.warning },
  value: { width: 70, textAlign: 'right' }
})
