import assert from 'node:assert/strict'
import { test } from 'node:test'

import { COUNTDOWN_MS } from '@roomtone/domain/group-recording.js'

import { selectPeers } from '#core/group-recording/participant-selectors.js'
import { selectActiveRecording, selectCountdownSeconds, selectGroupPhase, selectInvitation } from '#core/group-recording/selectors.js'
import { muteToggled, participantsReceived } from '#core/group-recording/slice.js'
import { leaveGroupRecording, stopGroupRecording } from '#core/group-recording/thunks.js'
import { selectNotice } from '#core/notices/slice.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { openProject } from '#core/project/thunks.js'
import { isPendingClip } from '#core/recording/pending-clip.js'
import { selectIsRecording, selectIsTakeStarting, selectRecoveredTakes, selectTakeProgress } from '#core/recording/selectors.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { selectRecordingWarning } from '#core/recording/warnings.js'
import { selectQueue } from '#core/sync/selectors.js'
import { selectIsTalkbackMuted } from '#core/talkback/selectors.js'
import { createCallError } from '#test/fakes/call-errors.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { assertNear } from '#test/support/assertions.js'

import { getSpan, POSITION_MS, receiveInvitation, startGroupTake, STEP_MS } from './support/group-take.js'

const SIX_PARTICIPANTS = Array.from({ length: 6 }, (_, index) => ({ id: `guest-${index}`, recordingId: 'recording', state: 'ready' }))

test('an invitation does not open the microphone, even when the recording starts', async () => {
  const phone = await receiveInvitation()

  await phone.updateRecording({ startsAt: phone.getServerTimeMs() })
  await phone.run(500)

  assert.equal(phone.select(selectInvitation, phone.getServerTimeMs()).id, 'recording')
  assert.equal(phone.audio.isInputOpen, false)
})

test('joining opens the microphone for a check, without recording', async () => {
  const phone = await receiveInvitation()

  await phone.join()

  assert.equal(phone.audio.isInputOpen, true)
  assert.equal(phone.select(selectGroupPhase), 'waiting')
})

test('the countdown shows the seconds until the start', async () => {
  const phone = await receiveInvitation()
  await phone.join()
  await phone.updateRecording({ startsAt: phone.getServerTimeMs() + COUNTDOWN_MS })

  await phone.run(2100)

  assert.equal(phone.select(selectCountdownSeconds), 3)
})

test('the clip exists from the start of the take, on the user\'s own track', async () => {
  const phone = await startGroupTake(300)

  const [clip] = phone.listClips()
  assert.ok(isPendingClip(clip))
  assert.equal(phone.select(selectTracks).find(({ id }) => id === clip.trackId).participantId, TEST_USER.uid)
})

test('stopping replaces the pending clip with the whole take', async () => {
  const phone = await startGroupTake(2000)

  await phone.act(stopGroupRecording())

  assert.equal(phone.listClips().length, 1)
  assertNear(phone.listClips()[0].lengthMs, 2000, 5)
})

test('stopping closes the microphone', async () => {
  const phone = await startGroupTake(2000)

  await phone.act(stopGroupRecording())

  assert.equal(phone.audio.isInputOpen, false)
})

test('a finished take is sent before its pending clip is deleted, so that no export starts without it', async () => {
  const phone = await startGroupTake(1000)

  await phone.act(stopGroupRecording())

  const operationTypes = phone.select(selectQueue, phone.projectId).entries.map(({ operation }) => operation.type)
  assert.deepEqual(operationTypes.slice(-2), ['batch', 'deleteClip'])
})

test('a late joiner lands at the recording\'s current position', async () => {
  const phone = await receiveInvitation()
  await phone.updateRecording({ startsAt: phone.getServerTimeMs() - 20000 })

  await phone.join()
  await phone.run(3500)

  assertNear(phone.listClips()[0].startMs, POSITION_MS + 23000, STEP_MS)
})

test('a guest who is offline keeps recording, and a late Stop ends their clip with everyone\'s', async () => {
  const phone = await startGroupTake(1000)
  phone.server.isReachable = false
  await phone.run(2000)
  const stoppedAt = phone.getServerTimeMs()
  await phone.run(3000)

  await phone.updateRecording({ stoppedAt })

  assert.deepEqual(phone.listClips().map(getSpan), [{ startMs: POSITION_MS, lengthMs: 3000 }])
})

test('after a stall the playhead catches up with the group', async () => {
  const phone = await startGroupTake(1000)

  phone.server.isReachable = false
  phone.audio.stall(18000)
  await phone.services.clock.advance(18000)
  await phone.run(500)

  assertNear(phone.dispatch(getPlayheadMs()), POSITION_MS + 19500, 400)
})

test('a guest whose app is killed gets their take back in place', async () => {
  const killedPhone = await startGroupTake(2000)

  const phone = await killedPhone.relaunch()
  await phone.act(openProject(killedPhone.projectId))

  assert.deepEqual(phone.listClips().map(getSpan), [{ startMs: POSITION_MS, lengthMs: 1920 }])
})

test('a bandmate\'s take follows the backing track, less the latency', async () => {
  const phone = await startGroupTake(1000, { type: 'music' })

  await phone.act(stopGroupRecording())

  assertNear(phone.listClips()[0].startMs, POSITION_MS - 20, 2)
})

test('leaving saves the take and does not stop the others', async () => {
  const phone = await startGroupTake(1000)
  await phone.updateHost()

  await phone.act(leaveGroupRecording())

  assertNear(phone.listClips()[0].lengthMs, 1000, 5)
  assert.ok(phone.services.backend.calls.every(({ name }) => name !== 'stopGroupRecording'))
})

test('the last person to leave ends the recording', async () => {
  const phone = await receiveInvitation()
  await phone.join()

  await phone.act(leaveGroupRecording())

  assert.equal(phone.services.backend.calls.at(-1).name, 'stopGroupRecording')
})

test('Stop without a connection says that the others go on', async () => {
  const phone = await startGroupTake(1000)
  phone.server.isReachable = false

  await phone.act(stopGroupRecording())

  assert.equal(phone.select(selectNotice).messageKey, 'groupRecording.notices.stopFailed')
})

test('Stop ends the user\'s own take without waiting for the server', async () => {
  const phone = await startGroupTake(1000)
  phone.server.isAnswering = false

  await phone.act(stopGroupRecording())

  assertNear(phone.listClips()[0].lengthMs, 1000, 5)
})

test('a Stop that did not reach the server is sent again', async () => {
  const phone = await startGroupTake(1000)
  phone.server.isReachable = false
  await phone.act(stopGroupRecording())
  phone.server.isReachable = true

  await phone.run(1000)

  assert.equal(phone.select(selectActiveRecording, phone.getServerTimeMs()), null)
})

for (const [label, createAction] of [['Leave', leaveGroupRecording], ['Record', toggleRecording]]) {
  test(`${label} while alone and offline does not later stop someone who has joined since`, async () => {
    const phone = await startGroupTake(1000)
    phone.server.isReachable = false
    await phone.act(createAction())
    Object.assign(phone.server, { isReachable: true, hasOtherParticipant: true })

    await phone.run(1000)

    assert.equal(phone.select(selectActiveRecording, phone.getServerTimeMs())?.id, 'recording')
  })
}

test('Record starts no solo take while the user is joining', async () => {
  const phone = await receiveInvitation()
  phone.server.isAnswering = false
  await phone.join()

  await phone.act(toggleRecording())

  assert.equal(phone.select(selectIsRecording), false)
})

test('Record shows as busy until the server has started the countdown', async () => {
  const phone = await receiveInvitation()
  await phone.join()

  await phone.act(toggleRecording())

  assert.equal(phone.select(selectIsTakeStarting), true)
})

test('a guest who records on, unaware of a Stop during the countdown, gets a recovered take', async () => {
  const phone = await startGroupTake(6000)

  await phone.updateRecording({ stoppedAt: phone.getServerTimeMs() - 6200 })

  assertNear(phone.select(selectRecoveredTakes)[0]?.durationMs, 6000, STEP_MS)
})

test('a kill before the first audio of a take leaves no pending clip', async () => {
  const killedPhone = await startGroupTake(STEP_MS)
  assert.ok(isPendingClip(killedPhone.listClips()[0]))

  const phone = await killedPhone.relaunch()

  await phone.act(openProject(killedPhone.projectId))
  assert.deepEqual(phone.listClips(), [])
})

async function startMutedTake () {
  const phone = await startGroupTake(500)
  await phone.act(muteToggled())
  await phone.advance(6000)
  return phone
}

test('mute silences the take', async () => {
  const phone = await startMutedTake()

  assert.ok(phone.select(selectTakeProgress).zeroFrameCount > 5 * 48000)
})

test('mute silences talkback', async () => {
  const phone = await startMutedTake()

  assert.equal(phone.select(selectIsTalkbackMuted), true)
})

test('a muted take does not warn about silence', async () => {
  const phone = await startMutedTake()

  assert.equal(phone.select(selectRecordingWarning), null)
})

test('a starter who drops out shows as reconnecting while the take goes on', async () => {
  const phone = await startGroupTake(500)

  await phone.updateHost({ updatedAt: phone.getServerTimeMs() - 30000 })

  assert.equal(phone.select(selectPeers)[0].status, 'reconnecting')
  assert.equal(phone.select(selectGroupPhase), 'recording')
})

test('a seventh person cannot join', async () => {
  const phone = await receiveInvitation()
  await phone.act(participantsReceived(SIX_PARTICIPANTS))

  await phone.join()

  assert.equal(phone.select(selectNotice).messageKey, 'groupRecording.notices.full')
  assert.equal(phone.audio.isInputOpen, false)
})

test('a person whom the server refuses as the seventh is told so', async (context) => {
  const phone = await receiveInvitation()
  context.mock.method(phone.services.backend, 'callFunction', () => Promise.reject(createCallError({ reason: 'recordingFull' })))

  await phone.join()

  assert.equal(phone.select(selectNotice).messageKey, 'groupRecording.notices.full')
})

test('a join that does not reach the server closes the microphone again', async () => {
  const phone = await receiveInvitation()
  phone.server.isReachable = false

  await phone.join()

  assert.equal(phone.audio.isInputOpen, false)
})

test('a group take stays within Node\'s limit of listeners on one abort signal', async (context) => {
  const emitWarning = context.mock.method(process, 'emitWarning')

  await startGroupTake(500)

  assert.equal(emitWarning.mock.callCount(), 0)
})
