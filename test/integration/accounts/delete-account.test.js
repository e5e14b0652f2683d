import assert from 'node:assert/strict'
import { test } from 'node:test'

import { listTrackClips, listTrackEffects, listTracks } from '@roomtone/domain/project-state.js'
import { createVoiceTrackOperation, getVoiceTrackId } from '@roomtone/domain/templates.js'

import { readProjectState } from '#functions/sync/project-store.js'
import { buildClip } from '#test/builders.js'

import { createTestProject, createTestUser, submitTestOperations } from '../helpers.js'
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

test('no URL of the user\'s recording is signed, while other files of the same call are', async () => {
  const { server, host, guest, projectId, addTake } = await createAccountFixture()
  await Promise.all([addTake(guest, 'guest-take'), addTake(host, 'host-take')])
  const keys = ['guest-take', 'host-take'].map((assetId) => `projects/${projectId}/assets/${assetId}/0.flac`)

  await deleteAccount(server, guest)

  assert.deepEqual(await server.call(host, 'createDownloadUrls', { keys }), { urls: [null, await server.mediaStore.getUrl(keys[1])] })
})

test('the files of the user\'s recordings and exports go at once, so that a URL signed earlier reads nothing', async () => {
  const { server, guest, addTake, addExport, listMediaKeys } = await createAccountFixture()
  await Promise.all([addTake(guest, 'take-1'), addExport(guest)])

  await deleteAccount(server, guest)

  assert.deepEqual(await listMediaKeys(), [])
})

test('a file that is uploaded after the deletion goes with the purge', async () => {
  const { server, guest, projectId, addTake, purgeAfter, listMediaKeys } = await createAccountFixture()
  await addTake(guest, 'take-1')
  await deleteAccount(server, guest)
  await server.mediaStore.put(`projects/${projectId}/assets/take-1/1.flac`, 'audio')

  await purgeAfter(2)

  assert.deepEqual(await listMediaKeys(), [])
})

test('a voice track loses the user\'s name, even in a podcast that they have left', async () => {
  const { server, guest, projectId } = await createAccountFixture({ type: 'podcast' })
  await server.call(guest, 'leaveProject', { projectId })

  await deleteAccount(server, guest)

  assert.equal(listTracks(await readProjectState(server.firestore, projectId)).at(-1).name, 'Deleted user')
})

/** Gives the guest a voice track as version 1.0.0 stored it, with their user id in its ids, and a clip of the host on it. */
async function createOldVoiceTrackFixture () {
  const fixture = await createAccountFixture()
  const { host, guest, projectId } = fixture
  const trackId = getVoiceTrackId(guest.uid)
  await submitTestOperations(host, projectId, [
    createVoiceTrackOperation(trackId, { userId: guest.uid, displayName: guest.displayName, colorIndex: 1 }),
    { type: 'addClip', clip: buildClip({ trackId }) }
  ])
  return fixture
}

test('a voice track whose id holds the user\'s gets an id without it', async () => {
  const { server, guest, projectId } = await createOldVoiceTrackFixture()

  await deleteAccount(server, guest)

  const documents = await listDocuments(server.firestore.doc(`projects/${projectId}`))
  assert.deepEqual(documents.filter((line) => line.includes(guest.uid) && !line.includes('/operations/')), [])
})

test('a voice track keeps its clips and effects under its new id', async () => {
  const { server, guest, projectId } = await createOldVoiceTrackFixture()
  async function readTrackContent () {
    const state = await readProjectState(server.firestore, projectId)
    const { id } = listTracks(state).at(-1)
    return [listTrackClips(state, id).map((clip) => clip.id), listTrackEffects(state, id).map((effect) => effect.params)]
  }
  const expected = await readTrackContent()

  await deleteAccount(server, guest)

  assert.deepEqual(await readTrackContent(), expected)
})

test('no tombstone is left from which an undo could restore the user\'s voice track or clip', async () => {
  const { server, host, guest, projectId, addTake } = await createAccountFixture()
  await addTake(guest, 'take-1')
  await submitTestOperations(host, projectId, [
    { type: 'addTrack', track: { id: 'voice', participantId: guest.uid } },
    { type: 'deleteTrack', trackId: 'voice' },
    { type: 'deleteClip', clipId: 'take-1' }
  ])

  await deleteAccount(server, guest)

  assert.equal((await server.firestore.collectionGroup('tombstones').get()).size, 0)
})

test('a group recording that the user started no longer names them', async () => {
  const { server, guest, projectId } = await createAccountFixture()
  const { id } = await server.call(guest, 'createGroupRecording', { projectId, positionMs: 0 })

  await deleteAccount(server, guest)

  assert.equal(await readField(server, `projects/${projectId}/groupRecordings/${id}`, 'starterId'), null)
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
