import assert from 'node:assert/strict'
import { test } from 'node:test'
import { exportRequested, exportSheetToggled } from '#core/exports/slice.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { startSession } from '#test/fakes/start-session.js'

async function followExport () {
  const { store, services } = await startSession({ backend: createFakeBackend() })
  store.dispatch(exportRequested({ projectId: 'project-1', exportId: 'export-1' }))
  return {
    ...services,
    store,
    getNotifications: () => services.deviceEvents.filter((event) => event.type === 'notification'),
    publishState (state) {
      services.backend.emit('projects/project-1/exports/export-1', { state, title: 'Demo' })
      return services.clock.advance(0)
    }
  }
}

test('a finished export shows a notification that opens its sheet', async () => {
  const app = await followExport()
  await app.notifications.requestPermission()

  await app.publishState('ready')

  assert.deepEqual(app.getNotifications().map((event) => event.route), ['/projects/project-1/export'])
})

test('an export that finishes in the open sheet shows no notification', async () => {
  const app = await followExport()
  await app.notifications.requestPermission()
  app.store.dispatch(exportSheetToggled(true))

  await app.publishState('ready')

  assert.deepEqual(app.getNotifications(), [])
})

test('without permission for notifications, a failed export shows a notice', async () => {
  const app = await followExport()

  await app.publishState('failed')

  assert.match(JSON.stringify(app.store.getState().notices), /exports\.failedNotification\.body/)
})

test('an export whose task goes silent is resumed', async () => {
  const app = await followExport()
  await app.publishState('rendering')

  await app.clock.advance(60000)

  assert.equal(app.backend.calls.filter((call) => call.name === 'resumeExports').length, 1)
})
