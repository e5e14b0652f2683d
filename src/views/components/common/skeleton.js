import { useEffect } from 'react'
import Animated, { cancelAnimation, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

import { useTheme } from '#views/hooks/use-theme.js'

const PULSE_DURATION_MS = 800
const PULSE_MIN_OPACITY = 0.35

export function Skeleton ({ width = '100%', height = 14, style }) {
  const { colors } = useTheme()
  const opacity = useSharedValue(0.8)

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true))
    return () => cancelAnimation(opacity)
  }, [opacity])

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View aria-hidden style={[{ width, height, backgroundColor: colors.border }, style, pulseStyle]} />
}
