import { clamp } from '@roomtone/domain/clamp.js'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@roomtone/domain/limits.js'
import { MS_PER_MINUTE } from '@roomtone/domain/time.js'

const MAX_TAP_INTERVAL_MS = 2000
const MAX_TAP_COUNT = 8

export function clampTempo (tempoBpm) {
  return clamp(Math.round(tempoBpm), MIN_TEMPO_BPM, MAX_TEMPO_BPM)
}

/** Returns the recent tap times including `timeMs`. A pause starts a new series. */
export function appendTap (tapTimesMs, timeMs) {
  const isSameSeries = timeMs - tapTimesMs.at(-1) <= MAX_TAP_INTERVAL_MS
  return isSameSeries ? [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT) : [timeMs]
}

/** Returns the average tempo of the taps, or null with fewer than two. */
export function getTappedTempo (tapTimesMs) {
  if (tapTimesMs.length < 2) return null
  const averageIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1)
  return clampTempo(MS_PER_MINUTE / averageIntervalMs)
}
