import { SEMITONES_PER_OCTAVE } from '../pitch.js'

const NATURAL_PITCH_CLASSES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 }
const MINOR_THIRD_SEMITONES = 3
const MAX_UPWARD_SEMITONES = 5

// A minor key has the notes of its relative major, so a loop in Am needs no transposition in C.
function getRelativeMajorPitchClass (key) {
  const accidental = Number(key[1] === '#') - Number(key[1] === 'b')
  return NATURAL_PITCH_CLASSES[key[0]] + accidental + (key.endsWith('m') ? MINOR_THIRD_SEMITONES : 0)
}

/** Returns the smallest shift, from -6 to 5, that fits a loop to the project's key. It is 0 if either key is null. */
export function getTranspositionSemitones ({ loopKey, projectKey }) {
  if (!loopKey || !projectKey) return 0
  const difference = getRelativeMajorPitchClass(projectKey) - getRelativeMajorPitchClass(loopKey)
  const upward = (difference + 2 * SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE
  return upward > MAX_UPWARD_SEMITONES ? upward - SEMITONES_PER_OCTAVE : upward
}
