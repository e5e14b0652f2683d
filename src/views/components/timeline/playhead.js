import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { clamp } from '#core/studio/clamp.js'
import { selectIsTransportLocked } from '#core/studio/transport-selectors.js'
import { usePlayheadMs } from '#views/hooks/use-engine-status.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { useFrame, useViewport } from './timeline-context.js'
import { scrollTimeTo } from './viewport-motion.js'

const HEAD_WIDTH = 14
const HEAD_HEIGHT = 9
const LINE_WIDTH = 2
const FOLLOW_MARGIN_RATIO = 0.1
// Playback never advances this far in one frame, so a larger step is a seek.
const MIN_SEEK_DISTANCE_MS = 500

/** Turns the page when the playhead runs out of view or is moved out of it. It lets someone who scrolled away stay there. */
function usePlayheadFollow (playheadMs) {
  const viewport = useViewport()
  const frame = useFrame()
  useAnimatedReaction(() => playheadMs.value, (currentMs, previousMs) => {
    if (previousMs === null || currentMs === previousMs || viewport.draft.value !== null) return
    const visibleMs = frame.width / viewport.pixelsPerMs.value
    const startMs = viewport.scrollMs.value
    const endMs = startMs + visibleMs
    if (currentMs >= startMs && currentMs <= endMs) return
    if (currentMs < frame.bounds.startMs || currentMs > frame.bounds.endMs) return
    const wasVisible = previousMs >= startMs && previousMs <= endMs
    const isSeek = Math.abs(currentMs - previousMs) > MIN_SEEK_DISTANCE_MS
    if (wasVisible || isSeek) scrollTimeTo(viewport, frame, currentMs - visibleMs * FOLLOW_MARGIN_RATIO)
  }, [frame])
}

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
  playhead: { position: 'absolute', top: 0, bottom: 0, left: -HEAD_WIDTH / 2, width: HEAD_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  head: { position: 'absolute' },
  line: { flex: 1, width: LINE_WIDTH }
})
