import Svg, { Path } from 'react-native-svg'

const BAR_WIDTH_RATIO = 0.6
const MIN_BAR_HEIGHT = 1

function getBarsPath (amplitudes, pitch, height) {
  return amplitudes.map((amplitude, index) => {
    const barHeight = Math.max(MIN_BAR_HEIGHT, amplitude * height)
    return `M${((index + 0.5) * pitch).toFixed(1)} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`
  }).join('')
}

/** Draws one centered bar for each of `amplitudes`, which are between 0 and 1. Decorative. */
export function Waveform ({ amplitudes, width, height, color }) {
  const pitch = width / Math.max(1, amplitudes.length)
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={getBarsPath(amplitudes, pitch, height)} stroke={color} strokeWidth={pitch * BAR_WIDTH_RATIO} />
    </Svg>
  )
}
