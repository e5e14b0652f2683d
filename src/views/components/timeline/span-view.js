import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { getHandleOffset } from '#core/studio/hit-testing.js'
import { useStyles } from '#views/hooks/use-theme.js'

const HANDLE_WIDTH = 8
const EDGE_WIDTH = HANDLE_WIDTH + getHandleOffset(0)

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

/** Marks both edges of the SpanView at `box` as draggable. The handles of a short span stand off from it on stems. */
export function SpanHandles ({ box, height }) {
  const styles = useStyles(createStyles)
  const startStemStyle = useAnimatedStyle(() => ({ width: box.value.handleOffset }))
  const endStemStyle = useAnimatedStyle(() => ({ width: box.value.handleOffset }))
  return (
    <>
      <View style={[styles.edge, styles.startEdge]}>
        <Animated.View style={[styles.stem, startStemStyle]} />
        <View style={[styles.handle, { height }]} />
      </View>
      <View style={[styles.edge, styles.endEdge]}>
        <Animated.View style={[styles.stem, endStemStyle]} />
        <View style={[styles.handle, { height }]} />
      </View>
    </>
  )
}

const staticStyles = StyleSheet.create({
  span: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' }
})

const createStyles = ({ colors }) => ({
  edge: { position: 'absolute', top: 0, bottom: 0, width: EDGE_WIDTH, alignItems: 'center' },
  startEdge: { left: 1 - EDGE_WIDTH, flexDirection: 'row-reverse' },
  endEdge: { right: 1 - EDGE_WIDTH, flexDirection: 'row' },
  stem: { height: 2, backgroundColor: colors.text },
  handle: { width: HANDLE_WIDTH, backgroundColor: colors.text }
})
