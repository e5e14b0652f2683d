import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  // { trackId, startMs, loopEndMs } while played notes are being recorded.
  noteRecording: null,
  // The notes of that recording so far, with `startTick` on the project's timeline.
  playedNotes: [],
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
      state.playedNotes = []
    },
    playedNotesChanged (state, { payload: { notes } }) {
      state.playedNotes = notes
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

export const { noteRecordingStarted, noteRecordingStopped, octaveChanged, playedNotesChanged, scaleChanged } = instrumentsSlice.actions
