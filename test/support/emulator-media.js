import { randomUUID } from 'node:crypto'
import { getAssetStorageKey } from '@roomtone/domain/assets/keys.js'
import { createAssetEncoder } from '@roomtone/native-audio/asset-encoder.js'
import { getDevMediaStoreConfig } from '#dev/media-store/config.js'
import { ports } from '#dev/stack/addresses.js'
import { createS3MediaStore } from '#functions/media/s3-media-store.js'
import { adminFirestore, submitTestOperations } from '#test/integration/emulator-client.js'
import { engineModule } from './scratch-store.js'
import { waitUntil } from './wait-until.js'

export const serverMediaStore = createS3MediaStore(getDevMediaStoreConfig(ports.mediaStore))

/** Returns `{ frameCount, files }` for a 440 Hz take. `files` maps file names to bytes. */
export function encodeTake (seconds) {
  const files = {}
  const onSegment = (index, bytes) => { files[`${index}.flac`] = bytes }
  const encoder = createAssetEncoder({ module: engineModule, sampleRate: 48000, channelCount: 1, bitsPerSample: 16, onSegment })
  encoder.write(new Float32Array(seconds * 48000).map((_, frame) => 0.25 * Math.sin(2 * Math.PI * 440 * frame / 48000)))
  const { frameCount, peaksBytes } = encoder.finish()
  return { frameCount, files: { ...files, 'peaks.bin': peaksBytes } }
}

/** Creates an asset, and returns its ids with the steps of an upload as `user`. */
export async function createTestAsset (user, projectId) {
  const ids = { projectId, assetId: randomUUID() }
  const storageKey = getAssetStorageKey(ids)
  const callFunction = (name, data) => user.backend.callFunction(name, { ...ids, ...data })
  await callFunction('createAsset', { channelCount: 1 })

  async function putFile (fileName, bytes) {
    const { url } = await user.backend.callFunction('createUploadUrl', { key: `${storageKey}/${fileName}`, sizeBytes: bytes.length })
    await fetch(url, { method: 'PUT', body: bytes })
  }

  async function uploadTake ({ frameCount, files }) {
    await Promise.all(Object.entries(files).map(([fileName, bytes]) => putFile(fileName, bytes)))
    return callFunction('completeAssetUpload', { frameCount })
  }

  return { ...ids, storageKey, path: `projects/${projectId}/assets/${ids.assetId}`, callFunction, putFile, uploadTake }
}

export function addTestClip (user, { projectId, assetId }, { trackName = 'Voice', ...fields }) {
  const trackId = randomUUID()
  return submitTestOperations(user, projectId, [
    { type: 'addTrack', track: { id: trackId, kind: 'audio', name: trackName } },
    { type: 'addClip', clip: { id: assetId, trackId, name: 'Take 1', assetId, startMs: 0, ...fields } }
  ])
}

export async function readDocument (path) {
  return (await adminFirestore.doc(path).get()).data()
}

export function waitForDocument (path, isExpected) {
  return waitUntil(async () => {
    const value = await readDocument(path)
    return value !== undefined && isExpected(value) && value
  })
}
