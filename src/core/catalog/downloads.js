import { weakMapMemoize } from '@reduxjs/toolkit'
import { selectIsOffline } from '#core/connection/slice.js'
import { CorruptDownloadError, downloadItem, getItemDirectories, loadStoredItem } from './item-files.js'
import { selectVerifiedFile } from './selectors.js'
import { catalogDownloadsCleared, itemDownloadFailed, itemDownloadProgressed, itemVerified } from './slice.js'

const MAX_ATTEMPT_COUNT = 3

// One map of promises for each device, so that callers who ask for the same item share one download.
const getPendingLoads = weakMapMemoize((_fileSystem) => new Map())

async function downloadUntilIntact (services, item, onProgress) {
  for (let attemptNumber = 1; ; attemptNumber++) {
    onProgress(0)
    try {
      return await downloadItem(services, item, onProgress)
    } catch (error) {
      if (!(error instanceof CorruptDownloadError) || attemptNumber === MAX_ATTEMPT_COUNT) throw error
    }
  }
}

function fetchItem (item) {
  return async (dispatch, getState, services) => {
    const reportProgress = (progress) => dispatch(itemDownloadProgressed({ ...item, progress }))
    try {
      const storedFile = await loadStoredItem(services.fileSystem, item)
      if (!storedFile && selectIsOffline(getState())) throw new Error(`The ${item.kind} ${item.id} is not stored on the device`)
      const file = storedFile ?? await downloadUntilIntact(services, item, reportProgress)
      dispatch(itemVerified({ ...item, ...file }))
      return file
    } catch (error) {
      dispatch(itemDownloadFailed({ ...item, message: error.message }))
      return null
    }
  }
}

/**
 * Makes an instrument or a loop playable: verifies the stored copy, or else downloads it.
 *
 * @param {{ kind: 'instrument' | 'loop', id: string }} item
 * @returns a thunk that resolves with `{ path, peaks }`, or with null when the item is unavailable
 */
export function loadCatalogItem ({ kind, id }) {
  return async (dispatch, getState, { fileSystem }) => {
    const verifiedFile = selectVerifiedFile(getState(), kind, id)
    if (verifiedFile) return verifiedFile

    const key = `${kind}/${id}`
    const pendingLoads = getPendingLoads(fileSystem)
    if (!pendingLoads.has(key)) {
      pendingLoads.set(key, dispatch(fetchItem({ kind, id })).finally(() => pendingLoads.delete(key)))
    }
    return pendingLoads.get(key)
  }
}

export function getCatalogDownloadBytes () {
  return async (dispatch, getState, { fileSystem }) => {
    const sizes = await Promise.all(getItemDirectories(fileSystem).map((path) => fileSystem.getSize(path)))
    return sizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0)
  }
}

export function clearCatalogDownloads () {
  return async (dispatch, getState, { fileSystem }) => {
    await Promise.all(getItemDirectories(fileSystem).map((path) => fileSystem.remove(path)))
    dispatch(catalogDownloadsCleared())
  }
}
