import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { COLOR_TRANSITION_MS } from '#styles/motion.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { Touchable } from './touchable.js'

const THUMB_TRAVEL = 18

export function Switch ({ label, value, onChange, disabled }) {
  const styles = useStyles(createStyles)
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: COLOR_TRANSITION_MS }) }]
  }))
  return (
    <Touchable
      role='switch'
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
      </View>
    </Touchable>
  )
}

const createStyles = ({ colors }) => ({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { width: 44, height: 26, padding: 2, borderWidth: 1, borderColor: colors.textSecondary },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onAccent }
})
