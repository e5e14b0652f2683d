import assert from 'node:assert/strict'
import { test } from 'node:test'

import { addTestMember, createTestProject } from '../helpers.js'
import { createTestServer } from '../test-server.js'

const server = createTestServer()
const [owner, editor, stranger, removed, deleted] = await Promise.all(Array.from({ length: 5 }, () => server.createUser()))

/** Each member owns an asset named by their user id, so that only membership can refuse a call about it. */
async function createProjectWithMembers () {
  const projectId = await createTestProject(owner)
  for (const user of [editor, removed, deleted]) await addTestMember(owner, projectId, user)
  for (const user of [owner, editor, removed]) await server.call(user, 'createAsset', { projectId, assetId: user.uid, channelCount: 1 })
  await server.call(owner, 'removeMember', { projectId, userId: removed.uid })
  const { inviteId } = await server.call(owner, 'createInvite', { projectId })
  return { projectId, inviteId }
}

const liveProject = await createProjectWithMembers()
const deletedProject = await createProjectWithMembers()
await server.call(owner, 'deleteProject', deletedProject)
await server.call(deleted, 'deleteAccount', { confirmation: 'DELETE' })

/** Returns valid input for each function that acts on a project. */
function listProjectCalls ({ projectId, inviteId }, user) {
  const assetId = user?.uid ?? 'asset-1'
  const storageKey = `projects/${projectId}/assets/${assetId}`
  return {
    submitOperations: { projectId, clientId: 'client-1', operations: [] },
    getProjectSnapshot: { projectId, clientId: 'client-1' },
    createInvite: { projectId },
    revokeInvite: { inviteId },
    removeMember: { projectId, userId: editor.uid },
    deleteProject: { projectId },
    restoreProject: { projectId },
    createAsset: { projectId, assetId, channelCount: 1 },
    createUploadUrl: { key: `${storageKey}/0.flac`, sizeBytes: 100 },
    createDownloadUrls: { keys: [`${storageKey}/0.flac`] },
    confirmAssetSegments: { projectId, assetId, segmentCount: 1 },
    completeAssetUpload: { projectId, assetId, frameCount: 100 },
    finalizeAsset: { projectId, assetId },
    deleteMedia: { key: storageKey },
    startImport: { projectId, assetId },
    createExport: { projectId, exportId: 'export-1', format: 'mp3' },
    deleteExport: { projectId, exportId: 'export-1' },
    resumeExports: { projectId },
    createGroupRecording: { projectId, positionMs: 0 },
    joinGroupRecording: { projectId, recordingId: 'recording-1' },
    startGroupCountdown: { projectId, recordingId: 'recording-1' },
    stopGroupRecording: { projectId, recordingId: 'recording-1' },
    reportMessage: { projectId, messageId: 'message-1' }
  }
}

const accountCalls = {
  createProject: { id: 'project-1', type: 'music', title: 'Demo', tempoBpm: 120 },
  leaveProject: { projectId: liveProject.projectId },
  acceptInvite: { token: 'token' },
  getServerTime: {},
  getPurchaseAccountToken: {},
  verifyPurchase: { store: 'apple', receipt: 'receipt' }
}

/** Asserts that each call is refused, with `expected` as its reason or, without a reason, its code. */
async function assertRefused (user, calls, expected) {
  const outcomes = await Promise.all(Object.entries(calls).map(async ([name, data]) => {
    return [name, await server.call(user, name, data).then(() => 'allowed', (error) => error.reason ?? error.code)]
  }))
  assert.deepEqual(outcomes.filter(([, outcome]) => outcome !== expected), [])
}

test('these tests cover every callable function', () => {
  const callableNames = Object.keys(server.functions).filter((name) => server.functions[name].__endpoint.callableTrigger)
  const coveredNames = [...Object.keys({ ...listProjectCalls(liveProject), ...accountCalls }), 'deleteAccount', 'checkConnection']

  assert.deepEqual(coveredNames.sort(), callableNames.sort())
})

test('a signed-out caller is refused by every function', () => {
  return assertRefused(null, {
    ...listProjectCalls(liveProject),
    ...accountCalls,
    deleteAccount: { confirmation: 'DELETE' }
  }, 'unauthenticated')
})

test('a deleted account is refused by every function', () => {
  return assertRefused(deleted, { ...listProjectCalls(liveProject, deleted), ...accountCalls }, 'accountDeleted')
})

test('a stranger is refused by every function of a project', () => assertRefused(stranger, listProjectCalls(liveProject, stranger), 'notMember'))

test('a removed member is refused by every function of a project', () => assertRefused(removed, listProjectCalls(liveProject, removed), 'notMember'))

test('an editor of a deleted project is refused by every function of it', () => {
  return assertRefused(editor, listProjectCalls(deletedProject, editor), 'projectDeleted')
})

test('the owner of a deleted project can only delete or restore it', () => {
  const { deleteProject, restoreProject, ...calls } = listProjectCalls(deletedProject, owner)

  return assertRefused(owner, calls, 'projectDeleted')
})

test('an editor cannot invite, revoke, remove, delete or restore', () => {
  const { createInvite, revokeInvite, removeMember, deleteProject, restoreProject } = listProjectCalls(liveProject, editor)

  return assertRefused(editor, { createInvite, revokeInvite, removeMember, deleteProject, restoreProject }, 'notOwner')
})
