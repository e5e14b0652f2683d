import { subtractNotes } from '@roomtone/domain/operations/notes.js'

import { findTouchedItem } from './hit-testing.js'
import { getTickRange } from './note-edits.js'

// `roll` is the piano roll's geometry: `{ timebase, rowPitches }`.

export function getNotePlacement (note, { timebase, rowPitches }) {
  return { ...timebase.getSpan(note), rowIndex: rowPitches.indexOf(note.pitch) }
}

function listIndexes (count) {
  return Array.from({ length: count }, (_, index) => index)
}

/**
 * Returns the block of one note, or of a group, which moves as one and has no handles.
 *
 * @returns {import('./block-drag.js').Block}
 */
export function createNoteBlock (notes, roll) {
  const { timebase, rowPitches } = roll
  const members = notes.map((note) => getNotePlacement(note, roll))
  const { startTick, endTick } = getTickRange(notes)
  const span = timebase.getSpan({ startTick, lengthTicks: endTick - startTick })
  const memberRowIndexes = members.map((member) => member.rowIndex)
  const topRowIndex = Math.min(...memberRowIndexes)
  // A note may hang over the clip's end, as recorded notes do.
  const limits = { startMs: Math.min(timebase.bounds.startMs, span.startMs), endMs: Math.max(timebase.bounds.endMs, span.endMs) }
  return {
    kind: notes.length > 1 ? 'noteGroup' : 'note',
    notes,
    members,
    ...span,
    rowIndex: topRowIndex,
    rowIndexes: listIndexes(rowPitches.length - (Math.max(...memberRowIndexes) - topRowIndex)),
    minLengthMs: timebase.minLengthMs,
    moveLimits: limits,
    trimLimits: limits
  }
}

/** Returns the notes of `block` after its `part` was dragged to `placement`. */
export function placeNotes ({ block, part, placement }, { timebase, rowPitches }) {
  const startTick = timebase.convertMsToNoteTick(placement.startMs)
  if (part !== 'body') {
    return [{ ...block.notes[0], startTick, lengthTicks: Math.max(1, timebase.convertMsToNoteTick(placement.endMs) - startTick) }]
  }
  const shiftTicks = startTick - getTickRange(block.notes).startTick
  return block.notes.map((note) => ({
    ...note,
    pitch: rowPitches[rowPitches.indexOf(note.pitch) + placement.rowIndex - block.rowIndex],
    startTick: note.startTick + shiftTicks
  }))
}

/** Returns `{ previousNotes, nextNotes }` for `drop`, without the dragged notes that a collaborator has since taken out of `notes`. */
export function getDropEdit (drop, notes, roll) {
  const draggedNotes = drop.block.notes
  const staleNotes = new Set(subtractNotes(draggedNotes, notes))
  return {
    previousNotes: draggedNotes.filter((note) => !staleNotes.has(note)),
    nextNotes: placeNotes(drop, roll).filter((note, index) => !staleNotes.has(draggedNotes[index]))
  }
}

/**
 * Returns the block of a selection rectangle that starts at a point of the lanes.
 *
 * @returns {import('./block-drag.js').Block}
 */
export function createMarqueeBlock ({ timeMs, row }, { timebase, rowPitches }) {
  return {
    kind: 'marquee',
    startMs: timeMs,
    endMs: timeMs,
    rowIndex: Math.floor(row),
    rowIndexes: listIndexes(rowPitches.length),
    minLengthMs: 0,
    moveLimits: timebase.bounds,
    trimLimits: timebase.bounds
  }
}

/** Returns `{ startMs, endMs, startRowIndex, endRowIndex }` of a rectangle that began on `anchorRowIndex`. `endRowIndex` is exclusive. */
export function getMarqueeArea (anchorRowIndex, { startMs, endMs, rowIndex }) {
  'worklet'
  return { startMs, endMs, startRowIndex: Math.min(anchorRowIndex, rowIndex), endRowIndex: Math.max(anchorRowIndex, rowIndex) + 1 }
}

/** Lists the notes that overlap `area`, which has the fields that `getMarqueeArea` returns. */
export function listNotesInArea (notes, area, { timebase, rowPitches }) {
  const pitches = rowPitches.slice(area.startRowIndex, area.endRowIndex)
  return notes.filter((note) => {
    const { startMs, endMs } = timebase.getSpan(note)
    return endMs > area.startMs && startMs < area.endMs && pitches.includes(note.pitch)
  })
}

/** Returns the note at a point of the lanes, or null. A shorter note counts as `targetWidth` points wide. */
export function findNoteAt (notes, { timeMs, row, pixelsPerMs, targetWidth }, { timebase, rowPitches }) {
  const rowNotes = notes.filter((note) => note.pitch === rowPitches[Math.floor(row)])
  return findTouchedItem(rowNotes, { timeMs, minLengthMs: targetWidth / pixelsPerMs, getSpan: timebase.getSpan })
}
