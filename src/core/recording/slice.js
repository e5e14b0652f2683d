import { createSlice } from '@reduxjs/toolkit'

import { groupLeft } from '#core/group-recording/slice.js'
import { projectClosed } from '#core/project/events.js'

const NO_PEAKS = { peaks: [], peakDurationMs: 40, durationMs: 0 }
const INITIAL_PROGRESS = { frameCount: 0, zeroFrameCount: 0, lastClippedFrame: null }

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: {
    route: null,
    isInputOpen: false,
    // The user opened the input themselves, so it stays open after a take.
    isInputKeptOpen: false,
    isMonitoring: false,
    isPunchEnabled: false,
    isStarting: false,
    take: null,
    progress: INITIAL_PROGRESS,
    livePeaks: NO_PEAKS,
    freeBytes: null,
    // One of the names in microphone-dialog.js.
    dialog: null,
    recoveredTakes: null
  },
  reducers: {
    routeChanged (state, { payload: route }) {
      state.route = route
    },
    inputOpened (state) {
      state.isInputOpen = true
    },
    inputKeptOpen (state) {
      state.isInputKeptOpen = true
    },
    inputClosed (state) {
      state.isInputOpen = false
      state.isInputKeptOpen = false
    },
    monitoringChanged (state, { payload: isMonitoring }) {
      state.isMonitoring = isMonitoring
    },
    punchToggled (state) {
      state.isPunchEnabled = !state.isPunchEnabled
    },
    takeRequested (state) {
      state.isStarting = true
    },
    takeRequestEnded (state) {
      state.isStarting = false
    },
    takeStarted (state, { payload: take }) {
      Object.assign(state, { take, isStarting: false, progress: INITIAL_PROGRESS, livePeaks: NO_PEAKS })
    },
    takeChanged (state, { payload: changes }) {
      if (state.take) Object.assign(state.take, changes)
    },
    takeProgressed (state, { payload: { frameCount, zeroFrameCount, clippedFrameCount, livePeaks } }) {
      const lastClippedFrame = clippedFrameCount > 0 ? frameCount : state.progress.lastClippedFrame
      state.progress = { frameCount, zeroFrameCount, lastClippedFrame }
      state.livePeaks = livePeaks
    },
    takeEnded (state) {
      Object.assign(state, { take: null, progress: INITIAL_PROGRESS, livePeaks: NO_PEAKS })
    },
    freeBytesMeasured (state, { payload: freeBytes }) {
      state.freeBytes = freeBytes
    },
    dialogShown (state, { payload: dialog }) {
      state.dialog = dialog
    },
    dialogDismissed (state) {
      state.dialog = null
    },
    recoveredTakesRestored (state, { payload: recoveredTakes }) {
      state.recoveredTakes = recoveredTakes
    }
  },
  extraReducers: (builder) => {
    builder.addCase(projectClosed, (state) => {
      Object.assign(state, { isMonitoring: false, isPunchEnabled: false, dialog: null })
    })
    builder.addCase(groupLeft, (state) => {
      if (state.dialog === 'stopGroup') state.dialog = null
    })
  }
})

export const {
  routeChanged,
  inputOpened,
  inputKeptOpen,
  inputClosed,
  monitoringChanged,
  punchToggled,
  takeRequested,
  takeRequestEnded,
  takeStarted,
  takeChanged,
  takeProgressed,
  takeEnded,
  freeBytesMeasured,
  dialogShown,
  dialogDismissed,
  recoveredTakesRestored
} = recordingSlice.actions
