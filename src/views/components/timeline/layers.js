import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useRenderWindow, useViewport } from './timeline-context.js'

// Any scale would do. One near the middle of the zoom range keeps both factors well within float precision.
const REFERENCE_PIXELS_PER_MS = 0.01

/**
 * Scrolls and zooms children that are laid out at `timeMs * renderWindow.pixelsPerMs`.
 * The outer transform reads only shared values and the inner one only React state,
 * so their product is right on every frame, whichever thread updates first.
 */
export function TimeLayer ({ children }) {
  const { scrollMs, pixelsPerMs } = useViewport()
  const renderWindow = useRenderWindow()
  const viewportStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollMs.value * pixelsPerMs.value }, { scaleX: pixelsPerMs.value / REFERENCE_PIXELS_PER_MS }]
  }))
  const layoutStyle = { transform: [{ scaleX: REFERENCE_PIXELS_PER_MS / renderWindow.pixelsPerMs }] }
  return (
    <Animated.View style={[styles.layer, styles.drawing, viewportStyle]}>
      <View style={[styles.layer, layoutStyle]}>{children}</View>
    </Animated.View>
  )
}

/** Scrolls children that are laid out at `rowIndex * frame.rowHeight`. */
export function RowLayer ({ children }) {
  const { scrollY } = useViewport()
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollY.value }] }))
  return <Animated.View pointerEvents='box-none' style={[styles.layer, scrollStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
  drawing: { pointerEvents: 'none' }
})
