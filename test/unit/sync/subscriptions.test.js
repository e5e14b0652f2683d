import assert from 'node:assert/strict'
import { test } from 'node:test'

import { connectionRestored, selectIsOffline } from '#core/connection/slice.js'
import { watchQuery } from '#core/connection/subscriptions.js'
import { createStore } from '#core/store.js'
import { createAppServices } from '#test/fakes/create-app-services.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'

function setUp () {
  const listeners = []
  const deliveries = []
  function subscribeToQuery (query, onNext, onError) {
    listeners.push({ onNext, onError })
    return () => {}
  }
  const services = createAppServices({ backend: { ...createFakeBackend(), subscribeToQuery } })
  const store = createStore({ services })
  const unsubscribe = store.dispatch(watchQuery({ path: 'items' }, (documents) => deliveries.push(documents)))
  const failListener = (code = 'unavailable') => { listeners.at(-1).onError({ code }) }
  return { store, clock: services.clock, listeners, deliveries, failListener, unsubscribe }
}

test('a listener error sets the offline flag until the server answers again', async () => {
  const { store, clock, listeners, failListener } = setUp()

  failListener()
  assert.equal(selectIsOffline(store.getState()), true)

  await clock.advance(1000)
  listeners.at(-1).onNext([], { fromCache: false })
  assert.equal(selectIsOffline(store.getState()), false)
})

test('the delay before subscribing again doubles with each failure', async () => {
  const { clock, listeners, failListener } = setUp()
  failListener()
  await clock.advance(1000)
  failListener()

  await clock.advance(1999)
  assert.equal(listeners.length, 2)
  await clock.advance(1)
  assert.equal(listeners.length, 3)
})

test('a restored connection subscribes again without the delay', async () => {
  const { store, clock, listeners, failListener } = setUp()
  failListener()

  store.dispatch(connectionRestored())
  await clock.advance(0)

  assert.equal(listeners.length, 2)
})

test('a denied listener is not tried again', async () => {
  const { clock, listeners, failListener } = setUp()

  failListener('permission-denied')
  await clock.advance(60000)

  assert.equal(listeners.length, 1)
})

test('unsubscribing during the delay cancels the next attempt', async () => {
  const { clock, listeners, failListener, unsubscribe } = setUp()
  failListener()

  unsubscribe()
  await clock.advance(60000)

  assert.equal(listeners.length, 1)
})

test('an empty answer from the SDK\'s cache is not delivered', () => {
  const { listeners, deliveries } = setUp()

  listeners[0].onNext([], { fromCache: true })

  assert.deepEqual(deliveries, [])
})
