function reportFailure (error) {
  console.warn(`The deferred start of the recording service failed: ${error.message}`)
}

/**
 * Android's microphone foreground service, which keeps the input open in the background.
 * Android 14 ends the process if the service starts in the background, so such a start waits for the foreground.
 */
export function createRecordingService ({ appState, startService, stopService }) {
  let unsubscribe = null

  function cancelDeferredStart () {
    unsubscribe?.()
    unsubscribe = null
  }

  async function start (notification) {
    cancelDeferredStart()
    if (appState.getIsActive()) return startService(notification)
    unsubscribe = appState.subscribe(() => start(notification).catch(reportFailure))
  }

  function stop () {
    cancelDeferredStart()
    return stopService()
  }

  return { start, stop }
}
