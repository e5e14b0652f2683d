import escapeHtml from 'escape-html'
import { createForegroundService } from './foreground-service.js'

const PERMISSION_REQUESTED_KEY = 'device/notification-permission-requested'
const ANDROID_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }
const STOP_ACTION_ID = 'stop'

// On Android, notifee parses both texts as HTML.
function formatContent ({ title, body }, platform) {
  return platform === 'android' ? { title: escapeHtml(title), body: escapeHtml(body) } : { title, body }
}

function createPermission ({ nativeNotifications, storage, platform }) {
  const { default: notifee, AuthorizationStatus } = nativeNotifications

  async function getPermissionStatus () {
    const { authorizationStatus } = await notifee.getNotificationSettings()
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted'
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined'

    // Android reports DENIED also before the first request.
    const isBeforeFirstRequest = platform === 'android' && await storage.getItem(PERMISSION_REQUESTED_KEY) === null
    return isBeforeFirstRequest ? 'undetermined' : 'denied'
  }

  async function requestPermission () {
    await notifee.requestPermission()
    await storage.setItem(PERMISSION_REQUESTED_KEY, 'true')
    return getPermissionStatus()
  }

  return { getPermissionStatus, requestPermission }
}

/** The listener of `onPressed` receives the route of each pressed notification. `onStopPressed` is for the Stop action. */
function registerPressHandlers ({ nativeNotifications, platform }) {
  const { default: notifee, EventType } = nativeNotifications
  const pressListeners = new Set()
  const stopListeners = new Set()
  let undeliveredRoute = null

  async function handleEvent ({ type, detail }) {
    if (type === EventType.ACTION_PRESS && detail.pressAction.id === STOP_ACTION_ID) stopListeners.forEach((listener) => listener())
    const route = detail.notification?.data?.route
    if (type !== EventType.PRESS || !route) return
    // A press can launch the app, and then arrives before anything listens.
    undeliveredRoute = pressListeners.size === 0 ? route : null
    pressListeners.forEach((listener) => listener(route))
  }

  // Android reports the press that launched the app through this call. iOS sends an event.
  async function handleLaunchPress () {
    const detail = await notifee.getInitialNotification()
    if (detail) await handleEvent({ type: EventType.PRESS, detail })
  }

  function onPressed (listener) {
    pressListeners.add(listener)
    if (undeliveredRoute) listener(undeliveredRoute)
    undeliveredRoute = null
    return () => pressListeners.delete(listener)
  }

  function onStopPressed (listener) {
    stopListeners.add(listener)
    return () => stopListeners.delete(listener)
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)
  if (platform === 'android') handleLaunchPress().catch((error) => console.warn(`Reading the launch notification failed: ${error.message}`))
  return { onPressed, onStopPressed }
}

/** iOS needs no service: the audio background mode keeps the app running while its streams do. */
function createBackgroundAudio ({ nativeNotifications, appState, channelNames, clock, platform }) {
  const { default: notifee, AndroidForegroundServiceType, AndroidImportance } = nativeNotifications

  async function startService ({ channelId, serviceType, actions, ...content }) {
    if (platform !== 'android') return
    await notifee.createChannel({ id: channelId, name: channelNames[channelId], importance: AndroidImportance.LOW })
    await notifee.displayNotification({
      // notifee changes the type of a running service only for a notification with the same id.
      id: 'foreground-service',
      ...formatContent(content, platform),
      android: {
        ...ANDROID_DEFAULTS,
        channelId,
        actions,
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [serviceType]
      }
    })
  }

  const stopService = () => notifee.stopForegroundService()
  const { setRequest, runTask } = createForegroundService({ appState, clock, startService, stopService })
  notifee.registerForegroundService(runTask)

  return {
    startRecordingService: ({ title, body }) => setRequest('recording', {
      title,
      body,
      channelId: 'recording',
      serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      actions: []
    }),
    stopRecordingService: () => setRequest('recording', null),
    startPlaybackService: ({ title, body, stopLabel }) => setRequest('playback', {
      title,
      body,
      channelId: 'playback',
      serviceType: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      actions: [{ title: stopLabel, pressAction: { id: STOP_ACTION_ID } }]
    }),
    stopPlaybackService: () => setRequest('playback', null)
  }
}

/**
 * Call once, while the entry point loads: notifee needs its handlers before the first event.
 * `nativeNotifications` is the notifee module, and `platform` is 'ios' or 'android'.
 */
export function createNotifications ({ nativeNotifications, appState, channelNames, clock, storage, platform }) {
  const { default: notifee } = nativeNotifications

  async function show ({ id, route, ...content }) {
    const channelId = await notifee.createChannel({ id: 'transfers', name: channelNames.transfers })
    // notifee validates every key that is present, undefined ones included.
    await notifee.displayNotification({
      ...(id && { id }),
      ...formatContent(content, platform),
      data: route ? { route } : {},
      android: { ...ANDROID_DEFAULTS, channelId }
    })
  }

  return {
    ...createPermission({ nativeNotifications, storage, platform }),
    ...createBackgroundAudio({ nativeNotifications, appState, channelNames, clock, platform }),
    ...registerPressHandlers({ nativeNotifications, platform }),
    show
  }
}
