import { createLimiter } from '@roomtone/native-audio/effects/effect-processor.js'
import { createLoudnessMeter } from '@roomtone/native-audio/effects/loudness-meter.js'
import { generateSilence, getChannels, sliceChunk } from './chunks.js'

// A step that corrects this much or less is accurate enough to go unmeasured.
const MAX_FINAL_STEP_LU = 0.3
const MAX_PASS_COUNT = 6
// Beyond this, limiting destroys the sound sooner than it raises the loudness.
const MAX_MAKEUP_GAIN_DB = 18
const INITIAL_LU_PER_DB = 0.75
const MIN_LU_PER_DB = 0.1

/** Runs `consumeChunks(meterChunk)` and returns the loudness and true peak of the chunks that it metered. */
export async function measureLoudness ({ exports, channelCount, measuresTruePeak }, consumeChunks) {
  const meter = createLoudnessMeter(exports, { measuresTruePeak })
  await consumeChunks((chunk) => meter.process(getChannels(chunk, channelCount)))
  const measurement = { integratedLufs: meter.getIntegratedLufs(), truePeakDb: meter.getTruePeakDb() }
  meter.destroy()
  return measurement
}

async function * appendSilence (chunks, frameCount) {
  yield * chunks
  yield * generateSilence(frameCount)
}

/** Applies gain and the true-peak limiter, without changing the audio's position or length. */
export async function * limitChunks (chunks, { exports, gainDb, ceilingDb }) {
  const limiter = createLimiter(exports, { inputGainDb: gainDb, ceilingDb })
  let delayFrameCount = limiter.latencyFrames
  for await (const chunk of appendSilence(chunks, limiter.latencyFrames)) {
    limiter.process(chunk.left, chunk.right)
    yield sliceChunk(chunk, delayFrameCount)
    delayFrameCount = Math.max(0, delayFrameCount - chunk.left.length)
  }
  limiter.destroy()
}

async function measureLimitedLufs ({ exports, channelCount, readChunks }, { gainDb, ceilingDb }) {
  const { integratedLufs } = await measureLoudness({ exports, channelCount, measuresTruePeak: false }, async (meterChunk) => {
    for await (const chunk of limitChunks(readChunks(), { exports, gainDb, ceilingDb })) meterChunk(chunk)
  })
  return integratedLufs
}

/** Finds the gain that brings the mix to `targetLufs` after limiting, which lowers loudness, by the secant method. */
export async function findGain (mix, { targetLufs, ceilingDb }) {
  const linearGainDb = targetLufs - mix.integratedLufs
  if (mix.truePeakDb + linearGainDb <= ceilingDb) return { gainDb: linearGainDb, integratedLufs: targetLufs }

  let gainDb = linearGainDb
  let integratedLufs = await measureLimitedLufs(mix, { gainDb, ceilingDb })
  let luPerDb = INITIAL_LU_PER_DB
  for (let passCount = 1; passCount < MAX_PASS_COUNT; passCount++) {
    const nextGainDb = Math.min(gainDb + (targetLufs - integratedLufs) / luPerDb, linearGainDb + MAX_MAKEUP_GAIN_DB)
    const stepLu = (nextGainDb - gainDb) * luPerDb
    if (Math.abs(stepLu) <= MAX_FINAL_STEP_LU) return { gainDb: nextGainDb, integratedLufs: integratedLufs + stepLu }
    const nextLufs = await measureLimitedLufs(mix, { gainDb: nextGainDb, ceilingDb })
    luPerDb = Math.max(MIN_LU_PER_DB, (nextLufs - integratedLufs) / (nextGainDb - gainDb))
    gainDb = nextGainDb
    integratedLufs = nextLufs
  }
  return { gainDb, integratedLufs }
}
