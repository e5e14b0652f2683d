import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAreBlockedUsersLoaded } from '#core/moderation/slice.js'
import { getBlocksPath } from '#core/moderation/thunks.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { startSession } from '#test/fakes/start-session.js'

test('the blocked list is not loaded until the server has sent it', async () => {
  const { store } = await startSession()

  assert.equal(selectAreBlockedUsersLoaded(store.getState()), false)
})

test('a blocked list from an earlier launch is loaded without the server', async () => {
  const { services } = await startSession({ backend: createFakeBackend({ documents: { [getBlocksPath(TEST_USER.uid)]: [] } }) })

  const { store } = await startSession({ storage: services.storage })

  assert.equal(selectAreBlockedUsersLoaded(store.getState()), true)
})
