const WAIT_TIMEOUT_MS = 60000

/** Resolves once `predicate(state)` holds, also if it holds for one action only. */
export function waitForState (store, predicate) {
  return new Promise((resolve, reject) => {
    const unsubscribe = store.subscribe(checkState)
    const timer = setTimeout(() => {
      unsubscribe()
      reject(new Error(`The state did not satisfy ${predicate} within ${WAIT_TIMEOUT_MS} ms`))
    }, WAIT_TIMEOUT_MS)
    checkState()

    function checkState () {
      if (!predicate(store.getState())) return
      clearTimeout(timer)
      unsubscribe()
      resolve()
    }
  })
}
