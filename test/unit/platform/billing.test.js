import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { MONTHLY_PRODUCT_ID, YEARLY_PRODUCT_ID } from '@roomtone/domain/subscription.js'
import { createEmitter } from '#dev/device/create-emitter.js'
import { createBilling } from '#services/billing.js'

const purchase = { store: 'apple', productId: MONTHLY_PRODUCT_ID, transactionId: '1001', receipt: 'signed-receipt' }

function createBillingWithUpdates () {
  const updates = createEmitter()
  const addListener = (eventName, listener) => ({ remove: updates.subscribe(listener) })
  return { updates, billing: createBilling({ nativeModule: { addListener } }) }
}

test('getProducts lists the monthly plan first, whatever order the store uses', async () => {
  const getProducts = async () => [{ productId: YEARLY_PRODUCT_ID }, { productId: MONTHLY_PRODUCT_ID }]

  const products = await createBilling({ nativeModule: { getProducts } }).getProducts()

  assert.deepEqual(products, [{ productId: MONTHLY_PRODUCT_ID, period: 'month' }, { productId: YEARLY_PRODUCT_ID, period: 'year' }])
})

test('purchase gives the store the account token', async () => {
  const nativeModule = { purchase: mock.fn() }

  await createBilling({ nativeModule }).purchase(YEARLY_PRODUCT_ID, { accountToken: 'account-token' })

  assert.deepEqual(nativeModule.purchase.mock.calls[0].arguments, [YEARLY_PRODUCT_ID, 'account-token'])
})

test('restore leaves out products that are not the subscription', async () => {
  const restore = async () => [{ ...purchase, productId: 'other.product' }, purchase]

  assert.deepEqual(await createBilling({ nativeModule: { restore } }).restore(), [purchase])
})

test('onEntitlementChanged reports a purchase that completes later', () => {
  const { updates, billing } = createBillingWithUpdates()
  const listener = mock.fn()
  billing.onEntitlementChanged(listener)

  updates.emit(purchase)

  assert.deepEqual(listener.mock.calls[0].arguments, [purchase])
})

test('onEntitlementChanged stops after its unsubscribe function runs', () => {
  const { updates, billing } = createBillingWithUpdates()
  const listener = mock.fn()
  billing.onEntitlementChanged(listener)()

  updates.emit(purchase)

  assert.equal(listener.mock.callCount(), 0)
})
