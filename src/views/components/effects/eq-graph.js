import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { EQ_BAND_PARAMS } from '@roomtone/domain/effects/tone-effects.js'

import { getFrequencyX, listCurvePoints } from '#core/effects/eq-curve.js'
import { withOpacity } from '#styles/opacity.js'
import { spacing } from '#styles/spacing.js'
import { Text } from '#views/components/common/text.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'
import { formatParam } from './format-param.js'

const HEIGHT = 132
const GRID_FREQUENCIES_HZ = [50, 100, 200, 500, 1000, 2000, 5000, 10000]
const LABELED_FREQUENCIES_HZ = [100, 1000, 10000]
const LABEL_WIDTH = 52

/** The response of `bands`. `renderHandles` receives the graph's size. */
export function EqGraph ({ bands, color, renderHandles }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const [width, setWidth] = useState(0)
  const curve = `M${listCurvePoints(bands).map(({ x, y }) => `${(x * width).toFixed(1)} ${(y * HEIGHT).toFixed(1)}`).join('L')}`
  const gridLines = GRID_FREQUENCIES_HZ.map((frequencyHz) => `M${getFrequencyX(frequencyHz) * width} 0V${HEIGHT}`)

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.graph}>
      <Svg aria-hidden width={width} height={HEIGHT} fill='none'>
        <Path d={`${gridLines.join('')}M0 ${HEIGHT / 2}H${width}`} stroke={colors.border} />
        <Path d={`${curve}V${HEIGHT}H0Z`} fill={withOpacity(color, 0.17)} />
        <Path d={curve} stroke={color} strokeWidth={2} strokeLinejoin='round' />
      </Svg>
      {LABELED_FREQUENCIES_HZ.map((frequencyHz) => (
        <Text
          key={frequencyHz}
          aria-hidden
          variant='micro'
          color='textSecondary'
          allowFontScaling={false}
          style={[styles.label, { left: getFrequencyX(frequencyHz) * width }]}
        >
          {formatParam(t, 'frequencyHz', EQ_BAND_PARAMS.frequencyHz, frequencyHz)}
        </Text>
      ))}
      {renderHandles({ width, height: HEIGHT })}
    </View>
  )
}

const createStyles = ({ colors }) => ({
  graph: { height: HEIGHT, marginBottom: spacing.lg, backgroundColor: colors.surfaceSunken },
  label: { position: 'absolute', top: HEIGHT + 2, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' }
})
