import assert from 'node:assert/strict'
import { afterEach, test } from 'node:test'
import { selectImports } from '#core/imports/slice.js'
import { cancelImport, importAudioFile, retryImport } from '#core/imports/thunks.js'
import { selectProjectState } from '#core/project/selectors.js'
import { closeProject, openProject } from '#core/project/thunks.js'
import { buildTrack } from '#test/builders.js'
import { startSession } from '#test/fakes/start-session.js'
import { buildAsset, createProjectBackend, createScriptedMediaStore, PROJECT_ID } from '#test/support/media-session.js'

const FILE_PATH = '/caches/picked'
const HALF_CONVERTED = { uploadState: 'importing', segmentCount: 2, confirmedSegmentCount: 1 }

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
