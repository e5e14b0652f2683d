import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { MAX_VELOCITY } from '@roomtone/domain/limits.js'

import { selectProject } from '#core/project/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { createNoteBlock, placeNote } from '#core/studio/note-edits.js'
import { nudgeBlock } from '#core/studio/nudge.js'
import { formatBarPosition } from '#core/studio/time-format.js'
import { getVisibleSpan } from '#core/studio/viewport.js'
import { withOpacity } from '#styles/opacity.js'
import { useBlockActions } from '#views/components/timeline/accessibility-actions.js'
import { RowSpanView, SpanHandles } from '#views/components/timeline/span-view.js'
import { useFrame, useRenderWindow } from '#views/components/timeline/timeline-context.js'
import { useSpanBox } from '#views/components/timeline/use-span-box.js'
import { useStyles } from '#views/hooks/use-theme.js'

import { getPitchName } from './pitch-names.js'

const MIN_NOTE_WIDTH = 6
const MIN_OPACITY = 0.35
const NOTE_INSET = 2

/** The notes within the render window, brighter when louder. Belongs in a RowLayer and a TimeLayer. */
export function Notes ({ editing, color }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const meter = getMeter(useSelector(selectProject))
  const { rowHeight } = useFrame()
  const renderWindow = useRenderWindow()
  const { pixelsPerMs, startRowIndex, endRowIndex } = renderWindow
  const { notes, timebase, rowPitches, isKit, gridMs, selectNote, replaceNote } = editing
  const actions = useBlockActions()

  function runAction (note, actionName) {
    if (actionName === 'activate') return selectNote(note)
    const { placement } = nudgeBlock(createNoteBlock(note, editing), actionName, gridMs)
    replaceNote(note, placeNote(note, placement, editing))
  }

  return notes.map((note, index) => {
    const span = timebase.getSpan(note)
    const visibleSpan = getVisibleSpan(span, renderWindow)
    const rowIndex = visibleSpan && rowPitches.indexOf(note.pitch)
    if (!visibleSpan || rowIndex < startRowIndex || rowIndex >= endRowIndex) return null

    const position = formatBarPosition(span.startMs, meter)
    const noteStyle = {
      top: rowIndex * rowHeight + NOTE_INSET,
      left: visibleSpan.startMs * pixelsPerMs + 1,
      width: Math.max(MIN_NOTE_WIDTH, (visibleSpan.endMs - visibleSpan.startMs) * pixelsPerMs - 1),
      height: rowHeight - 2 * NOTE_INSET - 1,
      borderColor: color,
      backgroundColor: withOpacity(color, MIN_OPACITY + (1 - MIN_OPACITY) * note.velocity / MAX_VELOCITY)
    }
    return (
      <View
        key={index}
        accessible
        testID='note'
        accessibilityRole='adjustable'
        aria-label={t('notes.noteLabel', { name: getPitchName(note.pitch, { isKit, t }), position, velocity: note.velocity })}
        aria-valuenow={note.startTick}
        aria-valuetext={position}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) => runAction(note, nativeEvent.actionName)}
        style={[styles.note, noteStyle]}
      />
    )
  })
}

export function SelectedNoteFrame ({ block, color }) {
  const styles = useStyles(createStyles)
  const { rowHeight } = useFrame()
  const box = useSpanBox('note', block)
  return (
    <RowSpanView
      aria-hidden
      testID='selected-note'
      box={box}
      style={[styles.selected, { height: rowHeight - NOTE_INSET - 1, backgroundColor: color }]}
    >
      <SpanHandles height={rowHeight / 2} />
    </RowSpanView>
  )
}

const createStyles = ({ colors }) => ({
  note: { position: 'absolute', borderWidth: 1 },
  selected: { top: NOTE_INSET / 2, borderWidth: 2, borderColor: colors.text }
})
