import assert from 'node:assert/strict'
import { test } from 'node:test'

import { deleteAccount } from '#core/account/thunks.js'
import { preferencesChanged, selectPreferences } from '#core/preferences/slice.js'
import { createProject } from '#core/projects/thunks.js'
import { signInSchema } from '#core/session/form-schemas.js'
import { watchSession } from '#core/session/thunks.js'
import { selectQueues } from '#core/sync/selectors.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { createFakeAuth, TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { flushTasks, startSession } from '#test/fakes/start-session.js'

async function startSessionWithData (functions) {
  const app = await startSession({ auth: createFakeAuth({ user: TEST_USER }), backend: createFakeBackend({ functions }) })
  const takePath = `${app.services.fileSystem.documentsDirectory}/users/${TEST_USER.uid}/assets/asset-1/0.flac`
  await app.services.fileSystem.writeText(takePath, 'audio')
  app.store.dispatch(watchSession())
  app.store.dispatch(preferencesChanged({ countInBars: 4 }))
  await flushTasks()
  return { ...app, takePath }
}

test('an e-mail address is accepted whatever its case or surrounding spaces', () => {
  assert.equal(signInSchema.parse({ email: ' Host@Example.test ', password: 'secret' }).email, 'host@example.test')
})

test('preferences survive a relaunch', async () => {
  const { services } = await startSessionWithData()

  const { store } = await startSession({ storage: services.storage })

  assert.equal(selectPreferences(store.getState()).countInBars, 4)
})

test('deleting the account removes its files from the device', async () => {
  const { store, services, takePath } = await startSessionWithData({ deleteAccount: () => ({}) })

  await store.dispatch(deleteAccount())

  assert.equal(await services.fileSystem.exists(takePath), false)
})

test('deleting the account removes its storage entries', async () => {
  const { store, services } = await startSessionWithData({ deleteAccount: () => ({}) })

  await store.dispatch(deleteAccount())
  await flushTasks()

  assert.deepEqual((await services.storage.getAllKeys()).filter((key) => key.includes(TEST_USER.uid)), [])
})

test('a failed account deletion keeps the device’s files', async () => {
  const { store, services, takePath } = await startSessionWithData({ deleteAccount: () => Promise.reject(new Error('internal')) })

  await assert.rejects(store.dispatch(deleteAccount()))

  assert.equal(await services.fileSystem.exists(takePath), true)
})

test('preferences are stored again after a write has failed', async (context) => {
  const { store, services } = await startSessionWithData()
  context.mock.method(services.storage, 'setItem', () => Promise.reject(new Error('The disk is full')), { times: 1 })
  store.dispatch(preferencesChanged({ countInBars: 1 }))
  await flushTasks()
  store.dispatch(preferencesChanged({ countInBars: 2 }))
  await flushTasks()

  const relaunchedApp = await startSession({ storage: services.storage })

  assert.equal(selectPreferences(relaunchedApp.store.getState()).countInBars, 2)
})

test('an account that replaces another without a sign-out gets none of its unsent work', async (context) => {
  const { store, services } = await startSession({ auth: createFakeAuth({ user: TEST_USER }) })
  const subscribe = context.mock.method(services.auth, 'subscribe')
  store.dispatch(watchSession())
  store.dispatch(createProject({ type: 'music', title: 'Demo' }))
  await flushTasks()

  const [reportUser] = subscribe.mock.calls[0].arguments
  reportUser({ ...TEST_USER, uid: 'user-2' })

  assert.deepEqual(selectQueues(store.getState()), {})
})

/** Relaunches on the same device with a backend whose rules deny every document. Returns whether the take's file is kept. */
async function relaunchWithoutAccess (functions) {
  const { services: { fileSystem }, takePath } = await startSessionWithData()
  function subscribeToDocument (path, onNext, onError) {
    queueMicrotask(() => onError({ code: 'permission-denied' }))
    return () => {}
  }
  await startSession({
    fileSystem,
    auth: createFakeAuth({ user: TEST_USER }),
    backend: { ...createFakeBackend({ functions }), subscribeToDocument }
  })
  return fileSystem.exists(takePath)
}

test('a launch wipes the device when the account was deleted meanwhile', async () => {
  const refusal = createCallError({ code: 'permission-denied', reason: 'accountDeleted' })

  const isTakeKept = await relaunchWithoutAccess({ getServerTime: () => Promise.reject(refusal), deleteAccount: () => ({}) })

  assert.equal(isTakeKept, false)
})

test('a denial by the rules alone wipes nothing', async () => {
  const isTakeKept = await relaunchWithoutAccess({ getServerTime: () => ({ serverTimeMs: 0 }), deleteAccount: () => ({}) })

  assert.equal(isTakeKept, true)
})
