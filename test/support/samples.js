import assert from 'node:assert/strict'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'

export function sliceSeconds (samples, startSeconds, endSeconds) {
  return samples.subarray(Math.round(startSeconds * SAMPLE_RATE), Math.round(endSeconds * SAMPLE_RATE))
}

export function getPeakDb (samples) {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
}

/** Returns the amplitude of a sine with the same power as `samples`. */
export function getSineAmplitude (samples) {
  return Math.sqrt(2 * samples.reduce((total, sample) => total + sample * sample, 0) / samples.length)
}

/** Estimates a tone's frequency from the spacing of its rising zero crossings. */
export function getFrequencyHz (samples) {
  const crossings = []
  for (let index = 1; index < samples.length; index++) {
    if (samples[index - 1] < 0 && samples[index] >= 0) crossings.push(index)
  }
  return SAMPLE_RATE * (crossings.length - 1) / (crossings.at(-1) - crossings[0])
}

export function assertNear (actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${expected} ± ${tolerance}, received ${actual}`)
}
