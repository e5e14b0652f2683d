import { clamp } from '@roomtone/domain/clamp.js'
import { useCallback, useMemo } from 'react'
import { useDispatch } from 'react-redux'

import { seekPlayback } from '#core/playback/thunks.js'
import { createMarqueeBlock, createNoteBlock, findNoteAt, getDropEdit, getMarqueeArea, listNotesInArea } from '#core/studio/note-blocks.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useBlockDrag } from '#views/components/timeline/use-block-drag.js'
import { useLaneGesture } from '#views/components/timeline/use-lane-gesture.js'
import { useServices } from '#views/hooks/use-services.js'

const MIN_TAP_TARGET_WIDTH = 14

/** Connects the piano roll's gestures to the selection and to edits. */
export function usePianoRollGestures (editing) {
  const dispatch = useDispatch()
  const { haptics } = useServices()
  const { notes, timebase, rowPitches, gridMs, snapIntervalMs, selectedNotes, isSelecting, selectNotes, toggleNotes, addNote } = editing
  const roll = useMemo(() => ({ timebase, rowPitches }), [timebase, rowPitches])
  const selectedBlock = useMemo(() => selectedNotes.length > 0 ? createNoteBlock(selectedNotes, roll) : null, [selectedNotes, roll])

  function dropBlock (drop) {
    const { block, placement } = drop
    if (block.kind === 'playhead') return dispatch(seekPlayback(placement.startMs))
    if (block.kind === 'marquee') {
      const enclosedNotes = listNotesInArea(notes, getMarqueeArea(block.rowIndex, placement), roll)
      return selectNotes(isSelecting ? [...selectedNotes, ...enclosedNotes] : enclosedNotes)
    }
    const { previousNotes, nextNotes } = getDropEdit(drop, notes, roll)
    editing.replaceAndSelect(previousNotes, nextNotes)
  }

  const toggleNoteAt = useCallback((point) => {
    const note = findNoteAt(notes, { ...point, targetWidth: TOUCH_TARGET_SIZE }, roll)
    if (note) toggleNotes([note])
  }, [notes, roll, toggleNotes])

  const selectOrAddNoteAt = useCallback((point) => {
    // Zoomed out, a full target would cover the neighboring cells, and no note could be added there.
    const targetWidth = clamp(gridMs * point.pixelsPerMs, MIN_TAP_TARGET_WIDTH, TOUCH_TARGET_SIZE)
    const note = findNoteAt(notes, { ...point, targetWidth }, roll)
    const pitch = roll.rowPitches[Math.floor(point.row)]
    if (note) selectNotes(selectedNotes.length === 1 && selectedNotes[0] === note ? [] : [note])
    else if (selectedNotes.length > 1) selectNotes([])
    else if (pitch !== undefined) addNote(pitch, point.timeMs)
  }, [notes, roll, gridMs, selectedNotes, selectNotes, addNote])

  const pickUpAtPoint = useCallback((point) => {
    haptics.playImpact('light')
    const note = findNoteAt(notes, { ...point, targetWidth: TOUCH_TARGET_SIZE }, roll)
    if (!note) return createMarqueeBlock(point, roll)
    const heldNotes = isSelecting ? [...selectedNotes, note] : [note]
    selectNotes(heldNotes)
    return createNoteBlock(heldNotes, roll)
  }, [haptics, notes, roll, isSelecting, selectedNotes, selectNotes])

  const { controls, activeDrag } = useBlockDrag({ snapIntervalMs, onDrop: dropBlock })
  const laneGesture = useLaneGesture({ controls, selectedBlock, onTap: isSelecting ? toggleNoteAt : selectOrAddNoteAt, onPickUp: pickUpAtPoint })
  return { controls, activeDrag, laneGesture, selectedBlock }
}
