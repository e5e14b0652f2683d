import { getAssetStorageKey } from '@roomtone/domain/assets/keys.js'
import { ASSET_SAMPLE_RATE, getAssetDurationMs, getSegmentCount } from '@roomtone/domain/assets/layout.js'
import { requireMember } from '#functions/common/membership.js'
import { createRefusal } from '#functions/common/refusal.js'

export function getAssetReference (firestore, { projectId, assetId }) {
  return firestore.doc(`projects/${projectId}/assets/${assetId}`)
}

export function createAssetDocument ({ projectId, assetId, ownerId, channelCount, createdAt }) {
  return {
    id: assetId,
    ownerId,
    storageKey: getAssetStorageKey({ projectId, assetId }),
    sampleRate: ASSET_SAMPLE_RATE,
    channelCount,
    ...getLengthFields(0),
    confirmedSegmentCount: 0,
    sizeBytes: 0,
    uploadState: 'uploading',
    isPartial: false,
    createdAt
  }
}

export function getLengthFields (frameCount) {
  return { frameCount, durationMs: getAssetDurationMs(frameCount), segmentCount: getSegmentCount(frameCount) }
}

/** Returns the fields of an asset whose files are all in the media store. */
export function getUploadedFields ({ frameCount, sizeBytes }) {
  return {
    ...getLengthFields(frameCount),
    confirmedSegmentCount: getSegmentCount(frameCount),
    sizeBytes,
    uploadState: 'uploaded',
    isPartial: false
  }
}

/** A partial asset is exportable, but its owner may still send the rest. */
export function isAssetComplete (asset) {
  return asset.uploadState === 'uploaded' && !asset.isPartial
}

/** Returns the caller's asset, provided that the caller is still a member and the asset has not been removed. */
export async function requireOwnAsset (firestore, { projectId, assetId, userId }) {
  const [, snapshot] = await Promise.all([
    requireMember(firestore, { projectId, userId }),
    getAssetReference(firestore, { projectId, assetId }).get()
  ])
  const asset = snapshot.data()
  if (asset?.ownerId !== userId) throw createRefusal('permission-denied', 'notAssetOwner', `Asset ${assetId} does not belong to the caller`)
  if (asset.uploadState === 'unavailable') throw createRefusal('permission-denied', 'assetRemoved', `Asset ${assetId} has been removed`)
  return asset
}

/** Writes `getChanges(asset)` in a transaction, unless it returns null. Resolves with the asset as it then stands. */
export function updateAsset (firestore, ids, getChanges) {
  const reference = getAssetReference(firestore, ids)
  return firestore.runTransaction(async (transaction) => {
    const asset = (await transaction.get(reference)).data()
    const changes = asset === undefined || asset.uploadState === 'unavailable' ? null : getChanges(asset)
    if (changes === null) return asset
    transaction.update(reference, changes)
    return { ...asset, ...changes }
  })
}
