import { getSegmentKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentFileName, parseSegmentIndex } from '@roomtone/domain/assets/layout.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { noticeShown } from '#core/notices/slice.js'
import { downloadAssetFile } from './download-file.js'
import { selectAssets } from './selectors.js'
import { assetScanned, lowDiskReported, segmentDownloaded, segmentDownloadFailed } from './slice.js'

// Downloads leave this much room for recording.
const RESERVED_DISK_BYTES = 200 * 1024 * 1024

// Playback and the background queue can ask for one file at the same time.
const downloadsByPath = new Map()

function scanAsset (assetId) {
  return async (dispatch, getState, { fileSystem }) => {
    const { assetsDirectory, segmentStates } = getState().media
    if (assetId in segmentStates) return
    const entries = await fileSystem.listDirectory(`${assetsDirectory}/${assetId}`)
    const segmentIndexes = entries.map((entry) => parseSegmentIndex(entry.name)).filter((segmentIndex) => segmentIndex !== null)
    dispatch(assetScanned({ assetsDirectory, assetId, segmentIndexes }))
  }
}

function requireDiskSpace () {
  return async (dispatch, getState, { fileSystem }) => {
    const freeBytes = await fileSystem.getFreeBytes()
    if (freeBytes >= RESERVED_DISK_BYTES) return
    if (!getState().media.hasReportedLowDisk) {
      dispatch(lowDiskReported())
      dispatch(noticeShown({ messageKey: 'media.lowDisk', tone: 'error' }))
    }
    throw new RangeError(`freeBytes must be at least ${RESERVED_DISK_BYTES} to download, received ${freeBytes}`)
  }
}

function startDownloads (segments) {
  return (dispatch, getState) => {
    const { projectId, assetsDirectory } = getState().media
    const diskCheck = dispatch(requireDiskSpace())
    for (const { assetId, segmentIndex, path, key } of segments) {
      const download = diskCheck
        .then(() => dispatch(downloadAssetFile({ key, path, projectId })))
        .then(() => segmentDownloaded, () => segmentDownloadFailed)
        .then((createAction) => {
          downloadsByPath.delete(path)
          dispatch(createAction({ assetsDirectory, assetId, segmentIndex }))
        })
      downloadsByPath.set(path, download)
    }
  }
}

/** Resolves when each segment is on this device or has failed. */
export function downloadSegments (segments) {
  return async (dispatch, getState) => {
    const { assetsDirectory } = getState().media
    const assets = selectAssets(getState())
    const assetIds = [...new Set(segments.map((segment) => segment.assetId))]
    await Promise.all(assetIds.map((assetId) => dispatch(scanAsset(assetId))))
    if (selectIsOffline(getState()) || getState().media.assetsDirectory !== assetsDirectory) return

    const missingSegments = new Map()
    for (const { assetId, segmentIndex } of segments) {
      if (getState().media.segmentStates[assetId]?.[segmentIndex] === 'local') continue
      const path = `${assetsDirectory}/${assetId}/${getSegmentFileName(segmentIndex)}`
      missingSegments.set(path, { assetId, segmentIndex, path, key: getSegmentKey(assets[assetId].storageKey, segmentIndex) })
    }
    const unstartedSegments = [...missingSegments.values()].filter((segment) => !downloadsByPath.has(segment.path))
    if (unstartedSegments.length > 0) dispatch(startDownloads(unstartedSegments))
    await Promise.all([...missingSegments.keys()].map((path) => downloadsByPath.get(path)))
  }
}
