import { isDrumKit } from '@roomtone/domain/catalog/drum-map.js'
import { convertTicksToMs } from '@roomtone/domain/time.js'
import { useCallback, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { NOTE_VALUE_TICKS } from '#core/studio/grid.js'
import { createNoteAt, createNoteTimebase, listAudibleNotes, listRowPitches } from '#core/studio/note-edits.js'
import { duplicateNotes, replaceNotes } from '#core/studio/note-thunks.js'

import { useNoteSelection } from './use-note-selection.js'

export const DEFAULT_VELOCITY = 96

/** The state and edits that the piano roll and its tools share. Tools act on the selected notes, or else on all notes. */
export function useNoteEditing (clip, track) {
  const dispatch = useDispatch()
  const tempoBpm = useSelector((state) => selectProject(state).tempoBpm)
  const isKit = isDrumKit(track.instrumentId)
  const [gridId, setGridId] = useState(isKit ? 'sixteenth' : 'eighth')

  const notes = useMemo(() => listAudibleNotes(clip), [clip])
  const timebase = useMemo(() => createNoteTimebase(clip, tempoBpm), [clip, tempoBpm])
  const rowPitches = useMemo(() => listRowPitches(track.instrumentId, notes), [track.instrumentId, notes])
  const selection = useNoteSelection(notes, track.id)
  const { selectedNotes, selectNotes } = selection
  const targetNotes = selectedNotes.length > 0 ? selectedNotes : notes
  const isSnapping = gridId !== 'off'
  const gridTicks = NOTE_VALUE_TICKS[isSnapping ? gridId : 'sixteenth']
  const gridMs = convertTicksToMs(gridTicks, tempoBpm)

  const replaceAndSelect = useCallback((previousNotes, nextNotes) => {
    if (dispatch(replaceNotes(clip.id, previousNotes, nextNotes))) selectNotes(nextNotes)
  }, [dispatch, clip.id, selectNotes])

  // A new note copies the selected note's length and velocity, so a run of equal notes needs one resize.
  const addNote = useCallback((pitch, timeMs) => {
    const { velocity = DEFAULT_VELOCITY, lengthTicks = gridTicks } = selectedNotes[0] ?? {}
    const grid = { clip, gridTicks: isSnapping ? gridTicks : 1 }
    replaceAndSelect([], [createNoteAt({ pitch, velocity, lengthTicks }, timebase.convertMsToNoteTick(timeMs), grid)])
  }, [replaceAndSelect, selectedNotes, gridTicks, isSnapping, timebase, clip])

  const replaceTargets = useCallback((nextNotes) => {
    if (selectedNotes.length > 0) replaceAndSelect(selectedNotes, nextNotes)
    else dispatch(replaceNotes(clip.id, notes, nextNotes))
  }, [dispatch, clip.id, notes, selectedNotes, replaceAndSelect])

  // The copies are selected, so that repeated taps lay out a row of them.
  function duplicateSelection () {
    const copies = dispatch(duplicateNotes(clip, selectedNotes, gridTicks))
    if (copies) selectNotes(copies)
  }

  return {
    clip,
    track,
    isKit,
    notes,
    timebase,
    rowPitches,
    ...selection,
    targetNotes,
    gridId,
    gridTicks,
    gridMs,
    snapIntervalMs: isSnapping ? gridMs : 0,
    setGridId,
    addNote,
    replaceAndSelect,
    replaceTargets,
    duplicateSelection
  }
}
