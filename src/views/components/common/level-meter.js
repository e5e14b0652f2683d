import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { clamp } from '@roomtone/domain/clamp.js'
import { convertGainToDb } from '@roomtone/domain/decibels.js'
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const FLOOR_DB = -60
const SEGMENT_GAP = 2
const ZONES = [
  { role: 'success', startDb: FLOOR_DB, endDb: -18 },
  { role: 'warning', startDb: -18, endDb: -4 },
  { role: 'accent', startDb: -4, endDb: 0 }
]

function countSegments (decibels, segmentCount) {
  'worklet'
  return Math.round(clamp(1 - decibels / FLOOR_DB, 0, 1) * segmentCount)
}

function Segments ({ zones, isVertical, length, thickness, pitch, segmentCount }) {
  const formatPoint = (decibels) => {
    const distance = countSegments(decibels, segmentCount) * pitch
    return isVertical ? `${thickness / 2} ${length - distance}` : `${distance} ${thickness / 2}`
  }
  return (
    <Svg width={isVertical ? thickness : length} height={isVertical ? length : thickness}>
      {zones.map(({ color, startDb, endDb }) => (
        <Path
          key={startDb}
          d={`M${formatPoint(startDb)}L${formatPoint(endDb)}`}
          stroke={color}
          strokeWidth={thickness}
          strokeDasharray={[pitch - SEGMENT_GAP, SEGMENT_GAP]}
        />
      ))}
    </Svg>
  )
}

/** A segmented meter that fills its parent's length. `level` is a shared value that holds a linear peak. Decorative. */
export function LevelMeter ({ level, orientation = 'horizontal', thickness = 22, segmentLength = 6, style }) {
  const { colors } = useTheme()
  const [length, setLength] = useState(0)
  const isVertical = orientation === 'vertical'
  const segmentCount = Math.max(1, Math.floor(length / (segmentLength + SEGMENT_GAP)))
  const pitch = length / segmentCount

  // The lit layer slides out of a clipping view while its content slides back, so a frame changes two transforms only.
  const unlitLength = useDerivedValue(() => length - countSegments(convertGainToDb(level.value), segmentCount) * pitch)
  const clipStyle = useAnimatedStyle(() => ({
    transform: [isVertical ? { translateY: unlitLength.value } : { translateX: -unlitLength.value }]
  }))
  const litStyle = useAnimatedStyle(() => ({
    transform: [isVertical ? { translateY: -unlitLength.value } : { translateX: unlitLength.value }]
  }))

  const geometry = { isVertical, length, thickness, pitch, segmentCount }
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) => setLength(isVertical ? layout.height : layout.width)}
      style={[styles.meter, isVertical ? { width: thickness } : { height: thickness }, style]}
    >
      {length > 0 && (
        <View style={styles.layer}>
          <Segments zones={[{ color: colors.border, startDb: FLOOR_DB, endDb: 0 }]} {...geometry} />
          <Animated.View style={[styles.layer, clipStyle]}>
            <Animated.View style={litStyle}>
              <Segments zones={ZONES.map((zone) => ({ ...zone, color: colors[zone.role] }))} {...geometry} />
            </Animated.View>
          </Animated.View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch' },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' }
})
