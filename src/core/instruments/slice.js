import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  // { trackId, startMs, loopEndMs } while played notes are being recorded.
  noteRecording: null,
  // The keyboard's octave by instrument category, once the user has moved it.
  octaves: {},
  // A key such as 'Am', or NO_SCALE_ID. null follows the project's key.
  scaleId: null
}

export const instrumentsSlice = createSlice({
  name: 'instruments',
  initialState,
  reducers: {
    noteRecordingStarted (state, { payload: noteRecording }) {
      state.noteRecording = noteRecording
    },
    noteRecordingStopped (state) {
      state.noteRecording = null
    },
    octaveChanged (state, { payload: { category, octave } }) {
      state.octaves[category] = octave
    },
    scaleChanged (state, { payload: { scaleId } }) {
      state.scaleId = scaleId
    }
  }
})

export const { noteRecordingStarted, noteRecordingStopped, octaveChanged, scaleChanged } = instrumentsSlice.actions
