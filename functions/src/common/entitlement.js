import { isEntitled } from '@roomtone/domain/subscription.js'

export function getSubscriptionReference (firestore, userId) {
  return firestore.collection('subscriptions').doc(userId)
}

export function isSnapshotEntitled (subscriptionSnapshot, clock) {
  return isEntitled(subscriptionSnapshot.data() ?? null, clock.getTimeMs())
}
