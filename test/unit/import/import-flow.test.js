import assert from 'node:assert/strict'
import { afterEach, test } from 'node:test'
import { selectImports } from '#core/imports/slice.js'
import { cancelImport, importAudioFile, retryImport } from '#core/imports/thunks.js'
import { writeCacheMarker } from '#core/media/asset-cache.js'
import { getAssetDirectory } from '#core/media/paths.js'
import { operationRejected } from '#core/project/events.js'
import { selectProjectState } from '#core/project/selectors.js'
import { closeProject, openProject, submitOperation } from '#core/project/thunks.js'
import { selectRecoveredTakes } from '#core/recording/selectors.js'
import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { buildClip, buildTrack } from '#test/builders.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { startSession } from '#test/fakes/start-session.js'
import { buildAsset, createProjectBackend, createScriptedMediaStore, PROJECT_ID } from '#test/support/media-session.js'

const FILE_PATH = '/caches/picked'
const HALF_CONVERTED = { uploadState: 'importing', segmentCount: 2, confirmedSegmentCount: 1 }

const stallUpload = () => new Promise(() => {})
const openStores = []

afterEach(() => openStores.splice(0).forEach((store) => store.dispatch(closeProject())))

async function launchStudio ({ handlePut, ...serviceOverrides }) {
  const backend = createProjectBackend({ tracks: [buildTrack()], functions: { startImport: () => ({}) } })
  const { store, services } = await startSession({ ...serviceOverrides, backend, mediaStore: createScriptedMediaStore(handlePut) })
  openStores.push(store)
  store.dispatch(openProject(PROJECT_ID))
  return { store, services, backend }
}

async function startImport ({ name = 'Memo.M4A', sizeBytes = 10, handlePut, ...target } = {}) {
  const { store, services, backend } = await launchStudio({ handlePut })
  await services.fileSystem.writeBytes(FILE_PATH, new Uint8Array(sizeBytes))
  services.filePicker.setFile({ path: FILE_PATH, name })
  await services.clock.advance(0)
  const initialState = selectProjectState(store.getState())
  await store.dispatch(importAudioFile(target))
  await services.clock.advance(0)

  const getImport = () => Object.values(selectImports(store.getState()))[0]
  const assetId = getImport()?.assetId
  return {
    ...services,
    store,
    initialState,
    getImport,
    getProjectState: () => selectProjectState(store.getState()),
    getClips: () => Object.values(selectProjectState(store.getState()).clips),
    getNoticeText: () => JSON.stringify(store.getState().notices),
    publishAsset (fields) {
      backend.emit(`projects/${PROJECT_ID}/assets/${assetId}`, buildAsset({ id: assetId, ...fields }))
      return services.clock.advance(0)
    }
  }
}

test('the clip appears, named after the file, once the server knows its length', async () => {
  const app = await startImport({ name: 'Заметка 1.WAV', trackId: 'track-1', startMs: 500 })

  await app.publishAsset(HALF_CONVERTED)

  const [{ name, trackId, startMs, lengthMs }] = app.getClips()
  assert.deepEqual({ name, trackId, startMs, lengthMs }, { name: 'Заметка 1', trackId: 'track-1', startMs: 500, lengthMs: 60000 })
})

test('an import without a track gets its own', async () => {
  const app = await startImport()

  await app.publishAsset()

  assert.equal(app.getProjectState().tracks[app.getClips()[0].trackId].name, 'Memo')
})

test('a file that would pass 60 minutes is placed earlier', async () => {
  const app = await startImport({ startMs: 3590000 })

  await app.publishAsset()

  assert.equal(app.getClips()[0].startMs, 3570000)
})

test('a refused file names its cause and changes nothing', async () => {
  const app = await startImport()

  await app.publishAsset({ uploadState: 'failed', failureReason: 'truncated', confirmedSegmentCount: 0 })

  assert.match(app.getNoticeText(), /imports\.failures\.truncated/)
  assert.equal(app.getProjectState(), app.initialState)
})

test('a conversion that fails midway takes its track away again', async () => {
  const app = await startImport()
  await app.publishAsset(HALF_CONVERTED)

  await app.publishAsset({ uploadState: 'failed', failureReason: 'internal', confirmedSegmentCount: 0 })

  assert.deepEqual(app.getProjectState().tracks, app.initialState.tracks)
})

test('an empty file is refused without an upload', async () => {
  const app = await startImport({ sizeBytes: 0 })

  assert.match(app.getNoticeText(), /imports\.failures\.empty/)
  assert.deepEqual(app.mediaStore.attemptedFileNames, [])
})

test('a failed upload can be retried', async () => {
  const outcomes = [() => Promise.reject(new Error('The connection was reset')), () => {}]
  const app = await startImport({ handlePut: () => outcomes.shift()() })
  assert.equal(app.getImport().phase, 'failed')

  app.store.dispatch(retryImport(app.getImport()))
  await app.clock.advance(0)

  assert.equal(app.getImport().phase, 'checking')
})

test('a canceled import adds no clip', async () => {
  const app = await startImport()

  await app.store.dispatch(cancelImport(app.getImport()))
  await app.publishAsset()

  assert.deepEqual(app.getClips(), [])
})

/** Launches the app again on the same storage, after the server has converted the file. */
async function relaunchAfterConversion ({ storage }, assetId) {
  const { store, services, backend } = await launchStudio({ storage })
  backend.emit(`projects/${PROJECT_ID}/assets/${assetId}`, buildAsset({ id: assetId }))
  await services.clock.advance(0)
  return { ...services, clips: Object.values(selectProjectState(store.getState()).clips) }
}

test('an import whose app is killed during the conversion gets its clip at the next launch', async () => {
  const app = await startImport({ startMs: 500 })

  const { clips } = await relaunchAfterConversion(app, app.getImport().assetId)

  assert.deepEqual(clips.map(({ name, startMs }) => ({ name, startMs })), [{ name: 'Memo', startMs: 500 }])
})

test('a resumed import does not upload its file again', async () => {
  const app = await startImport()

  const { mediaStore } = await relaunchAfterConversion(app, app.getImport().assetId)

  assert.deepEqual(mediaStore.attemptedFileNames, [])
})

test('an import that has its clip is not resumed', async () => {
  const app = await startImport()
  const { assetId } = app.getImport()
  await app.publishAsset()

  const { backend } = await relaunchAfterConversion(app, assetId)

  assert.ok(backend.calls.every(({ name }) => name !== 'startImport'))
})

test('a canceled import is not resumed', async () => {
  const app = await startImport()
  const fileImport = app.getImport()
  await app.store.dispatch(cancelImport(fileImport))

  const { clips } = await relaunchAfterConversion(app, fileImport.assetId)

  assert.deepEqual(clips, [])
})

test('an import whose app is killed during the upload is uploaded at the next launch', async () => {
  const { storage, fileSystem } = await startImport({ handlePut: stallUpload })

  const { services: { clock, mediaStore } } = await launchStudio({ storage, fileSystem })
  await clock.advance(0)

  assert.deepEqual(mediaStore.attemptedFileNames, ['source'])
})

test('an interrupted import whose file the system has deleted is reported', async () => {
  const { storage, fileSystem } = await startImport({ handlePut: stallUpload })
  await fileSystem.remove(FILE_PATH)

  const { store, services: { clock } } = await launchStudio({ storage, fileSystem })
  await clock.advance(0)

  assert.match(JSON.stringify(store.getState().notices), /imports\.failures\.internal/)
})

test('an upload that ends after an account switch is not continued by the next user', async () => {
  let endUpload
  const app = await startImport({ handlePut: () => new Promise((resolve) => { endUpload = resolve }) })
  app.store.dispatch(userSignedOut())
  app.store.dispatch(userSignedIn({ uid: 'guest', email: 'guest@example.test', displayName: 'Test Guest' }))

  endUpload()
  await app.clock.advance(0)

  assert.ok(app.backend.calls.every(({ name }) => name !== 'startImport'))
})

test('an import that the project refuses ends', async () => {
  const refusal = Object.assign(new Error('Not a member'), { code: 'permission-denied', reason: 'notMember' })

  const app = await startImport({ handlePut: () => Promise.reject(refusal) })

  assert.deepEqual(selectImports(app.store.getState()), {})
})

test('an import whose track is deleted meanwhile brings the track back', async () => {
  const app = await startImport({ trackId: 'track-1' })
  app.store.dispatch(submitOperation({ type: 'deleteTrack', trackId: 'track-1' }))

  await app.publishAsset()

  assert.deepEqual(app.getClips().map(({ trackId }) => trackId), ['track-1'])
})

test('the downloaded part of a rejected import is not listed as a recovered recording', async () => {
  const { store, fileSystem, clock } = await startImport()
  const directory = getAssetDirectory({ fileSystem, userId: TEST_USER.uid, assetId: 'asset-1' })
  await writeCacheMarker({ fileSystem, directory, projectId: PROJECT_ID, origin: 'download' })

  store.dispatch(operationRejected({ projectId: PROJECT_ID, operation: { type: 'addClip', clip: buildClip(), isTake: true }, reason: 'clipLimit' }))
  await clock.advance(0)

  assert.deepEqual(selectRecoveredTakes(store.getState()), [])
})
