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

  function endNote (pitch, { timelineMs, loopPassIndex }) {
    const heldNote = heldNotes.get(pitch)
    if (!heldNote) return
    heldNotes.delete(pitch)
    const hasWrapped = loopEndMs !== null && loopPassIndex !== heldNote.loopPassIndex
    const endTick = getTick(hasWrapped ? loopEndMs : timelineMs)
    const { velocity, startTick } = heldNote
    notes.push({ pitch, velocity, startTick, lengthTicks: Math.max(MIN_LENGTH_TICKS, endTick - startTick) })
  }

  const isFull = () => notes.length + heldNotes.size >= MAX_NOTES_PER_CLIP

  return {
    isFull,

    /** A velocity of 0 ends the note. */
    addEvent (event) {
      const { pitch, velocity, timelineMs, loopPassIndex } = event
      endNote(pitch, event)
      const tick = getTick(timelineMs)
      if (velocity === 0 || tick < firstTick - MAX_EARLY_TICKS || isFull()) return
      heldNotes.set(pitch, { velocity, startTick: Math.max(firstTick, tick), loopPassIndex })
    },

    /** Ends the held notes at `stopMs`. Returns every note, with `startTick` on the project's timeline. */
    finish (stopMs) {
      for (const [pitch, heldNote] of [...heldNotes]) {
        const hasWrapped = getTick(stopMs) < heldNote.startTick
        endNote(pitch, { timelineMs: stopMs, loopPassIndex: hasWrapped ? null : heldNote.loopPassIndex })
      }
      return notes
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
