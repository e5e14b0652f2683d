import { getAssetStorageKey, getImportSourceKey } from '@roomtone/domain/assets/keys.js'
import { callFunction } from '#core/connection/call-function.js'
import { uploadFile } from '#core/media/upload-file.js'
import { unfinishedImportStorage } from './import-storage.js'
import { importChanged } from './slice.js'

function uploadSource (fileImport) {
  return (dispatch, getState, { mediaStore, clock }) => {
    const { assetId, path } = fileImport
    const key = getImportSourceKey(getAssetStorageKey(fileImport))
    return uploadFile({ mediaStore, clock, key, path, onProgress: (progress) => dispatch(importChanged({ assetId, progress })) })
  }
}

function markUploaded (fileImport) {
  return (dispatch) => {
    dispatch(importChanged({ assetId: fileImport.assetId, isUploaded: true }))
    return dispatch(unfinishedImportStorage.write(fileImport.assetId, { ...fileImport, isUploaded: true }))
  }
}

/** Returns the thunks that remain before the server converts the file, in order. */
export function listSubmissionSteps (fileImport) {
  const { projectId, assetId, isUploaded } = fileImport
  const startConversion = callFunction('startImport', { projectId, assetId })
  if (isUploaded) return [startConversion]
  return [
    unfinishedImportStorage.write(assetId, fileImport),
    // The server corrects channelCount when it has read the file.
    callFunction('createAsset', { projectId, assetId, channelCount: 2 }),
    uploadSource(fileImport),
    markUploaded(fileImport),
    startConversion
  ]
}
