import assert from 'node:assert/strict'
import { test } from 'node:test'

import { PAGE_SIZE } from '#core/chat/message.js'
import { selectChatMessages, selectHasOlderMessages, selectUnreadCount } from '#core/chat/selectors.js'
import { chatRead, latestMessagesReceived, olderMessagesReceived } from '#core/chat/slice.js'
import { blockedUsersReceived } from '#core/moderation/slice.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { startSession } from '#test/fakes/start-session.js'

const buildMessage = (index, fields) => ({
  id: `document-${index}`,
  clientMessageId: `message-${index}`,
  senderId: 'user-2',
  text: `Message ${index}`,
  sentAt: index + 1,
  ...fields
})
const buildPage = (firstIndex) => Array.from({ length: PAGE_SIZE }, (_, offset) => buildMessage(firstIndex + offset))

async function getStateAfter (...actions) {
  const { store } = await startSession()
  actions.forEach(store.dispatch)
  return store.getState()
}

test('messages are listed oldest first', async () => {
  const state = await getStateAfter(latestMessagesReceived([buildMessage(2), buildMessage(1)]), olderMessagesReceived([buildMessage(0)]))

  assert.deepEqual(selectChatMessages(state).map(({ text }) => text), ['Message 0', 'Message 1', 'Message 2'])
})

test('a message that was stored twice is listed once', async () => {
  const state = await getStateAfter(latestMessagesReceived([buildMessage(0), buildMessage(0, { id: 'document-copy' })]))

  assert.equal(selectChatMessages(state).length, 1)
})

test('a message whose sender was deleted replaces its earlier copy', async () => {
  const state = await getStateAfter(latestMessagesReceived([buildMessage(0)]), latestMessagesReceived([buildMessage(0, { senderId: null })]))

  assert.deepEqual(selectChatMessages(state).map(({ senderId }) => senderId), [null])
})

test('a full first page means that older messages may exist', async () => {
  const state = await getStateAfter(latestMessagesReceived(buildPage(0)))

  assert.equal(selectHasOlderMessages(state), true)
})

test('a page that does not overlap the history replaces it, leaving no gap', async () => {
  const state = await getStateAfter(latestMessagesReceived([buildMessage(0)]), latestMessagesReceived(buildPage(100)))

  assert.equal(selectChatMessages(state)[0].text, 'Message 100')
})

test('the unread count covers others’ messages since the chat was read', async () => {
  const state = await getStateAfter(
    latestMessagesReceived([buildMessage(0)]),
    chatRead(),
    latestMessagesReceived([buildMessage(0), buildMessage(1), buildMessage(2, { senderId: TEST_USER.uid })])
  )

  assert.equal(selectUnreadCount(state), 1)
})

test('a blocked sender’s messages are hidden', async () => {
  const state = await getStateAfter(latestMessagesReceived([buildMessage(0)]), blockedUsersReceived([{ id: 'user-2' }]))

  assert.deepEqual(selectChatMessages(state), [])
})
