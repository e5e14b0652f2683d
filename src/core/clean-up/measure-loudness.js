import { convertDbToGain } from '@roomtone/domain/decibels.js'

// The gating of ITU-R BS.1770, on the K-weighted power that a peaks file holds for every 10 ms.
// Measuring the audio itself would mean downloading and decoding every speaker's whole recording.

const INTERVALS_PER_STEP = 10
const STEPS_PER_BLOCK = 4
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10

// The inverse of the audio core's LoudnessProfile.
const POWERS_BY_BYTE = Float64Array.from({ length: 256 }, (_, byte) => 10 ** ((byte / 2 - 110) / 10))

function convertPowerToLufs (power) {
  return -0.691 + 10 * Math.log10(power)
}

function getMean (values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

/** The mean power of every 100 ms of `parts`, played back to back. */
function listStepPowers (parts, peaksByAssetId) {
  const stepPowers = []
  let powerSum = 0
  let intervalCount = 0
  for (const { clip, clipFrames, startFrame, endFrame } of parts) {
    const { loudnessBytes, framesPerPeak } = peaksByAssetId[clip.assetId]
    const getIndex = (frame) => Math.round((clipFrames.offsetFrames + (frame - clipFrames.startFrame) * clip.speedRatio) / framesPerPeak)
    const powerGain = convertDbToGain(clip.gainDb) ** 2
    const endIndex = Math.min(getIndex(endFrame), loudnessBytes.length)
    for (let index = getIndex(startFrame); index < endIndex; index++) {
      powerSum += powerGain * POWERS_BY_BYTE[loudnessBytes[index]]
      if (++intervalCount % INTERVALS_PER_STEP === 0) {
        stepPowers.push(powerSum / INTERVALS_PER_STEP)
        powerSum = 0
      }
    }
  }
  return stepPowers
}

function filterByGate (blockPowers, gateLufs) {
  return blockPowers.filter((power) => convertPowerToLufs(power) > gateLufs)
}

/**
 * The integrated loudness of a track's audible parts with their clip gains, before its effects and fader.
 * Returns null if they are silent.
 */
export function measureLoudnessLufs (parts, peaksByAssetId) {
  const stepPowers = listStepPowers(parts, peaksByAssetId)
  const blockPowers = stepPowers.slice(STEPS_PER_BLOCK - 1).map((_, index) => getMean(stepPowers.slice(index, index + STEPS_PER_BLOCK)))
  const audiblePowers = filterByGate(blockPowers, ABSOLUTE_GATE_LUFS)
  if (audiblePowers.length === 0) return null
  const relativeGateLufs = convertPowerToLufs(getMean(audiblePowers)) + RELATIVE_GATE_LU
  return convertPowerToLufs(getMean(filterByGate(audiblePowers, relativeGateLufs)))
}
