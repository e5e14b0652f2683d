import assert from 'node:assert/strict'
import { test } from 'node:test'

import { COUNTDOWN_MS, MAX_PARTICIPANT_COUNT } from '@roomtone/domain/group-recording.js'

import { addTestMember, createTestProject } from '../helpers.js'
import { createTestServer } from '../test-server.js'

const HOUR_MS = 60 * 60 * 1000

const server = createTestServer()
const host = await server.createUser({ displayName: 'Test Host' })
const guest = await server.createUser({ displayName: 'Test Guest' })

async function openRecording () {
  const projectId = await createTestProject(host, { type: 'podcast' })
  await addTestMember(host, projectId, guest)
  const create = (user) => server.call(user, 'createGroupRecording', { projectId, positionMs: 0 })
  const recording = await create(host)
  const call = (user, name, fields) => server.call(user, name, { projectId, recordingId: recording.id, ...fields })
  return { projectId, recording, create, call }
}

test('a second person who starts gets the recording that is already open', async () => {
  const { recording, create } = await openRecording()

  assert.deepEqual(await create(guest), recording)
})

test('a recording that nobody stopped expires', async () => {
  const { recording, create, call } = await openRecording()
  await call(host, 'startGroupCountdown')

  await server.clock.advance(HOUR_MS + COUNTDOWN_MS)

  assert.notEqual((await create(guest)).id, recording.id)
})

test('the first countdown sets the start for everyone', async () => {
  const { call } = await openRecording()
  const expectedStart = server.clock.getTimeMs() + COUNTDOWN_MS
  await call(host, 'startGroupCountdown')
  await server.clock.advance(1000)

  const { startsAt } = await call(guest, 'startGroupCountdown')

  assert.equal(startsAt, expectedStart)
})

test('any member can stop, and the first stop sets the end', async () => {
  const { call } = await openRecording()
  const expectedEnd = server.clock.getTimeMs()
  await call(guest, 'stopGroupRecording')
  await server.clock.advance(1000)

  const { stoppedAt } = await call(host, 'stopGroupRecording')

  assert.equal(stoppedAt, expectedEnd)
})

test('a stop with onlyIfAlone ends a recording that only the caller has joined', async () => {
  const { call } = await openRecording()
  await call(host, 'joinGroupRecording')

  const { stoppedAt } = await call(host, 'stopGroupRecording', { onlyIfAlone: true })

  assert.equal(stoppedAt, server.clock.getTimeMs())
})

test('a stop with onlyIfAlone does not end a recording that someone else has joined', async () => {
  const { call } = await openRecording()
  await call(guest, 'joinGroupRecording')

  const { stoppedAt } = await call(host, 'stopGroupRecording', { onlyIfAlone: true })

  assert.equal(stoppedAt, null)
})

test('a stopped recording cannot start', async () => {
  const { call } = await openRecording()
  await call(host, 'stopGroupRecording')

  await assert.rejects(call(guest, 'startGroupCountdown'), { reason: 'recordingEnded' })
})

test('a stopped recording cannot be joined', async () => {
  const { call } = await openRecording()
  await call(host, 'stopGroupRecording')

  await assert.rejects(call(guest, 'joinGroupRecording'), { reason: 'recordingEnded' })
})

/** Opens a recording that `participantCount` other people have joined. */
async function fillRecording (participantCount) {
  const { projectId, recording, call } = await openRecording()
  const participants = server.firestore.collection(`projects/${projectId}/groupParticipants`)
  const fields = { recordingId: recording.id, state: 'ready' }
  await Promise.all(Array.from({ length: participantCount }, (_, index) => participants.doc(`user-${index}`).set(fields)))
  return { participants, join: (user) => call(user, 'joinGroupRecording').then(() => 'joined', (error) => error.reason) }
}

test('of two people who join as the sixth at once, one is refused', async () => {
  const { join } = await fillRecording(MAX_PARTICIPANT_COUNT - 1)

  const outcomes = await Promise.all([join(host), join(guest)])

  assert.deepEqual(outcomes.sort(), ['joined', 'recordingFull'])
})

test('a participant of a full recording can join it again', async () => {
  const { join } = await fillRecording(MAX_PARTICIPANT_COUNT - 1)
  await join(guest)

  assert.equal(await join(guest), 'joined')
})

test('a person who joins a full recording replaces one who has left', async () => {
  const { participants, join } = await fillRecording(MAX_PARTICIPANT_COUNT)
  await participants.doc('user-0').update({ state: 'left' })

  await join(guest)

  const snapshots = await server.firestore.getAll(participants.doc('user-0'), participants.doc(guest.uid))
  assert.deepEqual(snapshots.map(({ exists }) => exists), [false, true])
})

test('a position past the end of a project is refused', async () => {
  const projectId = await createTestProject(host)

  await assert.rejects(server.call(host, 'createGroupRecording', { projectId, positionMs: HOUR_MS }), { reason: 'invalidArgument' })
})
