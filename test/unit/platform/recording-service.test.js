import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { createRecordingService } from '#services/recording-service.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'

const NOTIFICATION = { title: 'Recording', body: 'The microphone is on' }

function createService ({ isActive }) {
  const { appState } = createFakeDevice()
  appState.setIsActive(isActive)
  const startService = mock.fn(async () => {})
  return { appState, startService, service: createRecordingService({ appState, startService, stopService: async () => {} }) }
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
