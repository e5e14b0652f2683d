/**
 * Returns 'ready', 'pending' (its audio may still arrive) or 'removed' (it never will).
 * `asset` is undefined while a clip's operation is ahead of its upload.
 */
export function getAssetAvailability (asset, memberIds) {
  if (asset === undefined) return 'pending'
  if (asset.uploadState === 'uploaded') return 'ready'
  if (asset.uploadState === 'unavailable' || asset.uploadState === 'failed') return 'removed'
  return memberIds.includes(asset.ownerId) ? 'pending' : 'removed'
}

/** Returns the clips that an export has to wait for. */
export function getPendingClips ({ clips, assets, memberIds }) {
  return Object.values(clips).filter((clip) => {
    return clip.assetId !== null && getAssetAvailability(assets[clip.assetId], memberIds) === 'pending'
  })
}
