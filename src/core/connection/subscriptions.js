import { waitForRetry } from './backoff.js'
import { reportServerReachability } from './slice.js'

/** Keeps a listener alive: an error sets the offline flag and subscribes again with backoff, unless the rules denied it. */
function watchWithRetry ({ subscribe, isEmpty, onNext, onDenied }) {
  return (dispatch, getState, { backend }) => {
    let isActive = true
    let failureCount = 0
    let unsubscribe = subscribe(backend, handleSnapshot, handleError)

    function handleSnapshot (value, metadata) {
      // Offline, the SDK answers from its empty cache, which must not be mistaken for "nothing exists".
      if (!isActive || (metadata.fromCache && isEmpty(value))) return
      if (!metadata.fromCache) {
        failureCount = 0
        dispatch(reportServerReachability(true))
      }
      onNext(value, metadata)
    }

    async function handleError (error) {
      if (!isActive) return
      if (error.code === 'permission-denied') {
        onDenied?.(error)
        return
      }
      dispatch(reportServerReachability(false))
      await dispatch(waitForRetry(++failureCount))
      if (isActive) unsubscribe = subscribe(backend, handleSnapshot, handleError)
    }

    return () => {
      isActive = false
      unsubscribe()
    }
  }
}

/** Dispatching this returns the function that unsubscribes. */
export function watchDocument (path, onNext, onDenied) {
  const subscribe = (backend, ...handlers) => backend.subscribeToDocument(path, ...handlers)
  return watchWithRetry({ subscribe, isEmpty: (value) => value === null, onNext, onDenied })
}

/** `query` may be a function, which is called again for each new subscription. */
export function watchQuery (query, onNext, onDenied) {
  const subscribe = (backend, ...handlers) => backend.subscribeToQuery(typeof query === 'function' ? query() : query, ...handlers)
  return watchWithRetry({ subscribe, isEmpty: (documents) => documents.length === 0, onNext, onDenied })
}
