import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { MAX_VELOCITY } from '@roomtone/domain/limits.js'

import { selectProject } from '#core/project/selectors.js'
import { getMeter } from '#core/studio/grid.js'
import { createNoteBlock, getNotePlacement, placeNotes } from '#core/studio/note-blocks.js'
import { isMoveNudge, nudgeBlock } from '#core/studio/nudge.js'
import { formatBarPosition } from '#core/studio/time-format.js'
import { withOpacity } from '#styles/opacity.js'
import { useBlockActions } from '#views/components/timeline/accessibility-actions.js'
import { useFrame, useRenderWindow } from '#views/components/timeline/timeline-context.js'

import { getNoteBox } from './note-box.js'
import { getPitchName } from './pitch-names.js'

const MIN_OPACITY = 0.35

/** The notes within the render window, brighter when louder. Belongs in a RowLayer and a TimeLayer. */
export function Notes ({ editing, color }) {
  const { t } = useTranslation()
  const meter = getMeter(useSelector(selectProject))
  const { rowHeight } = useFrame()
  const renderWindow = useRenderWindow()
  const { notes, isKit, gridMs, selectedNotes, isSelecting, selectNotes, toggleNotes, replaceAndSelect } = editing
  const actions = useBlockActions()
  const selectedNoteSet = new Set(selectedNotes)

  // Moving a selected note moves the whole selection, as a drag does.
  function nudgeNote (note, nudgeName) {
    const block = createNoteBlock(isMoveNudge(nudgeName) && selectedNoteSet.has(note) ? selectedNotes : [note], editing)
    replaceAndSelect(block.notes, placeNotes({ block, ...nudgeBlock(block, nudgeName, gridMs) }, editing))
  }

  function runAction (note, actionName) {
    if (actionName !== 'activate') nudgeNote(note, actionName)
    else if (isSelecting) toggleNotes([note])
    else selectNotes([note])
  }

  return notes.map((note, index) => {
    const placement = getNotePlacement(note, editing)
    const box = getNoteBox(placement, renderWindow, rowHeight)
    if (!box) return null

    const position = formatBarPosition(placement.startMs, meter)
    const labelKey = selectedNoteSet.has(note) ? 'notes.selectedNoteLabel' : 'notes.noteLabel'
    const backgroundColor = withOpacity(color, MIN_OPACITY + (1 - MIN_OPACITY) * note.velocity / MAX_VELOCITY)
    return (
      <View
        key={index}
        accessible
        testID='note'
        accessibilityRole='adjustable'
        aria-label={t(labelKey, { name: getPitchName(note.pitch, { isKit, t }), position, velocity: note.velocity })}
        aria-valuenow={note.startTick}
        aria-valuetext={position}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) => runAction(note, nativeEvent.actionName)}
        style={[styles.note, box, { borderColor: color, backgroundColor }]}
      />
    )
  })
}

const styles = StyleSheet.create({
  note: { position: 'absolute', borderWidth: 1 }
})
