import { TICKS_PER_STEP } from './patterns.js'

const MAX_VELOCITY_DEVIATION = 6
const MAX_LATE_TICKS = 10
// The gap before the next note, as a player lifts a finger.
const ARTICULATION_TICKS = 36
const MIN_LENGTH_TICKS = 60

/** Delays every second `stepCount` steps, so that the first of each pair takes `ratio` of their time. */
function swingTick (tick, { stepCount, ratio }) {
  const pairTicks = 2 * stepCount * TICKS_PER_STEP
  const position = (tick % pairTicks) / pairTicks
  const swungPosition = position <= 0.5 ? position * 2 * ratio : ratio + (position - 0.5) * 2 * (1 - ratio)
  return Math.round(tick - (tick % pairTicks) + swungPosition * pairTicks)
}

/** Turns notes on the grid into a performance: swing, small changes of velocity and, for live styles, of timing. */
export function applyFeel (notes, { swing = { stepCount: 1, ratio: 0.5 }, isPlayedLive, random }) {
  return notes.map((note) => {
    const lateTicks = isPlayedLive && note.startTick > 0 ? random.getInteger(0, MAX_LATE_TICKS) : 0
    const startTick = swingTick(note.startTick, swing) + lateTicks
    const endTick = swingTick(note.startTick + note.lengthTicks, swing) - ARTICULATION_TICKS
    const velocity = note.velocity + random.getInteger(-MAX_VELOCITY_DEVIATION, MAX_VELOCITY_DEVIATION)
    return { pitch: note.pitch, velocity, startTick, lengthTicks: Math.max(MIN_LENGTH_TICKS, endTick - startTick) }
  }).sort((first, second) => first.startTick - second.startTick || first.pitch - second.pitch)
}
