import { participantsReceived, recordingsReceived } from '#core/group-recording/slice.js'
import { joinGroupRecording } from '#core/group-recording/thunks.js'
import { membersReceived } from '#core/project/slice.js'
import { createNetworkError } from '#test/fakes/call-errors.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'

import { openStudio } from './phone.js'

export const STEP_MS = 100
export const POSITION_MS = 60000
export const HOST = { userId: 'host', displayName: 'Test Host', colorIndex: 1, role: 'owner' }

/** Returns a guest's phone in a project whose host has opened a group recording. */
export async function receiveInvitation ({ type = 'podcast' } = {}) {
  const server = { isReachable: true, isAnswering: true, hasOtherParticipant: false }
  const createServerFunction = (getResult) => async (data) => {
    if (!server.isReachable) throw createNetworkError()
    if (!server.isAnswering) return new Promise(() => {})
    return getResult(data)
  }
  const functions = {
    getServerTime: createServerFunction(() => ({ serverTimeMs: getServerTimeMs() })),
    joinGroupRecording: createServerFunction(() => null),
    stopGroupRecording: createServerFunction(({ onlyIfAlone }) => {
      return onlyIfAlone && server.hasOtherParticipant ? { ...recording } : { ...recording, stoppedAt: getServerTimeMs() }
    }),
    finalizeAsset: createServerFunction(() => ({ durationMs: 90000 }))
  }
  const phone = await openStudio({ type, backend: createFakeBackend({ functions }) })
  const getServerTimeMs = phone.services.clock.getTimeMs
  const recording = {
    id: 'recording',
    starterId: HOST.userId,
    positionMs: POSITION_MS,
    createdAt: getServerTimeMs(),
    startsAt: null,
    stoppedAt: null
  }

  Object.assign(phone, {
    server,
    getServerTimeMs,
    updateRecording: (changes) => phone.act(recordingsReceived([{ ...Object.assign(recording, changes) }])),
    updateHost: (changes) => phone.act(participantsReceived([{
      id: HOST.userId,
      recordingId: recording.id,
      state: 'recording',
      updatedAt: getServerTimeMs(),
      ...changes
    }])),
    // The app reads the device's clock between steps, so the two clocks stay together.
    async run (durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) await phone.advance(STEP_MS)
    },
    async join () {
      await phone.act(joinGroupRecording())
      await phone.services.clock.advance(0)
    }
  })
  await phone.act(membersReceived([HOST, { userId: TEST_USER.uid, displayName: TEST_USER.displayName, colorIndex: 2, role: 'editor' }]))
  await phone.updateRecording({})
  return phone
}

export async function startGroupTake (durationMs, options) {
  const phone = await receiveInvitation(options)
  await phone.join()
  await phone.updateRecording({ startsAt: phone.getServerTimeMs() + 500 })
  await phone.run(500 + durationMs)
  return phone
}

export const getSpan = ({ startMs, lengthMs }) => ({ startMs, lengthMs })
