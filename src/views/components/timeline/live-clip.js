import { View } from 'react-native'
import { clamp } from '@roomtone/domain/clamp.js'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { usePlayheadMs } from '#views/hooks/use-engine-status.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { ClipBackground, ClipTitle, StickyLabel, clipStyles } from './clip-parts.js'
import { Tiles, WaveformTile } from './clip-tiles.js'
import { useRenderWindow } from './timeline-context.js'

/** A take in progress, which grows from `startMs` to the playhead. `children` are positioned from `startMs`. */
export function GrowingClip ({ startMs, title, color, children }) {
  const { pixelsPerMs, startMs: windowStartMs, endMs: windowEndMs } = useRenderWindow()
  const playheadMs = usePlayheadMs()
  const visibleStartMs = clamp(startMs, windowStartMs, windowEndMs)
  const widthStyle = useAnimatedStyle(() => ({
    width: (clamp(playheadMs.value, visibleStartMs, windowEndMs) - visibleStartMs) * pixelsPerMs
  }))

  return (
    <Animated.View testID='live-clip' style={[clipStyles.box, { left: visibleStartMs * pixelsPerMs }, widthStyle]}>
      <ClipBackground color={color} />
      <View style={[clipStyles.origin, { left: (startMs - visibleStartMs) * pixelsPerMs }]}>
        <View style={clipStyles.content}>{children}</View>
        <StickyLabel startMs={startMs}>
          <ClipTitle title={title} icon='record' />
        </StickyLabel>
      </View>
    </Animated.View>
  )
}

/** An audio take in progress. `peaks` are amplitudes from `startMs` on. */
export function LiveClip ({ startMs, title, color, peaks, peaksPerSecond }) {
  const { colors } = useTheme()
  const { pixelsPerMs, startMs: windowStartMs, endMs: windowEndMs } = useRenderWindow()
  const clipColor = color ?? colors.accent
  const source = { peaks, peakDurationMs: 1000 / peaksPerSecond }
  const startX = Math.max(0, windowStartMs - startMs) * pixelsPerMs
  const endX = Math.min(windowEndMs - startMs, peaks.length * source.peakDurationMs) * pixelsPerMs
  return (
    <GrowingClip startMs={startMs} title={title} color={clipColor}>
      <Tiles Tile={WaveformTile} source={source} startX={startX} endX={endX} pixelsPerMs={pixelsPerMs} color={clipColor} />
    </GrowingClip>
  )
}
