import assert from 'node:assert/strict'
import { test } from 'node:test'

import { loopRegionChanged, loopToggled } from '#core/playback/slice.js'
import { operationRejected, projectClosed } from '#core/project/events.js'
import { openProject } from '#core/project/thunks.js'
import { createProject } from '#core/projects/thunks.js'
import { getTakeDirectory } from '#core/recording/directories.js'
import { discardRecoveredTake } from '#core/recording/recovered-list.js'
import { placeRecoveredTake, saveRecoveredTakeToDevice } from '#core/recording/recovered-thunks.js'
import { selectRecoveredTakes } from '#core/recording/selectors.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { userSignedOut } from '#core/session/slice.js'
import { loseAccess } from '#core/sync/thunks.js'
import { selectUploads } from '#core/uploads/selectors.js'
import { buildNoteClip } from '#test/builders.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { assertNear } from '#test/support/assertions.js'
import { decodeFile } from '#test/support/ffmpeg.js'
import { measureFrequencyHz } from '#test/support/measurements.js'

import { openStudio } from './support/phone.js'

function removeUser (phone) {
  phone.dispatch(projectClosed({ reason: 'removed' }))
  return phone.act(loseAccess({ projectId: phone.projectId, reason: 'removed' }))
}

async function loseUnsentTake (durationMs = 1000) {
  const phone = await openStudio()
  await phone.record(durationMs)
  await removeUser(phone)
  return { phone, take: phone.select(selectRecoveredTakes)[0] }
}

async function placeInNewProject (phone, take) {
  const id = phone.dispatch(createProject({ type: 'music', title: 'Other' }))
  await phone.dispatch(placeRecoveredTake(take, { id, title: 'Other' }))
  await phone.act(openProject(id))
  return id
}

test('a removed user can save an unsent take of two segments to their device', async () => {
  const { phone, take } = await loseUnsentTake(31000)

  await phone.dispatch(saveRecoveredTakeToDevice(take))

  const { channels: [samples] } = await decodeFile(phone.disk.savedFiles[0].bytes)
  assertNear(samples.length / 48, 31000, 10)
  assertNear(measureFrequencyHz(samples), 400, 0.01)
})

test('a take that is under way when the user is removed is recovered whole', async () => {
  const phone = await openStudio()
  await phone.act(toggleRecording())
  await phone.advance(2000)

  await removeUser(phone)

  assertNear(phone.select(selectRecoveredTakes)[0].durationMs, 2000, 10)
})

test('a take whose clip and upload are both refused is listed once', async () => {
  const { phone } = await loseUnsentTake()

  assert.equal(phone.select(selectRecoveredTakes).length, 1)
  assert.deepEqual(phone.select(selectUploads), {})
})

test('recovered takes survive a relaunch', async () => {
  const { phone, take } = await loseUnsentTake()

  const relaunchedPhone = await phone.relaunch()

  assert.deepEqual(relaunchedPhone.select(selectRecoveredTakes), [take])
})

test('placing a recovered take moves it from the list into a project and its upload queue', async () => {
  const { phone, take } = await loseUnsentTake()

  const projectId = await placeInNewProject(phone, take)

  const [clip] = phone.listClips()
  assert.equal(phone.select(selectUploads)[clip.assetId].projectId, projectId)
  assert.deepEqual(phone.select(selectRecoveredTakes), [])
})

test('a take that filled the disk can be placed once there is space', async () => {
  const phone = await openStudio()
  await phone.act(toggleRecording())
  await phone.advance(2000)
  phone.disk.fileSystem.setFreeBytes(0)
  await phone.advance(500)
  phone.disk.fileSystem.setFreeBytes(1e9)

  await placeInNewProject(phone, phone.select(selectRecoveredTakes)[0])

  assertNear(phone.listClips()[0].lengthMs, 2000, 130)
})

test('a rejected take of notes can be placed', async () => {
  const phone = await openStudio()
  const clip = buildNoteClip()
  await phone.act(operationRejected({
    projectId: phone.projectId,
    operation: { type: 'addClip', clip, isTake: true },
    reason: 'clipLimit'
  }))

  await placeInNewProject(phone, phone.select(selectRecoveredTakes)[0])

  assert.deepEqual(phone.listClips()[0].notes, clip.notes)
})

test('discarding a recovered take deletes its audio', async () => {
  const { phone, take } = await loseUnsentTake()

  await phone.dispatch(discardRecoveredTake(take.id))

  assert.deepEqual(phone.disk.listPaths().filter((path) => path.endsWith('.flac')), [])
})

test('a partial download from a restored project does not replace the recovered take', async () => {
  const { phone, take } = await loseUnsentTake()
  const recoveredPaths = phone.disk.listPaths().filter((path) => path.includes('/recovered/'))
  await phone.disk.fileSystem.writeText(`${phone.dispatch(getTakeDirectory(take.id))}/download.flac`, 'partial')

  await phone.relaunch()

  assert.notDeepEqual(recoveredPaths, [])
  assert.deepEqual(phone.disk.listPaths().filter((path) => path.includes('/recovered/')), recoveredPaths)
})

test('a take that is refused just before a sign-out is recovered at the next launch', async () => {
  const phone = await openStudio()
  await phone.record(1000)
  phone.dispatch(loseAccess({ projectId: phone.projectId, reason: 'removed' }))
  await phone.act(userSignedOut())

  const relaunchedPhone = await phone.relaunch()

  assert.equal(relaunchedPhone.select(selectRecoveredTakes).length, 1)
})

test('a rejected take that storage refuses is kept once there is space', async (context) => {
  const phone = await openStudio()
  const operation = { type: 'addClip', clip: buildNoteClip(), isTake: true }
  context.mock.method(phone.services.storage, 'setItem', () => Promise.reject(new Error('The disk is full')), { times: 1 })
  await phone.act(operationRejected({ projectId: phone.projectId, operation, reason: 'clipLimit' }))

  await phone.advance(1000)

  assert.equal(phone.select(selectRecoveredTakes).length, 1)
})

test('a saved take is named by the rules for exports', async () => {
  const { phone, take } = await loseUnsentTake()

  await phone.dispatch(saveRecoveredTakeToDevice({ ...take, name: '.Verse/Chorus' }))

  assert.equal(phone.disk.savedFiles[0].fileName, 'Verse Chorus.wav')
})

test('a recovered loop recording starts where its first pass did', async () => {
  const phone = await openStudio()
  await phone.act(loopRegionChanged({ startMs: 0, endMs: 2000 }))
  await phone.act(loopToggled())
  await phone.record(5500)

  await removeUser(phone)

  assertNear(phone.select(selectRecoveredTakes)[0].startMs, 0, 30)
})

test('a take that fills the disk keeps its backup on the server', async () => {
  const backend = createFakeBackend({ functions: { createProject: () => ({}), createAsset: () => ({}) } })
  const phone = await openStudio({ backend })
  await phone.act(toggleRecording())
  await phone.advance(2000)
  phone.disk.fileSystem.setFreeBytes(0)

  await phone.advance(500)

  const mediaCallNames = backend.calls.map(({ name }) => name).filter((name) => ['createAsset', 'deleteMedia'].includes(name))
  assert.deepEqual(mediaCallNames, ['createAsset'])
})
