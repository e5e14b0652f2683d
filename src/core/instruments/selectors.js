import { selectProject } from '#core/project/selectors.js'
import { NO_SCALE_ID } from './scales.js'

const DEFAULT_OCTAVES = { bass: 2, other: 4 }
const DEFAULT_OCTAVE = 3

export const selectNoteRecording = (state) => state.instruments.noteRecording
export const selectPlayedNotes = (state) => state.instruments.playedNotes
export const selectIsRecordingNotes = (state) => state.instruments.noteRecording !== null

export function selectOctave (state, category) {
  return state.instruments.octaves[category] ?? DEFAULT_OCTAVES[category] ?? DEFAULT_OCTAVE
}

/** The key whose notes the keyboard marks, or null. */
export function selectHighlightedKey (state) {
  const scaleId = state.instruments.scaleId ?? selectProject(state)?.key ?? null
  return scaleId === NO_SCALE_ID ? null : scaleId
}
