import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createRecordingService } from '#services/recording-service.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'

const NOTIFICATION = { title: 'Recording', body: 'The microphone is on' }

function createService ({ isActive }) {
  const { appState } = createFakeDevice()
  appState.setIsActive(isActive)
  const startService = mock.fn(async () => {})
  return { appState, startService, service: createRecordingService({ appState, startService, stopService: async () => {} }) }
}

function createSlowStartingService () {
  const events = []
  async function startService () {
    await setImmediate()
    events.push('started')
  }
  const { appState } = createFakeDevice()
  return { events, service: createRecordingService({ appState, startService, stopService: async () => events.push('stopped') }) }
}

test('the service starts at once in the foreground', async () => {
  const { service, startService } = createService({ isActive: true })

  await service.start(NOTIFICATION)

  assert.deepEqual(startService.mock.calls[0].arguments, [NOTIFICATION])
})

test('the service does not start in the background', async () => {
  const { service, startService } = createService({ isActive: false })

  await service.start(NOTIFICATION)

  assert.equal(startService.mock.callCount(), 0)
})

test('a deferred start runs on the first return to the foreground only', async () => {
  const { appState, service, startService } = createService({ isActive: false })
  await service.start(NOTIFICATION)

  for (const isActive of [true, false, true]) appState.setIsActive(isActive)

  assert.equal(startService.mock.callCount(), 1)
})

test('stopping cancels a deferred start', async () => {
  const { appState, service, startService } = createService({ isActive: false })
  await service.start(NOTIFICATION)

  await service.stop()
  appState.setIsActive(true)

  assert.equal(startService.mock.callCount(), 0)
})

test('a stop waits for a pending start', async () => {
  const { events, service } = createSlowStartingService()

  await Promise.all([service.start(NOTIFICATION), service.stop()])

  assert.deepEqual(events, ['started', 'stopped'])
})

test('a waiting stop does not end the service of the next take', async () => {
  const { events, service } = createSlowStartingService()

  await Promise.all([service.start(NOTIFICATION), service.stop(), service.start(NOTIFICATION)])

  assert.deepEqual(events, ['started', 'started'])
})
