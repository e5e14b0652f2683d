import { DAY_MS } from '@roomtone/domain/limits.js'
import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'

import { createEmitter } from '#dev/device/create-emitter.js'
import { encodeSandboxReceipt } from './sandbox-receipt.js'

const STORAGE_KEY = 'sandbox-store-account'
const GRACE_PERIOD_MS = 16 * DAY_MS
const PERIODS_MS = { [MONTHLY_PRODUCT_ID]: 30 * DAY_MS, [YEARLY_PRODUCT_ID]: 365 * DAY_MS }
const PRODUCTS = [
  { productId: MONTHLY_PRODUCT_ID, period: 'month', localizedPrice: '$4.99', priceMicros: 4990000 },
  { productId: YEARLY_PRODUCT_ID, period: 'year', localizedPrice: '$39.99', priceMicros: 39990000 }
]

/**
 * The Billing interface over one simulated store account.
 * `requestSandboxChoice({ title, choices })` stands in for the store's sheet and resolves with one of `choices`.
 */
export function createFakeBilling ({ storage, networkStatus, clock, createId, requestSandboxChoice }) {
  const entitlementEmitter = createEmitter()

  async function requireConnection () {
    if (!await networkStatus.getIsConnected()) throw new Error('The sandbox store is unreachable')
  }

  async function readSubscription () {
    return JSON.parse(await storage.getItem(STORAGE_KEY))
  }

  function createPurchase (subscription) {
    return {
      store: subscription.store,
      productId: subscription.productId,
      transactionId: subscription.storeId,
      receipt: encodeSandboxReceipt(subscription)
    }
  }

  async function saveStatus (subscription, status) {
    const nowMs = clock.getTimeMs()
    const remainingMs = { active: PERIODS_MS[subscription.productId], grace: GRACE_PERIOD_MS }[status] ?? 0
    const updated = { ...subscription, status, expiresAt: nowMs + remainingMs, willRenew: status !== 'expired', verifiedAt: nowMs }
    await storage.setItem(STORAGE_KEY, JSON.stringify(updated))
    return createPurchase(updated)
  }

  async function getCurrentPurchases () {
    const subscription = await readSubscription()
    return subscription?.expiresAt > clock.getTimeMs() ? [createPurchase(subscription)] : []
  }

  return {
    getCurrentPurchases,
    onEntitlementChanged: entitlementEmitter.subscribe,
    finish: async () => {},

    async getProducts () {
      await requireConnection()
      return PRODUCTS
    },

    async restore () {
      await requireConnection()
      return getCurrentPurchases()
    },

    async purchase (productId, { accountToken }) {
      await requireConnection()
      const subscription = { store: 'apple', storeId: createId(), productId, accountToken, periodStartedAt: 0, isRenewalStateKnown: true }
      const choice = await requestSandboxChoice({ title: `Buy ${productId}`, choices: ['Approve', 'Leave pending', 'Refuse', 'Cancel'] })
      if (choice === 'Approve') return { status: 'purchased', purchase: await saveStatus(subscription, 'active') }
      if (choice === 'Leave pending') {
        requestSandboxChoice({ title: 'Pending purchase', choices: ['Approve now', 'Keep waiting'] }).then(async (pendingChoice) => {
          if (pendingChoice === 'Approve now') entitlementEmitter.emit(await saveStatus(subscription, 'active'))
        })
        return { status: 'pending' }
      }
      return { status: choice === 'Refuse' ? 'refused' : 'cancelled' }
    },

    async openManagement () {
      const statuses = { Renew: 'active', 'Lapse into grace': 'grace', Expire: 'expired' }
      const subscription = await readSubscription()
      if (!subscription) return requestSandboxChoice({ title: 'No subscription on this device', choices: ['Close'] })
      const choice = await requestSandboxChoice({ title: 'Manage subscription', choices: [...Object.keys(statuses), 'Close'] })
      if (choice in statuses) entitlementEmitter.emit(await saveStatus(subscription, statuses[choice]))
    }
  }
}
