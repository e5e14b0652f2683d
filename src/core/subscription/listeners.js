import { getSubscriptionStatus } from '@roomtone/domain/subscription.js'

import { selectIsOffline } from '#core/connection/slice.js'
import { watchDocument } from '#core/connection/subscriptions.js'
import { persistForUser } from '#core/lifecycle/persist-for-user.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { forEachValue } from '#core/lifecycle/watch-state.js'
import { selectSubscription } from './selectors.js'
import { subscriptionReceived, subscriptionRestored, subscriptionStatusChanged } from './slice.js'
import { recordPurchase } from './thunks.js'

// setTimeout fires at once for a delay above 2^31 ms, so a distant expiry is approached in steps.
const MAX_EXPIRY_CHECK_DELAY_MS = 60 * 60 * 1000

function trackStatus (scope) {
  const { clock } = scope.extra
  let expiryTimer = null

  function updateStatus (subscription) {
    clock.clearTimeout(expiryTimer)
    const nowMs = clock.getTimeMs()
    scope.dispatch(subscriptionStatusChanged(getSubscriptionStatus(subscription, nowMs)))
    if (!subscription || subscription.expiresAt <= nowMs) return
    expiryTimer = clock.setTimeout(() => updateStatus(subscription), Math.min(subscription.expiresAt - nowMs, MAX_EXPIRY_CHECK_DELAY_MS))
  }

  scope.addCleanup(() => clock.clearTimeout(expiryTimer))
  return forEachValue(scope, selectSubscription, updateStatus)
}

// A purchase that cannot be recorded now stays unfinished, so the store offers it again.
function reverifyPurchases (scope) {
  const { appState, billing } = scope.extra
  const logFailure = (error) => console.warn('Purchase verification was deferred:', error.message)
  const submitPurchase = (purchase) => scope.dispatch(recordPurchase(purchase)).catch(logFailure)

  function submitCurrentPurchases () {
    if (selectIsOffline(scope.getState())) return
    billing.getCurrentPurchases().then((purchases) => purchases.forEach(submitPurchase), logFailure)
  }

  scope.addCleanup(billing.onEntitlementChanged(submitPurchase))
  // Google Play does not report a pending payment that completes while the app is in the background.
  scope.addCleanup(appState.subscribe((isActive) => {
    if (isActive) submitCurrentPurchases()
  }))
  return forEachValue(scope, selectIsOffline, submitCurrentPurchases)
}

export function registerSubscriptionListeners (startListening) {
  persistForUser(startListening, { name: 'subscription', select: selectSubscription, restored: subscriptionRestored, defaultValue: null })
  runWhileSignedIn(startListening, trackStatus)
  runWhileSignedIn(startListening, reverifyPurchases)
  runWhileSignedIn(startListening, (scope, { uid }) => {
    scope.addCleanup(scope.dispatch(watchDocument(`subscriptions/${uid}`, (document) => scope.dispatch(subscriptionReceived(document)))))
  })
}
