import { getAssetStorageKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentFileName, getSegmentIndexes, PEAKS_FILE_NAME, SEGMENT_FRAME_COUNT } from '@roomtone/domain/assets/layout.js'
import { getAssetDirectory } from '#core/media/paths.js'
import { createAssetDocument, getUploadedFields } from '#functions/media/asset-store.js'
import { buildProject } from '#test/builders.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'

export const PROJECT_ID = 'project-1'
export const MEMBERS = [
  { userId: TEST_USER.uid, displayName: TEST_USER.displayName, colorIndex: 0, role: 'owner' },
  { userId: 'guest', displayName: 'Test Guest', colorIndex: 1, role: 'editor' }
]

export function buildAsset ({ id = 'asset-1', segmentCount = 1, ...fields } = {}) {
  const asset = createAssetDocument({ projectId: PROJECT_ID, assetId: id, ownerId: 'guest', channelCount: 1, createdAt: 0 })
  return { ...asset, ...getUploadedFields({ frameCount: segmentCount * SEGMENT_FRAME_COUNT, sizeBytes: 1 }), ...fields }
}

export function buildTake (fields) {
  return { projectId: PROJECT_ID, assetId: 'asset-1', name: 'Take 1', channelCount: 1, segmentCount: 1, frameCount: 48000, ...fields }
}

/** Returns a backend that serves one project, and accepts every upload request. */
export function createProjectBackend ({ assets = [], exports = [], functions, ...projectFields } = {}) {
  const { project, tracks, clips } = buildProject({ ownerId: TEST_USER.uid, ...projectFields })
  const entities = { tracks: Object.values(tracks), clips: Object.values(clips), effects: [], markers: [] }
  return createFakeBackend({
    documents: { [`projects/${PROJECT_ID}/assets`]: assets, [`projects/${PROJECT_ID}/exports`]: exports },
    functions: {
      getProjectSnapshot: ({ clientId }) => ({ project, ...entities, members: MEMBERS, clientId, sequenceNumber: 0 }),
      createAsset: () => ({}),
      confirmAssetSegments: () => ({}),
      completeAssetUpload: ({ assetId }) => ({ asset: buildAsset({ id: assetId }) }),
      ...functions
    }
  })
}

/** Returns a MediaStore whose URLs are its keys. `handlePut(fileName)` decides the outcome of each upload. */
export function createScriptedMediaStore (handlePut = () => {}) {
  const attemptedFileNames = []
  return {
    attemptedFileNames,
    async put (key, filePath, onProgress) {
      const fileName = key.split('/').at(-1)
      attemptedFileNames.push(fileName)
      await handlePut(fileName, onProgress)
    },
    getUrl: async (key) => key,
    getUrls: async (keys) => keys,
    delete: async () => {}
  }
}

/** Makes `fileSystem` download ten bytes for any URL for which `isReachable` holds. Returns the list of downloaded URLs. */
export function scriptDownloads (fileSystem, isReachable = () => true) {
  const urls = []
  fileSystem.download = async ({ url, path }) => {
    if (!isReachable(url)) throw new Error(`${url} is unreachable`)
    urls.push(url)
    await fileSystem.writeBytes(path, new Uint8Array(10))
  }
  return urls
}

export function getSegmentUrl (segmentIndex, assetId = 'asset-1') {
  return `${getAssetStorageKey({ projectId: PROJECT_ID, assetId })}/${getSegmentFileName(segmentIndex)}`
}

export function getLocalPath (fileSystem, fileName, assetId = 'asset-1') {
  return `${getAssetDirectory({ fileSystem, userId: TEST_USER.uid, assetId })}/${fileName}`
}

export async function writeTakeFiles (fileSystem, { assetId, segmentCount }) {
  for (const fileName of [...getSegmentIndexes(segmentCount).map(getSegmentFileName), PEAKS_FILE_NAME]) {
    await fileSystem.writeBytes(getLocalPath(fileSystem, fileName, assetId), new Uint8Array(10))
  }
}
