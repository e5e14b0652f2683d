import { getAssetDurationMs } from '@roomtone/domain/assets/layout.js'

import { noticeShown } from '#core/notices/slice.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectUpload, selectUploads } from '#core/uploads/selectors.js'
import { discardUpload } from '#core/uploads/thunks.js'

import { getRecoveredDirectory, getTakeDirectory } from './directories.js'
import { selectRecoveredTakes } from './selectors.js'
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

// A lost project refuses both a take's clip and its upload, and only one of the two may move the files.
const idsBeingKept = new Set()

function storeRecoveredTake ({ id, projectId, name, startMs = 0, durationMs = null, noteClip = null, instrumentId = null }) {
  return async (dispatch, getState, { clock }) => {
    const recoveredTake = { id, projectId, name, startMs, durationMs, noteClip, instrumentId, recoveredAt: clock.getTimeMs() }
    await dispatch(recoveredTakeStorage.write(id, recoveredTake))
    await dispatch(loadRecoveredTakes())
    dispatch(noticeShown({ messageKey: 'recording.notices.takeKept', values: { name } }))
  }
}

/** After a sign-out it stops, and the user's next sign-in continues. */
function moveToRecovered (take) {
  return async (dispatch, getState, { fileSystem }) => {
    const userId = selectUserId(getState())
    const takeDirectory = dispatch(getTakeDirectory(take.id))
    const recoveredDirectory = dispatch(getRecoveredDirectory(take.id))
    const [hasFiles, isMoved] = await Promise.all([fileSystem.exists(takeDirectory), fileSystem.exists(recoveredDirectory)])
    if (selectUserId(getState()) !== userId || !(hasFiles || isMoved)) return
    // Once the take has moved, files in its old directory are a download, and may be only a part of it.
    if (!isMoved) {
      await dispatch(storeRecoveredTake(take))
      await fileSystem.move(takeDirectory, recoveredDirectory)
    }
    if (selectUpload(getState(), take.id)) await dispatch(discardUpload(take.id))
  }
}

/** Lists a take under Recovered recordings, unless it is audio that this phone does not hold, such as an import. */
export function keepRecoveredTake (take) {
  return async (dispatch) => {
    if (take.noteClip) return dispatch(storeRecoveredTake(take))
    if (idsBeingKept.has(take.id)) return
    idsBeingKept.add(take.id)
    try {
      await dispatch(moveToRecovered(take))
    } finally {
      idsBeingKept.delete(take.id)
    }
  }
}

export function keepRefusedUpload (assetId) {
  return async (dispatch, getState) => {
    const { projectId, name, frameCount } = selectUpload(getState(), assetId) ?? {}
    // saveTake handles a take that has not ended yet.
    if (frameCount) await dispatch(keepRecoveredTake({ id: assetId, projectId, name, durationMs: getAssetDurationMs(frameCount) }))
  }
}

/** Completes each move to Recovered recordings that was interrupted in the previous launch. */
export function resumeKeepingTakes () {
  return async (dispatch, getState) => {
    const audioTakes = selectRecoveredTakes(getState()).filter((take) => !take.noteClip)
    for (const take of audioTakes) await dispatch(keepRecoveredTake(take))
    const refusedUploads = Object.values(selectUploads(getState())).filter((upload) => upload.state === 'refused')
    for (const { assetId } of refusedUploads) await dispatch(keepRefusedUpload(assetId))
  }
}

export function discardRecoveredTake (id) {
  return async (dispatch, getState, { fileSystem }) => {
    await fileSystem.remove(dispatch(getRecoveredDirectory(id)))
    await dispatch(recoveredTakeStorage.remove(id))
    await dispatch(loadRecoveredTakes())
  }
}
