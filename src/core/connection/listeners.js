import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { selectUserId } from '#core/session/selectors.js'
import { userSignedOut } from '#core/session/slice.js'

import { waitForRetry } from './backoff.js'
import { callFunction } from './call-function.js'
import {
  connectionRestored, networkStatusChanged, selectIsNetworkConnected, selectIsOffline, selectIsServerReachable
} from './slice.js'

function shouldProbe (state) {
  return selectIsNetworkConnected(state) && !selectIsServerReachable(state)
}

function followNetworkStatus ({ dispatch, getState, addCleanup, extra }) {
  addCleanup(extra.networkStatus.subscribe((isConnected) => {
    if (isConnected && !selectIsNetworkConnected(getState())) extra.backend.reconnect()
    dispatch(networkStatusChanged(isConnected))
  }))
}

/** Nothing else may be calling the server, so without a probe one failed call would leave the app offline. */
async function probeServer (action, { dispatch, getState, pause, cancelActiveListeners }) {
  cancelActiveListeners()
  for (let failureCount = 1; ; failureCount++) {
    await pause(dispatch(waitForRetry(failureCount)))
    if (!shouldProbe(getState())) return
    // callFunction records the outcome, which is all that the probe is for.
    await pause(Promise.allSettled([dispatch(callFunction('checkConnection', {}))]))
    if (!shouldProbe(getState())) return
  }
}

export function registerConnectionListeners (startListening) {
  runWhileSignedIn(startListening, followNetworkStatus)
  startListening({
    predicate: (action, state, previousState) => Boolean(selectUserId(state)) && shouldProbe(state) && !shouldProbe(previousState),
    effect: probeServer
  })
  startListening({
    predicate: (action, state, previousState) => !userSignedOut.match(action) && selectIsOffline(previousState) && !selectIsOffline(state),
    effect: (action, { dispatch }) => {
      dispatch(connectionRestored())
    }
  })
}
