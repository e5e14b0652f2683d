import { getNoteEdit } from '@roomtone/domain/operations/notes.js'

import { submitOperation } from '#core/project/thunks.js'

const AUDITION_DURATION_MS = 250

/** Sends only the notes that differ, so that a collaborator's edits to other notes survive. Returns whether it was accepted. */
export function replaceNotes (clipId, notes, nextNotes) {
  return (dispatch) => {
    const { removed, added } = getNoteEdit(notes, nextNotes)
    if (removed.length === 0 && added.length === 0) return true
    return dispatch(submitOperation({ type: 'editNotes', clipId, removed, added })).isAccepted
  }
}

export function auditionNote (trackId, { pitch, velocity }) {
  return (dispatch, getState, { audioEngine, clock }) => {
    audioEngine.noteOn(trackId, pitch, velocity)
    clock.setTimeout(() => audioEngine.noteOff(trackId, pitch), AUDITION_DURATION_MS)
  }
}
