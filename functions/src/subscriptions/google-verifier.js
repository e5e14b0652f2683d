import { PRODUCT_IDS } from '@roomtone/domain/subscription.js'

import { InvalidReceiptError } from './invalid-receipt-error.js'

const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410]
const REQUEST_TIMEOUT_MS = 15000

// A cancelled subscription stays usable until its expiryTime. Every other state gives no access.
const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace'
}

function createVerifiedPurchase ({ purchaseToken, subscription, nowMs }) {
  const lineItem = subscription.lineItems?.find((item) => PRODUCT_IDS.includes(item.productId))
  if (!lineItem) throw new InvalidReceiptError(`lineItems must include ${PRODUCT_IDS.join(' or ')}`)
  const status = STATUSES[subscription.subscriptionState] ?? 'expired'
  const expiryMs = lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : nowMs
  return {
    store: 'google',
    storeId: purchaseToken,
    productId: lineItem.productId,
    accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    status,
    expiresAt: status === 'expired' ? Math.min(expiryMs, nowMs) : expiryMs,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    // Google always answers with the current state, so verifiedAt alone orders its answers.
    periodStartedAt: 0,
    verifiedAt: nowMs,
    isRenewalStateKnown: true
  }
}

/** Verifies purchase tokens with the Google Play Developer API's purchases.subscriptionsv2.get. */
export function createGoogleVerifier ({ packageName, apiOrigin, getAccessToken, clock }) {
  async function verifyReceipt (purchaseToken) {
    const nowMs = clock.getTimeMs()
    const url = `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`
    const response = await fetch(url, {
      headers: { authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    })
    if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) throw new InvalidReceiptError(`Google Play refused purchaseToken with status ${response.status}`)
    if (!response.ok) throw new Error(`Google Play answered with status ${response.status}`)
    return createVerifiedPurchase({ purchaseToken, subscription: await response.json(), nowMs })
  }

  return {
    verifyReceipt,

    /** Resolves with null for a notification that concerns no subscription. */
    async verifyNotification ({ subscriptionNotification, voidedPurchaseNotification }) {
      const purchaseToken = (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken
      return purchaseToken ? verifyReceipt(purchaseToken) : null
    }
  }
}
