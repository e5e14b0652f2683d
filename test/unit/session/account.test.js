import assert from 'node:assert/strict'
import { test } from 'node:test'

import { deleteAccount } from '#core/account/thunks.js'
import { preferencesChanged, selectPreferences } from '#core/preferences/slice.js'
import { signInSchema } from '#core/session/form-schemas.js'
import { watchSession } from '#core/session/thunks.js'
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
