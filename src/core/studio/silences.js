import { convertDbToGain } from '@roomtone/domain/decibels.js'
import { MAX_RIPPLE_RANGE_COUNT } from '@roomtone/domain/limits.js'

import { getClipSpan } from './clip-placement.js'

const MIN_THRESHOLD = convertDbToGain(-54)
const NOISE_FLOOR_QUANTILE = 0.05
const SPEECH_QUANTILE = 0.99
const NOISE_MARGIN_RATIO = 3
const MAX_SPEECH_RATIO = 0.04
const MAX_QUANTILE_SAMPLE_COUNT = 20000

// Each microphone has its own noise floor. The threshold sits above it, but at least 28 dB below the speech.
function getSoundThreshold (peaks) {
  const stride = Math.ceil(peaks.length / MAX_QUANTILE_SAMPLE_COUNT)
  const sorted = Float32Array.from({ length: Math.floor(peaks.length / stride) }, (_, index) => peaks[index * stride])
    .filter((peak) => peak > 0)
    .sort()
  const getQuantile = (quantile) => sorted[Math.floor(quantile * (sorted.length - 1))] ?? 0
  const threshold = Math.min(getQuantile(NOISE_FLOOR_QUANTILE) * NOISE_MARGIN_RATIO, getQuantile(SPEECH_QUANTILE) * MAX_SPEECH_RATIO)
  return Math.max(MIN_THRESHOLD, threshold)
}

/** Lists the `{ startMs, endMs }` of a recording that are louder than its background noise. */
export function findSoundRanges ({ peaks, peakDurationMs }) {
  const threshold = getSoundThreshold(peaks)
  const ranges = []
  for (let index = 0; index < peaks.length; index++) {
    if (peaks[index] <= threshold) continue
    if (!(peaks[index - 1] > threshold)) ranges.push({ startMs: index * peakDurationMs })
    ranges[ranges.length - 1].endMs = (index + 1) * peakDurationMs
  }
  return ranges
}

// Without peaks nothing proves that a clip is silent, so all of it counts as sound.
function listClipSounds (clip, assetSoundRanges) {
  const span = getClipSpan(clip)
  if (!assetSoundRanges) return [span]
  const convertToTimelineMs = (sourceMs) => clip.startMs + (sourceMs - clip.offsetMs) / clip.speedRatio
  return assetSoundRanges
    .filter((range) => convertToTimelineMs(range.endMs) > span.startMs && convertToTimelineMs(range.startMs) < span.endMs)
    .map((range) => ({
      startMs: Math.max(span.startMs, convertToTimelineMs(range.startMs)),
      endMs: Math.min(span.endMs, convertToTimelineMs(range.endMs))
    }))
}

/** Lists the pauses in which all of `clips` are silent, between their first sound and their last. */
export function findPauses (clips, soundRangesByAssetId) {
  const sounds = clips
    .flatMap((clip) => listClipSounds(clip, soundRangesByAssetId[clip.assetId]))
    .sort((left, right) => left.startMs - right.startMs)
  const pauses = []
  let soundEndMs = sounds[0]?.endMs
  for (const sound of sounds) {
    if (sound.startMs > soundEndMs) pauses.push({ startMs: soundEndMs, endMs: sound.startMs })
    soundEndMs = Math.max(soundEndMs, sound.endMs)
  }
  return pauses
}

/** Lists the ranges to delete so that each pause over `minPauseMs` lasts `keptPauseMs`. Both of its ends are kept. */
export function getSilenceCuts (pauses, { minPauseMs, keptPauseMs }) {
  return pauses
    .filter((pause) => pause.endMs - pause.startMs > minPauseMs)
    .map((pause) => ({ startMs: Math.round(pause.startMs + keptPauseMs / 2), endMs: Math.round(pause.endMs - keptPauseMs / 2) }))
    .filter((cut) => cut.endMs > cut.startMs)
    .slice(0, MAX_RIPPLE_RANGE_COUNT)
}
