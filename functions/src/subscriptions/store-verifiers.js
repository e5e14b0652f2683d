import { GoogleAuth } from 'google-auth-library'

import { createAppleVerifier } from './apple-verifier.js'
import { createGoogleVerifier } from './google-verifier.js'

/**
 * What a verifier resolves with.
 *
 * @typedef {object} VerifiedPurchase
 * @property {'apple'|'google'} store
 * @property {string} storeId Stays the same across renewals.
 * @property {string} productId
 * @property {string|null} accountToken The token that the app passed to the store.
 * @property {'active'|'grace'|'expired'} status
 * @property {number} expiresAt The end of access, in epoch milliseconds.
 * @property {boolean} willRenew
 * @property {number} periodStartedAt Orders billing periods.
 * @property {number} verifiedAt Orders statements about one billing period.
 * @property {boolean} isRenewalStateKnown False for a receipt that says nothing about grace or cancellation.
 */

export function createStoreVerifiers (config) {
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' })
  return {
    apple: createAppleVerifier(config.apple),
    google: createGoogleVerifier({
      packageName: config.google.packageName,
      apiOrigin: 'https://androidpublisher.googleapis.com',
      getAccessToken: () => googleAuth.getAccessToken(),
      clock: { getTimeMs: Date.now }
    })
  }
}
