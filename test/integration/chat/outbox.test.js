import assert from 'node:assert/strict'
import { test } from 'node:test'

import { messageQueued, selectOutboxMessages } from '#core/chat-outbox/slice.js'
import { copyDisplayName } from '#functions/projects/copy-display-name.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'

import { createTestProject, createTestUser } from '../helpers.js'
import { createTestDevice } from '../test-device.js'
import { createTestServer } from '../test-server.js'

test('the rules accept a message that was queued before its sender\'s rename', async (context) => {
  const server = createTestServer()
  const user = server.connect(await createTestUser({ displayName: 'Old name' }))
  const projectId = await createTestProject(user)
  await user.backend.setDocument(`users/${user.uid}`, { displayName: 'New name' })
  await copyDisplayName(server.dependencies, user.uid)
  const { addDocument, getDocument, createServerTimestamp } = user.backend
  const device = createTestDevice({ ...user, backend: { ...createFakeBackend(), addDocument, getDocument, createServerTimestamp } })
  context.after(device.kill)
  const message = { projectId, clientMessageId: 'message-1', senderId: user.uid, senderName: 'Old name', text: 'Hello', positionMs: null }

  device.dispatch(messageQueued(message))
  await device.waitUntil((state) => selectOutboxMessages(state)[0]?.state !== 'queued')

  const { docs } = await server.firestore.collection(`projects/${projectId}/messages`).get()
  assert.deepEqual(docs.map((document) => document.get('senderName')), ['New name'])
})
