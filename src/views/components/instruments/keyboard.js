import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import { getNoteName, getPitchClass } from '@roomtone/domain/pitch.js'

import { FULL_OCTAVE_WIDTH, layOutKeyboard, MIN_KEYBOARD_HEIGHT } from '#core/instruments/key-layout.js'
import { listScalePitchClasses } from '#core/instruments/scales.js'
import { selectHighlightedKey, selectOctave } from '#core/instruments/selectors.js'
import { spacing } from '#styles/spacing.js'
import { useSoundColor } from '#views/components/catalog/use-sound-color.js'
import { Text } from '#views/components/common/text.js'
import { useStyles } from '#views/hooks/use-theme.js'
import { PlayingSurface } from './playing-surface.js'

const MIN_PREFERRED_HEIGHT = 150
const HEIGHT_RATIO = 0.24

export function Keyboard ({ trackId, category, isEnabled }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { width: windowWidth, height: windowHeight } = useWindowDimensions()
  const color = useSoundColor(category)
  const octave = useSelector((state) => selectOctave(state, category))
  const highlightedKey = useSelector(selectHighlightedKey)
  const scale = highlightedKey ? listScalePitchClasses(highlightedKey) : []
  const layOutKeys = useCallback((size) => layOutKeyboard({ ...size, octave }), [octave])

  function describeKey ({ pitch, isBlack }) {
    const pitchClass = getPitchClass(pitch)
    const name = getNoteName(pitch)
    const isInScale = scale.includes(pitchClass)
    return {
      label: isInScale ? t('instruments.keyInScale', { name }) : name,
      style: isBlack ? styles.blackKey : styles.whiteKey,
      pressedColor: color,
      content: (
        <View style={styles.marks}>
          {pitchClass === 0 && <Text variant='micro' color='onTrack' allowFontScaling={false}>{name}</Text>}
          <View style={[styles.scaleMark, pitchClass === scale[0] && styles.tonicMark, isInScale && { backgroundColor: color }]} />
        </View>
      )
    }
  }

  const height = Math.max(MIN_PREFERRED_HEIGHT, windowHeight * HEIGHT_RATIO)
  const needsPageMargins = windowWidth - 2 * spacing.lg < FULL_OCTAVE_WIDTH
  return (
    <PlayingSurface
      trackId={trackId}
      label={t('instruments.keyboard')}
      isEnabled={isEnabled}
      layOutKeys={layOutKeys}
      describeKey={describeKey}
      style={[{ height, minHeight: MIN_KEYBOARD_HEIGHT }, needsPageMargins && styles.edgeToEdge]}
    />
  )
}

const createStyles = ({ colors }) => ({
  edgeToEdge: { marginHorizontal: -spacing.lg },
  whiteKey: { backgroundColor: colors.text, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.surfaceRaised },
  blackKey: { backgroundColor: colors.background },
  marks: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  scaleMark: { width: 8, height: 8 },
  tonicMark: { width: 22 }
})
