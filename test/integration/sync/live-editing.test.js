import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectIsOffline } from '#core/connection/slice.js'
import { noticeShown } from '#core/notices/slice.js'
import { operationRejected } from '#core/project/events.js'
import { selectCanUndo, selectConfirmed, selectProjectState, selectProjectStatus } from '#core/project/selectors.js'
import { closeProject, redoEdit, submitOperation, undoEdit } from '#core/project/thunks.js'
import { selectIsProjectCached, selectProjectSummary } from '#core/projects/selectors.js'
import { selectQueue, selectUnsentOperationCount } from '#core/sync/selectors.js'
import { readProjectState } from '#functions/sync/project-store.js'
import { createNetworkError } from '#test/fakes/call-errors.js'

import { adminFirestore, submitTestOperations } from '../helpers.js'
import { addClip, createSharedProject, guest, host, moveClip, openOnDevice, selectClips, server, setGain } from './set-up.js'

const readClips = async (projectId) => (await readProjectState(adminFirestore, projectId)).clips
const hasGain = (gainDb) => (state) => selectClips(state)['clip-1']?.gainDb === gainDb
const listNoticeKeys = (device) => device.listPayloads(noticeShown).map((notice) => notice.messageKey)

test('an edit reaches another member\'s open project', async (context) => {
  const projectId = await createSharedProject()
  const [hostDevice, guestDevice] = await Promise.all([host, guest].map((user) => openOnDevice(context, user, projectId)))

  hostDevice.dispatch(submitOperation(setGain(-6)))

  await guestDevice.waitUntil(hasGain(-6))
})

test('the confirmation of an edit keeps the identity of the clips', async (context) => {
  const device = await openOnDevice(context, host, await createSharedProject())
  device.dispatch(submitOperation(setGain(-6)))
  const expected = device.select(selectClips)

  await device.waitUntil((state) => selectConfirmed(state).sequenceNumber === 1)

  assert.equal(device.select(selectClips), expected)
})

test('a rejected edit is rolled back with a message', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  device.networkStatus.setIsConnected(false)
  device.dispatch(submitOperation({ type: 'duplicateClip', clipId: 'clip-1', newClipId: 'clip-2' }))
  await submitTestOperations(guest, projectId, [{ type: 'deleteClip', clipId: 'clip-1' }])

  device.networkStatus.setIsConnected(true)
  await device.waitUntilSaved()

  assert.equal(device.select(selectClips)['clip-2'], undefined)
  assert.deepEqual(listNoticeKeys(device), ['sync.rejections.notFound'])
  assert.equal(device.select(selectCanUndo), false)
})

test('undo restores a deleted clip on the server, and redo deletes it again', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  const clipCounts = []

  for (const action of [submitOperation({ type: 'deleteClip', clipId: 'clip-1' }), undoEdit(), redoEdit()]) {
    device.dispatch(action)
    await device.waitUntilSaved()
    clipCounts.push(Object.keys(await readClips(projectId)).length)
  }

  assert.deepEqual(clipCounts, [0, 1, 0])
})

test('undo reverts the user\'s own edit and keeps a later edit by someone else', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  device.dispatch(submitOperation(moveClip(1000)))
  await submitTestOperations(guest, projectId, [setGain(3)])
  await device.waitUntil(hasGain(3))

  device.dispatch(undoEdit())
  await device.waitUntilSaved()

  const { startMs, gainDb } = (await readClips(projectId))['clip-1']
  assert.deepEqual({ startMs, gainDb }, { startMs: 0, gainDb: 3 })
})

test('an undo made offline does not revert what someone else changed meanwhile', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  device.dispatch(submitOperation(setGain(-6)))
  await device.waitUntilSaved()
  device.networkStatus.setIsConnected(false)
  await submitTestOperations(guest, projectId, [setGain(3)])

  device.dispatch(undoEdit())
  device.networkStatus.setIsConnected(true)
  await device.waitUntilSaved()

  assert.equal((await readClips(projectId))['clip-1'].gainDb, 3)
})

test('a gap in the log reloads the snapshot', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  device.networkStatus.setIsConnected(false)
  await submitTestOperations(guest, projectId, [addClip('clip-2')])
  await submitTestOperations(guest, projectId, [setGain(3)])
  await adminFirestore.doc(`projects/${projectId}/operations/2`).delete()

  device.networkStatus.setIsConnected(true)
  await device.waitUntil(hasGain(3))

  assert.ok(device.select(selectClips)['clip-2'])
})

test('a device whose listeners have gone silent catches up by itself', async (context) => {
  const projectId = await createSharedProject()
  const subscribeSilently = () => () => {}
  const backend = { ...host.backend, subscribeToQuery: subscribeSilently, subscribeToDocument: subscribeSilently }
  const device = await openOnDevice(context, { ...host, backend }, projectId)

  await submitTestOperations(guest, projectId, [setGain(3)])

  await device.advanceClockUntil(hasGain(3))
})

test('a failed call sets the offline flag until a retry succeeds', async (context) => {
  const device = await openOnDevice(context, host, await createSharedProject())
  device.interceptCall = () => Promise.reject(createNetworkError())
  device.dispatch(submitOperation(setGain(1)))
  await device.waitUntil(selectIsOffline)

  device.interceptCall = (name, send) => send()
  await device.advanceClockUntil((state) => selectUnsentOperationCount(state) === 0)

  assert.equal(device.select(selectIsOffline), false)
})

test('operations that keep failing together are sent one at a time', async (context) => {
  const callFunction = (name, data) => (data.operations?.length > 1
    ? Promise.reject(new Error('INTERNAL'))
    : host.backend.callFunction(name, data))
  const device = await openOnDevice(context, { ...host, backend: { ...host.backend, callFunction } }, await createSharedProject())
  device.networkStatus.setIsConnected(false)
  for (const gainDb of [1, 2]) device.dispatch(submitOperation(setGain(gainDb)))

  device.networkStatus.setIsConnected(true)

  await device.advanceClockUntil((state) => selectConfirmed(state).state.clips['clip-1'].gainDb === 2)
})

test('a queue that is ahead of the server\'s cursor starts again and loses nothing', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  device.dispatch(submitOperation(setGain(1)))
  await device.waitUntilSaved()
  await adminFirestore.recursiveDelete(adminFirestore.collection(`projects/${projectId}/clientCursors`))

  device.dispatch(submitOperation(setGain(2)))
  await device.waitUntilSaved()

  assert.equal((await readClips(projectId))['clip-1'].gainDb, 2)
})

test('removal closes the member\'s open project with the reason', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, guest, projectId)

  await server.call(host, 'removeMember', { projectId, userId: guest.uid })
  await device.waitUntil((state) => selectProjectStatus(state) === 'removed')

  assert.equal(device.select(selectProjectState), null)
})

test('deletion closes an editor\'s open project with the reason', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, guest, projectId)

  await server.call(host, 'deleteProject', { projectId })

  await device.waitUntil((state) => selectProjectStatus(state) === 'deleted')
})

test('removal clears the cached copy of a project that is not open', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, guest, projectId)
  device.dispatch(closeProject())

  await server.call(host, 'removeMember', { projectId, userId: guest.uid })
  await device.waitUntil((state) => !selectIsProjectCached(state, projectId) && !selectProjectSummary(state, projectId) && !selectQueue(state, projectId))
  await device.clock.advance(0)

  assert.deepEqual(await device.fileSystem.listDirectory(`${device.fileSystem.documentsDirectory}/users/${guest.uid}/project-cache`), [])
})

test('a removed member\'s unsent take is reported as rejected', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, guest, projectId)
  const take = { ...addClip('take-1'), isTake: true }
  device.networkStatus.setIsConnected(false)
  device.dispatch(submitOperation(take))
  await server.call(host, 'removeMember', { projectId, userId: guest.uid })

  device.networkStatus.setIsConnected(true)
  await device.waitUntilSaved()

  assert.deepEqual(device.listPayloads(operationRejected), [{ projectId, operation: take, sequenceNumber: 1, reason: 'removed' }])
})
