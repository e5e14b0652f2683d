import { createHash } from 'node:crypto'

import { createRefusal } from '#functions/common/refusal.js'
import { findAccountUserId } from './purchase-accounts.js'

const getPurchaseKey = ({ store, storeId }) => createHash('sha256').update(`${store}/${storeId}`).digest('hex')

// Receipts can be replayed and notifications arrive out of order, so an older statement never replaces a newer one.
function isNewer (purchase, storedPurchase) {
  if (!storedPurchase) return true
  if (purchase.periodStartedAt !== storedPurchase.periodStartedAt) return purchase.periodStartedAt > storedPurchase.periodStartedAt
  if (!purchase.isRenewalStateKnown) return false
  return !storedPurchase.isRenewalStateKnown || purchase.verifiedAt >= storedPurchase.verifiedAt
}

function deriveSubscription (purchases) {
  const [{ productId, status, expiresAt, store, willRenew }] = purchases.toSorted((first, second) => second.expiresAt - first.expiresAt)
  return { productId, status, expiresAt, store, willRenew }
}

/**
 * Stores a verified purchase, rewrites its owner's subscription, and returns that subscription.
 * `callerId` is the user who presented the receipt, or null for a store notification. A purchase
 * without an owner goes to the caller, which is how Restore works after an account is deleted.
 */
export async function recordPurchase (firestore, { purchase, callerId }) {
  const purchaseReference = firestore.doc(`purchases/${getPurchaseKey(purchase)}`)
  const buyerId = await findAccountUserId(firestore, purchase.accountToken)

  return firestore.runTransaction(async (transaction) => {
    const storedPurchase = (await transaction.get(purchaseReference)).data()
    const { storeId, accountToken, ...incomingPurchase } = purchase
    const latestPurchase = isNewer(incomingPurchase, storedPurchase) ? incomingPurchase : storedPurchase
    const userId = storedPurchase?.userId ?? buyerId ?? callerId
    if (userId === null) return null
    if (callerId !== null && callerId !== userId) throw createRefusal('permission-denied', 'otherAccount', 'receipt is bound to another account')

    const userPurchases = await transaction.get(firestore.collection('purchases').where('userId', '==', userId))
    const otherPurchases = userPurchases.docs.filter((document) => document.id !== purchaseReference.id).map((document) => document.data())
    const subscription = deriveSubscription([latestPurchase, ...otherPurchases])
    transaction.set(purchaseReference, { ...latestPurchase, userId })
    transaction.set(firestore.doc(`subscriptions/${userId}`), subscription)
    return subscription
  })
}
