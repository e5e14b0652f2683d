import { SEGMENT_FRAME_COUNT } from '@roomtone/domain/assets/layout.js'
import { requireOwner } from '#functions/common/membership.js'
import { createRefusal } from '#functions/common/refusal.js'
import { storeSegmentPeaks } from '#functions/imports/convert-audio.js'
import { getAssetReference, getLengthFields, updateAsset } from './asset-store.js'
import { getTotalBytes, requireStoredSegments } from './asset-uploads.js'

/** Lets the project's owner use the confirmed segments of a take whose recorder has not come back. */
export async function finalizeAsset ({ firestore, mediaStore, loadEngine }, { projectId, assetId, userId }) {
  await requireOwner(firestore, { projectId, userId })
  const asset = (await getAssetReference(firestore, { projectId, assetId }).get()).data()
  if (asset?.uploadState === 'uploaded') return { durationMs: asset.durationMs }
  if (asset?.uploadState !== 'uploading' || asset.confirmedSegmentCount === 0) {
    throw createRefusal('failed-precondition', 'nothingConfirmed', `Asset ${assetId} has no confirmed segment`)
  }

  const segmentCount = asset.confirmedSegmentCount
  const sizesByKey = await requireStoredSegments(mediaStore, asset, segmentCount)
  await storeSegmentPeaks({ mediaStore, engineModule: await loadEngine(), asset, sizesByKey })
  const fields = {
    ...getLengthFields(segmentCount * SEGMENT_FRAME_COUNT),
    sizeBytes: getTotalBytes(sizesByKey),
    uploadState: 'uploaded',
    isPartial: true
  }
  const { durationMs } = await updateAsset(firestore, { projectId, assetId }, (current) => current.uploadState === 'uploading' ? fields : null)
  return { durationMs }
}
