import { logger } from 'firebase-functions'
import { onRequest } from 'firebase-functions/https'
import { onMessagePublished } from 'firebase-functions/pubsub'
import { z } from 'zod'

import { defineCallable } from '#functions/common/define-callable.js'
import { createRefusal } from '#functions/common/refusal.js'
import { InvalidReceiptError } from './invalid-receipt-error.js'
import { getAccountToken } from './purchase-accounts.js'
import { recordPurchase } from './record-purchase.js'

const MAX_RECEIPT_LENGTH = 32768
const PLAY_NOTIFICATION_TOPIC = 'play-billing'

const receiptSchema = z.object({ store: z.enum(['apple', 'google']), receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) })

export function createSubscriptionsFunctions (dependencies) {
  const { firestore, purchaseVerifiers } = dependencies

  async function verifyPurchase ({ data: { store, receipt }, userId }) {
    try {
      const purchase = await purchaseVerifiers[store].verifyReceipt(receipt)
      return { subscription: await recordPurchase(firestore, { purchase, callerId: userId }) }
    } catch (error) {
      throw error instanceof InvalidReceiptError ? createRefusal('invalid-argument', 'invalidReceipt', error.message) : error
    }
  }

  // Resolves with false for a notification that fails verification. Other errors reject, so the store resends it.
  async function applyNotification (store, notification) {
    try {
      const purchase = await purchaseVerifiers[store].verifyNotification(notification)
      if (purchase) await recordPurchase(firestore, { purchase, callerId: null })
      return true
    } catch (error) {
      if (!(error instanceof InvalidReceiptError)) throw error
      logger.warn(`Refused a notification from store ${store}: ${error.message}`)
      return false
    }
  }

  return {
    getPurchaseAccountToken: defineCallable(dependencies, { schema: z.object({}) }, async ({ userId }) => ({
      accountToken: await getAccountToken(firestore, userId)
    })),

    verifyPurchase: defineCallable(dependencies, { schema: receiptSchema }, verifyPurchase),

    receiveAppStoreNotification: onRequest(async (request, response) => {
      const isValid = await applyNotification('apple', request.body ?? {})
      response.sendStatus(isValid ? 200 : 400)
    }),

    receivePlayNotification: onMessagePublished(
      { topic: PLAY_NOTIFICATION_TOPIC, retry: true },
      (event) => applyNotification('google', event.data.message.json)
    )
  }
}
