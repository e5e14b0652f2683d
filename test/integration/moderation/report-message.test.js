import assert from 'node:assert/strict'
import { test } from 'node:test'

import { adminFirestore, createTestProject, createTestUser } from '../helpers.js'

async function createProjectWithMessage () {
  const owner = await createTestUser()
  const projectId = await createTestProject(owner)
  const { id: messageId } = await adminFirestore.collection(`projects/${projectId}/messages`).add({ senderId: 'sender-1', text: 'Reported text' })
  return { owner, request: { projectId, messageId } }
}

async function listReports (projectId) {
  const { docs } = await adminFirestore.collection('reports').where('projectId', '==', projectId).get()
  return docs.map((document) => document.data())
}

test('a report copies the stored message', async () => {
  const { owner, request } = await createProjectWithMessage()

  await owner.backend.callFunction('reportMessage', request)

  const [{ reporterId, senderId, text }] = await listReports(request.projectId)
  assert.deepEqual({ reporterId, senderId, text }, { reporterId: owner.uid, senderId: 'sender-1', text: 'Reported text' })
})

test('reporting a message twice leaves one report', async () => {
  const { owner, request } = await createProjectWithMessage()
  await owner.backend.callFunction('reportMessage', request)

  await owner.backend.callFunction('reportMessage', request)

  assert.equal((await listReports(request.projectId)).length, 1)
})

test('a stranger cannot report a message', async () => {
  const { request } = await createProjectWithMessage()
  const stranger = await createTestUser()

  await assert.rejects(stranger.backend.callFunction('reportMessage', request), { reason: 'notMember' })
})
