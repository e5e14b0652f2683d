import { createRecordingService } from './recording-service.js'

const PERMISSION_REQUESTED_KEY = 'device/notification-permission-requested'
const ANDROID_DEFAULTS = { smallIcon: 'ic_notification', pressAction: { id: 'default' } }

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

/** Returns `onPressed`, whose listener receives the route of each pressed notification. */
function registerPressHandlers ({ nativeNotifications, platform }) {
  const { default: notifee, EventType } = nativeNotifications
  const pressListeners = new Set()
  let undeliveredRoute = null

  async function handleEvent ({ type, detail }) {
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

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)
  if (platform === 'android') handleLaunchPress().catch((error) => console.warn(`Reading the launch notification failed: ${error.message}`))
  return onPressed
}

/**
 * Call once, while the entry point loads: notifee needs its handlers before the first event.
 * `nativeNotifications` is the notifee module, and `platform` is 'ios' or 'android'.
 */
export function createNotifications ({ nativeNotifications, appState, channelNames, storage, platform }) {
  const { default: notifee, AndroidForegroundServiceType, AndroidImportance } = nativeNotifications

  async function show ({ id, title, body, route }) {
    const channelId = await notifee.createChannel({ id: 'transfers', name: channelNames.transfers })
    // notifee validates every key that is present, undefined ones included.
    await notifee.displayNotification({
      ...(id && { id }),
      title,
      body,
      data: route ? { route } : {},
      android: { ...ANDROID_DEFAULTS, channelId }
    })
  }

  /** iOS needs no service: the audio background mode keeps its microphone open. */
  async function startService ({ title, body }) {
    if (platform !== 'android') return
    const channelId = await notifee.createChannel({ id: 'recording', name: channelNames.recording, importance: AndroidImportance.LOW })
    await notifee.displayNotification({
      id: 'recording',
      title,
      body,
      android: {
        ...ANDROID_DEFAULTS,
        channelId,
        ongoing: true,
        autoCancel: false,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE]
      }
    })
  }

  const recordingService = createRecordingService({ appState, startService, stopService: () => notifee.stopForegroundService() })
  // Android runs JavaScript timers in the background only while this promise is pending.
  notifee.registerForegroundService(() => new Promise(() => {}))

  return {
    ...createPermission({ nativeNotifications, storage, platform }),
    onPressed: registerPressHandlers({ nativeNotifications, platform }),
    show,
    startRecordingService: recordingService.start,
    stopRecordingService: recordingService.stop
  }
}
