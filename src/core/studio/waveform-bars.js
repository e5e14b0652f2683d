import { convertDbToGain } from '@roomtone/domain/decibels.js'

// A bar of a zoomed-out hour covers thousands of peaks. Probing this many looks the same.
const MAX_PROBE_COUNT = 48
// Lifts quiet passages, so that speech at -24 dBFS is still readable.
const DISPLAY_EXPONENT = 0.55

/**
 * @typedef {object} PeakSource
 * @property {ArrayLike<number>} peaks Amplitudes between 0 and 1.
 * @property {number} peakDurationMs The timeline time that one peak covers.
 * @property {boolean} [isRepeating]
 */

function findPeak ({ peaks, peakDurationMs, isRepeating }, startMs, endMs) {
  const startIndex = Math.floor(startMs / peakDurationMs)
  const endIndex = Math.max(startIndex + 1, Math.floor(endMs / peakDurationMs))
  const stride = Math.ceil((endIndex - startIndex) / MAX_PROBE_COUNT)
  let peak = 0
  for (let index = startIndex; index < endIndex; index += stride) {
    peak = Math.max(peak, peaks[isRepeating ? index % peaks.length : index] ?? 0)
  }
  return peak
}

/** Returns `barCount` bar heights between 0 and 1, from `startMs` of the source. */
export function getBarAmplitudes (source, { startMs, barDurationMs, barCount, gainDb = 0 }) {
  const gain = convertDbToGain(gainDb)
  return Array.from({ length: barCount }, (_, barIndex) => {
    const barStartMs = startMs + barIndex * barDurationMs
    return Math.min(1, gain * findPeak(source, barStartMs, barStartMs + barDurationMs)) ** DISPLAY_EXPONENT
  })
}
