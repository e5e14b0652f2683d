import { DRUM_ROWS, isDrumKit } from '@roomtone/domain/catalog/drum-map.js'
import { clamp } from '@roomtone/domain/clamp.js'
import { MAX_PITCH, MAX_VELOCITY, MIN_PITCH, MIN_VELOCITY } from '@roomtone/domain/limits.js'
import { convertMsToTicks, convertTicksToMs } from '@roomtone/domain/time.js'

const MIN_NOTE_LENGTH_TICKS = 30

/** Lists the pitch of each piano roll row, from the top. A kit gets its drums, plus any other pitch that `notes` use. */
export function listRowPitches (instrumentId, notes) {
  if (!isDrumKit(instrumentId)) return Array.from({ length: MAX_PITCH + 1 }, (_, index) => MAX_PITCH - index)
  return [...new Set([...DRUM_ROWS, ...notes].map(({ pitch }) => pitch))].sort((left, right) => right - left)
}

/** Returns the fractional row to center on: the middle of `notes` when they all fit, and otherwise their median. */
export function getCenterRow (notes, { rowPitches, centerPitch, visibleRowCount }) {
  const pitches = notes.length > 0 ? notes.map((note) => note.pitch).sort((left, right) => right - left) : [centerPitch]
  const topRowIndex = rowPitches.indexOf(pitches[0])
  const rowCount = rowPitches.indexOf(pitches.at(-1)) + 1 - topRowIndex
  if (rowCount <= visibleRowCount) return topRowIndex + rowCount / 2
  return rowPitches.indexOf(pitches[Math.floor(pitches.length / 2)]) + 0.5
}

/** Converts between the ticks of a clip's notes and timeline time. */
export function createNoteTimebase (clip, tempoBpm) {
  const originTick = clip.startTick - clip.offsetTicks
  const convertNoteTickToMs = (noteTick) => convertTicksToMs(originTick + noteTick, tempoBpm)
  return {
    bounds: { startMs: convertNoteTickToMs(clip.offsetTicks), endMs: convertNoteTickToMs(clip.offsetTicks + clip.lengthTicks) },
    convertMsToNoteTick: (timeMs) => Math.max(0, Math.round(convertMsToTicks(timeMs, tempoBpm)) - originTick),
    getSpan: (note) => ({ startMs: convertNoteTickToMs(note.startTick), endMs: convertNoteTickToMs(note.startTick + note.lengthTicks) }),
    minLengthMs: convertTicksToMs(MIN_NOTE_LENGTH_TICKS, tempoBpm)
  }
}

/** Moves each start to the nearest line of the project's grid that is inside the clip. Lengths are kept. */
export function quantizeNotes (notes, { clip, gridTicks }) {
  const originTick = clip.startTick - clip.offsetTicks
  const firstLineIndex = Math.ceil(clip.startTick / gridTicks)
  const lastLineIndex = Math.ceil((clip.startTick + clip.lengthTicks) / gridTicks) - 1
  if (lastLineIndex < firstLineIndex) return notes
  return notes.map((note) => {
    const lineIndex = clamp(Math.round((originTick + note.startTick) / gridTicks), firstLineIndex, lastLineIndex)
    return { ...note, startTick: lineIndex * gridTicks - originTick }
  })
}

/** Returns null when a note would leave the MIDI range, because clamping it would change the melody. */
export function transposeNotes (notes, semitoneCount) {
  const transposed = notes.map((note) => ({ ...note, pitch: note.pitch + semitoneCount }))
  return transposed.every(({ pitch }) => pitch >= MIN_PITCH && pitch <= MAX_PITCH) ? transposed : null
}

/** Lists the notes that start within the clip's trimmed range. */
export function listAudibleNotes ({ notes, offsetTicks, lengthTicks }) {
  return notes.filter((note) => note.startTick >= offsetTicks && note.startTick < offsetTicks + lengthTicks)
}

/** Returns `template` at the start of the grid cell that contains `noteTick`, kept inside the clip. */
export function createNoteAt (template, noteTick, { clip, gridTicks }) {
  const originTick = clip.startTick - clip.offsetTicks
  const endTick = clip.offsetTicks + clip.lengthTicks
  const cellTick = Math.floor((originTick + Math.min(noteTick, endTick - 1)) / gridTicks) * gridTicks - originTick
  const startTick = Math.max(clip.offsetTicks, cellTick)
  return { ...template, startTick, lengthTicks: Math.min(template.lengthTicks, endTick - startTick) }
}

/** Returns `{ startTick, endTick }` around `notes`. */
export function getTickRange (notes) {
  return {
    startTick: Math.min(...notes.map((note) => note.startTick)),
    endTick: Math.max(...notes.map((note) => note.startTick + note.lengthTicks))
  }
}

/**
 * Returns copies of `notes` that follow them after a whole number of grid steps. A phrase that ends within a beat before
 * a bar line, or just after it, is repeated after whole bars, so that a final rest or a late release keeps it in time.
 */
export function createFollowingCopies (notes, { gridTicks, beatTicks, barTicks }) {
  const { startTick, endTick } = getTickRange(notes)
  const lengthTicks = endTick - startTick
  const wholeBarTicks = Math.max(1, Math.round(lengthTicks / barTicks)) * barTicks
  const overhangTicks = lengthTicks - wholeBarTicks
  const isWholeBars = notes.length > 1 && overhangTicks > -beatTicks && overhangTicks < beatTicks / 4
  const shiftTicks = isWholeBars ? wholeBarTicks : Math.ceil(lengthTicks / gridTicks) * gridTicks
  return notes.map((note) => ({ ...note, startTick: note.startTick + shiftTicks }))
}

export function getLoudestVelocity (notes) {
  return notes.reduce((loudest, note) => Math.max(loudest, note.velocity), MIN_VELOCITY)
}

/** Scales `notes` so that the loudest has `velocity`, which keeps their accents. */
export function scaleVelocities (notes, velocity) {
  const ratio = velocity / getLoudestVelocity(notes)
  return notes.map((note) => ({ ...note, velocity: clamp(Math.round(note.velocity * ratio), MIN_VELOCITY, MAX_VELOCITY) }))
}
