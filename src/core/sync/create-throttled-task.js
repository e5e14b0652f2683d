/** Runs `task` at once, then at most once per `intervalMs`, always with the latest scheduled argument. */
export function createThrottledTask (clock, intervalMs, task) {
  let timer = null
  let pendingCall = null

  function runPendingCall () {
    const call = pendingCall
    pendingCall = null
    timer = call && clock.setTimeout(runPendingCall, intervalMs)
    call?.()
  }

  return {
    schedule (argument) {
      pendingCall = () => task(argument)
      if (timer === null) runPendingCall()
    },

    /** Runs the scheduled call now, if there is one, and leaves no timer behind. */
    flush () {
      const call = pendingCall
      pendingCall = null
      clock.clearTimeout(timer)
      timer = null
      call?.()
    }
  }
}
