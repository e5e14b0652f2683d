import { convertFramesToMs } from '@roomtone/domain/time.js'

export const PROBE_COUNT = 5
const MIN_AGREEING_PROBE_COUNT = 4
const MAX_DEVIATION_MS = 1
// The highest peak in the correlation of pure noise stays below 6 times its RMS.
const MIN_PEAK_TO_NOISE_RATIO = 9

/** Returns `{ correctionMs }`, or `{ failure: 'silent' | 'noisy' | 'inconsistent' }`. */
export function evaluateProbes (probes) {
  if (probes.every((probe) => probe.peakToNoiseRatio === 0)) return { failure: 'silent' }
  const correctionsMs = probes
    .filter((probe) => probe.peakToNoiseRatio >= MIN_PEAK_TO_NOISE_RATIO)
    .map((probe) => convertFramesToMs(probe.measuredFrames - probe.reportedFrames))
    .sort((first, second) => first - second)
  if (correctionsMs.length < MIN_AGREEING_PROBE_COUNT) return { failure: 'noisy' }

  const medianMs = correctionsMs[Math.floor(correctionsMs.length / 2)]
  const agreeingCount = correctionsMs.filter((correctionMs) => Math.abs(correctionMs - medianMs) <= MAX_DEVIATION_MS).length
  return agreeingCount < MIN_AGREEING_PROBE_COUNT ? { failure: 'inconsistent' } : { correctionMs: medianMs }
}
