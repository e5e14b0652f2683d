import { isAnyOf } from '@reduxjs/toolkit'

/**
 * Runs `task(scope, payload)` on each `start` action and cancels it on the next `start` or `ends` action.
 * `scope` is the listener API, whose `pause` and `condition` throw once cancelled, plus `addCleanup(callback)`.
 */
export function runBetween (startListening, { start, ends }, task) {
  startListening({
    matcher: isAnyOf(start, ...ends),
    async effect (action, listenerApi) {
      listenerApi.cancelActiveListeners()
      if (!start.match(action)) return

      const addCleanup = (callback) => listenerApi.signal.addEventListener('abort', () => callback())
      await task({ ...listenerApi, addCleanup }, action.payload)
      // Returning would abort the signal and run the cleanups.
      await new Promise((resolve) => listenerApi.signal.aborted ? resolve() : addCleanup(resolve))
    }
  })
}
