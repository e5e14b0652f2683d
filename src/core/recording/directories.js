import { getAssetDirectory } from '#core/media/paths.js'
import { selectUserId } from '#core/session/selectors.js'
import { getUserPath } from '#core/session/user-paths.js'

export function getTakeDirectory (assetId) {
  return (dispatch, getState, { fileSystem }) => getAssetDirectory({ fileSystem, userId: selectUserId(getState()), assetId })
}

/** Apart from the assets, which are deleted with their project's cache. */
export function getRecoveredDirectory (id) {
  return (dispatch, getState, { fileSystem }) => getUserPath(fileSystem, selectUserId(getState()), `recovered/${id}`)
}
