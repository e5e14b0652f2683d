function reportFailure (error) {
  console.warn(`The deferred start of the recording service failed: ${error.message}`)
}

/**
 * Android's microphone foreground service, which keeps the input open in the background.
 * Android 14 ends the process if the service starts in the background, so such a start waits for the foreground.
 */
export function createRecordingService ({ appState, startService, stopService }) {
  let unsubscribe = null
  let latestStart = null

  function cancelDeferredStart () {
    unsubscribe?.()
    unsubscribe = null
  }

  async function start (notification) {
    cancelDeferredStart()
    if (appState.getIsActive()) {
      latestStart = startService(notification)
      return latestStart
    }
    unsubscribe = appState.subscribe(() => start(notification).catch(reportFailure))
  }

  // A stop that reached Android before a pending start would leave the service running.
  async function stop () {
    cancelDeferredStart()
    const precedingStart = latestStart
    await Promise.allSettled([precedingStart])
    if (latestStart === precedingStart) await stopService()
  }

  return { start, stop }
}
