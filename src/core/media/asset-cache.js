import { readCacheFile, writeCacheFile } from '#core/sync/cache-files.js'
import { getAssetsDirectory } from './paths.js'

const MARKER_FILE_NAME = 'cache.json'

/**
 * Records that the server holds everything in an asset directory. A directory without a marker is never cleared.
 *
 * @param {object} marker
 * @param {'recording' | 'download'} marker.origin
 */
export function writeCacheMarker ({ fileSystem, directory, projectId, origin }) {
  return writeCacheFile(fileSystem, `${directory}/${MARKER_FILE_NAME}`, { projectId, origin })
}

/** Resolves with `{ projectId, origin }`, or with null if `directory` has no marker. */
export function readCacheMarker ({ fileSystem, directory }) {
  return readCacheFile(fileSystem, `${directory}/${MARKER_FILE_NAME}`)
}

/** Returns `{ assetId, directory, projectId, origin }` for each asset directory that has a marker. */
export async function listCachedAssets ({ fileSystem, userId }) {
  const entries = await fileSystem.listDirectory(getAssetsDirectory({ fileSystem, userId }))
  const cachedAssets = await Promise.all(entries.filter((entry) => entry.isDirectory).map(async (entry) => {
    const marker = await readCacheMarker({ fileSystem, directory: entry.path })
    return marker && { ...marker, assetId: entry.name, directory: entry.path }
  }))
  return cachedAssets.filter(Boolean)
}
