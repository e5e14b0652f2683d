const START_TIME_MS = Date.UTC(2026, 0, 15, 12)

// Captured at import, so that it stays real when a test installs fake timers.
const setRealTimeout = globalThis.setTimeout

function flushPromises () {
  return new Promise((resolve) => setRealTimeout(resolve))
}

/** A clock that moves only through `advance`, which runs each due timer and the promises that it starts. */
export function createFakeClock (startTimeMs = START_TIME_MS) {
  const timers = new Map()
  let timeMs = startTimeMs
  let lastTimerId = 0

  function findNextTimer (endTimeMs) {
    const dueTimers = [...timers.values()].filter((timer) => timer.dueTimeMs <= endTimeMs)
    return dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0]
  }

  return {
    getTimeMs: () => timeMs,

    setTimeout (callback, delayMs = 0) {
      const id = ++lastTimerId
      timers.set(id, { id, callback, dueTimeMs: timeMs + delayMs })
      return id
    },

    clearTimeout (id) {
      timers.delete(id)
    },

    async advance (durationMs) {
      const endTimeMs = timeMs + durationMs
      await flushPromises()
      for (let timer = findNextTimer(endTimeMs); timer; timer = findNextTimer(endTimeMs)) {
        timers.delete(timer.id)
        timeMs = timer.dueTimeMs
        timer.callback()
        await flushPromises()
      }
      // An overlapping call may have passed endTimeMs already.
      timeMs = Math.max(timeMs, endTimeMs)
    }
  }
}
