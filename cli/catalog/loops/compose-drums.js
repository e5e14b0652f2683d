import { DRUM_PITCHES } from '@roomtone/domain/catalog/drum-map.js'
import { STEPS_PER_BAR, TICKS_PER_STEP, createNote, readPattern } from './patterns.js'

// 'X' accents, 'x' hits, 'o' ghosts, and 'r' and 't' roll in two or three.
const STROKES = {
  X: { velocity: 118, count: 1 },
  x: { velocity: 98, count: 1 },
  o: { velocity: 58, count: 1 },
  r: { velocity: 84, count: 2 },
  t: { velocity: 78, count: 3 }
}

/** A layer maps drum names to step patterns. */
function playLayer (layer, barCount) {
  return Object.entries(layer).flatMap(([drumName, pattern]) =>
    readPattern(pattern, barCount).flatMap(({ symbol, step }) => {
      const { velocity, count } = STROKES[symbol]
      return Array.from({ length: count }, (_, index) =>
        createNote({ step: step + index / count, stepCount: 1 / count }, DRUM_PITCHES[drumName], velocity))
    })
  )
}

/** Plays one layer from each group of `style.layers`. */
export function composeGroove ({ style, random, barCount }) {
  return style.layers.flatMap((group) => playLayer(random.pickItem(group), barCount))
}

/** From the fill's first stroke in the last bar, the hands leave the groove and only the kick goes on. */
export function addFill (notes, fill, barCount) {
  const lastBarTick = (barCount - 1) * STEPS_PER_BAR * TICKS_PER_STEP
  const fillNotes = playLayer(fill, 1).map((note) => ({ ...note, startTick: note.startTick + lastBarTick }))
  const fillTick = Math.min(...fillNotes.map((note) => note.startTick))
  return [...notes.filter((note) => note.startTick < fillTick || note.pitch === DRUM_PITCHES.kick), ...fillNotes]
}
