import Svg, { G, Rect } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

export function EmptyArrangement () {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={202} height={84}>
      <G fill='none' stroke={colors.textSecondary} strokeDasharray='3 3'>
        <Rect x={0.5} y={0.5} width={130} height={20} />
        <Rect x={50.5} y={26.5} width={150} height={20} />
        <Rect x={20.5} y={52.5} width={90} height={20} />
      </G>
    </Svg>
  )
}
