import { getPeak } from './audio/measurements.js'

const MAX_SAMPLE_SET_BYTES = 8_000_000
const MAX_PEAK = 0.99
const MAX_LOUDNESS_ERROR_LU = 1
const MAX_CORRELATION = 0.999

function findLevelProblems ({ peak, lufs, targetLufs }) {
  if (!Number.isFinite(lufs)) return ['is silent']
  const problems = []
  if (peak > MAX_PEAK) problems.push(`clips: its peak is ${peak.toFixed(2)}`)
  if (Math.abs(lufs - targetLufs) > MAX_LOUDNESS_ERROR_LU) problems.push(`measures ${lufs.toFixed(1)} LUFS, expected ${targetLufs}`)
  return problems
}

export function findInstrumentProblems ({ sizeBytes, ...levels }) {
  const problems = findLevelProblems(levels)
  if (sizeBytes > MAX_SAMPLE_SET_BYTES) problems.push(`has ${sizeBytes} bytes, expected at most ${MAX_SAMPLE_SET_BYTES}`)
  return problems
}

/** True when the step from the last frame to the first is larger than every step inside the loop. */
function hasSeamClick (channel) {
  const steps = channel.map((value, index) => value - channel[index === 0 ? channel.length - 1 : index - 1])
  return Math.abs(steps[0]) > getPeak([steps.subarray(1)])
}

export function findLoopProblems ({ channels, expectedFrameCount, lufs, targetLufs }) {
  const problems = findLevelProblems({ peak: getPeak(channels), lufs, targetLufs })
  const frameCount = channels[0].length
  if (frameCount !== expectedFrameCount) problems.push(`has ${frameCount} frames, expected ${expectedFrameCount}`)
  if (channels.some(hasSeamClick)) problems.push('clicks where it repeats')
  return problems
}

function getCorrelation (first, second) {
  let sum = 0
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index]
  return sum
}

/** Remembers each item it is given, and returns the id of an earlier item with the same sound, or null. */
export function createDuplicateFinder () {
  const itemsByFrameCount = new Map()
  return ({ id, frameCount, signature }) => {
    const candidates = itemsByFrameCount.get(frameCount) ?? []
    itemsByFrameCount.set(frameCount, [...candidates, { id, signature }])
    return candidates.find((candidate) => getCorrelation(candidate.signature, signature) > MAX_CORRELATION)?.id ?? null
  }
}
