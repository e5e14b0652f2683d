import assert from 'node:assert/strict'
import { test } from 'node:test'

import { messageQueued, messageRetried, selectOutboxMessages } from '#core/chat-outbox/slice.js'
import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { flushTasks, startSession } from '#test/fakes/start-session.js'

const MESSAGES_PATH = 'projects/project-1/messages'

const buildMessage = (text) => ({
  projectId: 'project-1',
  clientMessageId: `id-${text}`,
  senderId: TEST_USER.uid,
  senderName: TEST_USER.displayName,
  text,
  positionMs: null
})
const getSentTexts = ({ services }) => services.backend.writes.filter(({ path }) => path === MESSAGES_PATH).map(({ data }) => data.text)

async function queueOfflineMessages (texts) {
  const app = await startSession()
  app.services.networkStatus.setIsConnected(false)
  for (const text of texts) app.store.dispatch(messageQueued(buildMessage(text)))
  await flushTasks()
  return app
}

test('no message is sent while offline', async () => {
  const app = await queueOfflineMessages(['first'])

  assert.deepEqual(getSentTexts(app), [])
})

test('queued messages are sent in order on reconnection', async () => {
  const app = await queueOfflineMessages(['first', 'second'])

  app.services.networkStatus.setIsConnected(true)
  await flushTasks()

  assert.deepEqual(getSentTexts(app), ['first', 'second'])
})

test('a message queued in an earlier launch is sent', async () => {
  const { services } = await queueOfflineMessages(['first'])

  const app = await startSession({ storage: services.storage })

  assert.deepEqual(getSentTexts(app), ['first'])
})

test('a message from an earlier launch that the server has is not sent again', async () => {
  const { services } = await queueOfflineMessages(['first'])
  const backend = createFakeBackend({ documents: { [MESSAGES_PATH]: [buildMessage('first')] } })

  const app = await startSession({ storage: services.storage, backend })

  assert.deepEqual(getSentTexts(app), [])
})

test('another account does not send the queued messages', async () => {
  const { services } = await queueOfflineMessages(['first'])

  const app = await startSession({ storage: services.storage, user: { ...TEST_USER, uid: 'user-2' } })

  assert.deepEqual(getSentTexts(app), [])
})

test('queued messages survive signing out and in', async () => {
  const app = await queueOfflineMessages(['first'])
  app.store.dispatch(userSignedOut())
  await flushTasks()
  app.services.networkStatus.setIsConnected(true)

  app.store.dispatch(userSignedIn(TEST_USER))
  await flushTasks()

  assert.deepEqual(getSentTexts(app), ['first'])
})

async function sendRefusedMessage (context, documents) {
  const app = await startSession({ backend: createFakeBackend({ documents }) })
  context.mock.method(app.services.backend, 'addDocument', () => Promise.reject(createCallError({ code: 'permission-denied' })), { times: 1 })
  app.store.dispatch(messageQueued(buildMessage('first')))
  await flushTasks()
  return app
}

test('a message that the rules refuse is marked failed', async (context) => {
  const { store } = await sendRefusedMessage(context)

  assert.equal(selectOutboxMessages(store.getState())[0].state, 'failed')
})

test('a failed message is sent when retried', async (context) => {
  const app = await sendRefusedMessage(context)

  app.store.dispatch(messageRetried('id-first'))
  await flushTasks()

  assert.deepEqual(getSentTexts(app), ['first'])
})

test('a message that was queued before a rename is sent under the name on the membership', async (context) => {
  const membership = { displayName: 'New name' }

  const { services } = await sendRefusedMessage(context, { [`projects/project-1/memberships/${TEST_USER.uid}`]: membership })

  assert.deepEqual(services.backend.writes.map(({ data }) => data.senderName), ['New name'])
})
