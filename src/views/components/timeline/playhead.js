import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'
import { clamp } from '@roomtone/domain/clamp.js'

import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { usePlayheadMs } from '#views/hooks/use-engine-status.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { useFrame, useViewport } from './timeline-context.js'
import { usePlayheadFollow } from './use-playhead-follow.js'

const HEAD_WIDTH = 14
const HEAD_HEIGHT = 9
const LINE_WIDTH = 2

export function Playhead () {
  const { colors } = useTheme()
  const { scrollMs, pixelsPerMs, draft } = useViewport()
  const { width } = useFrame()
  const playheadMs = usePlayheadMs()
  const color = useSelector(selectIsTransportLocked) ? colors.accent : colors.text
  usePlayheadFollow(playheadMs)

  const positionStyle = useAnimatedStyle(() => {
    const timeMs = draft.value?.kind === 'playhead' ? draft.value.startMs : playheadMs.value
    const offset = (timeMs - scrollMs.value) * pixelsPerMs.value
    return { opacity: offset > -1 && offset <= width ? 1 : 0, transform: [{ translateX: clamp(offset, 0, width) }] }
  })

  return (
    <Animated.View aria-hidden testID='playhead' style={[styles.playhead, positionStyle]}>
      <Svg width={HEAD_WIDTH} height={HEAD_HEIGHT} style={styles.head}>
        <Path d={`M0 0h${HEAD_WIDTH}L${HEAD_WIDTH / 2} ${HEAD_HEIGHT}z`} fill={color} />
      </Svg>
      <View style={[styles.line, { backgroundColor: color }]} />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -HEAD_WIDTH / 2,
    width: HEAD_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none'
  },
  head: { position: 'absolute' },
  line: { flex: 1, width: LINE_WIDTH }
})
