import { createAssetEncoder } from '@roomtone/native-audio/asset-encoder.js'
import { getPeaksKey, getSegmentKey } from '@roomtone/domain/assets/keys.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'

import { loadEngineModule } from '#cli/build-engine.js'
import { getDevMediaStoreConfig } from '#dev/media-store/config.js'
import { ports } from '#dev/stack/addresses.js'
import { createAssetDocument, getAssetReference, getUploadedFields } from '#functions/media/asset-store.js'
import { createS3MediaStore } from '#functions/media/s3-media-store.js'
import { adminFirestore, createTestProject, createTestUser, submitTestOperations } from '#test/integration/emulator-client.js'

const VOICE_FREQUENCY_HZ = 180
const SYLLABLES_PER_SECOND = 2.3
const PHRASES_PER_SECOND = 0.37

/** Returns a tone that swells like speech during `phrases`, a list of `[startSeconds, endSeconds]`, and is silent otherwise. */
function createSpeechSamples (durationSeconds, phrases) {
  return Float32Array.from({ length: durationSeconds * SAMPLE_RATE }, (_, frame) => {
    const seconds = frame / SAMPLE_RATE
    if (!phrases.some(([start, end]) => seconds >= start && seconds < end)) return 0
    const getSwell = (rateHz) => Math.abs(Math.sin(Math.PI * rateHz * seconds))
    const level = 0.03 + 0.6 * getSwell(SYLLABLES_PER_SECOND) * getSwell(PHRASES_PER_SECOND) ** 2
    return level * Math.sin(2 * Math.PI * VOICE_FREQUENCY_HZ * seconds)
  })
}

async function storeAsset ({ projectId, ownerId, id: assetId, durationSeconds, phrases = [[0, durationSeconds]] }) {
  const mediaStore = createS3MediaStore(getDevMediaStoreConfig(ports.mediaStore))
  const asset = createAssetDocument({ projectId, assetId, ownerId, channelCount: 1, createdAt: Date.now() })
  const uploads = []
  const encoder = createAssetEncoder({
    module: await loadEngineModule(),
    sampleRate: SAMPLE_RATE,
    channelCount: 1,
    onSegment: (index, bytes) => uploads.push(mediaStore.put(getSegmentKey(asset.storageKey, index), bytes))
  })
  encoder.write(createSpeechSamples(durationSeconds, phrases))
  const { frameCount, peaksBytes } = encoder.finish()
  await Promise.all([...uploads, mediaStore.put(getPeaksKey(asset.storageKey), peaksBytes)])
  await getAssetReference(adminFirestore, { projectId, assetId }).set({ ...asset, ...getUploadedFields({ frameCount, sizeBytes: 0 }) })
}

/**
 * Creates an owner and a project with uploaded `assets` (`{ id, durationSeconds, phrases }`).
 * `createOperations(owner)` returns the edits that fill it. Resolves with `{ owner, projectId, title }`.
 */
export async function createStudioProject ({ assets = [], createOperations = () => [], title = 'Demo', ...projectFields } = {}) {
  const owner = await createTestUser()
  const projectId = await createTestProject(owner, { title, ...projectFields })
  await Promise.all(assets.map((asset) => storeAsset({ projectId, ownerId: owner.uid, ...asset })))
  const operations = createOperations(owner)
  if (operations.length > 0) {
    const { rejections } = await submitTestOperations(owner, projectId, operations)
    if (rejections.length > 0) throw new Error(`operations must all be accepted, received ${JSON.stringify(rejections)}`)
  }
  return { owner, projectId, title }
}
