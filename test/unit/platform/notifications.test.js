import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { createNotifications } from '#services/notifications.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'

// notifee's values. Node cannot load the library itself.
const AndroidForegroundServiceType = { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: 2, FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 }
const AndroidImportance = { LOW: 2 }
const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 }
const EventType = { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2 }

const ROUTE = '/projects/demo/export'
const DETAIL = { notification: { data: { route: ROUTE } } }
const CONTENT = { title: 'Title', body: 'Body' }
const PLAYBACK_CONTENT = { ...CONTENT, stopLabel: 'Stop' }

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
  const { appState, clock, storage } = createFakeDevice()
  const channelNames = { transfers: 'Transfers', recording: 'Recording', playback: 'Playback' }
  return {
    notifications: createNotifications({ nativeNotifications, appState, channelNames, clock, storage, platform }),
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

for (const [platform, expectedTitle] of [['android', '&lt;Intro&gt; R&amp;B'], ['ios', '<Intro> R&B']]) {
  test(`a title with markup characters is shown literally on ${platform}`, async () => {
    const { notifications, listDisplayed } = createAdapter({ platform })

    await notifications.show({ ...CONTENT, title: '<Intro> R&B' })

    assert.equal(listDisplayed()[0].title, expectedTitle)
  })
}

for (const [methodName, typeName] of [
  ['startRecordingService', 'FOREGROUND_SERVICE_TYPE_MICROPHONE'],
  ['startPlaybackService', 'FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK']
]) {
  test(`${methodName} on android starts a service of ${typeName}`, async () => {
    const { notifications, listDisplayed } = createAdapter()

    await notifications[methodName](PLAYBACK_CONTENT)

    const [{ android }] = listDisplayed()
    assert.equal(android.asForegroundService, true)
    assert.deepEqual(android.foregroundServiceTypes, [AndroidForegroundServiceType[typeName]])
  })

  test(`${methodName} on ios displays no notification`, async () => {
    const { notifications, listDisplayed } = createAdapter({ platform: 'ios' })

    await notifications[methodName](PLAYBACK_CONTENT)

    assert.deepEqual(listDisplayed(), [])
  })
}

test('the recording notification replaces the playback notification', async () => {
  const { notifications, listDisplayed } = createAdapter()
  await notifications.startPlaybackService(PLAYBACK_CONTENT)

  await notifications.startRecordingService(CONTENT)

  const [playbackNotification, recordingNotification] = listDisplayed()
  assert.equal(recordingNotification.id, playbackNotification.id)
})

test("pressing the playback notification's action calls the stop listener", async () => {
  const { notifications, emitBackgroundEvent, listDisplayed } = createAdapter()
  const onStop = mock.fn()
  notifications.onStopPressed(onStop)
  await notifications.startPlaybackService(PLAYBACK_CONTENT)
  const [notification] = listDisplayed()

  await emitBackgroundEvent({ type: EventType.ACTION_PRESS, detail: { notification, ...notification.android.actions[0] } })

  assert.equal(onStop.mock.callCount(), 1)
})
