export const MONTHLY_PRODUCT_ID = 'roomtone.tuner.monthly'
export const YEARLY_PRODUCT_ID = 'roomtone.tuner.yearly'
export const PRODUCT_IDS = [MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID]
export const ENTITLED_STATUSES = ['active', 'grace']

/**
 * Returns `active`, `grace`, `expired`, or `none` without a subscription. `expiresAt` is the end of
 * the paid or grace period, so access ends on time even when a store notification is lost.
 */
export function getSubscriptionStatus (subscription, nowMs) {
  if (!subscription) return 'none'
  return subscription.expiresAt > nowMs ? subscription.status : 'expired'
}

export function isEntitled (subscription, nowMs) {
  return ENTITLED_STATUSES.includes(getSubscriptionStatus(subscription, nowMs))
}
