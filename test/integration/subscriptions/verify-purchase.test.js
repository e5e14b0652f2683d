import { YEARLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { encodeSandboxReceipt } from '#dev/billing/sandbox-receipt.js'
import { PROJECT_ID, urls } from '#dev/stack/addresses.js'
import { createTestUser } from '../helpers.js'

const EXPIRES_AT = Date.UTC(2099, 0, 1)

async function createBuyer () {
  const user = await createTestUser()
  const { accountToken } = await user.backend.callFunction('getPurchaseAccountToken', {})
  const purchase = {
    store: 'apple',
    storeId: randomUUID(),
    productId: YEARLY_PRODUCT_ID,
    accountToken,
    status: 'active',
    expiresAt: EXPIRES_AT,
    willRenew: true,
    periodStartedAt: 1000,
    verifiedAt: 1000,
    isRenewalStateKnown: false
  }
  return { user, purchase }
}

const submitReceipt = (user, purchase) => user.backend.callFunction('verifyPurchase', { store: 'apple', receipt: encodeSandboxReceipt(purchase) })
const readStatus = async (user) => (await user.backend.getDocument(`subscriptions/${user.uid}`))?.status

function postNotification (signedPayload) {
  const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify({ signedPayload }) }
  return fetch(`${urls.functions}/${PROJECT_ID}/us-central1/receiveAppStoreNotification`, request)
}

const notifyChange = (purchase, changes) => postNotification(encodeSandboxReceipt({
  ...purchase,
  verifiedAt: 2000,
  isRenewalStateKnown: true,
  ...changes
}))

test('a verified receipt activates the subscription', async () => {
  const { user, purchase } = await createBuyer()

  await submitReceipt(user, purchase)

  assert.equal(await readStatus(user), 'active')
})

test('a forged receipt is refused', async () => {
  const user = await createTestUser()

  await assert.rejects(user.backend.callFunction('verifyPurchase', { store: 'apple', receipt: 'forged' }), { reason: 'invalidReceipt' })
})

test('a receipt bought with another account’s token is refused', async () => {
  const { purchase } = await createBuyer()

  await assert.rejects(submitReceipt(await createTestUser(), purchase), { reason: 'otherAccount' })
})

test('a receipt without a token stays with the first account that presents it', async () => {
  const { user, purchase } = await createBuyer()
  await submitReceipt(user, { ...purchase, accountToken: null })

  await assert.rejects(submitReceipt(await createTestUser(), { ...purchase, accountToken: null }), { reason: 'otherAccount' })
})

test('a new account can restore the purchase of a deleted account', async () => {
  const { user, purchase } = await createBuyer()
  await submitReceipt(user, purchase)
  await user.backend.callFunction('deleteAccount', { confirmation: 'DELETE' })
  const newUser = await createTestUser()

  await submitReceipt(newUser, purchase)

  assert.equal(await readStatus(newUser), 'active')
})

test('a notification activates a purchase that the app never submitted', async () => {
  const { user, purchase } = await createBuyer()

  await notifyChange(purchase, {})

  assert.equal(await readStatus(user), 'active')
})

test('re-verifying at launch keeps a grace period', async () => {
  const { user, purchase } = await createBuyer()
  await notifyChange(purchase, { status: 'grace' })

  await submitReceipt(user, { ...purchase, verifiedAt: 3000, expiresAt: 1500 })

  assert.equal(await readStatus(user), 'grace')
})

test('replaying a receipt after its refund does not reactivate it', async () => {
  const { user, purchase } = await createBuyer()
  await submitReceipt(user, purchase)
  await notifyChange(purchase, { status: 'expired', expiresAt: 2000 })

  await submitReceipt(user, purchase)

  assert.equal(await readStatus(user), 'expired')
})

test('a late notification about an earlier period does not end the current one', async () => {
  const { user, purchase } = await createBuyer()
  await submitReceipt(user, purchase)

  await notifyChange(purchase, { status: 'expired', expiresAt: 900, periodStartedAt: 500 })

  assert.equal(await readStatus(user), 'active')
})

test('a forged notification is answered with status 400', async () => {
  const response = await postNotification('forged')

  assert.equal(response.status, 400)
})
