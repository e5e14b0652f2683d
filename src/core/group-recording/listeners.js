import { getGroupPositionMs } from '@roomtone/domain/group-recording.js'
import { setCaptureMuted } from '@roomtone/native-audio/capture-client.js'

import { watchQuery } from '#core/connection/subscriptions.js'
import { runBetween } from '#core/lifecycle/run-between.js'
import { runWhileProjectOpen } from '#core/lifecycle/scopes.js'
import { forEachValue, waitUntil } from '#core/lifecycle/watch-state.js'
import { noticeShown } from '#core/notices/slice.js'
import { seekPlayback } from '#core/playback/thunks.js'
import { projectClosed } from '#core/project/events.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { releaseMicrophone } from '#core/recording/input-thunks.js'
import { stopTake } from '#core/recording/run-take.js'
import { selectIsInputOpen } from '#core/recording/selectors.js'
import { takeChanged } from '#core/recording/slice.js'
import { userSignedOut } from '#core/session/slice.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { talkbackJoined, talkbackLeft, talkbackMuteChanged } from '#core/talkback/slice.js'

import { publishParticipant } from './publish-participant.js'
import { recordGroupTake } from './record-group-take.js'
import { selectIsGroupRecording, selectIsMuted, selectJoinedRecording } from './selectors.js'
import { groupJoined, groupLeft, participantsReceived, recordingsReceived } from './slice.js'
import { trackServerClock } from './track-server-clock.js'

// More than the latest, because a guest who was offline must still learn when their own recording stopped.
const WATCHED_RECORDING_COUNT = 10

async function watchGroupRecordings (scope, { projectId }) {
  const { dispatch } = scope
  await waitUntil(scope, (state) => selectIsProjectOnServer(state, projectId))
  const recordingsQuery = {
    path: `projects/${projectId}/groupRecordings`,
    orderBy: [['createdAt', 'desc']],
    limit: WATCHED_RECORDING_COUNT
  }
  const participantsQuery = { path: `projects/${projectId}/groupParticipants` }
  scope.addCleanup(dispatch(watchQuery(recordingsQuery, (recordings) => dispatch(recordingsReceived(recordings)))))
  scope.addCleanup(dispatch(watchQuery(participantsQuery, (participants) => dispatch(participantsReceived(participants)))))
}

// Each take starts unmuted, so the setting is sent again when one starts.
function followMute (scope) {
  const selectIsTakeMuted = (state) => selectIsMuted(state) && selectIsGroupRecording(state)
  return Promise.all([
    forEachValue(scope, selectIsMuted, (isMuted) => scope.dispatch(talkbackMuteChanged(isMuted))),
    forEachValue(scope, selectIsTakeMuted, (isMuted) => {
      setCaptureMuted(scope.extra.audioEngine, isMuted)
      scope.dispatch(takeChanged({ isMuted }))
    })
  ])
}

/** However late the stop arrives, the clip ends where everyone else's does. */
async function waitForStop (scope) {
  await waitUntil(scope, (state) => selectJoinedRecording(state)?.stoppedAt)
  const { dispatch, getState } = scope
  dispatch(noticeShown({ messageKey: 'groupRecording.notices.ended' }))
  if (!selectIsGroupRecording(getState())) return
  const recording = selectJoinedRecording(getState())
  const endMs = getGroupPositionMs(recording, recording.stoppedAt)
  dispatch(takeChanged({ keptRange: { startMs: 0, endMs } }))
  dispatch(stopTake())
  dispatch(seekPlayback(endMs))
}

async function runParticipantSession (scope, { recordingId }) {
  const { dispatch, getState } = scope
  const projectId = selectOpenProjectId(getState())
  dispatch(talkbackJoined({ projectId, sessionId: recordingId }))
  scope.addCleanup(() => {
    dispatch(stopTake())
    dispatch(talkbackLeft())
    dispatch(releaseMicrophone())
  })

  const take = recordGroupTake(scope)
  await scope.pause(Promise.race([take, waitForStop(scope), waitUntil(scope, (state) => !selectIsInputOpen(state))]))
  dispatch(groupLeft())
}

export function registerGroupRecordingListeners (startListening) {
  runWhileProjectOpen(startListening, watchGroupRecordings)
  for (const task of [runParticipantSession, trackServerClock, publishParticipant, followMute]) {
    runBetween(startListening, { start: groupJoined, ends: [groupLeft, projectClosed, userSignedOut] }, task)
  }
}
