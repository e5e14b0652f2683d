import { DRUM_ROWS } from '@roomtone/domain/catalog/drum-map.js'
import { PITCH_CLASS_NAMES } from '@roomtone/domain/effects/voice-effects.js'

const PITCH_CLASS_COUNT = PITCH_CLASS_NAMES.length

export function isBlackKey (pitch) {
  return PITCH_CLASS_NAMES[pitch % PITCH_CLASS_COUNT].includes('#')
}

/** Names a drum of a kit, or otherwise the key, with middle C as C4. */
export function getPitchName (pitch, { isKit, t }) {
  const drumRow = isKit && DRUM_ROWS.find((row) => row.pitch === pitch)
  if (drumRow) return t(drumRow.nameKey)
  return `${PITCH_CLASS_NAMES[pitch % PITCH_CLASS_COUNT]}${Math.floor(pitch / PITCH_CLASS_COUNT) - 1}`
}
