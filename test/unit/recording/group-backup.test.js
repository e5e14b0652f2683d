import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectPendingTakes } from '#core/group-recording/participant-selectors.js'
import { finalizePendingTake, stopGroupRecording } from '#core/group-recording/thunks.js'
import { selectNotice } from '#core/notices/slice.js'
import { selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { createPendingClip } from '#core/recording/pending-clip.js'
import { selectQueue } from '#core/sync/selectors.js'
import { reportRejection } from '#core/sync/thunks.js'
import { assertNear } from '#test/support/assertions.js'

import { getSpan, POSITION_MS, receiveInvitation, startGroupTake } from './support/group-take.js'

test('finalizing an absent guest\'s take gives it the length of their backup', async () => {
  const phone = await receiveInvitation()
  const clip = createPendingClip({ assetId: 'asset', trackId: phone.select(selectTracks)[0].id, name: 'Test Guest', startMs: POSITION_MS })
  await phone.act(submitOperation({ type: 'addClip', clip }))

  await phone.act(finalizePendingTake(phone.select(selectPendingTakes)[0].clip))

  assert.deepEqual(phone.listClips().map(getSpan), [{ startMs: POSITION_MS, lengthMs: 90000 }])
})

async function stopTakeAfterBackupIsUsed () {
  const phone = await startGroupTake(2000)
  await phone.act(finalizePendingTake(phone.listClips()[0]))
  const [backupClip] = phone.listClips()
  await phone.act(stopGroupRecording())
  return { phone, backupClip }
}

test('a take that arrives after its backup was used leaves the backup\'s track as it is', async () => {
  const { phone, backupClip } = await stopTakeAfterBackupIsUsed()

  assert.deepEqual(phone.listClips().filter(({ trackId }) => trackId === backupClip.trackId), [backupClip])
})

test('a take that arrives after its backup was used is kept whole on a muted track', async () => {
  const { phone } = await stopTakeAfterBackupIsUsed()

  const lateClip = phone.listClips().at(-1)
  assertNear(lateClip.lengthMs, 2000, 5)
  assert.equal(phone.select(selectTracks).find(({ id }) => id === lateClip.trackId).muted, true)
})

test('the server\'s refusal to delete a pending clip that is already gone shows no notice', async () => {
  const phone = await startGroupTake(1000)
  await phone.act(stopGroupRecording())
  const { operation, sequenceNumber } = phone.select(selectQueue, phone.projectId).entries.at(-1)
  const expectedNotice = phone.select(selectNotice)

  await phone.act(reportRejection({ projectId: phone.projectId, operation, sequenceNumber, reason: 'notFound' }))

  assert.deepEqual(phone.select(selectNotice), expectedNotice)
})

test('the server\'s refusal to delete any other missing clip shows a notice', async () => {
  const phone = await receiveInvitation()
  const operation = { type: 'deleteClip', clipId: 'clip-1' }

  await phone.act(reportRejection({ projectId: phone.projectId, operation, sequenceNumber: 1, reason: 'notFound' }))

  assert.equal(phone.select(selectNotice).messageKey, 'sync.rejections.notFound')
})

test('a take that arrives after its track was deleted is back on that track', async () => {
  const phone = await startGroupTake(1000)
  const [{ trackId }] = phone.listClips()
  await phone.act(submitOperation({ type: 'deleteTrack', trackId }))

  await phone.act(stopGroupRecording())

  assert.deepEqual(phone.listClips().map((clip) => clip.trackId), [trackId])
})
