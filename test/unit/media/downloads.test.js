import assert from 'node:assert/strict'
import { afterEach, test } from 'node:test'
import { getPeaksKey } from '@roomtone/domain/assets/keys.js'
import { selectAssetStatus, selectPlaybackAssets } from '#core/media/selectors.js'
import { clearDownloads, getDownloadedBytes, loadPeaks, prepareAudioAt } from '#core/media/thunks.js'
import { projectAccessLost } from '#core/project/events.js'
import { closeProject, openProject } from '#core/project/thunks.js'
import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { uploadProgressed } from '#core/uploads/slice.js'
import { queueAssetUpload } from '#core/uploads/thunks.js'
import { buildClip } from '#test/builders.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { createFakeServices } from '#test/fakes/create-fake-services.js'
import { startSession } from '#test/fakes/start-session.js'
import {
  buildAsset,
  buildTake,
  createProjectBackend,
  createScriptedMediaStore,
  getLocalPath,
  getSegmentUrl,
  PROJECT_ID,
  scriptDownloads,
  writeTakeFiles
} from '#test/support/media-session.js'

const stallUpload = () => new Promise(() => {})
const openStores = []

afterEach(() => openStores.splice(0).forEach((store) => store.dispatch(closeProject())))

async function openStudio ({
  clips = [buildClip()],
  assets = [buildAsset()],
  isReachable,
  device = createFakeServices(),
  ...overrides
} = {}) {
  const urls = scriptDownloads(device.fileSystem, isReachable)
  const backend = createProjectBackend({ clips, assets })
  const { store, services } = await startSession({ ...device, backend, mediaStore: createScriptedMediaStore(stallUpload), ...overrides })
  openStores.push(store)
  store.dispatch(openProject(PROJECT_ID))
  await services.clock.advance(0)
  return { ...services, device, store, urls, getStatus: () => selectAssetStatus(store.getState(), 'asset-1') }
}

test('only the segments that a clip plays are downloaded', async () => {
  const { urls } = await openStudio({ clips: [buildClip({ offsetMs: 65000, lengthMs: 30000 })], assets: [buildAsset({ segmentCount: 6 })] })

  assert.deepEqual(urls, [getSegmentUrl(2), getSegmentUrl(3)])
})

test('downloads start at the playhead and move forward', async () => {
  const studio = await openStudio({ clips: [buildClip({ lengthMs: 600000 })], assets: [] })
  await studio.store.dispatch(prepareAudioAt(315000))

  studio.backend.emit(`projects/${PROJECT_ID}/assets`, [buildAsset({ segmentCount: 20 })])
  await studio.clock.advance(0)

  assert.deepEqual(studio.urls.slice(0, 4), [10, 11, 12, 13].map((index) => getSegmentUrl(index)))
  assert.equal(studio.urls.length, 20)
})

test('a take in progress is downloaded up to its confirmed segments', async () => {
  const { urls } = await openStudio({
    clips: [buildClip({ lengthMs: 90000 })],
    assets: [buildAsset({ uploadState: 'uploading', confirmedSegmentCount: 1 })]
  })

  assert.deepEqual(urls, [getSegmentUrl(0)])
})

test('a failed download does not hold up the others, and is repeated', async () => {
  let isFirstReachable = false
  const isReachable = (url) => isFirstReachable || url !== getSegmentUrl(0)
  const studio = await openStudio({ clips: [buildClip({ lengthMs: 60000 })], assets: [buildAsset({ segmentCount: 2 })], isReachable })
  isFirstReachable = true

  await studio.clock.advance(10000)

  assert.deepEqual(studio.urls, [getSegmentUrl(1), getSegmentUrl(0)])
})

/** Returns a MediaStore that records the keys of each request for URLs, and answers none until `endColdStart`. */
function createColdMediaStore () {
  const requestedKeyLists = []
  let endColdStart
  const coldStart = new Promise((resolve) => { endColdStart = resolve })

  async function getUrls (keys) {
    requestedKeyLists.push(keys)
    await coldStart
    return keys
  }

  return { ...createScriptedMediaStore(), getUrls, requestedKeyLists, endColdStart }
}

test('the function that signs URLs is started before the project has loaded', async () => {
  const { mediaStore } = await openStudio({ backend: createFakeBackend(), mediaStore: createColdMediaStore() })

  assert.deepEqual(mediaStore.requestedKeyLists, [[]])
})

test('the files that are needed during one request for URLs share the next', async () => {
  const { store, mediaStore, clock } = await openStudio({ mediaStore: createColdMediaStore() })
  // The scripted download is not a valid peaks file.
  Promise.allSettled([store.dispatch(loadPeaks('asset-1'))])
  await clock.advance(0)

  mediaStore.endColdStart()
  await clock.advance(0)

  assert.deepEqual(mediaStore.requestedKeyLists.slice(1), [[getSegmentUrl(0), getPeaksKey(buildAsset().storageKey)]])
})

test('a file for which the server signs no URL is skipped', async () => {
  const getUrls = async (keys) => keys.map((key) => key === getSegmentUrl(0) ? null : key)

  const { urls } = await openStudio({
    clips: [buildClip({ lengthMs: 60000 })],
    assets: [buildAsset({ segmentCount: 2 })],
    mediaStore: { ...createScriptedMediaStore(), getUrls }
  })

  assert.deepEqual(urls, [getSegmentUrl(1)])
})

test('a segment on this device is not downloaded again', async () => {
  const { device } = await openStudio()

  const { urls } = await openStudio({ device })

  assert.deepEqual(urls, [])
})

test('downloads leave the last of the disk for recording', async () => {
  const device = createFakeServices()
  device.fileSystem.setFreeBytes(50 * 1024 * 1024)

  const { urls } = await openStudio({ device })

  assert.deepEqual(urls, [])
})

test('a cached project knows its assets without a connection', async () => {
  const { device, store, clock } = await openStudio()
  store.dispatch(closeProject())
  await clock.advance(0)
  device.networkStatus.setIsConnected(false)

  const { getStatus } = await openStudio({ device, backend: createFakeBackend() })

  assert.equal(getStatus().state, 'uploaded')
})

const STATUS_CASES = [
  ['on another phone', { uploadState: 'uploading' }, { state: 'remote', percent: 0, ownerName: 'Test Guest' }],
  [
    'being imported',
    { uploadState: 'importing', segmentCount: 4, confirmedSegmentCount: 1 },
    { state: 'importing', percent: 25, ownerName: 'Test Guest' }
  ],
  ['of a deleted account', { uploadState: 'unavailable' }, { state: 'removed', percent: 0, ownerName: null }],
  [
    'left unfinished by a removed member',
    { uploadState: 'uploading', ownerId: 'former' },
    { state: 'removed', percent: 0, ownerName: null }
  ]
]

for (const [description, fields, expectedStatus] of STATUS_CASES) {
  test(`an asset ${description} has the state ${expectedStatus.state}`, async () => {
    const { getStatus } = await openStudio({ assets: [buildAsset(fields)] })

    assert.deepEqual(getStatus(), expectedStatus)
  })
}

test('a removed asset is not downloaded', async () => {
  const { urls } = await openStudio({ assets: [buildAsset({ uploadState: 'unavailable' })] })

  assert.deepEqual(urls, [])
})

test('upload progress does not change the playback assets', async () => {
  const { store } = await openStudio({ assets: [] })
  await store.dispatch(queueAssetUpload(buildTake()))
  const playbackAssets = selectPlaybackAssets(store.getState())

  store.dispatch(uploadProgressed({ assetId: 'asset-1', fileProgress: 0.5 }))

  assert.equal(selectPlaybackAssets(store.getState()), playbackAssets)
})

test('clearDownloads frees the downloaded bytes', async () => {
  const { store } = await openStudio()
  store.dispatch(closeProject())
  assert.ok(await store.dispatch(getDownloadedBytes()) > 0)

  await store.dispatch(clearDownloads())

  assert.equal(await store.dispatch(getDownloadedBytes()), 0)
})

test('clearDownloads keeps an unsent take', async () => {
  const { store, fileSystem } = await openStudio({ assets: [] })
  await writeTakeFiles(fileSystem, buildTake())
  await store.dispatch(queueAssetUpload(buildTake()))

  await store.dispatch(clearDownloads())

  assert.ok(await fileSystem.exists(getLocalPath(fileSystem, '0.flac')))
})

test('losing access to a project deletes its downloads', async () => {
  const { store, fileSystem, clock } = await openStudio()
  store.dispatch(closeProject())

  store.dispatch(projectAccessLost({ projectId: PROJECT_ID, reason: 'removed' }))
  await clock.advance(0)

  assert.equal(await fileSystem.exists(getLocalPath(fileSystem, '0.flac')), false)
})

test('a download that ends after an account switch does not count as the next user\'s', async () => {
  const studio = await openStudio({ clips: [buildClip({ lengthMs: 60000 })], assets: [] })
  const { store, fileSystem, clock } = studio
  let endFirstUserTransfer
  const firstUserTransfer = new Promise((resolve) => { endFirstUserTransfer = resolve })
  fileSystem.download = () => firstUserTransfer
  studio.backend.emit(`projects/${PROJECT_ID}/assets`, [buildAsset({ segmentCount: 2 })])
  await clock.advance(0)
  const secondUserUrls = scriptDownloads(fileSystem)
  store.dispatch(userSignedOut())
  store.dispatch(userSignedIn({ uid: 'guest', email: 'guest@example.test', displayName: 'Test Guest' }))
  store.dispatch(openProject(PROJECT_ID))
  await clock.advance(0)
  await store.dispatch(prepareAudioAt(0))

  endFirstUserTransfer()
  await clock.advance(0)

  assert.deepEqual(secondUserUrls, [getSegmentUrl(0), getSegmentUrl(1)])
})
