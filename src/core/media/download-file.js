import { writeCacheMarker } from './asset-cache.js'
import { getDownloadUrl } from './download-urls.js'
import { runWithStallTimeout } from './stall-timeout.js'

/** Downloads to `path`. The file system gives the file that name only once it is complete. */
export function downloadFile ({ fileSystem, clock, url, path, onProgress }) {
  return runWithStallTimeout({ clock, onProgress }, (reportProgress) => fileSystem.download({ url, path, onProgress: reportProgress }))
}

/** Downloads one file of an asset. A directory that the download creates is marked as clearable. */
export function downloadAssetFile ({ key, path, projectId }) {
  return async (dispatch, getState, { fileSystem, mediaStore, clock }) => {
    const url = await getDownloadUrl({ mediaStore, projectId, key })
    const directory = path.slice(0, path.lastIndexOf('/'))
    if (!await fileSystem.exists(directory)) await writeCacheMarker({ fileSystem, directory, projectId, origin: 'download' })
    await downloadFile({ fileSystem, clock, url, path })
  }
}
