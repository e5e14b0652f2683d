import { isDrumKit } from '@roomtone/domain/catalog/drum-map.js'
import { convertTicksToMs } from '@roomtone/domain/time.js'
import { useCallback, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectProject } from '#core/project/selectors.js'
import { NOTE_VALUE_TICKS } from '#core/studio/grid.js'
import { createNoteAt, createNoteTimebase, isSameNote, listAudibleNotes, listRowPitches } from '#core/studio/note-edits.js'
import { auditionNote, replaceNotes } from '#core/studio/note-thunks.js'

export const DEFAULT_VELOCITY = 96

/** The state and edits that the piano roll and its tools share. Tools act on the selected note, or else on all notes. */
export function useNoteEditing (clip, track) {
  const dispatch = useDispatch()
  const tempoBpm = useSelector((state) => selectProject(state).tempoBpm)
  const isKit = isDrumKit(track.instrumentId)
  const [gridId, setGridId] = useState(isKit ? 'sixteenth' : 'eighth')
  const [selection, setSelection] = useState(null)

  const notes = useMemo(() => listAudibleNotes(clip), [clip])
  const timebase = useMemo(() => createNoteTimebase(clip, tempoBpm), [clip, tempoBpm])
  const rowPitches = useMemo(() => listRowPitches(track.instrumentId, notes), [track.instrumentId, notes])
  // Notes have no ids, so an undo or a collaborator's edit of the selected note ends the selection.
  const selectedNote = useMemo(() => (selection && notes.find((note) => isSameNote(note, selection))) ?? null, [notes, selection])
  const targetNotes = useMemo(() => selectedNote ? [selectedNote] : notes, [selectedNote, notes])
  const isSnapping = gridId !== 'off'
  const gridTicks = NOTE_VALUE_TICKS[isSnapping ? gridId : 'sixteenth']
  const gridMs = convertTicksToMs(gridTicks, tempoBpm)

  const selectNote = useCallback((note) => {
    setSelection(note)
    if (note) dispatch(auditionNote(track.id, note))
  }, [dispatch, track.id])

  const replaceNote = useCallback((note, nextNote) => {
    if (dispatch(replaceNotes(clip.id, note ? [note] : [], [nextNote]))) selectNote(nextNote)
  }, [dispatch, clip.id, selectNote])

  // A new note copies the selected note's length and velocity, so a run of equal notes needs one resize.
  const addNote = useCallback((pitch, timeMs) => {
    const template = { pitch, velocity: selectedNote?.velocity ?? DEFAULT_VELOCITY, lengthTicks: selectedNote?.lengthTicks ?? gridTicks }
    replaceNote(null, createNoteAt(template, timebase.convertMsToNoteTick(timeMs), { clip, gridTicks: isSnapping ? gridTicks : 1 }))
  }, [replaceNote, selectedNote, gridTicks, isSnapping, timebase, clip])

  const replaceTargets = useCallback((nextNotes) => {
    const isAccepted = dispatch(replaceNotes(clip.id, targetNotes, nextNotes))
    if (isAccepted && selectedNote) selectNote(nextNotes[0] ?? null)
  }, [dispatch, clip.id, targetNotes, selectedNote, selectNote])

  return {
    clip,
    track,
    isKit,
    notes,
    timebase,
    rowPitches,
    selectedNote,
    targetNotes,
    gridId,
    gridTicks,
    gridMs,
    snapIntervalMs: isSnapping ? gridMs : 0,
    setGridId,
    selectNote,
    addNote,
    replaceNote,
    replaceTargets
  }
}
