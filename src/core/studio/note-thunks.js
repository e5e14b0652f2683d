import { getNoteEdit } from '@roomtone/domain/operations/notes.js'
import { getTicksPerBar, getTicksPerBeat } from '@roomtone/domain/time.js'

import { selectProject } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'

import { createLengthenOperation } from './clip-placement.js'
import { createFollowingCopies, getTickRange } from './note-edits.js'

const AUDITION_DURATION_MS = 250

/** Sends only the notes that differ, so that a collaborator's edits to other notes survive. Returns whether it was accepted. */
export function replaceNotes (clipId, notes, nextNotes) {
  return (dispatch) => {
    const { removed, added } = getNoteEdit(notes, nextNotes)
    if (removed.length === 0 && added.length === 0) return true
    return dispatch(submitOperation({ type: 'editNotes', clipId, removed, added })).isAccepted
  }
}

/** Adds copies after `notes` and the bars that they need, as one edit. Returns the copies, or null when it was refused. */
export function duplicateNotes (clip, notes, gridTicks) {
  return (dispatch, getState) => {
    const { timeSignature } = selectProject(getState())
    const barTicks = getTicksPerBar(timeSignature)
    const copies = createFollowingCopies(notes, { gridTicks, beatTicks: getTicksPerBeat(timeSignature), barTicks })
    const missingBarCount = Math.ceil((getTickRange(copies).endTick - clip.offsetTicks - clip.lengthTicks) / barTicks)
    const operations = [{ type: 'editNotes', clipId: clip.id, added: copies }]
    if (missingBarCount > 0) operations.push(createLengthenOperation(clip, missingBarCount * barTicks))
    return dispatch(submitOperation({ type: 'batch', operations })).isAccepted ? copies : null
  }
}

export function auditionNote (trackId, { pitch, velocity }) {
  return (dispatch, getState, { audioEngine, clock }) => {
    audioEngine.noteOn(trackId, pitch, velocity)
    clock.setTimeout(() => audioEngine.noteOff(trackId, pitch), AUDITION_DURATION_MS)
  }
}
