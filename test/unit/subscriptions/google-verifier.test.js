import { MONTHLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'
import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { test } from 'node:test'

import { createGoogleVerifier } from '#functions/subscriptions/google-verifier.js'

const NOW_MS = Date.UTC(2030, 0, 1)

function buildSubscription ({ state = 'ACTIVE', productId = MONTHLY_PRODUCT_ID } = {}) {
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
    lineItems: [{ productId, expiryTime: '2030-02-01T00:00:00Z', autoRenewingPlan: { autoRenewEnabled: true } }]
  }
}

async function startPlayServer (context, { statusCode = 200, body = buildSubscription() } = {}) {
  const requests = []
  const server = createServer((request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization })
    response.writeHead(statusCode, { connection: 'close' }).end(JSON.stringify(body))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  context.after(() => server.close())
  const verifier = createGoogleVerifier({
    packageName: 'com.roomtone.app',
    apiOrigin: `http://127.0.0.1:${server.address().port}`,
    getAccessToken: async () => 'access-token',
    clock: { getTimeMs: () => NOW_MS }
  })
  return { verifier, requests }
}

test('the purchase token is requested as one path segment, with the access token', async (context) => {
  const { verifier, requests } = await startPlayServer(context)

  await verifier.verifyReceipt('a/b?c')

  assert.deepEqual(requests, [{
    url: '/androidpublisher/v3/applications/com.roomtone.app/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
    authorization: 'Bearer access-token'
  }])
})

for (const [state, expectedStatus] of Object.entries({
  ACTIVE: 'active',
  CANCELED: 'active',
  IN_GRACE_PERIOD: 'grace',
  ON_HOLD: 'expired',
  PENDING: 'expired',
  EXPIRED: 'expired'
})) {
  test(`state ${state} is ${expectedStatus}`, async (context) => {
    const { verifier } = await startPlayServer(context, { body: buildSubscription({ state }) })

    assert.equal((await verifier.verifyReceipt('token')).status, expectedStatus)
  })
}

test('the obfuscated account id becomes the accountToken', async (context) => {
  const { verifier } = await startPlayServer(context)

  assert.equal((await verifier.verifyReceipt('token')).accountToken, 'account-token')
})

test('a token that Google Play does not know is refused', async (context) => {
  const { verifier } = await startPlayServer(context, { statusCode: 400 })

  await assert.rejects(verifier.verifyReceipt('forged'), { name: 'InvalidReceiptError' })
})

test('a token for another product is refused', async (context) => {
  const { verifier } = await startPlayServer(context, { body: buildSubscription({ productId: 'other.product' }) })

  await assert.rejects(verifier.verifyReceipt('token'), { name: 'InvalidReceiptError' })
})

test('an outage is not reported as an invalid receipt', async (context) => {
  const { verifier } = await startPlayServer(context, { statusCode: 503 })

  await assert.rejects(verifier.verifyReceipt('token'), { name: 'Error', message: /503/ })
})

test('a notification is answered with the state that Google Play reports', async (context) => {
  const { verifier } = await startPlayServer(context, { body: buildSubscription({ state: 'EXPIRED' }) })

  const purchase = await verifier.verifyNotification({ subscriptionNotification: { notificationType: 2, purchaseToken: 'token' } })

  assert.equal(purchase.status, 'expired')
})
