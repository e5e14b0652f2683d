import assert from 'node:assert/strict'
import { test } from 'node:test'

import { RETENTION_MS } from '@roomtone/domain/limits.js'

import { deleteDocuments } from '#functions/common/for-each-document.js'
import { buildClip } from '#test/builders.js'

import { createTestProject, submitTestOperations } from '../helpers.js'
import { listDocuments, createAccountFixture } from './set-up.js'

const countDocuments = async (query) => (await query.get()).size

test('a deleted project can be restored with its audio after a full 30 days of daily purges', async () => {
  const { server, host, projectId, addTake, purgeAfter, listMediaKeys } = await createAccountFixture()
  await addTake(host, 'take-1')
  await server.call(host, 'deleteProject', { projectId })
  for (let day = 1; day <= 30; day++) await purgeAfter(1)

  await server.call(host, 'restoreProject', { projectId })

  const { clips } = await server.call(host, 'getProjectSnapshot', { projectId, clientId: 'client-1' })
  assert.deepEqual([clips.length, await listMediaKeys()], [1, ['assets/take-1/0.flac']])
})

test('a project cannot be restored once its 30 days are over', async () => {
  const { server, host, projectId } = await createAccountFixture()
  await server.call(host, 'deleteProject', { projectId })
  await server.clock.advance(RETENTION_MS + 1)

  await assert.rejects(server.call(host, 'restoreProject', { projectId }), { reason: 'retentionEnded' })
})

test('the purge on day 31 leaves nothing of a deleted project', async () => {
  const { server, host, guest, projectId, addTake, addExport, addMemberActivity, purgeAfter, listMediaKeys } = await createAccountFixture()
  await Promise.all([addTake(guest, 'take-1'), addExport(host), addMemberActivity(guest)])
  await server.call(host, 'reportMessage', { projectId, messageId: 'message-1' })
  await server.call(host, 'deleteProject', { projectId })

  await purgeAfter(31)

  assert.deepEqual([await listDocuments(server.firestore), await listMediaKeys()], [[], []])
})

for (const [dayCount, expectedCount] of [[30, 1], [31, 0]]) {
  test(`a deleted clip's tombstone and audio are ${expectedCount > 0 ? 'kept' : 'gone'} after ${dayCount} days`, async () => {
    const { server, host, projectId, addTake, purgeAfter, listMediaKeys } = await createAccountFixture()
    await addTake(host, 'take-1')
    await purgeAfter(100)
    await submitTestOperations(host, projectId, [{ type: 'deleteClip', clipId: 'take-1' }])

    await purgeAfter(dayCount)

    const counts = [await countDocuments(server.firestore.collectionGroup('tombstones')), (await listMediaKeys()).length]
    assert.deepEqual(counts, [expectedCount, expectedCount])
  })
}

test('audio stays while another clip uses it', async () => {
  const { host, projectId, addTake, purgeAfter, listMediaKeys } = await createAccountFixture()
  await addTake(host, 'take-1')
  const copy = buildClip({ id: 'copy', trackId: 'vocals', assetId: 'take-1' })
  await submitTestOperations(host, projectId, [{ type: 'addClip', clip: copy }, { type: 'deleteClip', clipId: 'take-1' }])

  await purgeAfter(31)

  assert.deepEqual(await listMediaKeys(), ['assets/take-1/0.flac'])
})

test('an asset that never got a clip goes after 30 days', async () => {
  const { host, addAsset, purgeAfter, listMediaKeys } = await createAccountFixture()
  await addAsset(host, 'unused')

  await purgeAfter(31)

  assert.deepEqual(await listMediaKeys(), [])
})

test('an export goes after 7 days', async () => {
  const { server, host, addExport, purgeAfter, listMediaKeys } = await createAccountFixture()
  await addExport(host)

  await purgeAfter(8)

  assert.deepEqual([await countDocuments(server.firestore.collectionGroup('exports')), await listMediaKeys()], [0, []])
})

test('a project whose media cannot be deleted waits for the next run, and does not stop the others', async (context) => {
  const { server, host, projectId, purgeAfter } = await createAccountFixture()
  for (const id of [projectId, await createTestProject(host)]) await server.call(host, 'deleteProject', { projectId: id })
  context.mock.method(server.mediaStore, 'deletePrefix').mock.mockImplementationOnce(() => Promise.reject(new Error('Store unavailable')))

  await assert.rejects(purgeAfter(31), /Store unavailable/)
  assert.equal(await countDocuments(server.firestore.collection('projects')), 1)
  await purgeAfter(1)
  assert.equal(await countDocuments(server.firestore.collection('projects')), 0)
})

test('deleteDocuments goes through more than one page', async () => {
  const { server: { firestore } } = await createAccountFixture()
  const batch = firestore.batch()
  for (let createdAt = 0; createdAt < 130; createdAt++) batch.create(firestore.collection('items').doc(), { createdAt })
  await batch.commit()

  await deleteDocuments(firestore.collection('items').where('createdAt', '<', 120))

  assert.equal(await countDocuments(firestore.collection('items')), 10)
})
