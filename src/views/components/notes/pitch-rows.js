import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'
import { isBlackKey } from '@roomtone/domain/pitch.js'

import { getPlayheadMs } from '#core/playback/thunks.js'
import { auditionNote } from '#core/studio/note-thunks.js'
import { spacing } from '#styles/spacing.js'
import { Text } from '#views/components/common/text.js'
import { Touchable } from '#views/components/common/touchable.js'
import { MAX_TIMELINE_FONT_SCALE } from '#views/components/timeline/dimensions.js'
import { useFrame, useRenderWindow } from '#views/components/timeline/timeline-context.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { getPitchName } from './pitch-names.js'
import { DEFAULT_VELOCITY } from './use-note-editing.js'

function useVisibleRows ({ rowPitches, isKit }) {
  const { rowHeight } = useFrame()
  const { startRowIndex, endRowIndex } = useRenderWindow()
  return rowPitches
    .map((pitch, rowIndex) => ({
      pitch,
      isDark: isKit ? rowIndex % 2 === 1 : isBlackKey(pitch),
      position: { top: rowIndex * rowHeight, height: rowHeight }
    }))
    .slice(startRowIndex, endRowIndex)
}

/** Piano keys or named drums. A tap plays one, or selects its notes while selecting. A screen reader's action adds its note at the playhead. */
export function PitchHeaders ({ editing }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { isKit, track, notes, isSelecting, toggleNotes, addNote } = editing

  function pressRow (pitch) {
    if (isSelecting) toggleNotes(notes.filter((note) => note.pitch === pitch))
    else dispatch(auditionNote(track.id, { pitch, velocity: DEFAULT_VELOCITY }))
  }

  return useVisibleRows(editing).map(({ pitch, isDark, position }) => {
    const isWhiteKey = !isKit && !isDark
    const name = getPitchName(pitch, { isKit, t })
    return (
      <Touchable
        key={pitch}
        aria-label={name}
        accessibilityActions={[{ name: 'addNote', label: t('notes.addNoteAction') }]}
        onAccessibilityAction={() => addNote(pitch, dispatch(getPlayheadMs()))}
        onPress={() => pressRow(pitch)}
        style={[styles.row, styles.header, isDark && styles.darkHeader, isWhiteKey && styles.whiteKey, position]}
      >
        <Text
          variant='micro'
          color={isWhiteKey ? 'onTrack' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
        >
          {name}
        </Text>
      </Touchable>
    )
  })
}

export function PitchStripes ({ editing }) {
  const styles = useStyles(createStyles)
  return useVisibleRows(editing).map(({ pitch, isDark, position }) => (
    <View key={pitch} style={[styles.row, isDark ? styles.darkStripe : styles.stripe, position]} />
  ))
}

const createStyles = ({ colors }) => ({
  row: { position: 'absolute', right: 0, left: 0, borderBottomWidth: 1 },
  header: {
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised
  },
  darkHeader: { backgroundColor: colors.background },
  whiteKey: { borderColor: colors.textSecondary, backgroundColor: colors.text },
  stripe: { borderColor: colors.surfaceSunken, backgroundColor: colors.surfaceRaised },
  darkStripe: { borderColor: colors.surfaceSunken, backgroundColor: colors.background }
})
