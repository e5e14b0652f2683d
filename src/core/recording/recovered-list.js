import { getRecoveredDirectory } from './directories.js'
import { recoveredTakesRestored } from './slice.js'
import { recoveredTakeStorage } from './take-storage.js'

/**
 * @typedef {object} RecoveredTake A take that could not go into its project.
 * @property {string} id
 * @property {string} projectId
 * @property {string} name
 * @property {number} startMs
 * @property {number|null} durationMs Null if unknown.
 * @property {object|null} noteClip The clip of a take of notes, which has no files.
 * @property {string|null} instrumentId The instrument that played `noteClip`.
 * @property {number} recoveredAt
 */

export function loadRecoveredTakes () {
  return async (dispatch) => {
    const recoveredTakes = await dispatch(recoveredTakeStorage.readAll())
    dispatch(recoveredTakesRestored(recoveredTakes.sort((first, second) => second.recoveredAt - first.recoveredAt)))
  }
}

/** The take is not in the state until `loadRecoveredTakes`. */
export function storeRecoveredTake ({ id, projectId, name, startMs = 0, durationMs = null, noteClip = null, instrumentId = null }) {
  return (dispatch, getState, { clock }) => {
    const recoveredTake = { id, projectId, name, startMs, durationMs, noteClip, instrumentId, recoveredAt: clock.getTimeMs() }
    return dispatch(recoveredTakeStorage.write(id, recoveredTake))
  }
}

export function discardRecoveredTake (id) {
  return async (dispatch, getState, { fileSystem }) => {
    await fileSystem.remove(dispatch(getRecoveredDirectory(id)))
    await dispatch(recoveredTakeStorage.remove(id))
    await dispatch(loadRecoveredTakes())
  }
}
