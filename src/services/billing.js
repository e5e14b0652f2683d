import { MONTHLY_PRODUCT_ID, PRODUCT_IDS } from '@roomtone/domain/subscription.js'

/**
 * @typedef {object} Purchase
 * @property {'apple' | 'google'} store
 * @property {string} productId
 * @property {string} transactionId
 * @property {string} receipt Apple's signed transaction or Google's purchase token, for the server to verify.
 */

function isSubscription (purchase) {
  return PRODUCT_IDS.includes(purchase.productId)
}

/** The stores' own billing. `nativeModule` is modules/store-billing. Calls reject when the store is unreachable. */
export function createBilling ({ nativeModule }) {
  return {
    /** Resolves with [{ productId, period, localizedPrice, priceMicros }], monthly first. */
    async getProducts () {
      const products = await nativeModule.getProducts(PRODUCT_IDS)
      return PRODUCT_IDS
        .flatMap((productId) => products.filter((product) => product.productId === productId))
        .map((product) => ({ ...product, period: product.productId === MONTHLY_PRODUCT_ID ? 'month' : 'year' }))
    },

    /** Resolves with { status: 'purchased' | 'pending' | 'cancelled' | 'refused', purchase? }. `accountToken` is a UUID. */
    purchase: (productId, { accountToken }) => nativeModule.purchase(productId, accountToken),

    /** May ask the user to sign in to the store, so call it only from a button. */
    restore: async () => (await nativeModule.restore()).filter(isSubscription),

    getCurrentPurchases: async () => (await nativeModule.getCurrentPurchases()).filter(isSubscription),

    /** Call only after the server has recorded the purchase. Until then, the store keeps reporting it. */
    finish: ({ transactionId, receipt }) => nativeModule.finish(transactionId, receipt),

    onEntitlementChanged (listener) {
      const subscription = nativeModule.addListener('onPurchaseUpdated', (purchase) => {
        if (isSubscription(purchase)) listener(purchase)
      })
      return () => subscription.remove()
    },

    openManagement: () => nativeModule.openManagement()
  }
}
