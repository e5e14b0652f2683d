import { getPitchClass, PITCH_CLASS_NAMES } from '@roomtone/domain/pitch.js'

export const NO_SCALE_ID = 'none'

const MAJOR_SEMITONES = [0, 2, 4, 5, 7, 9, 11]
const MINOR_SEMITONES = [0, 2, 3, 5, 7, 8, 10]

/** @param {string} key such as 'C' or 'F#m' */
export function splitKey (key) {
  return { tonic: key.replace(/m$/, ''), mode: key.endsWith('m') ? 'minor' : 'major' }
}

/** @returns {number[]} the pitch classes of the key, starting with its tonic */
export function listScalePitchClasses (key) {
  const { tonic, mode } = splitKey(key)
  const semitones = mode === 'minor' ? MINOR_SEMITONES : MAJOR_SEMITONES
  return semitones.map((semitone) => getPitchClass(PITCH_CLASS_NAMES.indexOf(tonic) + semitone))
}
