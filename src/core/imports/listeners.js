import { getAssetStorageKey, getImportSourceKey } from '@roomtone/domain/assets/keys.js'
import { callFunction } from '#core/connection/call-function.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { uploadFile } from '#core/media/upload-file.js'
import { waitForDocument } from '#core/media/wait-for-document.js'
import { submitOperation } from '#core/project/thunks.js'
import { waitForProjectOnServer } from '#core/sync/wait-for-project.js'
import { unfinishedImportStorage } from './import-storage.js'
import { placeImport } from './place-import.js'
import { importChanged, importStarted, selectImports } from './slice.js'
import { endImport, reportImportFailure } from './thunks.js'

async function uploadSource (fileImport, { dispatch, getState, extra: { mediaStore, clock } }) {
  const { projectId, assetId, path } = fileImport
  const key = getImportSourceKey(getAssetStorageKey(fileImport))
  const onProgress = (progress) => dispatch(importChanged({ assetId, progress }))
  // The server corrects channelCount when it has read the file.
  await dispatch(callFunction('createAsset', { projectId, assetId, channelCount: 2 }))
  await uploadFile({ mediaStore, clock, key, path, onProgress })
  // An import that was canceled during its upload must not be stored.
  if (assetId in selectImports(getState())) await dispatch(unfinishedImportStorage.write(assetId, { ...fileImport, isUploaded: true }))
}

/** Adds the clip once the server has checked the file, and removes it if the conversion then fails. */
async function followConversion (fileImport, listenerApi) {
  const { dispatch, getState } = listenerApi
  const { projectId, assetId } = fileImport
  let removal = null

  const asset = await waitForDocument(listenerApi, `projects/${projectId}/assets/${assetId}`, {
    isFinal: ({ uploadState }) => uploadState !== 'uploading' && uploadState !== 'importing',
    onChange: ({ confirmedSegmentCount, durationMs }) => {
      if (confirmedSegmentCount === 0 || !(assetId in selectImports(getState()))) return
      removal = dispatch(placeImport(fileImport, durationMs))
      // If storage fails, the next launch submits the clip again, and its id is refused as a duplicate.
      Promise.allSettled([dispatch(endImport(fileImport))])
    }
  })

  if (asset?.uploadState === 'failed') {
    if (removal !== null) dispatch(submitOperation(removal, { projectId, isUndoable: false }))
    dispatch(reportImportFailure(fileImport, asset.failureReason))
  }
  await dispatch(endImport(fileImport))
}

async function runImport ({ payload: fileImport }, listenerApi) {
  const { dispatch, extra: { fileSystem } } = listenerApi
  const { projectId, assetId, path } = fileImport
  try {
    await waitForProjectOnServer(listenerApi, projectId)
    if (!fileImport.isUploaded) await uploadSource(fileImport, listenerApi)
    await dispatch(callFunction('startImport', { projectId, assetId }))
  } catch {
    dispatch(importChanged({ assetId, phase: 'failed' }))
    return
  }
  dispatch(importChanged({ assetId, phase: 'checking', progress: 1 }))
  await Promise.all([fileSystem.remove(path), followConversion(fileImport, listenerApi)])
}

async function resumeImports (scope) {
  const fileImports = await scope.pause(scope.dispatch(unfinishedImportStorage.readAll()))
  await waitUntil(scope, (state) => !selectIsOffline(state))
  for (const fileImport of fileImports) scope.dispatch(importStarted(fileImport))
}

export function registerImportsListeners (startListening) {
  runWhileSignedIn(startListening, resumeImports)
  startListening({ actionCreator: importStarted, effect: runImport })
}
