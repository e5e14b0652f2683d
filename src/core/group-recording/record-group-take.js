import { getGroupPositionMs } from '@roomtone/domain/group-recording.js'
import { setCaptureClock } from '@roomtone/native-audio/capture-client.js'
import { readDeviceTimeMs } from '@roomtone/native-audio/device-client.js'

import { delayScope } from '#core/lifecycle/delay.js'
import { forEachValue, waitUntil } from '#core/lifecycle/watch-state.js'
import { selectIsPlayingForRecording } from '#core/playback/selectors.js'
import { getPlayheadMs, startPlayback } from '#core/playback/thunks.js'
import { selectMembers, selectProject, selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { releaseMicrophone } from '#core/recording/input-thunks.js'
import { runTake, stopTake } from '#core/recording/run-take.js'
import { selectTakePositionMs } from '#core/recording/selectors.js'
import { selectUser } from '#core/session/selectors.js'

import { convertToServerMs, getTakeClock } from './clock-estimate.js'
import { selectClockEstimate, selectJoinedRecording } from './selectors.js'
import { countdownChanged } from './slice.js'

const SECOND_MS = 1000
const MAX_PLAYHEAD_LAG_MS = 300
const LATE_COUNTDOWN_MS = 3000

async function readServerTimeMs (scope) {
  const deviceMs = await scope.pause(readDeviceTimeMs(scope.extra.audioEngine))
  return convertToServerMs(selectClockEstimate(scope.getState()), deviceMs)
}

/** Resolves with the server time, once it has reached the recording's start. Someone who joins late gets a countdown too. */
async function runCountdown (scope, recording) {
  let serverTimeMs = await readServerTimeMs(scope)
  const startsAt = serverTimeMs < recording.startsAt ? recording.startsAt : serverTimeMs + LATE_COUNTDOWN_MS
  while (serverTimeMs < startsAt) {
    const remainingMs = Math.ceil(startsAt - serverTimeMs)
    scope.dispatch(countdownChanged(Math.ceil(remainingMs / SECOND_MS)))
    await delayScope(scope, remainingMs % SECOND_MS || SECOND_MS)
    serverTimeMs = await readServerTimeMs(scope)
  }
  return serverTimeMs
}

/** Returns the id of the user's own track. If the project has no room for it, the take is kept as a recovered one. */
function ensureOwnTrack () {
  return (dispatch, getState, { createId }) => {
    const { uid, displayName } = selectUser(getState())
    const ownTrack = selectTracks(getState()).find((track) => track.kind === 'audio' && track.participantId === uid)
    if (ownTrack) return ownTrack.id
    const colorIndex = selectMembers(getState()).find((member) => member.userId === uid)?.colorIndex ?? 0
    const track = { id: createId(), kind: 'audio', name: displayName, participantId: uid, colorIndex }
    dispatch(submitOperation({ type: 'addTrack', track }, { isUndoable: false }))
    return track.id
  }
}

function playFrom (positionMs) {
  return startPlayback({ fromMs: positionMs, isRecording: true, isLooping: false })
}

/** A stall holds the transport back but not the take, and markers are placed at the playhead. */
function catchUpPlayhead (takePositionMs) {
  return (dispatch, getState) => {
    if (!selectIsPlayingForRecording(getState())) return
    if (takePositionMs - dispatch(getPlayheadMs()) > MAX_PLAYHEAD_LAG_MS) dispatch(playFrom(takePositionMs))
  }
}

/** Counts down, records, and resolves when the take has ended. */
export async function recordGroupTake (scope) {
  const { dispatch, getState, extra: { audioEngine, createId } } = scope
  await waitUntil(scope, (state) => selectClockEstimate(state) && selectJoinedRecording(state)?.startsAt)
  const recording = selectJoinedRecording(getState())
  const startServerMs = await runCountdown(scope, recording)

  const project = selectProject(getState())
  const take = {
    assetId: createId(),
    projectId: project.id,
    trackId: dispatch(ensureOwnTrack()),
    name: selectUser(getState()).displayName,
    startMs: Math.round(getGroupPositionMs(recording, startServerMs)),
    groupRecordingId: recording.id
  }
  const originServerMs = recording.startsAt + take.startMs - recording.positionMs
  const getClock = () => getTakeClock(selectClockEstimate(getState()), originServerMs)

  function startTransport () {
    // The group can end while the take's record is being stored.
    if (scope.signal.aborted) return dispatch(stopTake())
    dispatch(countdownChanged(null))
    dispatch(playFrom(take.startMs))
  }

  // Speakers answer each other, so they share the server's clock. Musicians follow the backing track that they hear.
  const clock = project.type === 'podcast' ? getClock() : undefined
  if (clock) {
    scope.fork(() => forEachValue(scope, selectClockEstimate, () => setCaptureClock(audioEngine, getClock())))
    scope.fork(() => forEachValue(scope, selectTakePositionMs, (positionMs) => dispatch(catchUpPlayhead(positionMs))))
  }
  await dispatch(runTake(take, { clock, onArmed: startTransport }))
  dispatch(releaseMicrophone())
}
