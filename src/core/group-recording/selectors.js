import { createSelector } from '@reduxjs/toolkit'
import { isGroupRecordingActive, isParticipantPresent } from '@roomtone/domain/group-recording.js'

import { selectTake } from '#core/recording/selectors.js'

export const selectJoinedRecordingId = (state) => state.groupRecording.joinedRecordingId
export const selectClockEstimate = (state) => state.groupRecording.clockEstimate
export const selectCountdownSeconds = (state) => state.groupRecording.countdownSeconds
export const selectIsMuted = (state) => state.groupRecording.isMuted
export const selectIsGroupRecording = (state) => Boolean(selectTake(state)?.groupRecordingId)
export const selectRecordings = (state) => state.groupRecording.recordings

const selectLatestRecording = (state) => state.groupRecording.recordings[0] ?? null
const selectAllParticipants = (state) => state.groupRecording.participants

export function selectJoinedRecording (state) {
  return state.groupRecording.recordings.find(({ id }) => id === selectJoinedRecordingId(state)) ?? null
}

/** The phone's own time will do for `timeMs`, since a recording expires only after many minutes. */
export function selectActiveRecording (state, timeMs) {
  const recording = selectLatestRecording(state)
  return isGroupRecordingActive(recording, timeMs) ? recording : null
}

/** Returns the recording that the user has neither joined nor declined, or null. */
export function selectInvitation (state, timeMs) {
  const recording = selectActiveRecording(state, timeMs)
  return recording && recording.id !== state.groupRecording.dismissedRecordingId ? recording : null
}

/** Returns the documents of those who are in the latest recording. A document's id is its user's. */
export const selectParticipants = createSelector([selectAllParticipants, selectLatestRecording], (participants, recording) => {
  return participants.filter((participant) => participant.recordingId === recording?.id && isParticipantPresent(participant))
})

/** Returns 'joining', 'waiting', 'countdown' or 'recording'; null outside a group. */
export function selectGroupPhase (state) {
  if (selectJoinedRecordingId(state) === null) return null
  if (selectCountdownSeconds(state) !== null) return 'countdown'
  if (selectIsGroupRecording(state)) return 'recording'
  return selectClockEstimate(state) !== null && selectJoinedRecording(state)?.startsAt === null ? 'waiting' : 'joining'
}
