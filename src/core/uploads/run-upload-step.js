import { getAssetStorageKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentFileName, PEAKS_FILE_NAME } from '@roomtone/domain/assets/layout.js'
import { callFunction } from '#core/connection/call-function.js'
import { writeCacheMarker } from '#core/media/asset-cache.js'
import { getAssetDirectory } from '#core/media/paths.js'
import { uploadFile } from '#core/media/upload-file.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectUpload } from './selectors.js'
import {
  RETRY_DELAYS_MS,
  uploadBackoffElapsed,
  uploadCompleted,
  uploadProgressed,
  uploadRefused,
  uploadStepFailed,
  uploadStepStarted,
  uploadStepSucceeded
} from './slice.js'

function putAssetFile ({ upload, directory, fileName, onProgress }) {
  return (dispatch, getState, { mediaStore, clock }) => {
    const key = `${getAssetStorageKey(upload)}/${fileName}`
    return uploadFile({ mediaStore, clock, key, path: `${directory}/${fileName}`, onProgress })
  }
}

function registerAsset ({ upload: { projectId, assetId, channelCount } }) {
  return async (dispatch) => {
    await dispatch(callFunction('createAsset', { projectId, assetId, channelCount }))
    return uploadStepSucceeded({ assetId, changes: { isRegistered: true } })
  }
}

function uploadNextSegment ({ upload, directory }) {
  return async (dispatch) => {
    const { projectId, assetId } = upload
    const segmentCount = upload.uploadedSegmentCount + 1
    await dispatch(putAssetFile({
      upload,
      directory,
      fileName: getSegmentFileName(upload.uploadedSegmentCount),
      onProgress: (fileProgress) => dispatch(uploadProgressed({ assetId, fileProgress }))
    }))
    // The last segment is verified on completion.
    if (upload.frameCount === null || segmentCount < upload.segmentCount) {
      await dispatch(callFunction('confirmAssetSegments', { projectId, assetId, segmentCount }))
    }
    return uploadStepSucceeded({ assetId, changes: { uploadedSegmentCount: segmentCount } })
  }
}

function completeUpload ({ upload, directory }) {
  return async (dispatch, getState, { fileSystem }) => {
    const { projectId, assetId, name, frameCount } = upload
    await dispatch(putAssetFile({ upload, directory, fileName: PEAKS_FILE_NAME }))
    const { asset } = await dispatch(callFunction('completeAssetUpload', { projectId, assetId, frameCount }))
    await writeCacheMarker({ fileSystem, directory, projectId, origin: 'recording' })
    return uploadCompleted({ assetId, projectId, name, asset })
  }
}

function getNextStep (upload) {
  if (!upload.isRegistered) return registerAsset
  return upload.uploadedSegmentCount < upload.segmentCount ? uploadNextSegment : completeUpload
}

function getErrorOutcome ({ assetId, projectId, name }, error) {
  if (error.code === 'permission-denied') return uploadRefused({ assetId, projectId, name })
  if (error.reason === 'segmentMissing') {
    return uploadStepFailed({
      assetId,
      changes: { isResending: true, uploadedSegmentCount: error.details.segmentIndex }
    })
  }
  return uploadStepFailed({ assetId })
}

/** Runs one request or file transfer of an upload, and schedules its retry when it fails. */
export function runUploadStep (upload) {
  return async (dispatch, getState, { fileSystem, clock }) => {
    const { assetId } = upload
    const directory = getAssetDirectory({ fileSystem, userId: selectUserId(getState()), assetId })
    dispatch(uploadStepStarted({ assetId }))
    const outcome = await dispatch(getNextStep(upload)({ upload, directory })).catch((error) => getErrorOutcome(upload, error))
    if (selectUpload(getState(), assetId) === undefined) return
    dispatch(outcome)

    const { isBackingOff, failureCount } = selectUpload(getState(), assetId) ?? {}
    if (isBackingOff) {
      clock.setTimeout(() => dispatch(uploadBackoffElapsed({ assetId, failureCount })), RETRY_DELAYS_MS[failureCount - 1])
    }
  }
}
