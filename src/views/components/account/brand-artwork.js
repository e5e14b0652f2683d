import { StyleSheet } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const ARTWORK_WIDTH = 390
const CLIP_HEIGHT = 52
const ROW_HEIGHT = 58
const BAR_PITCH = 3

function getPhraseAmplitude (barIndex) {
  const syllableLevel = Math.abs(Math.sin(barIndex * 0.19 + 0.4))
  const phraseLevel = 0.55 + 0.45 * Math.sin(barIndex * 0.075 + 2.9)
  const jitter = 0.8 + 0.2 * Math.sin(barIndex * 2.1)
  return syllableLevel * phraseLevel * jitter
}

function getBeatAmplitude (barIndex) {
  const decay = Math.exp(-(barIndex % 6) * 0.55)
  const isAccented = barIndex % 12 < 6
  return decay * (isAccented ? 0.9 : 0.65)
}

const CLIPS = [
  { x: 60, width: 250, colorIndex: 0, getAmplitude: getPhraseAmplitude },
  { x: 0, width: 200, colorIndex: 2, getAmplitude: (barIndex) => getPhraseAmplitude(barIndex + 76) },
  { x: 110, width: 280, colorIndex: 4, getAmplitude: getBeatAmplitude }
]

function createBarsPath ({ width, getAmplitude }) {
  return Array.from({ length: Math.floor(width / BAR_PITCH) }, (_, barIndex) => {
    const height = Math.max(2, getAmplitude(barIndex) * (CLIP_HEIGHT - 8))
    return `M${barIndex * BAR_PITCH + 2} ${(CLIP_HEIGHT - height) / 2}v${height}`
  }).join('')
}

/** Three overlapping clips, drawn as on the timeline. */
export function BrandArtwork () {
  const { trackColors } = useTheme()
  return (
    <Svg aria-hidden viewBox={`0 0 ${ARTWORK_WIDTH} ${CLIPS.length * ROW_HEIGHT}`} style={styles.artwork}>
      {CLIPS.map((clip, rowIndex) => (
        <G key={clip.colorIndex} transform={`translate(${clip.x} ${rowIndex * ROW_HEIGHT})`}>
          <Rect width={clip.width} height={CLIP_HEIGHT} fill={trackColors[clip.colorIndex]} opacity={0.17} />
          <Path d={createBarsPath(clip)} stroke={trackColors[clip.colorIndex]} strokeWidth={1.8} />
        </G>
      ))}
    </Svg>
  )
}

const styles = StyleSheet.create({
  artwork: { width: '100%', aspectRatio: ARTWORK_WIDTH / (CLIPS.length * ROW_HEIGHT) }
})
