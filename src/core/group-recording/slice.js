import { createSlice } from '@reduxjs/toolkit'

import { projectClosed } from '#core/project/events.js'

const NOT_JOINED = { joinedRecordingId: null, clockEstimate: null, countdownSeconds: null, isMuted: false }

// `recordings` is newest first.
const initialState = { ...NOT_JOINED, recordings: [], participants: [], dismissedRecordingId: null }

export const groupRecordingSlice = createSlice({
  name: 'groupRecording',
  initialState,
  reducers: {
    recordingsReceived (state, { payload: recordings }) {
      state.recordings = recordings
    },
    // A function's answer can arrive before the listener's.
    recordingReceived (state, { payload: recording }) {
      const known = state.recordings.find(({ id }) => id === recording.id)
      if (!known) state.recordings.unshift(recording)
      else Object.assign(known, { startsAt: known.startsAt ?? recording.startsAt, stoppedAt: known.stoppedAt ?? recording.stoppedAt })
    },
    participantsReceived (state, { payload: participants }) {
      state.participants = participants
    },
    invitationDismissed (state, { payload: { recordingId } }) {
      state.dismissedRecordingId = recordingId
    },
    groupJoined (state, { payload: { recordingId } }) {
      Object.assign(state, NOT_JOINED, { joinedRecordingId: recordingId, dismissedRecordingId: recordingId })
    },
    groupLeft (state) {
      Object.assign(state, NOT_JOINED)
    },
    clockEstimated (state, { payload: clockEstimate }) {
      state.clockEstimate = clockEstimate
    },
    countdownChanged (state, { payload: countdownSeconds }) {
      state.countdownSeconds = countdownSeconds
    },
    muteToggled (state) {
      state.isMuted = !state.isMuted
    }
  },
  extraReducers: (builder) => {
    builder.addCase(projectClosed, () => initialState)
  }
})

export const {
  recordingsReceived,
  recordingReceived,
  participantsReceived,
  invitationDismissed,
  groupJoined,
  groupLeft,
  clockEstimated,
  countdownChanged,
  muteToggled
} = groupRecordingSlice.actions
