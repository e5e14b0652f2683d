import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  // { trackId, startMs } while played notes are being recorded.
  noteRecording: null,
  octave: 3,
  // null highlights the project's key, if it has one.
  scaleId: null
}

export const instrumentsSlice = createSlice({
  name: 'instruments',
  initialState,
  reducers: {
    noteRecordingStarted (state, { payload: { trackId, startMs } }) {
      state.noteRecording = { trackId, startMs }
    },
    noteRecordingStopped (state) {
      state.noteRecording = null
    },
    octaveChanged (state, { payload: { octave } }) {
      state.octave = octave
    },
    scaleChanged (state, { payload: { scaleId } }) {
      state.scaleId = scaleId
    }
  }
})

export const { noteRecordingStarted, noteRecordingStopped, octaveChanged, scaleChanged } = instrumentsSlice.actions
