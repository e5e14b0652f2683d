// JavaScript timers run this long after a stop, so that a take that ended in the background can finish uploading.
export const TASK_GRACE_PERIOD_MS = 60000

function reportFailure (error) {
  console.warn(`The deferred start of the foreground service failed: ${error.message}`)
}

/**
 * Android's foreground service, which keeps the audio streams and JavaScript timers running in the background.
 * notifee has only one, so recording takes it over from playback.
 */
export function createForegroundService ({ appState, clock, startService, stopService }) {
  const requests = { recording: null, playback: null }
  const taskResolvers = []
  let runningRequest = null
  let latestUpdate = null
  let graceTimeoutId = null

  function finishTasks () {
    taskResolvers.splice(0).forEach((resolve) => resolve())
  }

  async function applyRequests () {
    const request = requests.recording ?? requests.playback
    if (request === null && runningRequest !== null) {
      runningRequest = null
      graceTimeoutId = clock.setTimeout(finishTasks, TASK_GRACE_PERIOD_MS)
      await stopService()
    }
    // Android 14 ends the process if the service starts in the background, so such a start waits for the foreground.
    if (request !== null && request !== runningRequest && appState.getIsActive()) {
      await startService(request)
      clock.clearTimeout(graceTimeoutId)
      runningRequest = request
    }
  }

  // A stop that reached Android before a pending start would leave the service running.
  function queueUpdate () {
    latestUpdate = Promise.allSettled([latestUpdate]).then(applyRequests)
    return latestUpdate
  }

  appState.subscribe((isActive) => {
    if (isActive) queueUpdate().catch(reportFailure)
  })

  return {
    /** `purpose` is 'recording' or 'playback'. `request` is the argument of `startService`, or null to withdraw it. */
    setRequest (purpose, request) {
      requests[purpose] = request
      return queueUpdate()
    },
    /** The service's headless task. Android runs JavaScript timers in the background only while one is pending. */
    runTask: () => new Promise((resolve) => taskResolvers.push(resolve))
  }
}
