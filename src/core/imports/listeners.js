import { selectIsOffline } from '#core/connection/slice.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { waitForDocument } from '#core/media/wait-for-document.js'
import { submitOperation } from '#core/project/thunks.js'
import { waitForProjectOnServer } from '#core/sync/wait-for-project.js'
import { unfinishedImportStorage } from './import-storage.js'
import { placeImport } from './place-import.js'
import { importChanged, importStarted, selectIsImportActive } from './slice.js'
import { listSubmissionSteps } from './submission-steps.js'
import { cancelImport, endImport, reportImportFailure } from './thunks.js'

/** Ends an import that a retry cannot complete. */
function abandonImport (fileImport) {
  return (dispatch) => {
    dispatch(reportImportFailure(fileImport, 'internal'))
    return dispatch(cancelImport(fileImport))
  }
}

/** Adds the clip once the server has checked the file, and removes it if the conversion then fails. */
async function followConversion (fileImport, listenerApi) {
  const { dispatch, getState } = listenerApi
  const { projectId, assetId } = fileImport
  let removal = null

  const asset = await waitForDocument(listenerApi, `projects/${projectId}/assets/${assetId}`, {
    isFinal: ({ uploadState }) => uploadState !== 'uploading' && uploadState !== 'importing',
    onChange: ({ confirmedSegmentCount, durationMs }) => {
      if (confirmedSegmentCount === 0 || !selectIsImportActive(getState(), assetId)) return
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
  const { dispatch, getState, extra: { fileSystem } } = listenerApi
  const { projectId, assetId, path } = fileImport
  const isActive = () => selectIsImportActive(getState(), assetId)
  try {
    await waitForProjectOnServer(listenerApi, projectId)
    for (const step of listSubmissionSteps(fileImport)) {
      if (isActive()) await dispatch(step)
    }
  } catch (error) {
    if (error.code === 'permission-denied' && isActive()) await dispatch(abandonImport(fileImport))
    else dispatch(importChanged({ assetId, phase: 'failed' }))
    return
  }
  if (!isActive()) return
  dispatch(importChanged({ assetId, phase: 'checking', progress: 1 }))
  await Promise.all([fileSystem.remove(path), followConversion(fileImport, listenerApi)])
}

async function resumeImports (scope) {
  const { dispatch, pause, extra: { fileSystem } } = scope
  const fileImports = await pause(dispatch(unfinishedImportStorage.readAll()))
  await waitUntil(scope, (state) => !selectIsOffline(state))
  for (const fileImport of fileImports) {
    // The picked file is a copy in the caches, which the system may delete.
    if (fileImport.isUploaded || await pause(fileSystem.exists(fileImport.path))) {
      dispatch(importStarted(fileImport))
    } else {
      dispatch(reportImportFailure(fileImport, 'internal'))
      await pause(dispatch(unfinishedImportStorage.remove(fileImport.assetId)))
    }
  }
}

export function registerImportsListeners (startListening) {
  runWhileSignedIn(startListening, resumeImports)
  startListening({ actionCreator: importStarted, effect: runImport })
}
