import { callFunction } from '#core/connection/call-function.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { watchDocument } from '#core/connection/subscriptions.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { selectIsDeletingAccount } from './slice.js'
import { deleteAccount } from './thunks.js'

function waitForProfileDenial (scope, userId) {
  const denial = new Promise((resolve) => {
    const unsubscribe = scope.dispatch(watchDocument(`users/${userId}`, () => {}, resolve))
    scope.addCleanup(unsubscribe)
  })
  return scope.pause(denial)
}

/** Completes a deletion that another phone started, or whose answer this one never received. */
async function finishDeletion (scope, { uid }) {
  await waitForProfileDenial(scope, uid)
  await waitUntil(scope, (state) => !selectIsDeletingAccount(state) && !selectIsOffline(state))
  // Rules give no reason for a denial, and every function does.
  const refusal = await scope.pause(scope.dispatch(callFunction('getServerTime', {})).then(() => null, (error) => error))
  // If this fails too, the next launch repeats it.
  if (refusal?.reason === 'accountDeleted') await Promise.allSettled([scope.dispatch(deleteAccount())])
}

export function registerAccountListeners (startListening) {
  runWhileSignedIn(startListening, finishDeletion)
}
