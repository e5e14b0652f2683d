import { logger } from 'firebase-functions'
import { getImportSourceKey } from '@roomtone/domain/assets/keys.js'
import { ASSET_SAMPLE_RATE } from '@roomtone/domain/assets/layout.js'
import { getAssetReference, getLengthFields, getUploadedFields, requireOwnAsset, updateAsset } from '#functions/media/asset-store.js'
import { convertAudio, ImportError } from './convert-audio.js'

export const MAX_IMPORT_ATTEMPT_COUNT = 3

// Every member's phone receives each progress write.
const PROGRESS_INTERVAL_MS = 1000

/** Queues the conversion of an uploaded source file. Idempotent. */
export async function startImport ({ firestore, enqueueTask }, { projectId, assetId, userId }) {
  await requireOwnAsset(firestore, { projectId, assetId, userId })
  const asset = await updateAsset(firestore, { projectId, assetId }, (current) => {
    return current.uploadState === 'uploading' ? { uploadState: 'importing' } : null
  })
  if (asset.uploadState === 'importing') await enqueueTask('convertImport', { projectId, assetId })
  return {}
}

function updateImport (firestore, ids, changes) {
  return updateAsset(firestore, ids, (asset) => asset.uploadState === 'importing' ? changes : null)
}

// The first report tells the app the clip's length. A one-segment file has none, so its clip appears only on success.
function createProgressReporter ({ firestore, clock }, ids) {
  let lastReportMs = -Infinity
  return async ({ storedSegmentCount, durationMs, channelCount }) => {
    const lengthFields = getLengthFields(durationMs * ASSET_SAMPLE_RATE / 1000)
    if (storedSegmentCount >= lengthFields.segmentCount || clock.getTimeMs() - lastReportMs < PROGRESS_INTERVAL_MS) return
    lastReportMs = clock.getTimeMs()
    const asset = await updateImport(firestore, ids, { ...lengthFields, channelCount, confirmedSegmentCount: storedSegmentCount })
    if (asset?.uploadState !== 'importing') throw new Error(`Asset ${ids.assetId} is no longer importing`)
  }
}

/** Conversion is deterministic, so a second delivery writes the same objects and changes nothing. */
export async function convertImport (dependencies, { projectId, assetId, retryCount }) {
  const { firestore, mediaStore, loadEngine } = dependencies
  const ids = { projectId, assetId }
  const { uploadState, storageKey } = (await getAssetReference(firestore, ids).get()).data() ?? {}
  if (uploadState !== 'importing') return

  const sourceKey = getImportSourceKey(storageKey)
  let changes
  try {
    if (retryCount >= MAX_IMPORT_ATTEMPT_COUNT) throw new Error(`None of ${MAX_IMPORT_ATTEMPT_COUNT} attempts finished`)
    const onSegmentStored = createProgressReporter(dependencies, ids)
    const result = await convertAudio({ mediaStore, engineModule: await loadEngine(), sourceKey, storageKey, onSegmentStored })
    changes = { ...getUploadedFields(result), channelCount: result.channelCount }
  } catch (error) {
    const isFileFault = error instanceof ImportError
    if (!isFileFault && retryCount + 1 < MAX_IMPORT_ATTEMPT_COUNT) throw error
    if (!isFileFault) logger.error(`Import of ${storageKey} failed`, error)
    changes = { uploadState: 'failed', failureReason: isFileFault ? error.reason : 'internal', confirmedSegmentCount: 0 }
  }

  const asset = await updateImport(firestore, ids, changes)
  await (asset?.uploadState === 'uploaded' ? mediaStore.delete(sourceKey) : mediaStore.deletePrefix(`${storageKey}/`))
}
