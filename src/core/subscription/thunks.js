import { isEntitled } from '@roomtone/domain/subscription.js'

import { callFunction } from '#core/connection/call-function.js'
import { createSessionCheck } from '#core/session/session-check.js'
import { subscriptionReceived } from './slice.js'

/** Has the server verify and record `purchase`, and only then finishes it with the store. */
export const recordPurchase = (purchase) => async (dispatch, getState, { billing, clock }) => {
  const isSameSession = createSessionCheck(getState)
  const { subscription } = await dispatch(callFunction('verifyPurchase', { store: purchase.store, receipt: purchase.receipt }))
  if (isSameSession()) dispatch(subscriptionReceived(subscription))
  await billing.finish(purchase)
  return isEntitled(subscription, clock.getTimeMs())
}

// `unconfirmed`: the store has charged, and the purchase is recorded on the next launch or reconnection.
const getFailureOutcome = (error) => error.reason === 'otherAccount' ? 'otherAccount' : 'unconfirmed'

/** Resolves with `unlocked`, `pending`, `cancelled`, `refused`, `otherAccount` or `unconfirmed`. */
export const buySubscription = (productId) => async (dispatch, getState, { billing }) => {
  const { accountToken } = await dispatch(callFunction('getPurchaseAccountToken', {}))
  const { status, purchase } = await billing.purchase(productId, { accountToken })
  if (status !== 'purchased') return status
  return dispatch(recordPurchase(purchase)).then((isUnlocked) => isUnlocked ? 'unlocked' : 'unconfirmed', getFailureOutcome)
}

/** Resolves with `unlocked`, `nothingToRestore`, `otherAccount` or `unconfirmed`. */
export const restoreSubscription = () => async (dispatch, getState, { billing }) => {
  const purchases = await billing.restore()
  const results = await Promise.allSettled(purchases.map((purchase) => dispatch(recordPurchase(purchase))))
  if (results.some((result) => result.value)) return 'unlocked'
  const failure = results.find((result) => result.status === 'rejected')
  return failure ? getFailureOutcome(failure.reason) : 'nothingToRestore'
}
