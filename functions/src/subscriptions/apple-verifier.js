import { PRODUCT_IDS } from '@roomtone/domain/subscription.js'

import { verifyAppleSignature } from './apple-signature.js'
import { InvalidReceiptError } from './invalid-receipt-error.js'

function getAccess (transaction, renewal) {
  if (transaction.revocationDate) return { status: 'expired', expiresAt: transaction.revocationDate }
  if (renewal?.gracePeriodExpiresDate > transaction.expiresDate) return { status: 'grace', expiresAt: renewal.gracePeriodExpiresDate }
  return { status: 'active', expiresAt: transaction.expiresDate }
}

function createVerifiedPurchase (transaction, renewal) {
  return {
    store: 'apple',
    storeId: `${transaction.environment}/${transaction.originalTransactionId}`,
    productId: transaction.productId,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    ...getAccess(transaction, renewal),
    willRenew: !transaction.revocationDate && renewal?.autoRenewStatus !== 0,
    periodStartedAt: transaction.purchaseDate,
    verifiedAt: transaction.signedDate,
    isRenewalStateKnown: Boolean(renewal || transaction.revocationDate)
  }
}

/** Verifies StoreKit 2 transactions and version 2 App Store Server Notifications. */
export function createAppleVerifier ({ bundleId, environments, rootCertificate }) {
  async function readTransaction (jws) {
    const transaction = await verifyAppleSignature(jws, rootCertificate)
    const allowedValues = { bundleId: [bundleId], environment: environments, productId: PRODUCT_IDS }
    for (const [field, values] of Object.entries(allowedValues)) {
      if (!values.includes(transaction[field])) throw new InvalidReceiptError(`${field} must be ${values.join(' or ')}, received ${transaction[field]}`)
    }
    return transaction
  }

  return {
    async verifyReceipt (receipt) {
      return createVerifiedPurchase(await readTransaction(receipt), null)
    },

    /** Resolves with null for a notification that concerns no transaction. */
    async verifyNotification ({ signedPayload }) {
      const { data } = await verifyAppleSignature(signedPayload, rootCertificate)
      if (!data?.signedTransactionInfo) return null
      const renewal = data.signedRenewalInfo ? await verifyAppleSignature(data.signedRenewalInfo, rootCertificate) : null
      return createVerifiedPurchase(await readTransaction(data.signedTransactionInfo), renewal)
    }
  }
}
