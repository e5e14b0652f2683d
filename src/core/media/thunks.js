import { getPeaksKey } from '@roomtone/domain/assets/keys.js'
import { getPeaksFileName } from '@roomtone/domain/assets/layout.js'
import { parsePeaks } from '@roomtone/domain/assets/peaks.js'
import { waitForState } from '#core/lifecycle/wait-for-state.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectUpload } from '#core/uploads/selectors.js'
import { listCachedAssets } from './asset-cache.js'
import { downloadAssetFile } from './download-file.js'
import { downloadSegments } from './download-segments.js'
import { selectIsAwaitingAssetList, selectMissingSegments } from './download-selectors.js'
import { getAssetDirectory, getExportsDirectory } from './paths.js'
import { selectAssets, selectPeaksVersion } from './selectors.js'
import { downloadPositionChanged, downloadsCleared } from './slice.js'

const PRELOAD_DURATION_MS = 3000

/** Moves the download queue to `positionMs`, and resolves once what is heard there has arrived or failed. */
export function prepareAudioAt (positionMs) {
  return async (dispatch, getState) => {
    dispatch(downloadPositionChanged(positionMs))
    await dispatch(waitForState((state) => !selectIsAwaitingAssetList(state)))
    const audibleSegments = selectMissingSegments(getState())
      .filter((segment) => segment.endMs > positionMs && segment.startMs < positionMs + PRELOAD_DURATION_MS)
    await dispatch(downloadSegments(audibleSegments))
  }
}

/** Reads an asset's peaks, after downloading them if necessary. Resolves null while the asset has none. */
export function loadPeaks (assetId) {
  return async (dispatch, getState, { fileSystem }) => {
    if (selectPeaksVersion(getState(), assetId) === null) return null
    const asset = selectAssets(getState())[assetId]
    const directory = getAssetDirectory({ fileSystem, userId: selectUserId(getState()), assetId })
    const isPartial = asset?.isPartial && selectUpload(getState(), assetId) === undefined
    const path = `${directory}/${getPeaksFileName({ isPartial })}`
    if (!await fileSystem.exists(path)) {
      const { projectId } = getState().media
      await dispatch(downloadAssetFile({ key: getPeaksKey(asset.storageKey, { isPartial }), path, projectId }))
    }
    return parsePeaks(await fileSystem.readBytes(path))
  }
}

function listClearableDirectories () {
  return async (dispatch, getState, { fileSystem }) => {
    const userId = selectUserId(getState())
    const cachedAssets = await listCachedAssets({ fileSystem, userId })
    const clearableAssets = cachedAssets.filter(({ assetId }) => selectUpload(getState(), assetId) === undefined)
    return [getExportsDirectory({ fileSystem, userId }), ...clearableAssets.map((asset) => asset.directory)]
  }
}

/** Resolves with the size of what `clearDownloads` would delete. */
export function getDownloadedBytes () {
  return async (dispatch, getState, { fileSystem }) => {
    const directories = await dispatch(listClearableDirectories())
    const sizes = await Promise.all(directories.map((directory) => fileSystem.getSize(directory)))
    return sizes.reduce((total, sizeBytes) => total + sizeBytes, 0)
  }
}

/** Deletes this device's copies of audio that the server has. */
export function clearDownloads () {
  return async (dispatch, getState, { fileSystem }) => {
    const directories = await dispatch(listClearableDirectories())
    await Promise.all(directories.map((directory) => fileSystem.remove(directory)))
    dispatch(downloadsCleared())
  }
}
