import { createLimiter } from '@roomtone/native-audio/effects/effect-processor.js'
import { createLoudnessMeter } from '@roomtone/native-audio/effects/loudness-meter.js'

const CEILING_DB = -2.5
// Long enough for the limiter's state at the start of a loop to be its state at the end.
const PRE_ROLL_FRAME_COUNT = 48000
const TOLERANCE_LU = 0.3
const MAX_PASS_COUNT = 4

export function measureLufs (engineExports, channels) {
  const meter = createLoudnessMeter(engineExports)
  meter.process(channels)
  const lufs = meter.getIntegratedLufs()
  meter.destroy()
  return lufs
}

/** Limits the loop as it sounds in the middle of many repeats, so that the gain is continuous across its seam. */
function limitLoop (engineExports, channels, inputGainDb) {
  const limiter = createLimiter(engineExports, { inputGainDb, ceilingDb: CEILING_DB })
  const frameCount = channels[0].length
  const leadFrameCount = PRE_ROLL_FRAME_COUNT + limiter.latencyFrames
  const firstFrame = frameCount - PRE_ROLL_FRAME_COUNT % frameCount
  const repeated = channels.map((channel) =>
    new Float32Array(leadFrameCount + frameCount).map((_, index) => channel[(firstFrame + index) % frameCount]))
  limiter.process(...repeated)
  limiter.destroy()
  return repeated.map((channel) => channel.subarray(leadFrameCount))
}

/** Brings a loop to `targetLufs` under the ceiling. Limiting lowers the loudness, so it may take several passes. */
export function normalizeLoop (engineExports, channels, targetLufs) {
  let result = { channels, lufs: measureLufs(engineExports, channels) }
  if (!Number.isFinite(result.lufs)) return result

  let gainDb = 0
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount++) {
    gainDb += targetLufs - result.lufs
    const limited = limitLoop(engineExports, channels, gainDb)
    result = { channels: limited, lufs: measureLufs(engineExports, limited) }
    if (Math.abs(result.lufs - targetLufs) <= TOLERANCE_LU) break
  }
  return result
}
