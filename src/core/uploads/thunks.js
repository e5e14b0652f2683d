import { getAssetStorageKey } from '@roomtone/domain/assets/keys.js'
import { callFunction } from '#core/connection/call-function.js'
import { getAssetDirectory } from '#core/media/paths.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectUpload } from './selectors.js'
import { uploadDiscarded, uploadQueued, uploadRetried, uploadsRestored } from './slice.js'
import { deleteUpload, readUploads, writeUpload } from './upload-storage.js'

// The server decodes up to an hour of audio to draw its waveform.
const FINALIZE_TIMEOUT_MS = 300000

export function restoreUploads () {
  return async (dispatch, getState, { storage }) => {
    if (getState().uploads.isRestored) return
    const userId = selectUserId(getState())
    const uploads = await readUploads({ storage, userId })
    if (selectUserId(getState()) === userId) dispatch(uploadsRestored(uploads))
  }
}

export function persistUpload (assetId) {
  return (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState())
    const upload = selectUpload(getState(), assetId)
    return upload === undefined ? deleteUpload({ storage, userId, assetId }) : writeUpload({ storage, userId, upload })
  }
}

/**
 * Adds a take to the queue, or updates it. Resolves once the queue is on disk.
 *
 * @param {object} take
 * @param {number} take.segmentCount Segments that are complete on disk so far.
 * @param {number} [take.frameCount] Given once the take has ended and its peaks file is written.
 */
export function queueAssetUpload ({ projectId, assetId, name, channelCount, segmentCount, frameCount }) {
  return async (dispatch, getState) => {
    if (!getState().uploads.isRestored) await dispatch(restoreUploads())
    dispatch(uploadQueued({ projectId, assetId, name, channelCount, segmentCount, frameCount }))
    await dispatch(persistUpload(assetId))
  }
}

export function retryUpload (assetId) {
  return uploadRetried({ assetId })
}

/** Removes a take from the queue, and leaves its files. */
export function dequeueUpload (assetId) {
  return (dispatch) => {
    dispatch(uploadDiscarded({ assetId }))
    return dispatch(persistUpload(assetId))
  }
}

/** Deletes a take from this device, and what the server has received of an unfinished one. */
export function discardUpload (assetId) {
  return async (dispatch, getState, { fileSystem, mediaStore }) => {
    const upload = selectUpload(getState(), assetId)
    const directory = getAssetDirectory({ fileSystem, userId: selectUserId(getState()), assetId })
    await Promise.all([dispatch(dequeueUpload(assetId)), fileSystem.remove(directory)])
    // The purge deletes an unreferenced asset too, so this request may fail.
    if (upload?.isRegistered) await Promise.allSettled([mediaStore.delete(getAssetStorageKey(upload))])
  }
}

/** Makes the confirmed segments of an absent guest's take exportable. Resolves with `{ durationMs }`. */
export function finalizeAsset ({ projectId, assetId }) {
  return callFunction('finalizeAsset', { projectId, assetId }, { timeoutMs: FINALIZE_TIMEOUT_MS })
}
