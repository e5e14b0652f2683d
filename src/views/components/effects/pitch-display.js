import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { getScaleMask } from '@roomtone/domain/effects/voice-effects.js'
import { getNoteName, getPitchClass } from '@roomtone/domain/pitch.js'

import { spacing } from '#styles/spacing.js'
import { Text } from '#views/components/common/text.js'
import { useIsNarrowLayout } from '#views/hooks/use-scaled-window.js'
import { useStyles, useTheme } from '#views/hooks/use-theme.js'
import { HISTORY_LENGTH, usePitchHistory } from './use-pitch-history.js'

const HEIGHT = 112
const MIN_SPAN_SEMITONES = 6

function formatPitch (t, pitch) {
  if (pitch === undefined) return t('effects.tuner.noPitch')
  const note = Math.round(pitch)
  const cents = Math.round(100 * (pitch - note))
  const name = getNoteName(note)
  return cents === 0 ? name : t(cents > 0 ? 'effects.tuner.sharp' : 'effects.tuner.flat', { name, cents: Math.abs(cents) })
}

function Readout ({ label, text, color }) {
  const styles = useStyles(createStyles)
  return (
    <View accessible style={styles.readout}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant='label' color='textSecondary'>{label}</Text>
      <Text variant='smallStrong'>{text}</Text>
    </View>
  )
}

function PitchTraces ({ history, scaleMask, width, color }) {
  const { colors } = useTheme()
  const pitches = history.filter(Boolean).map((reading) => reading.sungPitch)
  const margin = Math.max(1, (MIN_SPAN_SEMITONES - Math.max(...pitches) + Math.min(...pitches)) / 2)
  const lowestNote = Math.floor(Math.min(...pitches) - margin)
  const span = Math.ceil(Math.max(...pitches) + margin) - lowestNote
  const getY = (pitch) => (HEIGHT * (1 - (pitch - lowestNote) / span)).toFixed(1)

  const scaleNotes = Array.from({ length: span }, (_, index) => lowestNote + index).filter((note) => scaleMask[getPitchClass(note)])
  const formatTrace = (pitchName) => history.map((reading, index) => (
    reading ? `${history[index - 1] ? 'L' : 'M'}${(width * index / (HISTORY_LENGTH - 1)).toFixed(1)} ${getY(reading[pitchName])}` : ''
  )).join('')

  return (
    <Svg aria-hidden width={width} height={HEIGHT} fill='none' strokeLinejoin='round'>
      <Path d={scaleNotes.map((note) => `M0 ${getY(note)}H${width}`).join('')} stroke={colors.border} />
      <Path d={formatTrace('sungPitch')} stroke={colors.textSecondary} strokeWidth={1.5} />
      <Path d={formatTrace('correctedPitch')} stroke={color} strokeWidth={2.5} />
    </Svg>
  )
}

/** The last few seconds of sung and corrected pitch, over a line for each note of the scale. */
export function PitchDisplay ({ effectId, params, color }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  const history = usePitchHistory(effectId)
  const [width, setWidth] = useState(0)
  const isNarrow = useIsNarrowLayout()
  const latest = history.at(-1)

  return (
    <>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.graph}>
        {history.some(Boolean)
          ? <PitchTraces history={history} scaleMask={getScaleMask(params)} width={width} color={color} />
          : <Text variant='bodySmall' color='textSecondary' style={styles.hint}>{t('effects.tuner.hint')}</Text>}
      </View>
      <View style={!isNarrow && styles.readouts}>
        <Readout label={t('effects.tuner.sung')} text={formatPitch(t, latest?.sungPitch)} color={colors.textSecondary} />
        <Readout label={t('effects.tuner.corrected')} text={formatPitch(t, latest?.correctedPitch)} color={color} />
      </View>
    </>
  )
}

const createStyles = ({ colors }) => ({
  graph: { minHeight: HEIGHT, justifyContent: 'center', backgroundColor: colors.surfaceSunken },
  hint: { padding: spacing.lg, textAlign: 'center' },
  readouts: { flexDirection: 'row' },
  readout: { flexGrow: 1, minWidth: '50%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  swatch: { width: 3, height: 12 }
})
