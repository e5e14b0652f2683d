import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addLoop } from '#core/catalog/add-loop.js'
import { networkStatusChanged } from '#core/connection/slice.js'
import { selectNotice } from '#core/notices/slice.js'
import { seekPlayback } from '#core/playback/thunks.js'
import { selectProject, selectProjectState, selectTracks } from '#core/project/selectors.js'
import { undoEdit } from '#core/project/thunks.js'
import { buildClip } from '#test/builders.js'
import { buildCatalogLoop } from '#test/fakes/create-fake-catalog.js'
import { openProject } from './open-project.js'

const addBassLoop = (store, fields) => store.dispatch(addLoop({ loop: buildCatalogLoop(fields), trackName: 'Bass' }))
const listClips = (store) => Object.values(selectProjectState(store.getState()).clips)

test('a two-bar 90 bpm loop lasts two bars of the project from the playhead', async () => {
  const { store } = await openProject({ tempoBpm: 120 })
  store.dispatch(seekPlayback(6000))

  await addBassLoop(store, { bpm: 90, bars: 2 })

  assert.deepEqual(listClips(store).map(({ startMs, lengthMs }) => ({ startMs, lengthMs })), [{ startMs: 6000, lengthMs: 4000 }])
})

test('a loop that would play at more than double speed is refused with a warning', async () => {
  const { store } = await openProject({ tempoBpm: 181 })

  await addBassLoop(store, { bpm: 90 })

  assert.deepEqual(listClips(store), [])
  assert.equal(selectNotice(store.getState()).messageKey, 'loops.tempoTooFar')
})

test('a loop that is not on the device is refused offline', async () => {
  const { store } = await openProject()
  store.dispatch(networkStatusChanged(false))

  await addBassLoop(store)

  assert.deepEqual(listClips(store), [])
  assert.equal(selectNotice(store.getState()).messageKey, 'loops.needsConnection')
})

test('loops at the same position get a track each', async () => {
  const { store } = await openProject()

  await addBassLoop(store)
  await addBassLoop(store)

  assert.equal(selectTracks(store.getState()).length, 2)
})

test('a later loop of the same instrument shares the track', async () => {
  const { store } = await openProject({ tempoBpm: 120 })
  await addBassLoop(store)

  store.dispatch(seekPlayback(4000))
  await addBassLoop(store)

  assert.equal(selectTracks(store.getState()).length, 1)
})

test('the first pitched loop sets the key of the song', async () => {
  const { store } = await openProject()

  await addBassLoop(store, { key: 'Am' })
  await addBassLoop(store, { key: 'D' })

  assert.equal(selectProject(store.getState()).key, 'Am')
})

test('a loop does not set the key of a song that has a recording', async () => {
  const { store } = await openProject({ clips: [buildClip()] })

  await addBassLoop(store, { key: 'Am' })

  assert.equal(selectProject(store.getState()).key, null)
})

test('one undo removes the loop and its track', async () => {
  const { store } = await openProject()
  await addBassLoop(store)

  store.dispatch(undoEdit())

  assert.deepEqual(selectTracks(store.getState()), [])
})
