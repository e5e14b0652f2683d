import '#dev/stack/use-emulators.js'

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { after, test } from 'node:test'

import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  where
} from 'firebase/firestore'

setLogLevel('silent')

const environment = await initializeTestEnvironment({
  projectId: `demo-${randomUUID().slice(0, 18)}`,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') }
})
after(() => environment.cleanup())

const SIGNED_IN = ['owner', 'editor', 'stranger', 'removed']
const MEMBERS = ['owner', 'editor']
const databases = {
  ...Object.fromEntries([...SIGNED_IN, 'deleted'].map((userId) => [userId, environment.authenticatedContext(userId).firestore()])),
  signedOut: environment.unauthenticatedContext().firestore()
}

function seedDocuments (documents) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore()
    await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(database, path), data)))
  })
}

await seedDocuments({
  'deletedAccounts/deleted': { deletedAt: 1 },
  'projects/live/memberships/owner': { role: 'owner', displayName: 'Test Host', projectDeletedAt: null },
  'projects/live/memberships/editor': { role: 'editor', displayName: 'Test Guest', projectDeletedAt: null },
  'projects/trashed/memberships/owner': { role: 'owner', projectDeletedAt: 1 },
  'projects/trashed/memberships/editor': { role: 'editor', displayName: 'Test Guest', projectDeletedAt: 1 },
  'projects/other/memberships/removed': { role: 'editor', projectDeletedAt: null },
  'projectSummaries/live': { memberIds: [...MEMBERS, 'deleted'] },
  'invites/live': { projectId: 'live', ownerId: 'owner' },
  'invites/trashed': { projectId: 'trashed', ownerId: 'owner' }
})

/** Returns the users for whom `request(database, userId)` is allowed. */
async function listAllowedUsers (request) {
  const userIds = Object.keys(databases)
  const results = await Promise.allSettled(userIds.map((userId) => request(databases[userId], userId)))
  for (const { reason } of results) assert.equal(reason?.code ?? 'permission-denied', 'permission-denied', reason?.message)
  return userIds.filter((userId, index) => results[index].status === 'fulfilled')
}

const listReaders = (path) => listAllowedUsers((database) => getDoc(doc(database, path)))
const listWriters = (path, data) => listAllowedUsers((database) => setDoc(doc(database, path), data))
const listDeleters = (path) => listAllowedUsers((database) => deleteDoc(doc(database, path)))
const listProjectPaths = (projectId, names) => names.map((name) => `projects/${projectId}/${name}/document`)

const SERVER_WRITTEN = ['memberships', 'tracks', 'clips', 'effects', 'markers', 'operations', 'assets', 'exports', 'groupRecordings']
const MEMBER_WRITTEN = ['messages', 'presence', 'groupParticipants', 'talkbackSignals']
const CATALOG_PATHS = ['instruments/piano', 'loops/drums', 'catalog/index']
const PRIVATE_PATHS = [
  ...listProjectPaths('live', ['clientCursors', 'tombstones']),
  'purchases/key', 'purchaseAccounts/token', 'reports/report', 'deletedAccounts/deleted', 'deletedAccounts/owner'
]

const expectedReaders = [
  [['projects/live', 'projectSummaries/live', ...listProjectPaths('live', [...SERVER_WRITTEN, ...MEMBER_WRITTEN])], MEMBERS],
  [['invites/live', 'users/owner', 'users/owner/blocks/editor', 'subscriptions/owner'], ['owner']],
  [CATALOG_PATHS, SIGNED_IN],
  [['projects/trashed', 'invites/trashed', ...listProjectPaths('trashed', [...SERVER_WRITTEN, ...MEMBER_WRITTEN])], []],
  [[...PRIVATE_PATHS, 'users/deleted', 'users/deleted/blocks/editor', 'subscriptions/deleted'], []]
]

for (const [paths, expected] of expectedReaders) {
  for (const path of paths) {
    test(`${path} is readable by ${expected.join(', ') || 'nobody'}`, async () => assert.deepEqual(await listReaders(path), expected))
  }
}

const serverWrittenPaths = [
  'projects/live', 'projects/new', 'projectSummaries/live', 'invites/live', 'subscriptions/owner',
  'projects/live/memberships/editor', 'projects/live/memberships/stranger',
  ...listProjectPaths('live', SERVER_WRITTEN), ...CATALOG_PATHS, ...PRIVATE_PATHS
]

for (const path of serverWrittenPaths) {
  test(`no client can write or delete ${path}`, async () => {
    assert.deepEqual(await Promise.all([listWriters(path, { role: 'owner', status: 'active' }), listDeleters(path)]), [[], []])
  })
}

const updatedAt = serverTimestamp()
const profile = { displayName: 'Test Guest' }
const block = { blockedUserId: 'owner', displayName: 'Test Host', createdAt: serverTimestamp() }
const message = {
  senderId: 'editor',
  senderName: 'Test Guest',
  text: 'Hello',
  clientMessageId: 'id',
  positionMs: null,
  sentAt: serverTimestamp()
}
const memberDocuments = {
  presence: { selectedClipId: null, updatedAt },
  groupParticipants: { recordingId: 'id', state: 'ready', assetId: null, trackId: null, isMuted: false, updatedAt },
  talkbackSignals: { sessionId: 'id', connectionId: 'id', descriptions: {}, updatedAt }
}

// Everyone has joined, so that only the rule under test can refuse them. Some tests delete these documents.
const participantPaths = [...Object.keys(databases).map((userId) => `live/groupParticipants/${userId}`), 'trashed/groupParticipants/editor']
const seedParticipants = () => seedDocuments(Object.fromEntries(participantPaths.map((path) => [`projects/${path}`, { recordingId: 'id' }])))

for (const [name, data] of Object.entries(memberDocuments)) {
  test(`only members write their own ${name} document`, async () => {
    await seedParticipants()

    assert.deepEqual(await listAllowedUsers((database, userId) => setDoc(doc(database, `projects/live/${name}/${userId}`), data)), MEMBERS)
  })

  test(`nobody else writes a member's ${name} document`, async () => {
    await seedParticipants()

    assert.deepEqual(await listWriters(`projects/live/${name}/editor`, data), ['editor'])
  })

  test(`nobody else deletes a member's ${name} document`, async () => {
    assert.deepEqual(await listDeleters(`projects/live/${name}/editor`), ['editor'])
  })

  test(`nobody writes ${name} in a deleted project`, async () => {
    await seedParticipants()

    assert.deepEqual(await listWriters(`projects/trashed/${name}/editor`, data), [])
  })
}

for (const name of ['groupParticipants', 'talkbackSignals']) {
  test(`a member whom the server has not admitted to a recording cannot write ${name}`, async () => {
    await deleteDoc(doc(databases.editor, 'projects/live/groupParticipants/editor'))

    assert.deepEqual(await listWriters(`projects/live/${name}/editor`, memberDocuments[name]), [])
  })
}

test('only the user writes their profile', async () => assert.deepEqual(await listWriters('users/editor', profile), ['editor']))

test('only the user writes and deletes their blocks', async () => {
  assert.deepEqual([
    await listWriters('users/editor/blocks/owner', block),
    await listDeleters('users/editor/blocks/owner')
  ], [['editor'], ['editor']])
})

test('a deleted account writes neither a profile nor a block', async () => {
  assert.deepEqual([await listWriters('users/deleted', profile), await listWriters('users/deleted/blocks/owner', block)], [[], []])
})

test('only members send messages', async () => {
  function send (database, senderId) {
    const senderName = senderId === 'owner' ? 'Test Host' : 'Test Guest'
    return setDoc(doc(database, `projects/live/messages/${randomUUID()}`), { ...message, senderId, senderName })
  }

  assert.deepEqual(await listAllowedUsers(send), MEMBERS)
})

test('nobody sends a message as someone else', async () => assert.deepEqual(await listWriters('projects/live/messages/forged', message), ['editor']))

test('nobody sends a message in a deleted project', async () => assert.deepEqual(await listWriters('projects/trashed/messages/late', message), []))

test('nobody edits or deletes a message', async () => {
  await seedDocuments({ 'projects/live/messages/sent': message })

  assert.deepEqual([await listWriters('projects/live/messages/sent', message), await listDeleters('projects/live/messages/sent')], [[], []])
})

const invalidDocuments = {
  'a profile with an extra field': ['users/editor', { ...profile, isSubscriber: true }],
  'an empty display name': ['users/editor', { displayName: '' }],
  'a block that names another user': ['users/editor/blocks/stranger', block],
  'an empty message': ['projects/live/messages/invalid', { ...message, text: '' }],
  'a message of 2,001 characters': ['projects/live/messages/invalid', { ...message, text: 'x'.repeat(2001) }],
  'a message under another name': ['projects/live/messages/invalid', { ...message, senderName: 'Test Host' }],
  'a backdated message': ['projects/live/messages/invalid', { ...message, sentAt: new Date(0) }],
  'a message pinned before the start': ['projects/live/messages/invalid', { ...message, positionMs: -1 }],
  'presence with a chosen time': ['projects/live/presence/editor', { selectedClipId: null, updatedAt: new Date(0) }],
  'an unknown participant state': ['projects/live/groupParticipants/editor', { ...memberDocuments.groupParticipants, state: 'host' }],
  'a move to another recording': ['projects/live/groupParticipants/editor', { ...memberDocuments.groupParticipants, recordingId: 'other' }],
  'a signal for another recording': ['projects/live/talkbackSignals/editor', { ...memberDocuments.talkbackSignals, sessionId: 'other' }],
  'a signal with an extra field': ['projects/live/talkbackSignals/editor', { ...memberDocuments.talkbackSignals, extra: 1 }]
}

for (const [description, [path, data]] of Object.entries(invalidDocuments)) {
  test(`the rules refuse ${description}`, async () => {
    await seedParticipants()

    assert.deepEqual(await listWriters(path, data), [])
  })
}

const listQueryReaders = (createQuery) => listAllowedUsers((database) => getDocs(createQuery(database)))

test('only the owner lists a project\'s invites', async () => {
  const createQuery = (database) => query(collection(database, 'invites'), where('ownerId', '==', 'owner'), where('projectId', '==', 'live'))

  assert.deepEqual(await listQueryReaders(createQuery), ['owner'])
})

test('only the user lists their project summaries', async () => {
  const createQuery = (database) => query(collection(database, 'projectSummaries'), where('memberIds', 'array-contains', 'editor'))

  assert.deepEqual(await listQueryReaders(createQuery), ['editor'])
})

for (const name of ['projects', 'projectSummaries', 'users', 'invites', 'subscriptions', 'messages', 'memberships']) {
  test(`nobody lists all ${name}`, async () => {
    const readers = await Promise.all([collection, collectionGroup].map((select) => listQueryReaders((database) => select(database, name))))

    assert.deepEqual(readers, [[], []])
  })
}
