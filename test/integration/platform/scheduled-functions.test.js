import assert from 'node:assert/strict'
import { test } from 'node:test'

import { DAY_MS } from '@roomtone/domain/limits.js'

import { createTestProject } from '../helpers.js'
import { createIsolatedFirestore, createTestServer } from '../test-server.js'

// The emulators never fire a schedule, so these tests call the deployed handlers.

async function createFixture () {
  const enqueuedTasks = []
  const server = createTestServer({ firestore: createIsolatedFirestore(), enqueueTask: async (...task) => enqueuedTasks.push(task) })
  const owner = await server.createUser()
  return { server, owner, enqueuedTasks, projectId: await createTestProject(owner) }
}

async function createLostExportFixture () {
  const fixture = await createFixture()
  await fixture.server.call(fixture.owner, 'createExport', { projectId: fixture.projectId, exportId: 'export-1', format: 'mp3' })
  fixture.enqueuedTasks.length = 0
  return fixture
}

test('purgeExpiredData deletes a project whose retention has ended', async () => {
  const { server, owner, projectId } = await createFixture()
  await server.call(owner, 'deleteProject', { projectId })
  await server.clock.advance(31 * DAY_MS)

  await server.functions.purgeExpiredData.run({})

  assert.equal((await server.firestore.doc(`projects/${projectId}`).get()).exists, false)
})

test('recoverExports queues a task for an export that lost its own', async () => {
  const { server, projectId, enqueuedTasks } = await createLostExportFixture()

  await server.functions.recoverExports.run({})

  assert.deepEqual(enqueuedTasks, [['renderExport', { projectId, exportId: 'export-1' }]])
})

test('recoverExports fails an export that has waited for a day', async () => {
  const { server, projectId } = await createLostExportFixture()
  await server.clock.advance(DAY_MS)

  await server.functions.recoverExports.run({})

  assert.equal((await server.firestore.doc(`projects/${projectId}/exports/export-1`).get()).get('failureReason'), 'timedOut')
})
