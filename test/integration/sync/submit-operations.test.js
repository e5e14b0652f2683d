import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_NOTES_PER_CLIP } from '@roomtone/domain/limits.js'

import { readProjectState } from '#functions/sync/project-store.js'
import { createOperationSubmitter } from '#functions/sync/submit-operations.js'
import { buildEffect, buildNote, buildNoteClip } from '#test/builders.js'

import { adminFirestore, numberOperations, submitTestOperations } from '../helpers.js'
import { createTestServer } from '../test-server.js'
import { addClip, createSharedProject, guest, host, server, setGain } from './set-up.js'

const addTuner = { type: 'addEffect', effect: buildEffect({ id: 'tuner', trackId: 'vocals', type: 'vocalTuner' }) }
const listReasons = ({ rejections }) => rejections.map(({ sequenceNumber, reason }) => [sequenceNumber, reason])
const readDocument = async (path) => (await adminFirestore.doc(path).get()).data()

function submitAsUser (projectId, operations, { user = host, firstSequenceNumber } = {}) {
  return server.call(user, 'submitOperations', {
    projectId,
    clientId: 'client-1',
    operations: numberOperations(operations, firstSequenceNumber)
  })
}

test('a repeated call applies its operations once', async () => {
  const projectId = await createSharedProject()
  const operations = [{ type: 'shiftClipGains', trackId: 'vocals', gainDb: 1 }]

  await Promise.all([submitAsUser(projectId, operations), submitAsUser(projectId, operations)])

  assert.equal((await readDocument(`projects/${projectId}/clips/clip-1`)).gainDb, 1)
})

test('a call that skips a sequence number is refused', async () => {
  await assert.rejects(submitAsUser(await createSharedProject(), [setGain(1)], { firstSequenceNumber: 2 }), { reason: 'sequenceGap' })
})

test('an invalid operation is rejected without blocking the next one', async () => {
  const projectId = await createSharedProject()

  const result = await submitAsUser(projectId, ['not an operation', setGain(2)])

  assert.deepEqual(listReasons(result), [[1, 'invalidOperation']])
  assert.equal((await readDocument(`projects/${projectId}/clips/clip-1`)).gainDb, 2)
})

test('a repeated call reports the rejections of the first', async () => {
  const projectId = await createSharedProject()
  await submitAsUser(projectId, [setGain(999)])

  assert.deepEqual(listReasons(await submitAsUser(projectId, [setGain(999), setGain(1)])), [[1, 'invalidOperation']])
})

test('one user cannot advance the cursor of another with the same client id', async () => {
  const projectId = await createSharedProject()
  await submitAsUser(projectId, [setGain(1)], { user: guest })

  await submitAsUser(projectId, [setGain(2)])

  assert.equal((await readDocument(`projects/${projectId}/clips/clip-1`)).gainDb, 2)
})

test('concurrent calls to eight instances all apply', async () => {
  const projectId = await createSharedProject()
  const clients = Array.from({ length: 8 }, () => createTestServer().connect(guest))

  await Promise.all(clients.map((client, index) => submitTestOperations(client, projectId, [addClip(`added-${index}`)])))

  assert.equal((await adminFirestore.collection(`projects/${projectId}/clips`).get()).size, 9)
})

/** Submits each `[user, operation]` while the instance is busy with the project, so that they share its next commit. */
async function submitTogether (projectId, submissions) {
  const submit = createOperationSubmitter(server.dependencies)
  const request = { projectId, clientId: 'client-1' }
  const [, ...outcomes] = await Promise.allSettled([
    submit({ ...request, userId: host.uid, operations: [] }),
    ...submissions.map(([user, operation]) => submit({ ...request, userId: user.uid, operations: numberOperations([operation]) }))
  ])
  return outcomes
}

test('calls that overlap on one instance are written in one commit', async () => {
  const projectId = await createSharedProject()

  await submitTogether(projectId, [[host, addClip('first')], [guest, addClip('second')]])

  const [first, second] = await adminFirestore.getAll(...['first', 'second'].map((id) => adminFirestore.doc(`projects/${projectId}/clips/${id}`)))
  assert.ok(first.createTime.isEqual(second.createTime))
})

test('each call of a shared commit has a log entry with its own changes', async () => {
  const projectId = await createSharedProject()

  await submitTogether(projectId, [[host, setGain(1)], [guest, setGain(2)]])

  const entries = await Promise.all([2, 3].map((version) => readDocument(`projects/${projectId}/operations/${version}`)))
  assert.deepEqual(entries.map(({ changesJson }) => JSON.parse(changesJson).clips.put[0].gainDb), [1, 2])
})

test('a stranger\'s call in a shared commit is refused, and the member\'s is not', async () => {
  const projectId = await createSharedProject()

  const outcomes = await submitTogether(projectId, [[await server.createUser(), setGain(1)], [guest, setGain(2)]])

  assert.deepEqual(outcomes.map(({ status }) => status), ['rejected', 'fulfilled'])
})

test('a non-subscriber who shares a commit with a subscriber gets no tuner', async () => {
  const projectId = await createSharedProject()
  await adminFirestore.doc(`subscriptions/${host.uid}`).set({ status: 'active', expiresAt: server.clock.getTimeMs() + 1000 })

  const outcomes = await submitTogether(projectId, [[host, setGain(1)], [guest, addTuner]])

  assert.deepEqual(outcomes.map(({ value }) => listReasons(value)), [[], [[1, 'subscriptionRequired']]])
})

test('a take restores a track that an earlier call of the same commit deleted', async () => {
  const projectId = await createSharedProject()

  await submitTogether(projectId, [[host, { type: 'deleteTrack', trackId: 'vocals' }], [guest, { ...addClip('take-1'), isTake: true }]])

  const { docs } = await adminFirestore.collection(`projects/${projectId}/clips`).get()
  assert.deepEqual(docs.map(({ id }) => id), ['clip-1', 'take-1'])
})

test('a take restores a track that an earlier call deleted, with its clips', async () => {
  const projectId = await createSharedProject()
  await submitTestOperations(guest, projectId, [{ type: 'deleteTrack', trackId: 'vocals' }])

  await submitAsUser(projectId, [{ ...addClip('take-1'), isTake: true }])

  assert.deepEqual(Object.keys((await readProjectState(adminFirestore, projectId)).clips).sort(), ['clip-1', 'take-1'])
})

test('a clip with the most notes allowed is stored', async () => {
  const projectId = await createSharedProject()
  const notes = Array.from({ length: MAX_NOTES_PER_CLIP }, (_, index) => buildNote({
    pitch: 127,
    startTick: 99000000 + index,
    lengthTicks: 99000000
  }))

  await submitAsUser(projectId, [
    { type: 'addTrack', track: { id: 'keys', kind: 'instrument' } },
    { type: 'addClip', clip: buildNoteClip({ trackId: 'keys', notes }) }
  ])

  assert.deepEqual(JSON.parse((await readDocument(`projects/${projectId}/clips/note-clip-1`)).notes), notes)
})

const subscriptionCases = [
  { status: 'active', remainingMs: 1000, expected: [] },
  { status: 'grace', remainingMs: 1000, expected: [] },
  { status: 'active', remainingMs: -1, expected: [[1, 'subscriptionRequired']] },
  { status: 'expired', remainingMs: 1000, expected: [[1, 'subscriptionRequired']] }
]

for (const { status, remainingMs, expected } of subscriptionCases) {
  test(`a tuner is ${expected.length === 0 ? 'accepted' : 'rejected'} with status ${status} and ${remainingMs} ms left`, async () => {
    await adminFirestore.doc(`subscriptions/${host.uid}`).set({ status, expiresAt: server.clock.getTimeMs() + remainingMs })

    assert.deepEqual(listReasons(await submitAsUser(await createSharedProject(), [addTuner])), expected)
  })
}

test('a tuner is rejected without a subscription', async () => {
  assert.deepEqual(listReasons(await submitAsUser(await createSharedProject(), [addTuner], { user: guest })), [[1, 'subscriptionRequired']])
})

test('the snapshot omits a deleted clip and has the caller\'s cursor', async () => {
  const projectId = await createSharedProject()
  await submitAsUser(projectId, [setGain(1), { type: 'deleteClip', clipId: 'clip-1' }])

  const { clips, sequenceNumber } = await server.call(host, 'getProjectSnapshot', { projectId, clientId: 'client-1' })

  assert.deepEqual({ clips, sequenceNumber }, { clips: [], sequenceNumber: 2 })
})

test('an edit that changes the arrangement updates the summary', async () => {
  const projectId = await createSharedProject()

  await submitAsUser(projectId, [addClip('clip-2', { startMs: 6000 })])

  assert.equal((await readDocument(`projectSummaries/${projectId}`)).durationMs, 10000)
})

test('an edit that the project list does not show leaves a recent summary unwritten', async () => {
  const projectId = await createSharedProject()
  const expected = await readDocument(`projectSummaries/${projectId}`)
  await server.clock.advance(1000)

  await submitAsUser(projectId, [setGain(1)])

  assert.deepEqual(await readDocument(`projectSummaries/${projectId}`), expected)
})
