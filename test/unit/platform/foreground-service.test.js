import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createForegroundService, TASK_GRACE_PERIOD_MS } from '#services/foreground-service.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'

const RECORDING = { title: 'Recording' }
const PLAYBACK = { title: 'Playback' }

/** `calls` lists the title of each completed start, and 'stop' for each stop. */
function createService ({ isActive = true } = {}) {
  const { appState, clock } = createFakeDevice()
  appState.setIsActive(isActive)
  const calls = []
  const startService = mock.fn(async ({ title }) => {
    await setImmediate()
    calls.push(title)
  })
  const service = createForegroundService({ appState, clock, startService, stopService: async () => calls.push('stop') })
  return { ...service, appState, calls, clock, startService }
}

async function createStoppedService () {
  const service = createService()
  const onTaskFinished = mock.fn()
  await service.setRequest('recording', RECORDING)
  service.runTask().then(onTaskFinished)
  await service.setRequest('recording', null)
  return { ...service, onTaskFinished }
}

test('the service starts at once in the foreground', async () => {
  const { setRequest, calls } = createService()

  await setRequest('recording', RECORDING)

  assert.deepEqual(calls, ['Recording'])
})

test('the service does not start in the background', async () => {
  const { setRequest, calls } = createService({ isActive: false })

  await setRequest('recording', RECORDING)

  assert.deepEqual(calls, [])
})

test('a deferred start runs on the first return to the foreground only', async () => {
  const { setRequest, appState, clock, startService } = createService({ isActive: false })
  await setRequest('recording', RECORDING)

  for (const isActive of [true, false, true]) {
    appState.setIsActive(isActive)
    await clock.advance(0)
  }

  assert.equal(startService.mock.callCount(), 1)
})

test('withdrawing a request cancels its deferred start', async () => {
  const { setRequest, appState, clock, startService } = createService({ isActive: false })
  await setRequest('recording', RECORDING)

  await setRequest('recording', null)
  appState.setIsActive(true)
  await clock.advance(0)

  assert.equal(startService.mock.callCount(), 0)
})

test('the service stops in the background', async () => {
  const { setRequest, appState, calls } = createService()
  await setRequest('playback', PLAYBACK)

  appState.setIsActive(false)
  await setRequest('playback', null)

  assert.deepEqual(calls, ['Playback', 'stop'])
})

test('a stop waits for a pending start', async () => {
  const { setRequest, calls } = createService()
  setRequest('recording', RECORDING)
  await setImmediate()

  await setRequest('recording', null)

  assert.deepEqual(calls, ['Recording', 'stop'])
})

test('a waiting stop does not end the service of the next take', async () => {
  const { setRequest, calls } = createService()
  await setRequest('recording', RECORDING)

  await Promise.all([setRequest('recording', null), setRequest('recording', { title: 'Next take' })])

  assert.deepEqual(calls, ['Recording', 'Next take'])
})

test('recording takes the service over from playback without a stop', async () => {
  const { setRequest, calls } = createService()
  await setRequest('playback', PLAYBACK)

  await setRequest('recording', RECORDING)
  await setRequest('playback', null)

  assert.deepEqual(calls, ['Playback', 'Recording'])
})

test('playback gets the service only once the recording ends', async () => {
  const { setRequest, calls } = createService()
  await setRequest('recording', RECORDING)
  await setRequest('playback', PLAYBACK)
  calls.length = 0

  await setRequest('recording', null)

  assert.deepEqual(calls, ['Playback'])
})

test('a failed start does not block the next one', async () => {
  const { setRequest, calls, startService } = createService()
  startService.mock.mockImplementationOnce(() => Promise.reject(new Error('Start refused')))
  await assert.rejects(setRequest('playback', PLAYBACK), /Start refused/)

  await setRequest('recording', RECORDING)

  assert.deepEqual(calls, ['Recording'])
})

test('the headless task outlasts the service by the grace period', async () => {
  const { clock, onTaskFinished } = await createStoppedService()

  await clock.advance(TASK_GRACE_PERIOD_MS - 1)
  const earlyCallCount = onTaskFinished.mock.callCount()
  await clock.advance(1)

  assert.deepEqual([earlyCallCount, onTaskFinished.mock.callCount()], [0, 1])
})

test('a start during the grace period keeps the headless task pending', async () => {
  const { setRequest, clock, onTaskFinished } = await createStoppedService()

  await setRequest('playback', PLAYBACK)
  await clock.advance(TASK_GRACE_PERIOD_MS)

  assert.equal(onTaskFinished.mock.callCount(), 0)
})
