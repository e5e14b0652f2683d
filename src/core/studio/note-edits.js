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

export function isSameNote (first, second) {
  return first.startTick === second.startTick && first.pitch === second.pitch &&
    first.lengthTicks === second.lengthTicks && first.velocity === second.velocity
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

/** @returns {import('./block-drag.js').Block} */
export function createNoteBlock (note, { timebase, rowPitches }) {
  const span = timebase.getSpan(note)
  // A note may hang over the clip's end, as recorded notes do.
  const limits = { startMs: Math.min(timebase.bounds.startMs, span.startMs), endMs: Math.max(timebase.bounds.endMs, span.endMs) }
  return {
    kind: 'note',
    note,
    ...span,
    rowIndex: rowPitches.indexOf(note.pitch),
    rowIndexes: rowPitches.map((pitch, index) => index),
    minLengthMs: timebase.minLengthMs,
    moveLimits: limits,
    trimLimits: limits
  }
}

export function placeNote (note, placement, { timebase, rowPitches }) {
  const startTick = timebase.convertMsToNoteTick(placement.startMs)
  const lengthTicks = Math.max(1, timebase.convertMsToNoteTick(placement.endMs) - startTick)
  return { ...note, pitch: rowPitches[placement.rowIndex], startTick, lengthTicks }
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

/** Returns the last note of `pitch` that sounds at `timeMs`. A note counts as at least `minLengthMs` long. */
export function findNoteAt (notes, { pitch, timeMs, minLengthMs, timebase }) {
  return notes.findLast((note) => {
    const { startMs, endMs } = timebase.getSpan(note)
    return note.pitch === pitch && timeMs >= startMs && timeMs < Math.max(endMs, startMs + minLengthMs)
  }) ?? null
}

export function getLoudestVelocity (notes) {
  return notes.reduce((loudest, note) => Math.max(loudest, note.velocity), MIN_VELOCITY)
}

/** Scales `notes` so that the loudest has `velocity`, which keeps their accents. */
export function scaleVelocities (notes, velocity) {
  const ratio = velocity / getLoudestVelocity(notes)
  return notes.map((note) => ({ ...note, velocity: clamp(Math.round(note.velocity * ratio), MIN_VELOCITY, MAX_VELOCITY) }))
}
