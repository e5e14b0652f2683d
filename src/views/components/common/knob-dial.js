import Svg, { Circle, Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const SWEEP_RADIANS = 1.5 * Math.PI
const ARC_WIDTH = 3
const CAP_RADIUS_RATIO = 0.33
const POINTER_RADIUS_RATIOS = [0.13, 0.29]

/** The drawing of a knob. Its arc runs from `originPosition` to `position`, both from 0 to 1. */
export function KnobDial ({ position, originPosition, color, size, isActive }) {
  const { colors } = useTheme()
  const center = size / 2
  const arcRadius = center - ARC_WIDTH / 2

  function formatPoint (pointPosition, radius) {
    const angle = (pointPosition - 0.5) * SWEEP_RADIANS
    return `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`
  }

  function formatArc (start, end) {
    const largeArcFlag = Number((end - start) * SWEEP_RADIANS > Math.PI)
    return `M${formatPoint(start, arcRadius)}A${arcRadius} ${arcRadius} 0 ${largeArcFlag} 1 ${formatPoint(end, arcRadius)}`
  }

  const valueArc = formatArc(Math.min(originPosition, position), Math.max(originPosition, position))
  const pointer = `M${POINTER_RADIUS_RATIOS.map((ratio) => formatPoint(position, size * ratio)).join('L')}`

  return (
    <Svg width={size} height={size} fill='none'>
      <Path d={formatArc(0, 1)} stroke={colors.border} strokeWidth={ARC_WIDTH} />
      <Path d={valueArc} stroke={color} strokeWidth={ARC_WIDTH} />
      <Circle cx={center} cy={center} r={size * CAP_RADIUS_RATIO} fill={isActive ? color : colors.border} />
      <Path d={pointer} stroke={isActive ? colors.onTrack : colors.text} strokeWidth={2} />
    </Svg>
  )
}
