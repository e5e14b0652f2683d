import { getAssetStorageKey } from '@roomtone/domain/assets/keys.js'
import { MAX_IMPORT_BYTES } from '@roomtone/domain/assets/layout.js'
import { MAX_NAME_LENGTH } from '@roomtone/domain/limits.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { noticeShown } from '#core/notices/slice.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { persistQueue } from '#core/sync/thunks.js'
import { unfinishedImportStorage } from './import-storage.js'
import { importEnded, importStarted, selectIsImportActive } from './slice.js'

export function reportImportFailure ({ fileName }, reason) {
  return noticeShown({ messageKey: `imports.failures.${reason}`, values: { fileName }, tone: 'error' })
}

// The limit counts UTF-16 code units, so a cut may leave half of a surrogate pair.
function getClipName (fileName) {
  return fileName.replace(/(.)\.\w{1,5}$/, '$1').slice(0, MAX_NAME_LENGTH).replace(/[\uD800-\uDBFF]$/, '')
}

/** Lets the user pick a file, and imports it at `startMs`. Without `trackId` it gets a track of its own. */
export function importAudioFile ({ trackId = null, startMs = 0 } = {}) {
  return async (dispatch, getState, { filePicker, fileSystem, createId }) => {
    if (selectIsOffline(getState())) {
      dispatch(reportImportFailure({}, 'offline'))
      return
    }
    const projectId = selectOpenProjectId(getState())
    const file = await filePicker.pickAudioFile()
    if (file === null) return

    const sizeBytes = await fileSystem.getSize(file.path)
    if (sizeBytes === 0 || sizeBytes > MAX_IMPORT_BYTES) {
      dispatch(reportImportFailure({ fileName: file.name }, sizeBytes === 0 ? 'empty' : 'tooLarge'))
      await fileSystem.remove(file.path)
      return
    }
    dispatch(importStarted({
      projectId,
      assetId: createId(),
      trackId,
      startMs,
      path: file.path,
      fileName: file.name,
      clipName: getClipName(file.name)
    }))
  }
}

export function retryImport (fileImport) {
  return importStarted(fileImport)
}

/** Removes the stored import once any clip of it is stored. After a sign-out it does nothing, so the import resumes. */
export function endImport ({ projectId, assetId }) {
  return async (dispatch, getState) => {
    if (!selectIsImportActive(getState(), assetId)) return
    dispatch(importEnded({ assetId }))
    await dispatch(persistQueue(projectId))
    await dispatch(unfinishedImportStorage.remove(assetId))
  }
}

export function cancelImport (fileImport) {
  return async (dispatch, getState, { fileSystem, mediaStore }) => {
    // The purge deletes an unreferenced asset too, so the request may fail.
    await Promise.allSettled([
      dispatch(endImport(fileImport)),
      fileSystem.remove(fileImport.path),
      mediaStore.delete(getAssetStorageKey(fileImport))
    ])
  }
}
