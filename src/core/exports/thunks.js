import { getMimeType } from '@roomtone/domain/exports/file-name.js'
import { callFunction } from '#core/connection/call-function.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { waitForState } from '#core/lifecycle/wait-for-state.js'
import { downloadFile } from '#core/media/download-file.js'
import { getExportsDirectory } from '#core/media/paths.js'
import { noticeShown } from '#core/notices/slice.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectHasUnsentOperations } from '#core/sync/selectors.js'
import { exportRequested } from './slice.js'

/** Queues an export once this device's edits have reached the server. Resolves with its id. */
export function requestExport ({ projectId, format, isNormalized, hasStems }) {
  return async (dispatch, getState, { createId }) => {
    await dispatch(waitForState((state) => selectIsOffline(state) || !selectHasUnsentOperations(state, projectId)))
    if (selectHasUnsentOperations(getState(), projectId)) throw new Error(`Project ${projectId} has unsent operations and the device is offline`)
    const exportId = createId()
    await dispatch(callFunction('createExport', { projectId, exportId, format, isNormalized, hasStems }))
    dispatch(exportRequested({ projectId, exportId }))
    return exportId
  }
}

/** Cancels an unfinished export, or deletes a finished one. */
export function deleteExport ({ projectId, id: exportId }) {
  return callFunction('deleteExport', { projectId, exportId })
}

export function removeClips (clipIds) {
  return submitOperation({ type: 'batch', operations: clipIds.map((clipId) => ({ type: 'deleteClip', clipId })) })
}

function downloadExportFile ({ storageKey, fileName }, onProgress) {
  return async (dispatch, getState, { fileSystem, mediaStore, clock }) => {
    const objectName = storageKey.slice(storageKey.lastIndexOf('/') + 1)
    const path = `${getExportsDirectory({ fileSystem, userId: selectUserId(getState()) })}/${objectName}/${fileName}`
    if (!await fileSystem.exists(path)) {
      await downloadFile({
        fileSystem,
        clock,
        url: await mediaStore.getUrl(storageKey),
        path,
        onProgress
      })
    }
    return { path, fileName, mimeType: getMimeType(fileName) }
  }
}

export function saveExportFile ({ file, onProgress }) {
  return async (dispatch, getState, { fileSystem }) => {
    const { isSaved } = await fileSystem.saveToDevice(await dispatch(downloadExportFile(file, onProgress)))
    if (isSaved) dispatch(noticeShown({ messageKey: 'exports.saved', values: { fileName: file.fileName }, tone: 'success' }))
  }
}

export function shareExportFile ({ file, onProgress }) {
  return async (dispatch, getState, { share }) => {
    await share.shareFile(await dispatch(downloadExportFile(file, onProgress)))
  }
}
