import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectProjectStatus, selectSyncStatus } from '#core/project/selectors.js'
import { closeProject, submitOperation } from '#core/project/thunks.js'
import { selectProjectSummary, selectProjects, selectProjectsStatus } from '#core/projects/selectors.js'
import { createProject, renameProject } from '#core/projects/thunks.js'
import { userSignedOut } from '#core/session/slice.js'
import { selectAreQueuesLoaded, selectQueue, selectUnsentOperationCount } from '#core/sync/selectors.js'
import { readProjectState } from '#functions/sync/project-store.js'
import { buildNote, buildNoteClip } from '#test/builders.js'

import { adminFirestore, submitTestOperations } from '../helpers.js'
import { addClip, createSharedProject, guest, host, openOnDevice, selectClips, setGain, startDevice } from './set-up.js'

const readState = (projectId) => readProjectState(adminFirestore, projectId)

async function openAndDisconnect (context, user) {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, user, projectId)
  await device.waitUntil((state) => selectProjectSummary(state, projectId))
  await device.clock.advance(5000)
  device.networkStatus.setIsConnected(false)
  return { projectId, device }
}

/** Lets pending writes reach storage, then kills and launches the app. */
async function restartDevice (device) {
  await device.clock.advance(0)
  device.restart()
  await device.waitUntil(selectAreQueuesLoaded)
  await device.clock.advance(0)
}

async function reconnectDevice (device) {
  device.networkStatus.setIsConnected(true)
  await device.waitUntilSaved()
}

test('a cold start offline lists the projects', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)

  await restartDevice(device)

  assert.equal(device.select(selectProjectSummary, projectId).title, 'Demo')
})

test('a first start offline does not claim that there are no projects', async (context) => {
  const device = startDevice(context, host)
  device.networkStatus.setIsConnected(false)

  await restartDevice(device)

  assert.equal(device.select(selectProjectsStatus), 'loading')
})

test('a cold start offline opens a cached project with its unsent edits', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  device.dispatch(submitOperation(setGain(-6)))

  await restartDevice(device)
  await device.open(projectId)

  assert.equal(device.select(selectClips)['clip-1'].gainDb, -6)
})

test('an edit that was saved just before a kill is still shown offline', async (context) => {
  const projectId = await createSharedProject()
  const device = await openOnDevice(context, host, projectId)
  device.dispatch(submitOperation(setGain(-6)))
  await device.waitUntilSaved()
  device.networkStatus.setIsConnected(false)

  await restartDevice(device)
  await device.open(projectId)

  assert.equal(device.select(selectClips)['clip-1'].gainDb, -6)
})

test('a project that is not cached is unavailable offline, and opens on reconnect', async (context) => {
  const projectId = await createSharedProject()
  const device = startDevice(context, host)
  device.networkStatus.setIsConnected(false)

  await device.open(projectId)
  assert.equal(device.select(selectProjectStatus), 'unavailable')

  device.networkStatus.setIsConnected(true)
  await device.waitUntil((state) => selectProjectStatus(state) === 'ready')
})

test('a damaged cache is replaced from the server', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  await restartDevice(device)
  await device.fileSystem.writeText(`${device.fileSystem.documentsDirectory}/users/${host.uid}/project-cache/${projectId}.json`, '{"format')
  device.networkStatus.setIsConnected(true)

  await device.open(projectId)

  assert.ok(device.select(selectClips)['clip-1'])
})

test('a project created and edited offline survives a restart and reaches the server', async (context) => {
  const device = startDevice(context, host)
  device.networkStatus.setIsConnected(false)
  const projectId = device.dispatch(createProject({ type: 'music', title: 'On the train', tempoBpm: 100 }))
  await device.open(projectId)
  device.dispatch(submitOperation(addClip('clip-1')))

  await restartDevice(device)
  assert.equal(device.select(selectProjects)[0].title, 'On the train')
  await reconnectDevice(device)

  assert.deepEqual(Object.keys((await readState(projectId)).clips), ['clip-1'])
})

test('more offline edits than fit in one call replay in order', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  for (let index = 1; index <= 150; index++) {
    device.dispatch(submitOperation({
      type: 'updateProject',
      fields: { title: `Title ${index}` }
    }))
  }

  await reconnectDevice(device)

  assert.equal((await readState(projectId)).project.title, 'Title 150')
})

test('an edit that would make the queue too large for storage is refused', async (context) => {
  const { device } = await openAndDisconnect(context, host)
  const removed = Array.from({ length: 12000 }, (_, startTick) => buildNote({ startTick }))
  device.dispatch(submitOperation({ type: 'addTrack', track: { id: 'keys', kind: 'instrument' } }))
  device.dispatch(submitOperation({ type: 'addClip', clip: buildNoteClip({ trackId: 'keys' }) }))

  const results = [1, 2, 3].map(() => device.dispatch(submitOperation({ type: 'editNotes', clipId: 'note-clip-1', removed })))

  assert.deepEqual(results.map(({ reason }) => reason), [null, null, 'queueFull'])
})

test('the sync status goes from offline through saving to saved', async (context) => {
  const { device } = await openAndDisconnect(context, host)
  device.dispatch(submitOperation(setGain(1)))
  const statuses = new Set([device.select(selectSyncStatus)])
  const unsubscribe = device.subscribe(() => statuses.add(device.select(selectSyncStatus)))

  await reconnectDevice(device)
  unsubscribe()

  assert.deepEqual([...statuses], ['offline', 'saving', 'saved'])
})

test('a rename shows in the list at once while offline', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  device.dispatch(closeProject())

  device.dispatch(renameProject({ projectId, title: ' Renamed ' }))

  assert.equal(device.select(selectProjectSummary, projectId).title, 'Renamed')
})

test('the queue of a closed project empties once its edits are sent and cached', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  device.dispatch(submitOperation(setGain(1)))
  device.dispatch(closeProject())

  await reconnectDevice(device)

  await device.waitUntil((state) => selectQueue(state, projectId).entries.length === 0)
})

test('an offline take brings back a track that someone deleted meanwhile', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  device.dispatch(submitOperation({ ...addClip('take-1'), isTake: true }))
  await submitTestOperations(guest, projectId, [{ type: 'deleteTrack', trackId: 'vocals' }])

  await reconnectDevice(device)

  assert.ok((await readState(projectId)).clips['take-1'])
})

test('another account neither sees nor sends unsent work, which waits for its author', async (context) => {
  const { projectId, device } = await openAndDisconnect(context, host)
  device.dispatch(submitOperation(setGain(-6)))
  await device.clock.advance(0)
  device.dispatch(userSignedOut())
  device.networkStatus.setIsConnected(true)

  device.signIn(guest)
  await device.open(projectId)
  assert.equal(device.select(selectUnsentOperationCount), 0)
  assert.equal(device.select(selectClips)['clip-1'].gainDb, 0)

  device.dispatch(userSignedOut())
  device.signIn(host)
  await device.waitUntilSaved()
  assert.equal((await readState(projectId)).clips['clip-1'].gainDb, -6)
})
