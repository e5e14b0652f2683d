import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { copyDisplayName } from '#functions/projects/copy-display-name.js'

import { addTestMember, adminFirestore, createClient, createTestProject, createTestUser, submitTestOperations } from '../helpers.js'
import { createTestServer } from '../test-server.js'

const server = createTestServer()
const owner = await server.createUser({ displayName: 'Test Host' })
const editor = await server.createUser({ displayName: 'Test Guest' })

const readSummary = async (projectId) => (await adminFirestore.doc(`projectSummaries/${projectId}`).get()).data()

async function createSharedProject () {
  const projectId = await createTestProject(owner)
  await addTestMember(owner, projectId, editor)
  return projectId
}

test('repeating createProject keeps the edits made since', async () => {
  const newProject = { id: randomUUID(), type: 'music', title: 'Demo', tempoBpm: 100 }
  await server.call(owner, 'createProject', newProject)
  await submitTestOperations(owner, newProject.id, [{ type: 'updateProject', fields: { title: 'Renamed' } }])

  await server.call(owner, 'createProject', newProject)

  assert.equal((await readSummary(newProject.id)).title, 'Renamed')
})

test('createProject refuses the id of someone else\'s project', async () => {
  const newProject = { id: await createTestProject(owner), type: 'music', title: 'Mine', tempoBpm: 120 }

  await assert.rejects(server.call(editor, 'createProject', newProject), { reason: 'projectIdTaken' })
})

test('the summary lists each member with a color of their own', async () => {
  assert.deepEqual((await readSummary(await createSharedProject())).members.sort((left, right) => left.colorIndex - right.colorIndex), [
    { userId: owner.uid, displayName: 'Test Host', colorIndex: 0, role: 'owner' },
    { userId: editor.uid, displayName: 'Test Guest', colorIndex: 1, role: 'editor' }
  ])
})

test('only the owner still lists a deleted project', async () => {
  const projectId = await createSharedProject()

  await server.call(owner, 'deleteProject', { projectId })

  assert.deepEqual((await readSummary(projectId)).memberIds, [owner.uid])
})

test('restoring a project gives its editors access again', async () => {
  const projectId = await createSharedProject()
  await server.call(owner, 'deleteProject', { projectId })

  await server.call(owner, 'restoreProject', { projectId })

  assert.equal((await server.call(editor, 'getProjectSnapshot', { projectId, clientId: 'client-1' })).project.id, projectId)
})

test('leaving removes the membership and what the member wrote about their own state', async () => {
  const projectId = await createSharedProject()
  const references = ['memberships', 'presence', 'groupParticipants', 'talkbackSignals']
    .map((name) => adminFirestore.doc(`projects/${projectId}/${name}/${editor.uid}`))
  await Promise.all(references.slice(1).map((reference) => reference.set({})))

  await server.call(editor, 'leaveProject', { projectId })

  assert.deepEqual((await adminFirestore.getAll(...references)).filter(({ exists }) => exists), [])
})

test('the owner cannot leave', async () => {
  await assert.rejects(server.call(owner, 'leaveProject', { projectId: await createTestProject(owner) }), { reason: 'ownerCannotLeave' })
})

test('the owner cannot remove themselves', async () => {
  const projectId = await createTestProject(owner)

  await assert.rejects(server.call(owner, 'removeMember', { projectId, userId: owner.uid }), { reason: 'ownerCannotLeave' })
})

test('a new display name is copied to the user\'s projects', async () => {
  const user = await server.createUser()
  const projectId = await createTestProject(user)
  await adminFirestore.doc(`users/${user.uid}`).set({ displayName: 'Test Producer' })

  await copyDisplayName(server.dependencies, user.uid)

  assert.equal((await readSummary(projectId)).members[0].displayName, 'Test Producer')
})

test('the backend service reports a function\'s refusal with its code and reason', async () => {
  const { backend } = await createTestUser()

  await assert.rejects(backend.callFunction('getProjectSnapshot', { projectId: 'unknown', clientId: 'client-1' }), {
    code: 'permission-denied',
    reason: 'notMember'
  })
})

test('the backend service reports a call without a response as unavailable', async (context) => {
  const { backend } = createClient()
  context.mock.method(globalThis, 'fetch', () => Promise.reject(new TypeError('Network request failed')))

  await assert.rejects(backend.callFunction('checkConnection', {}), { code: 'unavailable', reason: null })
})
