import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getLoopKey } from '@roomtone/domain/catalog/catalog-files.js'
import { clearCatalogDownloads, loadCatalogItem } from '#core/catalog/downloads.js'
import {
  selectCatalogDownload,
  selectIsItemAvailable,
  selectLoopFilters,
  selectPlaybackInstruments,
  selectPlaybackLoops
} from '#core/catalog/selectors.js'
import { loopFiltersChanged } from '#core/catalog/slice.js'
import { networkStatusChanged } from '#core/connection/slice.js'
import { buildTrack } from '#test/builders.js'
import { FAKE_AUDIO_TEXT, createFakeCatalog } from '#test/fakes/create-fake-catalog.js'
import { startSession } from '#test/fakes/start-session.js'
import { waitForState } from '#test/support/wait-for-state.js'
import { openProject } from './open-project.js'

const LOOP = { kind: 'loop', id: 'funk-bass' }
const LOOP_PATH = `/documents/${getLoopKey(LOOP.id)}`
const TRUNCATED_TEXT = FAKE_AUDIO_TEXT.slice(0, -1)
const PIANO_PROJECT = { tracks: [buildTrack({ kind: 'instrument', instrumentId: 'grand-piano' })] }

async function launchAndLoadLoop (catalog) {
  const { store } = await startSession(catalog.services)
  return { store, file: await store.dispatch(loadCatalogItem(LOOP)) }
}

test('a truncated download is fetched again', async () => {
  const catalog = createFakeCatalog({ responses: [TRUNCATED_TEXT] })

  const { file } = await launchAndLoadLoop(catalog)

  assert.equal(await catalog.services.fileSystem.readText(file.path), FAKE_AUDIO_TEXT)
})

test('a download that is corrupt every time never reaches the engine', async () => {
  const catalog = createFakeCatalog({ responses: Array(3).fill(FAKE_AUDIO_TEXT.toUpperCase()) })

  const { store } = await launchAndLoadLoop(catalog)

  assert.deepEqual(selectPlaybackLoops(store.getState()), {})
  assert.equal(await catalog.services.fileSystem.exists(LOOP_PATH), false)
})

test('a stored file that was damaged between launches is replaced', async () => {
  const catalog = createFakeCatalog()
  await launchAndLoadLoop(catalog)
  await catalog.services.fileSystem.writeText(LOOP_PATH, TRUNCATED_TEXT)

  await launchAndLoadLoop(catalog)

  assert.equal(await catalog.services.fileSystem.readText(LOOP_PATH), FAKE_AUDIO_TEXT)
})

test('an intact file from an earlier launch is not downloaded again', async () => {
  const catalog = createFakeCatalog()
  await launchAndLoadLoop(catalog)

  await launchAndLoadLoop(catalog)

  assert.equal(catalog.downloadedKeys.length, 1)
})

test('simultaneous requests share one download', async () => {
  const catalog = createFakeCatalog()
  const { store } = await startSession(catalog.services)

  await Promise.all([store.dispatch(loadCatalogItem(LOOP)), store.dispatch(loadCatalogItem(LOOP))])

  assert.equal(catalog.downloadedKeys.length, 1)
})

test('offline, only the items from earlier downloads are available', async () => {
  const catalog = createFakeCatalog()
  await launchAndLoadLoop(catalog)
  const { store } = await startSession(catalog.services)

  store.dispatch(networkStatusChanged(false))

  assert.deepEqual([LOOP.id, 'other-loop'].map((id) => selectIsItemAvailable(store.getState(), 'loop', id)), [true, false])
})

test('an instrument that the open project uses is downloaded automatically', async () => {
  const { store } = await openProject(PIANO_PROJECT)

  await waitForState(store, (state) => selectCatalogDownload(state, 'instrument', 'grand-piano').status === 'downloaded')

  assert.match(selectPlaybackInstruments(store.getState())['grand-piano'].path, /grand-piano\.rtss$/)
})

test('a failed automatic download is retried after a delay', async () => {
  const catalog = createFakeCatalog({ responses: [new Error('Connection reset')] })
  const { store, services } = await openProject(PIANO_PROJECT, catalog)
  await waitForState(store, (state) => selectCatalogDownload(state, 'instrument', 'grand-piano').status === 'failed')

  await services.clock.advance(15_000)
  await waitForState(store, (state) => selectCatalogDownload(state, 'instrument', 'grand-piano').status === 'downloaded')

  assert.equal(catalog.downloadedKeys.length, 2)
})

test('an id that is not a catalog id fails without a download', async () => {
  const catalog = createFakeCatalog()
  const { store } = await startSession(catalog.services)

  assert.equal(await store.dispatch(loadCatalogItem({ kind: 'loop', id: 'Not.An_Id' })), null)
  assert.deepEqual(catalog.downloadedKeys, [])
})

test('a download that makes no progress for a minute fails', async () => {
  const { store, services: { clock, fileSystem } } = await startSession(createFakeCatalog().services)
  fileSystem.download = () => new Promise(() => {})
  store.dispatch(loadCatalogItem(LOOP))
  await clock.advance(0)

  await clock.advance(60000)

  assert.equal(selectCatalogDownload(store.getState(), LOOP.kind, LOOP.id).status, 'failed')
})

test('clearing the downloads keeps the filters of the loop browser', async () => {
  const { store } = await launchAndLoadLoop(createFakeCatalog())
  store.dispatch(loopFiltersChanged({ genre: 'funk' }))

  await store.dispatch(clearCatalogDownloads())

  assert.deepEqual(selectLoopFilters(store.getState()), { genre: 'funk' })
})
