export const selectNoteRecording = (state) => state.instruments.noteRecording
export const selectIsRecordingNotes = (state) => state.instruments.noteRecording !== null
export const selectOctave = (state) => state.instruments.octave
export const selectScaleId = (state) => state.instruments.scaleId
