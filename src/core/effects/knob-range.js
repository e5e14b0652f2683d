import { clamp } from '@roomtone/domain/clamp.js'

/** @typedef {{ min: number, max: number, taper?: 'linear' | 'logarithmic' }} KnobRange */

const MIN_STEP_COUNT = 100
const SIGNIFICANT_DIGIT_COUNT = 3

/** Where `value` lies in a control's travel, from 0 to 1. */
export function convertValueToPosition (value, { min, max, taper }) {
  const position = taper === 'logarithmic' ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min)
  return clamp(position, 0, 1)
}

/** The value at `position`, rounded so that it reads well. */
export function convertPositionToValue (position, { min, max, taper }) {
  if (taper === 'logarithmic') {
    return clamp(Number((min * (max / min) ** position).toPrecision(SIGNIFICANT_DIGIT_COUNT)), min, max)
  }
  const decimalCount = Math.max(0, Math.ceil(Math.log10(MIN_STEP_COUNT / (max - min))))
  // Adding 0 turns -0 into 0.
  return clamp(Number((min + (max - min) * position).toFixed(decimalCount)) + 0, min, max)
}

/** `value` after its control has moved by `distance`, a share of the whole travel. */
export function moveValue (value, distance, range) {
  return convertPositionToValue(convertValueToPosition(value, range) + distance, range)
}
