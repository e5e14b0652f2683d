import { createSlice } from '@reduxjs/toolkit'

import { projectClosed } from '#core/project/events.js'

const initialState = {
  selectedTrackId: null,
  selectedClipId: null,
  // null selects the default of the project type.
  snapId: null,
  // { startMs, endMs } across all tracks.
  selectedRange: null,
  // Ranges that a pending "shorten silences" edit would remove.
  previewRanges: [],
  // A preference, which outlasts the project.
  isPianoRollCompact: false
}

export const studioSlice = createSlice({
  name: 'studio',
  initialState,
  reducers: {
    trackSelected (state, { payload: { trackId } }) {
      state.selectedTrackId = trackId
      state.selectedClipId = null
    },
    clipSelected (state, { payload: { clipId, trackId } }) {
      state.selectedTrackId = trackId
      state.selectedClipId = clipId
      state.selectedRange = null
    },
    snapChanged (state, { payload: { snapId } }) {
      state.snapId = snapId
    },
    rangeSelected (state, { payload: { startMs, endMs } }) {
      state.selectedRange = { startMs, endMs }
      state.selectedClipId = null
    },
    rangeCleared (state) {
      state.selectedRange = null
    },
    previewRangesChanged (state, { payload: { ranges } }) {
      state.previewRanges = ranges
    },
    pianoRollCompactToggled (state) {
      state.isPianoRollCompact = !state.isPianoRollCompact
    }
  },
  extraReducers: (builder) => {
    builder.addCase(projectClosed, ({ isPianoRollCompact }) => ({ ...initialState, isPianoRollCompact }))
  }
})

export const {
  clipSelected,
  pianoRollCompactToggled,
  previewRangesChanged,
  rangeCleared,
  rangeSelected,
  snapChanged,
  trackSelected
} = studioSlice.actions
