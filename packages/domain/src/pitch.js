export const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B']
export const SEMITONES_PER_OCTAVE = PITCH_CLASS_NAMES.length
export const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11]
export const MINOR_SCALE_SEMITONES = [0, 2, 3, 5, 7, 8, 10]

/** Returns 0 for C through 11 for B, also for a negative `pitch`. */
export function getPitchClass (pitch) {
  return ((pitch % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE
}

/** Names a MIDI note number, with middle C as C4. */
export function getNoteName (pitch) {
  return `${PITCH_CLASS_NAMES[getPitchClass(pitch)]}${Math.floor(pitch / SEMITONES_PER_OCTAVE) - 1}`
}

export function isBlackKey (pitch) {
  return PITCH_CLASS_NAMES[getPitchClass(pitch)].includes('#')
}
