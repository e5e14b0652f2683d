import { getPitchAbove } from './harmony.js'
import { createNote, getMetricVelocity, readPattern } from './patterns.js'

// E1, the lowest string of a bass guitar.
const LOWEST_PITCH = 28
const GHOST_VELOCITY = 56

const getRootPitch = (chord) => getPitchAbove(chord.root, LOWEST_PITCH + 2)
const getSeventh = ({ intervals }) => intervals.find((interval) => interval >= 9 && interval <= 11) ?? 12

// Digits are chord degrees, 'l' is the fifth below and 'g' a ghosted root.
// 'n' is the next chord's root played early, and 'a' and 'd' approach that root from a semitone below and a fifth above.
const DEGREES = {
  1: ({ rootPitch }) => rootPitch,
  g: ({ rootPitch }) => rootPitch,
  3: ({ rootPitch, chord }) => rootPitch + chord.intervals[1],
  5: ({ rootPitch, chord }) => rootPitch + chord.intervals[2],
  6: ({ rootPitch, chord }) => rootPitch + (chord.intervals[1] === 4 ? 9 : getSeventh(chord)),
  7: ({ rootPitch, chord }) => rootPitch + getSeventh(chord),
  8: ({ rootPitch }) => rootPitch + 12,
  l: ({ rootPitch, chord }) => getPitchAbove(rootPitch + chord.intervals[2], Math.max(LOWEST_PITCH, rootPitch - 11)),
  n: ({ nextRootPitch }) => nextRootPitch,
  a: ({ nextRootPitch }) => nextRootPitch - 1,
  d: ({ nextRootPitch }) => nextRootPitch + 7
}

export function composeBass ({ style, random, progression }) {
  return readPattern(random.pickItem(style.patterns), progression.barCount).map((event) => {
    const chord = progression.getChordAt(event.step)
    const nextChord = progression.getChordAt((Math.floor(event.step / 8) + 1) * 8)
    const pitch = DEGREES[event.symbol]({ chord, rootPitch: getRootPitch(chord), nextRootPitch: getRootPitch(nextChord) })
    return createNote(event, pitch, event.symbol === 'g' ? GHOST_VELOCITY : getMetricVelocity(event.step))
  })
}
