import { getUserDirectory, getUserPath } from '#core/session/user-paths.js'

export function getAssetsDirectory ({ fileSystem, userId }) {
  return getUserPath(fileSystem, userId, 'assets')
}

export function getAssetDirectory ({ fileSystem, userId, assetId }) {
  return `${getAssetsDirectory({ fileSystem, userId })}/${assetId}`
}

export function getAssetListPath ({ fileSystem, userId, projectId }) {
  return getUserPath(fileSystem, userId, `asset-lists/${projectId}.json`)
}

export function getExportsDirectory ({ fileSystem, userId }) {
  return `${getUserDirectory(fileSystem.cachesDirectory, userId)}/exports`
}
