import { createEmitter } from './create-emitter.js'

function createBackButton () {
  let handlers = []
  return {
    subscribe (handler) {
      handlers = [handler, ...handlers]
      return () => {
        handlers = handlers.filter((other) => other !== handler)
      }
    },
    /** Returns whether a handler took the press. The latest subscriber is asked first. */
    press: () => handlers.some((handler) => handler())
  }
}

/** Stand-ins for the services whose only effect is outside the app. Each call becomes an event that a test can read. */
export function createLoggedServices (logEvent) {
  const notificationPresses = createEmitter()
  const stopPresses = createEmitter()
  const receivedUrls = createEmitter()
  let notificationPermission = 'undetermined'

  return {
    backButton: createBackButton(),
    splashScreen: { hide: () => logEvent({ type: 'splashScreenHidden' }) },
    notifications: {
      getPermissionStatus: async () => notificationPermission,
      async requestPermission () {
        notificationPermission = 'granted'
        return notificationPermission
      },
      show: async (notification) => logEvent({ type: 'notification', ...notification }),
      onPressed: notificationPresses.subscribe,
      press: notificationPresses.emit,
      startRecordingService: async () => logEvent({ type: 'recordingService', isRunning: true }),
      stopRecordingService: async () => logEvent({ type: 'recordingService', isRunning: false }),
      startPlaybackService: async ({ title }) => logEvent({ type: 'playbackService', isRunning: true, title }),
      stopPlaybackService: async () => logEvent({ type: 'playbackService', isRunning: false }),
      onStopPressed: stopPresses.subscribe,
      pressStop: stopPresses.emit
    },
    screenReader: {
      announce: (message) => logEvent({ type: 'announcement', message }),
      focusView: () => logEvent({ type: 'screenReaderFocus' })
    },
    haptics: {
      playImpact: (style) => logEvent({ type: 'haptic', style }),
      playSelection: () => logEvent({ type: 'haptic', style: 'selection' })
    },
    keepAwake: {
      activate: async () => logEvent({ type: 'keepAwake', isActive: true }),
      deactivate: async () => logEvent({ type: 'keepAwake', isActive: false })
    },
    clipboard: {
      setText: async (text) => logEvent({ type: 'clipboard', text })
    },
    links: {
      getInitialUrl: async () => null,
      subscribe: receivedUrls.subscribe,
      receiveUrl: receivedUrls.emit,
      openUrl: async (url) => logEvent({ type: 'openUrl', url })
    }
  }
}
