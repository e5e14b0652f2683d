import { TICKS_PER_QUARTER_NOTE } from '@roomtone/domain/time.js'

export const STEPS_PER_BAR = 16
export const TICKS_PER_STEP = TICKS_PER_QUARTER_NOTE / 4
export const TICKS_PER_BAR = STEPS_PER_BAR * TICKS_PER_STEP

/**
 * Reads a step pattern, repeated to fill `barCount` bars. A character is a sixteenth note: '.' rests, '-' extends
 * the previous event, and any other starts an event. Spaces only group the beats.
 *
 * @returns {Array<{ symbol: string, step: number, stepCount: number }>}
 */
export function readPattern (pattern, barCount) {
  const symbols = pattern.replaceAll(' ', '')
  if (symbols.length % STEPS_PER_BAR !== 0) throw new RangeError(`pattern must fill whole bars, received "${pattern}"`)
  const repeated = ''.padEnd(barCount * STEPS_PER_BAR, symbols)
  return [...repeated.matchAll(/[^.-]-*/g)].map((match) => ({ symbol: match[0][0], step: match.index, stepCount: match[0].length }))
}

export function createNote ({ step, stepCount }, pitch, velocity) {
  return { pitch, velocity, startTick: step * TICKS_PER_STEP, lengthTicks: stepCount * TICKS_PER_STEP }
}

/** Notes on a beat are played harder than notes between beats. */
export function getMetricVelocity (step) {
  if (step % 4 === 0) return 102
  return step % 2 === 0 ? 94 : 86
}
