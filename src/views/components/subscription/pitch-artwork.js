import { View } from 'react-native'
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg'

import { fontFamilies } from '#styles/typography.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'

const NOTE_NAMES = ['A', 'G', 'E', 'D', 'C']
const TOP_LINE_Y = 34
const LINE_SPACING = 40
const CORRECTED_PATH = 'M44 194H88C101 194 98 154 112 154H164C177 154 174 114 188 114H240C253 114 250 74 264 74H332C345 74 342 34 356 34H390'
const SUNG_PATH = 'M44 206C60 180 76 198 90 192S108 140 126 139S150 160 166 154S184 96 204 94S228 116 242 112S254 48 274 48S316 84 334 72S346 24 366 23S382 32 390 36'

/** A sung pitch curve beside its corrected steps. */
export function PitchArtwork () {
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width='100%' height='100%' viewBox='0 0 390 228'>
        {NOTE_NAMES.map((name, index) => (
          <G key={name} transform={`translate(0 ${TOP_LINE_Y + index * LINE_SPACING})`}>
            <SvgText x={16} y={4} fill={colors.textSecondary} fontFamily={fontFamilies.mono} fontSize={11}>{name}</SvgText>
            <Line x1={40} x2={390} stroke={colors.border} />
          </G>
        ))}
        <Path d={SUNG_PATH} fill='none' stroke={colors.textSecondary} strokeDasharray='3 4' />
        <Path d={CORRECTED_PATH} fill='none' stroke={colors.accent} strokeWidth={4} />
      </Svg>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  frame: { height: 228, backgroundColor: colors.surfaceSunken }
})
