import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createAppleVerifier } from '#functions/subscriptions/apple-verifier.js'
import { buildTransaction, BUNDLE_ID, createSigningChain, EXPIRES_AT, SIGNED_AT } from './apple-fixtures.js'

const createVerifier = ({ rootCertificate }) => createAppleVerifier({ bundleId: BUNDLE_ID, environments: ['Production'], rootCertificate })
const assertRefused = (promise, message) => assert.rejects(promise, { name: 'InvalidReceiptError', message })

const chain = await createSigningChain()
const verifier = createVerifier(chain)

async function signNotification ({ transaction, renewal }) {
  const data = {
    signedTransactionInfo: await chain.signPayload(buildTransaction(transaction)),
    signedRenewalInfo: await chain.signPayload(renewal)
  }
  return { signedPayload: await chain.signPayload({ data }) }
}

test('a signed transaction is active until its expiresDate', async () => {
  const { status, expiresAt } = await verifier.verifyReceipt(await chain.signPayload(buildTransaction()))

  assert.deepEqual({ status, expiresAt }, { status: 'active', expiresAt: EXPIRES_AT })
})

test('the appAccountToken is returned in lower case', async () => {
  const purchase = await verifier.verifyReceipt(await chain.signPayload(buildTransaction()))

  assert.equal(purchase.accountToken, '7e3fb20b-4cdb-47cc-936d-99d65f608138')
})

test('a refunded transaction is expired', async () => {
  const purchase = await verifier.verifyReceipt(await chain.signPayload(buildTransaction({ revocationDate: SIGNED_AT })))

  assert.equal(purchase.status, 'expired')
})

test('a transaction signed under another root is refused', async () => {
  const otherChain = await createSigningChain()

  await assertRefused(verifier.verifyReceipt(await otherChain.signPayload(buildTransaction())), /configured root/)
})

test('a transaction whose payload changed after signing is refused', async () => {
  const [header, , signature] = (await chain.signPayload(buildTransaction())).split('.')
  const [, otherPayload] = (await chain.signPayload(buildTransaction({ expiresDate: 2 * EXPIRES_AT }))).split('.')

  await assertRefused(verifier.verifyReceipt([header, otherPayload, signature].join('.')), /signature verification failed/)
})

test('a leaf certificate without the receipt-signing extension is refused', async () => {
  const developerChain = await createSigningChain({ oid: null })

  await assertRefused(createVerifier(developerChain).verifyReceipt(await developerChain.signPayload(buildTransaction())), /not an App Store signing chain/)
})

test('a leaf certificate that expired before signedDate is refused', async () => {
  const expiredChain = await createSigningChain({ notAfter: new Date(SIGNED_AT - 1000) })

  await assertRefused(createVerifier(expiredChain).verifyReceipt(await expiredChain.signPayload(buildTransaction())), /not valid at signedDate/)
})

test('text that is not a JWS is refused', async () => {
  await assertRefused(verifier.verifyReceipt('not a receipt'), /signature is invalid/)
})

for (const [field, value] of [['bundleId', 'com.example.other'], ['environment', 'Sandbox'], ['productId', 'other.product']]) {
  test(`a transaction with ${field} ${value} is refused`, async () => {
    await assertRefused(verifier.verifyReceipt(await chain.signPayload(buildTransaction({ [field]: value }))), new RegExp(`^${field} must be`))
  })
}

test('a notification with a grace period extends access to its end', async () => {
  const gracePeriodExpiresDate = EXPIRES_AT + 1000

  const { status, expiresAt } = await verifier.verifyNotification(await signNotification({ renewal: { gracePeriodExpiresDate } }))

  assert.deepEqual({ status, expiresAt }, { status: 'grace', expiresAt: gracePeriodExpiresDate })
})

test('a notification reports that renewal was turned off', async () => {
  const purchase = await verifier.verifyNotification(await signNotification({ renewal: { autoRenewStatus: 0 } }))

  assert.equal(purchase.willRenew, false)
})

test('a test notification yields no purchase', async () => {
  const signedPayload = await chain.signPayload({ notificationType: 'TEST', data: { bundleId: BUNDLE_ID } })

  assert.equal(await verifier.verifyNotification({ signedPayload }), null)
})
