import { MAX_NOTES_PER_CLIP, MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { TICKS_PER_QUARTER_NOTE, convertMsToTicks, getTicksPerBar } from '@roomtone/domain/time.js'

// A player who aims at the first beat is often slightly early. Earlier notes belong to the count-in.
const MAX_EARLY_TICKS = TICKS_PER_QUARTER_NOTE / 4
const MIN_LENGTH_TICKS = TICKS_PER_QUARTER_NOTE / 32

/**
 * Pairs the engine's note-on and note-off events into notes. The passes of a loop region accumulate.
 *
 * @param {{ startMs: number, loopEndMs: number | null, tempoBpm: number }} options
 */
export function createNoteRecorder ({ startMs, loopEndMs, tempoBpm }) {
  const getTick = (timelineMs) => Math.round(convertMsToTicks(timelineMs, tempoBpm))
  const firstTick = getTick(startMs)
  const heldNotes = new Map()
  const notes = []

  function createNote ({ pitch, velocity, startTick }, { endMs, hasWrapped }) {
    const endTick = getTick(hasWrapped && loopEndMs !== null ? loopEndMs : endMs)
    return { pitch, velocity, startTick, lengthTicks: Math.max(MIN_LENGTH_TICKS, endTick - startTick) }
  }

  function endNote ({ pitch, timelineMs, loopPassIndex }) {
    const heldNote = heldNotes.get(pitch)
    if (!heldNote) return
    heldNotes.delete(pitch)
    notes.push(createNote(heldNote, { endMs: timelineMs, hasWrapped: loopPassIndex !== heldNote.loopPassIndex }))
  }

  const isFull = () => notes.length + heldNotes.size >= MAX_NOTES_PER_CLIP

  return {
    isFull,

    /** A velocity of 0 ends the note. */
    addEvent (event) {
      const { pitch, velocity, timelineMs, loopPassIndex } = event
      endNote(event)
      const tick = getTick(timelineMs)
      if (velocity === 0 || tick < firstTick - MAX_EARLY_TICKS || isFull()) return
      heldNotes.set(pitch, { pitch, velocity, startTick: Math.max(firstTick, tick), loopPassIndex })
    },

    /** Returns every note so far, with `startTick` on the project's timeline. Those still held end at `endMs`. */
    listNotes (endMs) {
      const endHeldNote = (heldNote) => createNote(heldNote, { endMs, hasWrapped: getTick(endMs) < heldNote.startTick })
      return [...notes, ...Array.from(heldNotes.values(), endHeldNote)]
    }
  }
}

/** Places `notes` in a clip of whole bars, so that duplicating it repeats the part in time. */
export function createRecordedClip (notes, { tempoBpm, timeSignature }) {
  const ticksPerBar = getTicksPerBar(timeSignature)
  const firstBar = Math.floor(Math.min(...notes.map((note) => note.startTick)) / ticksPerBar)
  // A note that is released just after a bar line does not add a bar.
  const lastTick = Math.max(...notes.map((note) => note.startTick + Math.max(1, note.lengthTicks - MAX_EARLY_TICKS)))
  const startTick = firstBar * ticksPerBar
  const maxEndTick = Math.floor(convertMsToTicks(MAX_PROJECT_LENGTH_MS, tempoBpm))
  return {
    startTick,
    lengthTicks: Math.min(maxEndTick, Math.ceil(lastTick / ticksPerBar) * ticksPerBar) - startTick,
    notes: notes.map((note) => ({ ...note, startTick: note.startTick - startTick }))
  }
}
