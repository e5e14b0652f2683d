import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createNotifications } from '#services/notifications.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'

// notifee's values. Node cannot load the library itself.
const AndroidForegroundServiceType = { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 }
const AndroidImportance = { LOW: 2 }
const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 }
const EventType = { DISMISSED: 0, PRESS: 1 }

const ROUTE = '/projects/demo/export'
const DETAIL = { notification: { data: { route: ROUTE } } }
const CONTENT = { title: 'Title', body: 'Body' }

function createAdapter ({ platform = 'android', authorizationStatus = AuthorizationStatus.DENIED, launchDetail = null } = {}) {
  const notifee = {
    createChannel: async ({ id }) => id,
    displayNotification: mock.fn(async () => {}),
    getInitialNotification: async () => launchDetail,
    getNotificationSettings: async () => ({ authorizationStatus }),
    onBackgroundEvent: mock.fn(),
    onForegroundEvent: mock.fn(),
    registerForegroundService () {},
    requestPermission: async () => {}
  }
  const nativeNotifications = { default: notifee, AndroidForegroundServiceType, AndroidImportance, AuthorizationStatus, EventType }
  const { appState, storage } = createFakeDevice()
  const channelNames = { transfers: 'Transfers', recording: 'Recording' }
  return {
    notifications: createNotifications({ nativeNotifications, appState, channelNames, storage, platform }),
    emitBackgroundEvent: notifee.onBackgroundEvent.mock.calls[0].arguments[0],
    emitForegroundEvent: notifee.onForegroundEvent.mock.calls[0].arguments[0],
    listDisplayed: () => notifee.displayNotification.mock.calls.map((call) => call.arguments[0])
  }
}

function collectRoutes (notifications) {
  const routes = []
  notifications.onPressed((route) => routes.push(route))
  return routes
}

for (const [platform, statusName, expectedStatus] of [
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted']
]) {
  test(`before any request, ${statusName} on ${platform} is ${expectedStatus}`, async () => {
    const { notifications } = createAdapter({ platform, authorizationStatus: AuthorizationStatus[statusName] })

    assert.equal(await notifications.getPermissionStatus(), expectedStatus)
  })
}

test('after a request, DENIED on android is denied', async () => {
  const { notifications } = createAdapter()

  assert.equal(await notifications.requestPermission(), 'denied')
})

test('a notification without an id or a route has no undefined key', async () => {
  const { notifications, listDisplayed } = createAdapter()

  await notifications.show(CONTENT)

  const [{ android, ...fields }] = listDisplayed()
  assert.deepEqual(fields, { ...CONTENT, data: {} })
})

test('pressing a notification delivers the route that it was shown with', async () => {
  const { notifications, emitForegroundEvent, listDisplayed } = createAdapter()
  const routes = collectRoutes(notifications)
  await notifications.show({ ...CONTENT, route: ROUTE })

  await emitForegroundEvent({ type: EventType.PRESS, detail: { notification: listDisplayed()[0] } })

  assert.deepEqual(routes, [ROUTE])
})

test('dismissing a notification delivers no route', async () => {
  const { notifications, emitForegroundEvent } = createAdapter()
  const routes = collectRoutes(notifications)

  await emitForegroundEvent({ type: EventType.DISMISSED, detail: DETAIL })

  assert.deepEqual(routes, [])
})

test('a press before any listener reaches the first listener only', async () => {
  const { notifications, emitBackgroundEvent } = createAdapter()

  await emitBackgroundEvent({ type: EventType.PRESS, detail: DETAIL })

  assert.deepEqual([collectRoutes(notifications), collectRoutes(notifications)], [[ROUTE], []])
})

test('the press that launched the app on android is delivered', async () => {
  const { notifications } = createAdapter({ launchDetail: DETAIL })
  const routes = collectRoutes(notifications)

  await setImmediate()

  assert.deepEqual(routes, [ROUTE])
})

test('recording on android starts a microphone foreground service', async () => {
  const { notifications, listDisplayed } = createAdapter()

  await notifications.startRecordingService(CONTENT)

  const [{ android }] = listDisplayed()
  assert.equal(android.asForegroundService, true)
  assert.deepEqual(android.foregroundServiceTypes, [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE])
})

test('recording on ios displays no notification', async () => {
  const { notifications, listDisplayed } = createAdapter({ platform: 'ios' })

  await notifications.startRecordingService(CONTENT)

  assert.deepEqual(listDisplayed(), [])
})
