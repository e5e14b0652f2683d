import { MAX_PARTICIPANT_COUNT } from '@roomtone/domain/group-recording.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

import { callFunction } from '#core/connection/call-function.js'
import { noticeShown } from '#core/notices/slice.js'
import { getPlayheadMs, stopPlayback } from '#core/playback/thunks.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { releaseMicrophone } from '#core/recording/input-thunks.js'
import { selectIsRecording } from '#core/recording/selectors.js'
import { dialogShown } from '#core/recording/slice.js'
import { prepareToRecord } from '#core/recording/start-recording.js'
import { createTakeClips } from '#core/recording/take-clips.js'
import { selectUserId } from '#core/session/selectors.js'
import { finalizeAsset } from '#core/uploads/thunks.js'

import { selectActiveRecording, selectGroupPhase, selectJoinedRecordingId, selectParticipants } from './selectors.js'
import { groupJoined, groupLeft, recordingReceived } from './slice.js'

const STOP_TIMEOUT_MS = 5000

function callForRecording (name, data, options) {
  return async (dispatch, getState) => {
    const projectId = selectOpenProjectId(getState())
    const recording = await dispatch(callFunction(name, { projectId, ...data }, options))
    if (selectOpenProjectId(getState()) === projectId) dispatch(recordingReceived(recording))
    return recording
  }
}

function selectOtherParticipantCount (state) {
  return selectParticipants(state).filter(({ id }) => id !== selectUserId(state)).length
}

/** Joins the project's group recording, which it creates if there is none. Resolves with whether the user is in it. */
export function joinGroupRecording () {
  return async (dispatch, getState, { clock }) => {
    if (selectIsRecording(getState())) {
      dispatch(noticeShown({ messageKey: 'groupRecording.notices.finishTakeFirst' }))
      return false
    }
    const activeRecording = selectActiveRecording(getState(), clock.getTimeMs())
    if (activeRecording && selectOtherParticipantCount(getState()) >= MAX_PARTICIPANT_COUNT) {
      dispatch(noticeShown({ messageKey: 'groupRecording.notices.full', values: { count: MAX_PARTICIPANT_COUNT }, tone: 'error' }))
      return false
    }
    if (!await dispatch(prepareToRecord())) return false

    dispatch(stopPlayback())
    try {
      const positionMs = Math.min(Math.round(dispatch(getPlayheadMs())), MAX_PROJECT_LENGTH_MS - 1)
      const recording = activeRecording ?? await dispatch(callForRecording('createGroupRecording', { positionMs }))
      dispatch(groupJoined({ recordingId: recording.id }))
      return true
    } catch (error) {
      dispatch(releaseMicrophone())
      throw error
    }
  }
}

export function startGroupCountdown () {
  return async (dispatch, getState) => {
    try {
      await dispatch(callForRecording('startGroupCountdown', { recordingId: selectJoinedRecordingId(getState()) }))
    } catch {
      dispatch(noticeShown({ messageKey: 'groupRecording.notices.startFailed', tone: 'error' }))
    }
  }
}

/** Stops everyone's take. Without a connection it stops only the user's own. */
export function stopGroupRecording () {
  return async (dispatch, getState) => {
    const recordingId = selectJoinedRecordingId(getState())
    try {
      await dispatch(callForRecording('stopGroupRecording', { recordingId }, { timeoutMs: STOP_TIMEOUT_MS }))
    } catch {
      dispatch(groupLeft())
      dispatch(noticeShown({ messageKey: 'groupRecording.notices.stopFailed' }))
    }
  }
}

/** The last person to leave ends the recording. */
export function leaveGroupRecording () {
  return (dispatch, getState) => dispatch(selectOtherParticipantCount(getState()) === 0 ? stopGroupRecording() : groupLeft())
}

/** The record button inside a group: starts the countdown, or asks whom to stop. */
export function advanceGroupRecording () {
  return (dispatch, getState) => {
    const phase = selectGroupPhase(getState())
    if (phase === 'waiting') return dispatch(startGroupCountdown())
    if (phase === 'joining') return
    return dispatch(selectOtherParticipantCount(getState()) === 0 ? stopGroupRecording() : dialogShown('stopGroup'))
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
