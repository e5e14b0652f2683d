// Sound counts as speech within 24 dB of the recording's loud passages, and above -50 dBFS.
const LOUD_PERCENTILE = 0.99
const RELATIVE_THRESHOLD = 0.063
const MIN_THRESHOLD = 0.003

// A threshold of three times the quietest passages rejects steady noise, unless the recording has no pauses.
const QUIET_PERCENTILE = 0.1
const NOISE_MARGIN = 3
const MAX_NOISE_THRESHOLD = 0.3

const MAX_GAP_MS = 300
const MIN_RANGE_MS = 100

function getThreshold (peaks) {
  const sortedPeaks = Float32Array.from(peaks).sort()
  const getPercentile = (ratio) => sortedPeaks[Math.floor(ratio * (sortedPeaks.length - 1))]
  const loudPeak = getPercentile(LOUD_PERCENTILE)
  const noiseThreshold = Math.min(getPercentile(QUIET_PERCENTILE) * NOISE_MARGIN, loudPeak * MAX_NOISE_THRESHOLD)
  return Math.max(MIN_THRESHOLD, loudPeak * RELATIVE_THRESHOLD, noiseThreshold)
}

/**
 * Returns the ranges of a recording in which someone speaks, as `{ startMs, endMs }`.
 * @param {{ peaks: ArrayLike<number>, peakDurationMs: number }} waveform Linear peak amplitudes.
 */
export function findActiveRanges ({ peaks, peakDurationMs }) {
  const threshold = getThreshold(peaks)
  const ranges = []
  for (let index = 0; index < peaks.length; index++) {
    if (peaks[index] < threshold) continue
    const startMs = index * peakDurationMs
    const last = ranges.at(-1)
    if (last && startMs - last.endMs <= MAX_GAP_MS) last.endMs = startMs + peakDurationMs
    else ranges.push({ startMs, endMs: startMs + peakDurationMs })
  }
  return ranges.filter(({ startMs, endMs }) => endMs - startMs >= MIN_RANGE_MS)
}
