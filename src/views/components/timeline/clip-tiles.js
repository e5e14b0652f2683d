import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { BAR_PITCH, listTiles } from '#core/studio/viewport.js'
import { getBarAmplitudes } from '#core/studio/waveform-bars.js'
import { withOpacity } from '#styles/opacity.js'
import { Waveform } from '#views/components/common/waveform.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { CLIP_CONTENT_HEIGHT } from './dimensions.js'

const PADDING = 4
const DRAWING_HEIGHT = CLIP_CONTENT_HEIGHT - 2 * PADDING
const NOTE_THICKNESS = 3
const NOTE_GAP = 1.5
const MIN_PITCH_SPAN = 8

/** Draws `[startX, endX]` as a row of `Tile`s. Only the tiles whose extent changes are drawn again. */
export function Tiles ({ Tile, startX, endX, originX = 0, ...tileProps }) {
  return listTiles(startX - originX, endX - originX).map(({ index, left, width }) => (
    <View key={index} style={[styles.tile, { left: originX + left, width }]}>
      <Tile left={left} width={width} {...tileProps} />
    </View>
  ))
}

export const WaveformTile = memo(function WaveformTile ({ left, width, pixelsPerMs, source, gainDb, color }) {
  const amplitudes = getBarAmplitudes(source, {
    startMs: left / pixelsPerMs,
    barDurationMs: BAR_PITCH / pixelsPerMs,
    barCount: width / BAR_PITCH,
    gainDb
  })
  return <Waveform amplitudes={amplitudes} width={width} height={DRAWING_HEIGHT} color={color} />
})

export const NotesTile = memo(function NotesTile ({ left, width, pixelsPerTick, notes, color }) {
  const pitches = [...new Set(notes.map((note) => note.pitch))]
  const lowestPitch = Math.min(...pitches)
  const highestPitch = Math.max(...pitches)
  const pitchHeight = (DRAWING_HEIGHT - 2 * NOTE_THICKNESS) / Math.max(MIN_PITCH_SPAN, highestPitch - lowestPitch)
  const path = notes.flatMap((note) => {
    const startX = note.startTick * pixelsPerTick - left
    const length = Math.max(NOTE_GAP, note.lengthTicks * pixelsPerTick - NOTE_GAP)
    if (startX > width || startX + length < 0) return []
    const centerY = DRAWING_HEIGHT / 2 + ((lowestPitch + highestPitch) / 2 - note.pitch) * pitchHeight
    return `M${startX.toFixed(1)} ${centerY.toFixed(1)}h${length.toFixed(1)}`
  }).join('')
  return (
    <Svg width={width} height={DRAWING_HEIGHT}>
      <Path d={path} stroke={color} strokeWidth={NOTE_THICKNESS} />
    </Svg>
  )
})

/** Shades the corner that a fade removes. The ramp is silent at `silentX` and at full level at `fullX`. */
export const FadeTile = memo(function FadeTile ({ left, width, silentX, fullX }) {
  const { colors } = useTheme()
  const ramp = `M${silentX - left} ${CLIP_CONTENT_HEIGHT}L${fullX - left} 0`
  return (
    <Svg width={width} height={CLIP_CONTENT_HEIGHT}>
      <Path d={`${ramp}H${silentX - left}z`} fill={withOpacity(colors.background, 0.7)} />
      <Path d={ramp} stroke={colors.text} strokeWidth={1} />
    </Svg>
  )
})

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, height: CLIP_CONTENT_HEIGHT, justifyContent: 'center' }
})
