import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getVoiceTrackId } from '@roomtone/domain/templates.js'

import { createTestProject, createTestUser } from '../helpers.js'
import { createTestServer } from '../test-server.js'
import { listDocuments, createAccountFixture } from './set-up.js'

const deleteAccount = (server, user) => server.call(user, 'deleteAccount', { confirmation: 'DELETE' })
const readField = async (server, path, fieldName) => (await server.firestore.doc(path).get()).get(fieldName)

test('deleteAccount needs the typed confirmation', async () => {
  const { server, host } = await createAccountFixture()

  await assert.rejects(server.call(host, 'deleteAccount', { confirmation: 'delete' }), { reason: 'invalidArgument' })
})

test('deleteAccount deletes the sign-in', async () => {
  const { server, host } = await createAccountFixture()

  await deleteAccount(server, host)

  await assert.rejects(server.auth.getUser(host.uid), { code: 'auth/user-not-found' })
})

test('an owned project is gone for its collaborators', async () => {
  const { server, host, projectId } = await createAccountFixture()

  await deleteAccount(server, host)

  assert.deepEqual(await readField(server, `projectSummaries/${projectId}`, 'memberIds'), [])
})

test('the user\'s messages in other projects show "Deleted user"', async () => {
  const { server, guest, projectId, addMemberActivity } = await createAccountFixture()
  await addMemberActivity(guest)

  await deleteAccount(server, guest)

  assert.equal(await readField(server, `projects/${projectId}/messages/message-1`, 'senderName'), 'Deleted user')
})

test('the user\'s recordings in other projects become unavailable at once', async () => {
  const { server, guest, projectId, addTake } = await createAccountFixture()
  await addTake(guest, 'take-1')

  await deleteAccount(server, guest)

  assert.equal(await readField(server, `projects/${projectId}/assets/take-1`, 'uploadState'), 'unavailable')
})

test('a voice track loses the user\'s name, even in a podcast that they have left', async () => {
  const { server, guest, projectId } = await createAccountFixture({ type: 'podcast' })
  await server.call(guest, 'leaveProject', { projectId })

  await deleteAccount(server, guest)

  assert.equal(await readField(server, `projects/${projectId}/tracks/${getVoiceTrackId(guest.uid)}`, 'name'), 'Deleted user')
})

test('a clip of the user\'s recording loses its name, which in a group recording is theirs', async () => {
  const { server, guest, projectId, addTake } = await createAccountFixture()
  await addTake(guest, 'take-1')

  await deleteAccount(server, guest)

  assert.equal(await readField(server, `projects/${projectId}/clips/take-1`, 'name'), 'Deleted user')
})

test('a token that is still valid can read and write nothing', async () => {
  const server = createTestServer()
  const user = server.connect(await createTestUser())
  const projectId = await createTestProject(user)

  await deleteAccount(server, user)

  const results = await Promise.allSettled([
    user.backend.getDocument(`projects/${projectId}`),
    user.backend.getDocuments({ path: 'projectSummaries', where: [['memberIds', 'array-contains', user.uid]] }),
    user.backend.getDocument('catalog/index'),
    user.backend.setDocument(`users/${user.uid}`, { displayName: 'Back again' })
  ])
  assert.deepEqual(results.map(({ reason }) => reason?.code), new Array(4).fill('permission-denied'))
})

// One failure in each stage: the memberships, the user's own documents, and the sign-in.
const failures = [['firestore', 'collectionGroup'], ['firestore', 'recursiveDelete'], ['auth', 'deleteUser']]

for (const [serviceName, methodName] of failures) {
  test(`a retry completes a deletion that failed in ${serviceName}.${methodName}`, async (context) => {
    const { server, guest, projectId } = await createAccountFixture()
    context.mock.method(server[serviceName], methodName, () => { throw new Error('Service unavailable') })
    await assert.rejects(deleteAccount(server, guest), /Service unavailable/)
    context.mock.restoreAll()

    await deleteAccount(server, guest)

    assert.equal((await readField(server, `projectSummaries/${projectId}`, 'members')).length, 1)
    await assert.rejects(server.auth.getUser(guest.uid), { code: 'auth/user-not-found' })
  })
}

test('repeating a finished deletion succeeds', async () => {
  const { server, host } = await createAccountFixture()
  await deleteAccount(server, host)

  await assert.doesNotReject(deleteAccount(server, host))
})

test('daily purges leave no trace of a deleted account before day 30 ends', async () => {
  const {
    server,
    host,
    guest,
    projectId,
    addAsset,
    addTake,
    addExport,
    addMemberActivity,
    purgeAfter,
    listMediaKeys
  } = await createAccountFixture()
  const ownProjectId = await createTestProject(guest)
  await Promise.all([
    addTake(host, 'host-take'), addTake(guest, 'guest-take'), addExport(guest), addMemberActivity(guest),
    addAsset(guest, 'own-take', ownProjectId),
    server.call(guest, 'createInvite', { projectId: ownProjectId }),
    server.call(host, 'createInvite', { projectId: await createTestProject(host), email: guest.email }),
    server.call(guest, 'getPurchaseAccountToken', {}),
    ...Object.entries({
      [`users/${guest.uid}`]: { displayName: guest.displayName },
      [`users/${guest.uid}/blocks/${host.uid}`]: { blockedUserId: host.uid },
      [`users/${host.uid}/blocks/${guest.uid}`]: { blockedUserId: guest.uid, displayName: guest.displayName },
      [`subscriptions/${guest.uid}`]: { status: 'active' },
      'purchases/purchase-1': { userId: guest.uid }
    }).map(([path, data]) => server.firestore.doc(path).set(data))
  ])
  await server.call(host, 'reportMessage', { projectId, messageId: 'message-1' })

  await deleteAccount(server, guest)
  for (let day = 1; day < 30; day++) await purgeAfter(1)

  const identifiers = [guest.uid, guest.email, guest.displayName, ownProjectId]
  const traces = (await listDocuments(server.firestore)).filter((line) => identifiers.some((identifier) => line.includes(identifier)))
  assert.deepEqual([traces, await listMediaKeys()], [[], ['assets/host-take/0.flac']])
})
