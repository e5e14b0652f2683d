import { watchQuery } from '#core/connection/subscriptions.js'
import { selectUserId } from '#core/session/selectors.js'
import { readCacheFile, writeCacheFile } from '#core/sync/cache-files.js'
import { waitForProjectOnServer } from '#core/sync/wait-for-project.js'
import { listCachedAssets } from './asset-cache.js'
import { getAssetListPath, getAssetsDirectory } from './paths.js'
import { selectAssets } from './selectors.js'
import { assetListOpened, assetsReceived } from './slice.js'

/** Loads the opened project's asset list from this device, then follows the server's until the project closes. */
export async function watchAssets (scope, { projectId }) {
  const { dispatch, getState, pause, extra: { fileSystem } } = scope
  const location = { fileSystem, userId: selectUserId(getState()), projectId }
  dispatch(assetListOpened({ projectId, assetsDirectory: getAssetsDirectory(location) }))

  const cachedAssets = await pause(readCacheFile(fileSystem, getAssetListPath(location)))
  if (cachedAssets !== null) dispatch(assetsReceived(cachedAssets))
  if (!await pause(waitForProjectOnServer(scope, projectId))) return
  scope.addCleanup(dispatch(watchQuery({ path: `projects/${projectId}/assets` }, (assets) => dispatch(assetsReceived(assets)))))
}

export async function saveAssetList (action, { getState, extra: { fileSystem } }) {
  const { projectId, isLoaded } = getState().media
  if (!isLoaded) return
  const path = getAssetListPath({ fileSystem, userId: selectUserId(getState()), projectId })
  await writeCacheFile(fileSystem, path, Object.values(selectAssets(getState())))
}

/** The user's own recordings stay, because one may be the only copy of a recovered take. */
export async function deleteProjectDownloads ({ payload: { projectId } }, { getState, extra: { fileSystem } }) {
  const location = { fileSystem, userId: selectUserId(getState()), projectId }
  const cachedAssets = await listCachedAssets(location)
  const downloads = cachedAssets.filter((asset) => asset.projectId === projectId && asset.origin === 'download')
  await Promise.all([getAssetListPath(location), ...downloads.map((asset) => asset.directory)].map((path) => fileSystem.remove(path)))
}
