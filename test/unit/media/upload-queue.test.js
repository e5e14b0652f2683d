import assert from 'node:assert/strict'
import { test } from 'node:test'
import { selectAssetStatus } from '#core/media/selectors.js'
import { createProject } from '#core/projects/thunks.js'
import { selectUnsentTakeCount, selectUpload } from '#core/uploads/selectors.js'
import { queueAssetUpload, retryUpload } from '#core/uploads/thunks.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { startSession } from '#test/fakes/start-session.js'
import { buildTake, createProjectBackend, createScriptedMediaStore, getLocalPath, writeTakeFiles } from '#test/support/media-session.js'

const THREE_SEGMENTS = { segmentCount: 3, frameCount: 70 * 48000 }

function failUpload () {
  throw new Error('The connection was reset')
}

function createRefusal (code, reason, details) {
  return createCallError({ code, reason, details })
}

/** Returns a `handlePut` that runs `handleFirstAttempt` for the first attempt at `fileName` only. */
function interceptOnce (fileName, handleFirstAttempt) {
  const handlers = new Map([[fileName, handleFirstAttempt]])
  return (name) => {
    const handler = handlers.get(name)
    handlers.delete(name)
    return handler?.()
  }
}

async function launchApp ({ handlePut, functions, ...overrides } = {}) {
  const mediaStore = createScriptedMediaStore(handlePut)
  const { store, services } = await startSession({ backend: createProjectBackend({ functions }), mediaStore, ...overrides })
  await services.clock.advance(0)
  return {
    ...services,
    store,
    attempts: mediaStore.attemptedFileNames,
    getStatus: () => selectAssetStatus(store.getState(), 'asset-1'),
    getCalls: (name) => services.backend.calls.filter((call) => call.name === name).map((call) => call.data),
    async queueTake (fields) {
      await writeTakeFiles(services.fileSystem, buildTake(fields))
      await store.dispatch(queueAssetUpload(buildTake(fields)))
      await services.clock.advance(0)
    }
  }
}

test('a take uploads its segments in order, then its peaks, and leaves the queue', async () => {
  const app = await launchApp()

  await app.queueTake(THREE_SEGMENTS)

  assert.deepEqual(app.attempts, ['0.flac', '1.flac', '2.flac', 'peaks.bin'])
  assert.equal(selectUnsentTakeCount(app.store.getState()), 0)
})

test('a take in progress confirms each finished segment and is not completed', async () => {
  const app = await launchApp()

  await app.queueTake({ segmentCount: 2, frameCount: undefined })

  assert.deepEqual(app.getCalls('confirmAssetSegments').map((data) => data.segmentCount), [1, 2])
  assert.deepEqual(app.getCalls('completeAssetUpload'), [])
})

test('progress counts finished segments and the file in transit', async () => {
  const handlePut = (fileName, onProgress) => fileName === '1.flac' && new Promise(() => onProgress(0.5))
  const app = await launchApp({ handlePut })

  await app.queueTake(THREE_SEGMENTS)

  assert.deepEqual(app.getStatus(), { state: 'uploading', percent: 50, ownerName: null })
})

test('an upload that is cut resumes at that segment', async () => {
  const app = await launchApp({ handlePut: interceptOnce('1.flac', failUpload) })
  await app.queueTake(THREE_SEGMENTS)

  await app.clock.advance(5000)

  assert.deepEqual(app.attempts, ['0.flac', '1.flac', '1.flac', '2.flac', 'peaks.bin'])
})

test('a transfer that stalls for a minute is repeated', async () => {
  const app = await launchApp({ handlePut: interceptOnce('0.flac', () => new Promise(() => {})) })
  await app.queueTake()

  await app.clock.advance(65000)

  assert.deepEqual(app.attempts, ['0.flac', '0.flac', 'peaks.bin'])
})

test('a failing upload retries after 5 s, 30 s and 2 min, and then fails', async () => {
  const attemptTimesMs = []
  function handlePut () {
    attemptTimesMs.push(app.clock.getTimeMs())
    failUpload()
  }
  const app = await launchApp({ handlePut })
  await app.queueTake()

  await app.clock.advance(600000)

  assert.deepEqual(attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]), [5000, 30000, 120000])
  assert.equal(app.getStatus().state, 'failed')
})

test('a manual retry finishes a failed upload', async () => {
  let isBroken = true
  const app = await launchApp({ handlePut: () => isBroken && failUpload() })
  await app.queueTake()
  await app.clock.advance(600000)
  isBroken = false

  app.store.dispatch(retryUpload('asset-1'))
  await app.clock.advance(0)

  assert.equal(selectUnsentTakeCount(app.store.getState()), 0)
})

test('an offline take stays local, and uploads on reconnection', async () => {
  const app = await launchApp()
  app.networkStatus.setIsConnected(false)
  await app.queueTake()
  assert.deepEqual([app.getStatus().state, app.attempts], ['local', []])

  app.networkStatus.setIsConnected(true)
  await app.clock.advance(0)

  assert.deepEqual(app.attempts, ['0.flac', 'peaks.bin'])
})

test('an upload waits for its project to be created', async () => {
  const app = await launchApp()
  const projectId = app.store.dispatch(createProject({ type: 'music', title: 'Demo', tempoBpm: 100 }))

  await app.queueTake({ projectId })

  assert.deepEqual(app.getCalls('createAsset'), [])
})

test('a relaunch resumes after the last stored segment', async () => {
  const first = await launchApp({ handlePut: (fileName) => fileName === '2.flac' && new Promise(() => {}) })
  await first.queueTake(THREE_SEGMENTS)

  const second = await launchApp({ storage: first.storage, fileSystem: first.fileSystem })

  assert.deepEqual(second.attempts, ['2.flac', 'peaks.bin'])
})

test('another account does not send an unsent take', async () => {
  const first = await launchApp({ handlePut: failUpload })
  await first.queueTake()

  const second = await launchApp({ storage: first.storage, fileSystem: first.fileSystem, user: { ...TEST_USER, uid: 'other' } })

  assert.deepEqual(second.attempts, [])
})

test('a segment that the server lacks is sent again', async () => {
  const refuseCompletion = () => Promise.reject(createRefusal('failed-precondition', 'segmentMissing', { segmentIndex: 2 }))
  const app = await launchApp({ functions: { completeAssetUpload: refuseCompletion } })
  await app.queueTake(THREE_SEGMENTS)

  await app.clock.advance(5000)

  assert.deepEqual(app.attempts.slice(4), ['2.flac', 'peaks.bin'])
})

test('a server that keeps losing a segment ends in a failed upload', async () => {
  const refuseCompletion = () => Promise.reject(createRefusal('failed-precondition', 'segmentMissing', { segmentIndex: 0 }))
  const app = await launchApp({ functions: { completeAssetUpload: refuseCompletion } })
  await app.queueTake()

  await app.clock.advance(600000)

  assert.equal(app.getStatus().state, 'failed')
})

test('a file that the server has already confirmed counts as sent', async () => {
  const app = await launchApp({ handlePut: () => Promise.reject(createRefusal('failed-precondition', 'alreadyConfirmed')) })

  await app.queueTake()

  assert.equal(app.getCalls('completeAssetUpload').length, 1)
})

test('the local copy stays while the server has not confirmed the take', async () => {
  const app = await launchApp({ functions: { completeAssetUpload: failUpload } })
  await app.queueTake()

  await app.clock.advance(600000)

  assert.equal(selectUpload(app.store.getState(), 'asset-1').state, 'failed')
  assert.ok(await app.fileSystem.exists(getLocalPath(app.fileSystem, '0.flac')))
})

test('a refusal is not retried', async () => {
  const app = await launchApp({ handlePut: () => Promise.reject(createRefusal('permission-denied', 'notMember')) })
  await app.queueTake()

  await app.clock.advance(600000)

  assert.deepEqual(app.attempts, ['0.flac'])
})

test('an upload that finishes outside its Studio shows a notification', async () => {
  const app = await launchApp()
  await app.notifications.requestPermission()

  await app.queueTake()

  assert.deepEqual(app.deviceEvents.filter((event) => event.type === 'notification').map((event) => event.route), ['/projects/project-1'])
})
