import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readProjectSnapshot } from '#functions/exports/project-snapshot.js'

import { adminFirestore, numberOperations } from '../helpers.js'
import { createSharedProject, guest, host, server } from './set-up.js'

/** Returns a project whose only clip is a take of the guest's, who has not called `createAsset`. */
async function submitUnregisteredTake () {
  const projectId = await createSharedProject()
  const clip = { id: 'take', trackId: 'vocals', assetId: 'take', lengthMs: 1000 }
  const operations = numberOperations([{ type: 'deleteClip', clipId: 'clip-1' }, { type: 'addClip', clip, isTake: true }])
  await server.call(guest, 'submitOperations', { projectId, clientId: 'client-1', operations })
  return projectId
}

test('an export waits for a member\'s take whose upload has not begun', async () => {
  const projectId = await submitUnregisteredTake()

  assert.equal((await readProjectSnapshot(adminFirestore, projectId)).isWaiting, true)
})

test('an export does not wait for a removed member\'s take whose upload never began', async () => {
  const projectId = await submitUnregisteredTake()

  await server.call(host, 'removeMember', { projectId, userId: guest.uid })

  assert.equal((await readProjectSnapshot(adminFirestore, projectId)).isWaiting, false)
})

test('a take\'s upload can begin after its clip has arrived', async () => {
  const projectId = await submitUnregisteredTake()

  assert.deepEqual(await server.call(guest, 'createAsset', { projectId, assetId: 'take', channelCount: 1 }), {})
})
