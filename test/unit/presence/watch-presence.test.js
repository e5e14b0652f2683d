import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectPresenceEntries } from '#core/presence/selectors.js'
import { PRESENCE_TIMEOUT_MS, watchPresence } from '#core/presence/watch-presence.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { startSession } from '#test/fakes/start-session.js'

async function startWatching () {
  const { store, services: { backend, clock } } = await startSession()
  store.dispatch(watchPresence('project-1'))
  return {
    clock,
    emitHeartbeat: ({ id = 'user-2', ageMs = 0 } = {}) => backend.emit('projects/project-1/presence', [{
      id,
      selectedClipId: null,
      updatedAt: clock.getTimeMs() - ageMs
    }]),
    getOnlineIds: () => Object.keys(selectPresenceEntries(store.getState(), 'project-1'))
  }
}

test('a peer with a recent heartbeat is online', async () => {
  const { emitHeartbeat, getOnlineIds } = await startWatching()

  emitHeartbeat()

  assert.deepEqual(getOnlineIds(), ['user-2'])
})

test('the signed-in user is not a peer', async () => {
  const { emitHeartbeat, getOnlineIds } = await startWatching()

  emitHeartbeat({ id: TEST_USER.uid })

  assert.deepEqual(getOnlineIds(), [])
})

test('a peer whose heartbeats stop goes offline', async () => {
  const { clock, emitHeartbeat, getOnlineIds } = await startWatching()
  emitHeartbeat()

  await clock.advance(PRESENCE_TIMEOUT_MS)

  assert.deepEqual(getOnlineIds(), [])
})

test('a new heartbeat counts even when the device clock is an hour ahead', async () => {
  const { clock, emitHeartbeat, getOnlineIds } = await startWatching()
  emitHeartbeat({ ageMs: 3600000 })
  await clock.advance(1000)

  emitHeartbeat({ ageMs: 3600000 })

  assert.deepEqual(getOnlineIds(), ['user-2'])
})
