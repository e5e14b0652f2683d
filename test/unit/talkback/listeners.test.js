import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { createApp } from '#core/create-app.js'
import { membersReceived } from '#core/project/slice.js'
import { selectTalkbackPeers } from '#core/talkback/selectors.js'
import { talkbackJoined, talkbackLeft, talkbackMuteChanged } from '#core/talkback/slice.js'
import { createAppServices } from '#test/fakes/create-app-services.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakePeerNetwork } from '#test/fakes/create-fake-peer-network.js'

const SIGNALS_PATH = 'projects/project-1/talkbackSignals'

async function joinWithGuest () {
  const binding = createFakeAudioBinding()
  const { createPeerConnection } = createFakePeerNetwork()
  const { store, services } = createApp({
    services: createAppServices({ audioEngine: createAudioEngine({ binding }), createPeerConnection }),
    preloadedState: { session: { user: TEST_USER } }
  })
  async function dispatch (action) {
    store.dispatch(action)
    await services.clock.advance(0)
  }

  await dispatch(membersReceived([{ userId: TEST_USER.uid }, { userId: 'guest' }]))
  services.backend.emit(SIGNALS_PATH, [{ id: 'guest', connectionId: 'connection-1', descriptions: {} }])
  await dispatch(talkbackJoined({ projectId: 'project-1', sessionId: 'session-1' }))
  return {
    dispatch,
    backend: services.backend,
    getPeerIds: () => Object.keys(selectTalkbackPeers(store.getState())),
    getIsSending: () => binding.commands.findLast(({ name }) => name === 'setTalkback').values[0] === 1
  }
}

test('joining sends the microphone', async () => {
  const { getIsSending } = await joinWithGuest()

  assert.equal(getIsSending(), true)
})

test('joining connects to the members who are there', async () => {
  const { getPeerIds } = await joinWithGuest()

  assert.deepEqual(getPeerIds(), ['guest'])
})

test('muting stops sending the microphone', async () => {
  const { dispatch, getIsSending } = await joinWithGuest()

  await dispatch(talkbackMuteChanged(true))

  assert.equal(getIsSending(), false)
})

test('a removed member is disconnected although their signal remains', async () => {
  const { dispatch, getPeerIds } = await joinWithGuest()

  await dispatch(membersReceived([{ userId: TEST_USER.uid }]))

  assert.deepEqual(getPeerIds(), [])
})

test('leaving stops sending the microphone', async () => {
  const { dispatch, getIsSending } = await joinWithGuest()

  await dispatch(talkbackLeft())

  assert.equal(getIsSending(), false)
})

test('leaving deletes the signal', async () => {
  const { dispatch, backend } = await joinWithGuest()

  await dispatch(talkbackLeft())

  assert.deepEqual(backend.writes.at(-1), { type: 'delete', path: `${SIGNALS_PATH}/${TEST_USER.uid}`, data: undefined })
})
