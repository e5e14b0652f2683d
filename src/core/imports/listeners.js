import { getAssetStorageKey, getImportSourceKey } from '@roomtone/domain/assets/keys.js'
import { callFunction } from '#core/connection/call-function.js'
import { runWithStallTimeout } from '#core/media/stall-timeout.js'
import { waitForDocument } from '#core/media/wait-for-document.js'
import { submitOperation } from '#core/project/thunks.js'
import { waitForProjectOnServer } from '#core/sync/wait-for-project.js'
import { placeImport } from './place-import.js'
import { importChanged, importEnded, importStarted, selectImports } from './slice.js'
import { reportImportFailure } from './thunks.js'

async function uploadSource (fileImport, { dispatch, extra: { mediaStore, clock } }) {
  const { projectId, assetId, path } = fileImport
  const key = getImportSourceKey(getAssetStorageKey(fileImport))
  const onProgress = progress => dispatch(importChanged({ assetId, progress }))
  // The server corrects channelCount when it has read the file.
  await dispatch(callFunction('createAsset', { projectId, assetId, channelCount: 2 }))
  await runWithStallTimeout({ clock, onProgress }, reportProgress => mediaStore.put(key, path, reportProgress)).catch(error => {
    if (error.reason !== 'alreadyConfirmed') throw error
  })
  await dispatch(callFunction('startImport', { projectId, assetId }))
}

/** Adds the clip once the server has checked the file, and takes it away if the conversion then fails. */
async function followConversion (fileImport, listenerApi) {
  const { dispatch, getState } = listenerApi
  const { projectId, assetId } = fileImport
  let removal = null

  const asset = await waitForDocument(listenerApi, `projects/${projectId}/assets/${assetId}`, {
    isFinal: ({ uploadState }) => uploadState !== 'uploading' && uploadState !== 'importing',
    onChange: ({ confirmedSegmentCount, durationMs }) => {
      if (confirmedSegmentCount === 0 || !(assetId in selectImports(getState()))) return
      removal = dispatch(placeImport(fileImport, durationMs))
      dispatch(importEnded({ assetId }))
    }
  })

  dispatch(importEnded({ assetId }))
  if (asset?.uploadState !== 'failed') return
  if (removal !== null) dispatch(submitOperation(removal, { projectId, isUndoable: false }))
  dispatch(reportImportFailure(fileImport, asset.failureReason))
}

async function runImport ({ payload: fileImport }, listenerApi) {
  const { dispatch, extra: { fileSystem } } = listenerApi
  const { projectId, assetId, path } = fileImport
  try {
    await waitForProjectOnServer(listenerApi, projectId)
    await uploadSource(fileImport, listenerApi)
  } catch {
    dispatch(importChanged({ assetId, phase: 'failed' }))
    return
  }
  dispatch(importChanged({ assetId, phase: 'checking', progress: 1 }))
  await Promise.all([fileSystem.remove(path), followConversion(fileImport, listenerApi)])
}

export function registerImportsListeners (startListening) {
  startListening({ actionCreator: importStarted, effect: runImport })
}
