import { getPitchClass, MAJOR_SCALE_SEMITONES, MINOR_SCALE_SEMITONES, PITCH_CLASS_NAMES } from '@roomtone/domain/pitch.js'

export const NO_SCALE_ID = 'none'

/** @param {string} key such as 'C' or 'F#m' */
export function splitKey (key) {
  return { tonic: key.replace(/m$/, ''), mode: key.endsWith('m') ? 'minor' : 'major' }
}

/** @returns {number[]} the pitch classes of the key, starting with its tonic */
export function listScalePitchClasses (key) {
  const { tonic, mode } = splitKey(key)
  const semitones = mode === 'minor' ? MINOR_SCALE_SEMITONES : MAJOR_SCALE_SEMITONES
  return semitones.map((semitone) => getPitchClass(PITCH_CLASS_NAMES.indexOf(tonic) + semitone))
}
