import { DRUM_ROWS } from '@roomtone/domain/catalog/drum-map.js'
import { PROJECT_KEYS } from '@roomtone/domain/entities.js'

const PITCH_CLASS_COUNT = 12

export function isBlackKey (pitch) {
  return PROJECT_KEYS[pitch % PITCH_CLASS_COUNT].includes('#')
}

/** Names a drum of a kit, or otherwise the key, with middle C as C4. */
export function getPitchName (pitch, { isKit, t }) {
  const drumRow = isKit && DRUM_ROWS.find((row) => row.pitch === pitch)
  if (drumRow) return t(drumRow.nameKey)
  return `${PROJECT_KEYS[pitch % PITCH_CLASS_COUNT]}${Math.floor(pitch / PITCH_CLASS_COUNT) - 1}`
}
