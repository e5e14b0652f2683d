import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useStyles } from '#views/hooks/use-theme.js'

const HANDLE_WIDTH = 8

/** A view at the shared `box` of `useSpanBox`, across its parent's height unless `style` sets one. */
export function SpanView ({ box, style, ...props }) {
  const boxStyle = useAnimatedStyle(() => ({ width: box.value.width, transform: [{ translateX: box.value.left }] }))
  return <Animated.View style={[staticStyles.span, style, boxStyle]} {...props} />
}

/** A SpanView that also follows its row. */
export function RowSpanView ({ box, style, ...props }) {
  const boxStyle = useAnimatedStyle(() => ({
    width: box.value.width,
    transform: [{ translateX: box.value.left }, { translateY: box.value.top }]
  }))
  return <Animated.View style={[staticStyles.span, style, boxStyle]} {...props} />
}

/** Marks both edges of the parent as draggable. */
export function SpanHandles ({ height }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.handles}>
      <View style={[styles.handle, { height }]} />
      <View style={[styles.handle, { height }]} />
    </View>
  )
}

const staticStyles = StyleSheet.create({
  span: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' }
})

const createStyles = ({ colors }) => ({
  handles: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 1 - HANDLE_WIDTH,
    right: 1 - HANDLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  handle: { width: HANDLE_WIDTH, backgroundColor: colors.text }
})
