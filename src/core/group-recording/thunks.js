import { MAX_PARTICIPANT_COUNT } from '@roomtone/domain/group-recording.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

import { waitForRetry } from '#core/connection/backoff.js'
import { callFunction, isTransientError } from '#core/connection/call-function.js'
import { noticeShown } from '#core/notices/slice.js'
import { getPlayheadMs, stopPlayback } from '#core/playback/thunks.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { reserveMicrophone } from '#core/recording/input-thunks.js'
import { selectIsRecording, selectIsTakeStarting } from '#core/recording/selectors.js'
import { dialogShown } from '#core/recording/slice.js'
import { prepareToRecord } from '#core/recording/start-recording.js'
import { createTakeClips } from '#core/recording/take-clips.js'
import { selectUserId } from '#core/session/selectors.js'
import { createSessionCheck } from '#core/session/session-check.js'
import { finalizeAsset } from '#core/uploads/thunks.js'

import { selectActiveRecording, selectGroupPhase, selectJoinedRecordingId, selectParticipants } from './selectors.js'
import { groupJoined, groupLeft, recordingReceived } from './slice.js'

const NOTICE_BY_REFUSAL = { recordingFull: 'full', recordingEnded: 'ended' }

/** Calls a function that resolves with the changed recording. */
function callForRecording (name, data) {
  return async (dispatch, getState) => {
    const recording = await dispatch(callFunction(name, data))
    if (selectOpenProjectId(getState()) === data.projectId) dispatch(recordingReceived(recording))
    return recording
  }
}

function selectJoinedIds (state) {
  return { projectId: selectOpenProjectId(state), recordingId: selectJoinedRecordingId(state) }
}

function selectOtherParticipantCount (state) {
  return selectParticipants(state).filter(({ id }) => id !== selectUserId(state)).length
}

function showJoinFailure (reason) {
  const messageKey = `groupRecording.notices.${NOTICE_BY_REFUSAL[reason] ?? 'joinFailed'}`
  return noticeShown({ messageKey, values: { count: MAX_PARTICIPANT_COUNT }, tone: 'error' })
}

/** Resolves whether the server admitted the user. */
function requestAdmission (ids) {
  return async (dispatch) => {
    try {
      await dispatch(callFunction('joinGroupRecording', ids))
      return true
    } catch (error) {
      dispatch(showJoinFailure(error.reason))
      return false
    }
  }
}

/** Without an `activeRecording` it creates one. */
function enterRecording (activeRecording) {
  return async (dispatch, getState) => {
    if (!await dispatch(prepareToRecord())) return false
    dispatch(stopPlayback())
    const projectId = selectOpenProjectId(getState())
    const positionMs = Math.min(Math.round(dispatch(getPlayheadMs())), MAX_PROJECT_LENGTH_MS - 1)
    const { id: recordingId } = activeRecording ?? await dispatch(callForRecording('createGroupRecording', { projectId, positionMs }))
    const isAdmitted = await dispatch(requestAdmission({ projectId, recordingId }))
    if (!isAdmitted || selectOpenProjectId(getState()) !== projectId) return false
    dispatch(groupJoined({ recordingId }))
    return true
  }
}

/** Joins the project's group recording, which it creates if there is none. Resolves with whether the user is in it. */
export function joinGroupRecording () {
  return async (dispatch, getState, { clock }) => {
    if (selectIsRecording(getState()) || selectIsTakeStarting(getState())) {
      dispatch(noticeShown({ messageKey: 'groupRecording.notices.finishTakeFirst' }))
      return false
    }
    const activeRecording = selectActiveRecording(getState(), clock.getTimeMs())
    if (activeRecording && selectOtherParticipantCount(getState()) >= MAX_PARTICIPANT_COUNT) {
      dispatch(showJoinFailure('recordingFull'))
      return false
    }
    return dispatch(reserveMicrophone(enterRecording(activeRecording)))
  }
}

export function startGroupCountdown () {
  return async (dispatch, getState) => {
    try {
      await dispatch(reserveMicrophone(callForRecording('startGroupCountdown', selectJoinedIds(getState()))))
    } catch {
      dispatch(noticeShown({ messageKey: 'groupRecording.notices.startFailed', tone: 'error' }))
    }
  }
}

function sendStop (request) {
  return async (dispatch, getState) => {
    const isSameSession = createSessionCheck(getState)
    for (let failureCount = 1; isSameSession(); failureCount++) {
      try {
        const { stoppedAt } = await dispatch(callForRecording('stopGroupRecording', request))
        if (stoppedAt !== null) dispatch(noticeShown({ messageKey: 'groupRecording.notices.ended' }))
        return
      } catch (error) {
        if (failureCount === 1) dispatch(noticeShown({ messageKey: 'groupRecording.notices.stopFailed' }))
        if (!isTransientError(error)) return
        await dispatch(waitForRetry(failureCount))
      }
    }
  }
}

/** Ends the user's own take at once, and everyone else's when the server can be reached. */
export function stopGroupRecording ({ onlyIfAlone = false } = {}) {
  return (dispatch, getState) => {
    const ids = selectJoinedIds(getState())
    dispatch(groupLeft())
    dispatch(sendStop({ ...ids, onlyIfAlone }))
  }
}

/** The last person to leave ends the recording. The server checks again, because someone can join before the request arrives. */
export function leaveGroupRecording () {
  return (dispatch, getState) => {
    const isAlone = selectOtherParticipantCount(getState()) === 0
    return dispatch(isAlone ? stopGroupRecording({ onlyIfAlone: true }) : groupLeft())
  }
}

/** The record button inside a group: starts the countdown, or asks whom to stop. */
export function advanceGroupRecording () {
  return (dispatch, getState) => {
    const phase = selectGroupPhase(getState())
    if (phase === 'waiting') return dispatch(startGroupCountdown())
    if (phase === 'joining') return
    return dispatch(selectOtherParticipantCount(getState()) === 0 ? leaveGroupRecording() : dialogShown('stopGroup'))
  }
}

/** Extends the pending clip of an absent guest over the audio that their phone had backed up. */
export function finalizePendingTake (pendingClip) {
  return async (dispatch, getState) => {
    const { assetId, trackId, name, startMs, offsetMs } = pendingClip
    const projectId = selectOpenProjectId(getState())
    const { durationMs } = await dispatch(finalizeAsset({ projectId, assetId }))
    const [clip] = createTakeClips({ assetId, trackId, name, startMs: startMs - offsetMs }, durationMs)
    // The guest's phone adds the whole take under the asset's id if it does return.
    const operations = [{ type: 'deleteClip', clipId: pendingClip.id }, { type: 'addClip', clip: { ...clip, id: `${assetId}-backup` } }]
    dispatch(submitOperation({ type: 'batch', operations }, { projectId }))
  }
}
