import { getPeaksKey, getSegmentKey, parseProjectKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentCount, getSegmentIndexes, MAX_ASSET_COUNT } from '@roomtone/domain/assets/layout.js'
import { requireMember } from '#functions/common/membership.js'
import { createRefusal } from '#functions/common/refusal.js'
import { createAssetDocument, getAssetReference, getUploadedFields, isAssetComplete, requireOwnAsset, updateAsset } from './asset-store.js'
import { createIfAbsent } from './create-if-absent.js'

/** Creates the asset's document, owned by `userId`. Resolves with 'created', 'exists' or 'assetLimit'. */
export async function registerAsset ({ firestore, clock }, { projectId, assetId, channelCount, userId }) {
  const reference = getAssetReference(firestore, { projectId, assetId })
  const { count } = (await reference.parent.count().get()).data()
  if (count >= MAX_ASSET_COUNT) return (await reference.get()).exists ? 'exists' : 'assetLimit'
  const asset = createAssetDocument({ projectId, assetId, ownerId: userId, channelCount, createdAt: clock.getTimeMs() })
  return await createIfAbsent(reference, asset) ? 'created' : 'exists'
}

/** Idempotent for the asset's owner. */
export async function createAsset (dependencies, request) {
  await requireMember(dependencies.firestore, request)
  const outcome = await registerAsset(dependencies, request)
  if (outcome === 'assetLimit') throw createRefusal('permission-denied', 'assetLimit', `A project holds at most ${MAX_ASSET_COUNT} assets`)
  if (outcome === 'exists') await requireOwnAsset(dependencies.firestore, request)
  return {}
}

/** Returns the sizes of the asset's stored files by key, or refuses with the index of the first missing segment. */
export async function requireStoredSegments (mediaStore, { storageKey }, segmentCount) {
  const objects = await mediaStore.list(`${storageKey}/`)
  const sizesByKey = new Map(objects.map((object) => [object.key, object.sizeBytes]))
  const segmentIndex = getSegmentIndexes(segmentCount).find((index) => !sizesByKey.get(getSegmentKey(storageKey, index)))
  if (segmentIndex === undefined) return sizesByKey

  const refusal = createRefusal('failed-precondition', 'segmentMissing', `Segment ${segmentIndex} of ${storageKey} is missing`)
  refusal.details.segmentIndex = segmentIndex
  throw refusal
}

export function getTotalBytes (sizesByKey) {
  return [...sizesByKey.values()].reduce((total, sizeBytes) => total + sizeBytes, 0)
}

/** Records that the first `segmentCount` segments of a take in progress are stored. */
export async function confirmAssetSegments ({ firestore, mediaStore }, { projectId, assetId, segmentCount, userId }) {
  const asset = await requireOwnAsset(firestore, { projectId, assetId, userId })
  await requireStoredSegments(mediaStore, asset, segmentCount)
  await updateAsset(firestore, { projectId, assetId }, (current) => {
    return isAssetComplete(current) || current.confirmedSegmentCount >= segmentCount ? null : { confirmedSegmentCount: segmentCount }
  })
  return {}
}

export async function completeAssetUpload ({ firestore, mediaStore }, { projectId, assetId, frameCount, userId }) {
  const asset = await requireOwnAsset(firestore, { projectId, assetId, userId })
  if (isAssetComplete(asset)) return { asset }

  const sizesByKey = await requireStoredSegments(mediaStore, asset, getSegmentCount(frameCount))
  if (!sizesByKey.has(getPeaksKey(asset.storageKey))) {
    throw createRefusal('failed-precondition', 'peaksMissing', `The peaks file of ${asset.storageKey} is missing`)
  }
  const fields = getUploadedFields({ frameCount, sizeBytes: getTotalBytes(sizesByKey) })
  return { asset: await updateAsset(firestore, { projectId, assetId }, (current) => isAssetComplete(current) ? null : fields) }
}

/** Deletes the files of the caller's unfinished asset. Other members' clips may depend on a finished one. */
export async function deleteMedia ({ firestore, mediaStore }, { key, userId }) {
  const { projectId, collection, documentId: assetId, fileName } = parseProjectKey(key) ?? {}
  if (collection !== 'assets' || fileName !== null) {
    throw createRefusal('invalid-argument', 'invalidKey', `key must be an asset's storageKey, received ${key}`)
  }
  await requireOwnAsset(firestore, { projectId, assetId, userId })
  const asset = await updateAsset(firestore, { projectId, assetId }, (current) => {
    return current.uploadState === 'uploaded' ? null : { uploadState: 'unavailable', confirmedSegmentCount: 0 }
  })
  if (asset.uploadState === 'uploaded') throw createRefusal('failed-precondition', 'alreadyConfirmed', `${key} is uploaded and cannot be deleted`)
  await mediaStore.deletePrefix(`${key}/`)
  return {}
}
