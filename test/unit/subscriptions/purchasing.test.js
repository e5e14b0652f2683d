import { YEARLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'
import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { selectIsEntitled } from '#core/subscription/selectors.js'
import { buySubscription, recordPurchase } from '#core/subscription/thunks.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { flushTasks, startSession } from '#test/fakes/start-session.js'

const SUBSCRIPTION_PATH = `subscriptions/${TEST_USER.uid}`
const ACTIVE_SUBSCRIPTION = { status: 'active', expiresAt: Number.MAX_SAFE_INTEGER }

async function startPurchaseSession (verifyPurchase) {
  const backend = createFakeBackend({ functions: { getPurchaseAccountToken: () => ({ accountToken: 'token' }), verifyPurchase } })
  const app = await startSession({ backend })
  return { ...app, finishPurchase: mock.method(app.services.billing, 'finish') }
}

test('a purchase is finished once the server has recorded it', async () => {
  const { store, finishPurchase } = await startPurchaseSession(() => ({ subscription: ACTIVE_SUBSCRIPTION }))

  await store.dispatch(buySubscription(YEARLY_PRODUCT_ID))

  assert.equal(finishPurchase.mock.callCount(), 1)
})

test('a purchase that the server did not record stays unfinished', async () => {
  const { store, finishPurchase } = await startPurchaseSession(() => Promise.reject(new Error('internal')))

  await store.dispatch(buySubscription(YEARLY_PRODUCT_ID))

  assert.equal(finishPurchase.mock.callCount(), 0)
})

test('the store’s current purchases are verified at launch', async () => {
  const firstLaunch = await startPurchaseSession(() => Promise.reject(new Error('internal')))
  await firstLaunch.store.dispatch(buySubscription(YEARLY_PRODUCT_ID))
  const backend = createFakeBackend({ functions: { verifyPurchase: () => ({ subscription: ACTIVE_SUBSCRIPTION }) } })

  const { store } = await startSession({ backend, storage: firstLaunch.services.storage })

  assert.equal(selectIsEntitled(store.getState()), true)
})

test('entitlement ends at expiresAt without a message from the server', async () => {
  const { store, services } = await startSession()
  services.backend.emit(SUBSCRIPTION_PATH, { status: 'active', expiresAt: services.clock.getTimeMs() + 1000 })
  await flushTasks()
  assert.equal(selectIsEntitled(store.getState()), true)

  await services.clock.advance(1000)

  assert.equal(selectIsEntitled(store.getState()), false)
})

test('a subscriber stays entitled after a relaunch without a connection', async () => {
  const firstLaunch = await startSession({ backend: createFakeBackend({ documents: { [SUBSCRIPTION_PATH]: ACTIVE_SUBSCRIPTION } }) })

  const { store } = await startSession({ storage: firstLaunch.services.storage })

  assert.equal(selectIsEntitled(store.getState()), true)
})

test('a verification that outlasts its account does not unlock the next one', async () => {
  let answerVerification
  const { store } = await startPurchaseSession(() => new Promise((resolve) => { answerVerification = resolve }))
  store.dispatch(recordPurchase({ store: 'apple', receipt: 'receipt' }))
  store.dispatch(userSignedOut())
  store.dispatch(userSignedIn({ ...TEST_USER, uid: 'user-2' }))

  answerVerification({ subscription: ACTIVE_SUBSCRIPTION })
  await flushTasks()

  assert.equal(selectIsEntitled(store.getState()), false)
})
