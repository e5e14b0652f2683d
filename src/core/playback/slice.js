import { createSlice } from '@reduxjs/toolkit'
import { projectClosed } from '#core/project/events.js'

// The live position is not here: it changes every frame, so views read it from the engine.
const initialState = {
  isPlaying: false,
  isRecording: false,
  positionMs: 0,
  // Counts starts, stops and seeks, so that a start that waited for a download can tell that it was superseded.
  requestCount: 0,
  loopRegion: null,
  isLoopEnabled: false,
  // Overrides isLoopEnabled until playback stops, unless it is null.
  isLoopingOverride: null,
  isMetronomeEnabled: false,
  silencedTrackId: null
}

function recordRequest (state, positionMs) {
  state.positionMs = positionMs
  state.requestCount += 1
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackStarted (state, { payload: { positionMs, isRecording = false, isLooping = null } }) {
      Object.assign(state, { isPlaying: true, isRecording, isLoopingOverride: isLooping })
      recordRequest(state, positionMs)
    },
    playbackStopped (state, { payload: { positionMs } }) {
      Object.assign(state, { isPlaying: false, isRecording: false, isLoopingOverride: null })
      recordRequest(state, positionMs)
    },
    playbackSought (state, { payload: { positionMs } }) {
      recordRequest(state, positionMs)
    },
    // A recording places its passes by the region that it started with.
    loopRegionChanged (state, { payload }) {
      if (!state.isRecording) state.loopRegion = payload
    },
    loopToggled (state) {
      state.isLoopEnabled = !state.isLoopEnabled
    },
    metronomeToggled (state) {
      state.isMetronomeEnabled = !state.isMetronomeEnabled
    },
    trackClipsSilenced (state, { payload: trackId }) {
      state.silencedTrackId = trackId
    }
  },
  extraReducers: (builder) => builder.addCase(projectClosed, () => initialState)
})

export const {
  playbackStarted,
  playbackStopped,
  playbackSought,
  loopRegionChanged,
  loopToggled,
  metronomeToggled,
  trackClipsSilenced
} = playbackSlice.actions
