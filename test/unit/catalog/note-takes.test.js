import assert from 'node:assert/strict'
import { test } from 'node:test'
import { convertMsToFrames } from '@roomtone/domain/time.js'
import { TRANSPORT_STATES } from '@roomtone/native-audio/status.js'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { selectIsRecordingNotes } from '#core/instruments/selectors.js'
import { selectNotice } from '#core/notices/slice.js'
import { selectProjectState, selectTracks } from '#core/project/selectors.js'
import { closeProject, openProject, submitOperation } from '#core/project/thunks.js'
import { createProject } from '#core/projects/thunks.js'
import { placeRecoveredTake } from '#core/recording/recovered-thunks.js'
import { selectRecoveredTakes } from '#core/recording/selectors.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { addTrack } from '#core/studio/track-thunks.js'
import { selectQueue } from '#core/sync/selectors.js'
import { loseAccess } from '#core/sync/thunks.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { createFakeCatalog } from '#test/fakes/create-fake-catalog.js'
import { flushTasks, startSession } from '#test/fakes/start-session.js'

const PLAYED_NOTE = { pitch: 64, velocity: 90, startTick: 960, lengthTicks: 480 }
const NOT_MEMBER = createCallError({ code: 'permission-denied', reason: 'notMember' })

async function launchPhone (serviceOverrides) {
  const binding = createFakeAudioBinding()
  const { store, services } = await startSession({
    ...createFakeCatalog().services,
    audioEngine: createAudioEngine({ binding }),
    ...serviceOverrides
  })
  const select = (selector, ...parameters) => selector(store.getState(), ...parameters)

  async function act (action) {
    const result = await store.dispatch(action)
    await flushTasks()
    return result
  }

  async function listClips (projectId) {
    await act(openProject(projectId))
    return Object.values(select(selectProjectState).clips)
  }

  return { ...services, binding, select, act, listClips, relaunch: () => launchPhone({ storage: services.storage }) }
}

/** Returns a phone that is recording on a drum track, on which PLAYED_NOTE has been played. */
async function startTake (serviceOverrides) {
  const phone = await launchPhone(serviceOverrides)
  const projectId = await phone.act(createProject({ type: 'music', title: 'Demo', tempoBpm: 120 }))
  await phone.act(openProject(projectId))
  const trackId = await phone.act(addTrack({ kind: 'instrument', name: 'Drums', instrumentId: 'trap-kit' }))
  await phone.act(toggleRecording())
  for (const [velocity, timelineMs] of [[90, 500], [0, 750]]) {
    const values = [
      phone.audioEngine.getTrackSlot(trackId),
      64,
      velocity,
      convertMsToFrames(timelineMs),
      TRANSPORT_STATES.indexOf('playing'),
      0
    ]
    phone.binding.emitEvent({ name: 'notePlayed', values })
  }
  return { phone, projectId }
}

test('the next launch restores notes that were played a second before a kill', async () => {
  const { phone, projectId } = await startTake()
  await phone.clock.advance(1000)

  const relaunchedPhone = await phone.relaunch()

  assert.deepEqual((await relaunchedPhone.listClips(projectId)).map((clip) => clip.notes), [[PLAYED_NOTE]])
})

test('the next launch says that it restored the notes', async () => {
  const { phone } = await startTake()
  await phone.clock.advance(1000)

  const relaunchedPhone = await phone.relaunch()

  assert.equal(relaunchedPhone.select(selectNotice).messageKey, 'recording.notices.takeRestored')
})

test('a finished take of notes is not restored again', async () => {
  const { phone, projectId } = await startTake()
  await phone.clock.advance(1000)
  await phone.act(toggleRecording())
  await phone.clock.advance(1000)

  const relaunchedPhone = await phone.relaunch()

  assert.deepEqual(relaunchedPhone.select(selectQueue, projectId), phone.select(selectQueue, projectId))
})

test('notes whose operation cannot be stored are restored at the next launch', async (context) => {
  const { phone, projectId } = await startTake()
  await phone.clock.advance(1000)
  context.mock.method(phone.storage, 'setItem', () => Promise.reject(new Error('The disk is full')))
  await phone.act(toggleRecording())
  context.mock.restoreAll()

  const relaunchedPhone = await phone.relaunch()

  assert.equal((await relaunchedPhone.listClips(projectId)).length, 1)
})

test('notes that a sign-out cuts off do not reach the next account', async () => {
  const { phone, projectId } = await startTake()
  await phone.act(userSignedOut())
  await phone.act(userSignedIn({ ...TEST_USER, uid: 'user-2' }))

  await phone.act(openProject(await phone.act(createProject({ type: 'music', title: 'Other' }))))
  await phone.act(closeProject())

  assert.equal(phone.select(selectQueue, projectId), undefined)
})

test('a tempo change ends the take and keeps its notes on their beats', async () => {
  const { phone, projectId } = await startTake()

  await phone.act(submitOperation({ type: 'updateProject', fields: { tempoBpm: 90 } }))

  assert.equal(phone.select(selectIsRecordingNotes), false)
  assert.deepEqual((await phone.listClips(projectId)).map((clip) => clip.notes), [[PLAYED_NOTE]])
})

async function loseTake () {
  const functions = {}
  const { phone, projectId } = await startTake({ backend: createFakeBackend({ functions }) })
  functions.submitOperations = () => Promise.reject(NOT_MEMBER)
  await phone.act(loseAccess({ projectId, reason: 'removed' }))
  return { phone, take: phone.select(selectRecoveredTakes)[0] }
}

test('notes that are being played when the user is removed are recovered', async () => {
  const { take } = await loseTake()

  assert.deepEqual(take.noteClip.notes, [PLAYED_NOTE])
})

test('recovered notes are placed with the instrument that played them', async () => {
  const { phone, take } = await loseTake()
  const id = await phone.act(createProject({ type: 'music', title: 'Other' }))

  await phone.act(placeRecoveredTake(take, { id, title: 'Other' }))

  await phone.act(openProject(id))
  assert.equal(phone.select(selectTracks).at(-1).instrumentId, 'trap-kit')
})
