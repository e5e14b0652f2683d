import { DRUM_ROWS } from '@roomtone/domain/catalog/drum-map.js'
import { getNoteName } from '@roomtone/domain/pitch.js'

/** Names a drum of a kit, or otherwise the note. */
export function getPitchName (pitch, { isKit, t }) {
  const drumRow = isKit && DRUM_ROWS.find((row) => row.pitch === pitch)
  return drumRow ? t(drumRow.nameKey) : getNoteName(pitch)
}
