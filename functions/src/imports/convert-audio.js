import { getPeaksKey, getSegmentKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentIndexes } from '@roomtone/domain/assets/layout.js'
import { createBlockSource } from '#functions/workers/block-source.js'
import { runWithWorker, startWorker } from '#functions/workers/start-worker.js'

const FAILURE_MESSAGES = {
  empty: 'The file is empty',
  truncated: 'The file is truncated',
  notAudio: 'The file is not audio in a supported format',
  tooLong: 'The file is longer than 60 minutes'
}

/** A fault of the imported file, which a retry cannot fix. */
export class ImportError extends Error {
  constructor (reason) {
    super(FAILURE_MESSAGES[reason])
    this.reason = reason
  }
}

function requireSuccess (result) {
  if (result.failureReason !== undefined) throw new ImportError(result.failureReason)
  return result
}

function startConvertWorker ({ mediaStore, engineModule, sizesByKey, storeSegment }) {
  const readBlock = createBlockSource(mediaStore)
  return startWorker(new URL('./convert-worker.js', import.meta.url), {
    input: { engineModule, sizesByKey },
    handlers: { readBlock, storeSegment }
  })
}

/**
 * Converts the audio file at `sourceKey` to an asset's segments and peaks under `storageKey`.
 *
 * @param {object} options
 * @param {Function} [options.onSegmentStored] Awaited with `{ storedSegmentCount, durationMs, channelCount }`, where the length is an estimate.
 * @returns {Promise<{ frameCount: number, channelCount: number, sizeBytes: number }>}
 * @throws {ImportError}
 */
export async function convertAudio ({ mediaStore, engineModule, sourceKey, storageKey, onSegmentStored }) {
  const source = (await mediaStore.list(sourceKey)).find((object) => object.key === sourceKey)
  if (source === undefined) throw new Error(`sourceKey must name a stored object, received ${sourceKey}`)
  let description
  let sizeBytes = 0

  async function storeSegment (segmentIndex, bytes) {
    await mediaStore.put(getSegmentKey(storageKey, segmentIndex), bytes)
    sizeBytes += bytes.length
    await onSegmentStored?.({
      storedSegmentCount: segmentIndex + 1,
      durationMs: description.durationMs,
      channelCount: Math.min(2, description.channelCount)
    })
  }

  const sizesByKey = new Map([[sourceKey, source.sizeBytes]])
  return runWithWorker(startConvertWorker({ mediaStore, engineModule, sizesByKey, storeSegment }), async (worker) => {
    description = requireSuccess(await worker.call('inspectSource', sourceKey))
    const { frameCount, channelCount, peaksBytes } = requireSuccess(await worker.call('convertSource', description))
    await mediaStore.put(getPeaksKey(storageKey), peaksBytes)
    return { frameCount, channelCount, sizeBytes: sizeBytes + peaksBytes.length }
  })
}

/** Builds the peaks file of a partial asset from its confirmed segments. */
export async function storeSegmentPeaks ({ mediaStore, engineModule, asset, sizesByKey }) {
  const keys = getSegmentIndexes(asset.confirmedSegmentCount).map((index) => getSegmentKey(asset.storageKey, index))
  const peaksBytes = await runWithWorker(startConvertWorker({ mediaStore, engineModule, sizesByKey }), (worker) => {
    return worker.call('measurePeaks', { keys, channelCount: asset.channelCount })
  })
  await mediaStore.put(getPeaksKey(asset.storageKey, { isPartial: true }), peaksBytes)
}
