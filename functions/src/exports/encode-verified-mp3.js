import { runWithWorker, startWorker } from '#functions/workers/start-worker.js'
import { observeChunks } from './chunks.js'
import { encodeMp3File } from './encode-mp3-file.js'
import { findGain, limitChunks, measureLoudness } from './loudness.js'

// True-peak meters differ slightly in their interpolation, so the -1 dBTP limit has a margin.
const MAX_TRUE_PEAK_DB = -1.1
const TRIAL_CEILING_DB = -1.8
// The whole mix has more peaks than its excerpt, so the largest overshoot among them is higher.
const OVERSHOOT_GROWTH_RATIO = 2.5
const MAX_OVERSHOOT_GROWTH_DB = 0.7
// An excerpt of transients loses more loudness than the whole mix does.
const MAX_PREDICTED_LOSS_LU = 0.3
const CEILING_MARGIN_DB = 0.2
const MAX_LOUDNESS_ERROR_LU = 0.35
const MAX_ATTEMPT_COUNT = 4

/** Encodes the chunks while another thread decodes the file. Resolves with the loudness and true peak that a player produces. */
function encodeAndMeasure (chunks, { engineModule, output }) {
  const input = { engineModule, filePath: output.outputPath, channelCount: output.channelCount }
  return runWithWorker(startWorker(new URL('./measure-worker.js', import.meta.url), { input }), async (worker) => {
    await encodeMp3File(chunks, { ...output, onBytesWritten: () => worker.call('measureNewBytes') })
    return worker.call('finishMeasurement')
  })
}

/** Encodes the excerpt alone, and returns by how much the codec raised its true peak and lowered its loudness. */
async function measureCodecError (job, targetLufs) {
  const { mix, excerpt } = job
  const chunks = limitChunks(excerpt.readChunks(), {
    exports: mix.exports,
    gainDb: targetLufs - mix.integratedLufs,
    ceilingDb: TRIAL_CEILING_DB
  })
  let decoded
  const input = await measureLoudness(mix, async (meterChunk) => {
    decoded = await encodeAndMeasure(observeChunks(chunks, meterChunk), job)
  })
  const lossLu = input.integratedLufs - decoded.integratedLufs
  return { overshootDb: Math.max(0, decoded.truePeakDb - input.truePeakDb), lossLu: Number.isFinite(lossLu) ? lossLu : 0 }
}

/** Returns the limiter's ceiling, and the loudness before encoding, that should bring the decoded file within bounds. */
async function predictGoal (job, targetLufs) {
  const { overshootDb, lossLu } = await measureCodecError(job, targetLufs)
  const headroomDb = overshootDb + Math.min(OVERSHOOT_GROWTH_RATIO * overshootDb, MAX_OVERSHOOT_GROWTH_DB)
  return { targetLufs: targetLufs + Math.min(lossLu, MAX_PREDICTED_LOSS_LU), ceilingDb: MAX_TRUE_PEAK_DB - headroomDb - CEILING_MARGIN_DB }
}

function encodeMix (job, { gainDb, ceilingDb }) {
  const { mix, onEncodedChunk } = job
  const chunks = limitChunks(mix.readChunks(), { exports: mix.exports, gainDb, ceilingDb })
  return encodeAndMeasure(observeChunks(chunks, onEncodedChunk), job)
}

/** Lowers the gain and the ceiling equally, which scales the audio without limiting it harder. Resolves with the final loudness. */
async function attenuateToMaxTruePeak (job, { gainDb, ceilingDb, decoded }) {
  let measurement = decoded
  let attenuationDb = 0
  while (measurement.truePeakDb > MAX_TRUE_PEAK_DB) {
    attenuationDb += measurement.truePeakDb - MAX_TRUE_PEAK_DB + CEILING_MARGIN_DB
    measurement = await encodeMix(job, { gainDb: gainDb - attenuationDb, ceilingDb: ceilingDb - attenuationDb })
  }
  return measurement.integratedLufs
}

/**
 * Encodes an MP3 that decodes to `targetLufs` and at most -1 dBTP, and resolves with its loudness. Coding noise adds to
 * peaks and the codec's low-pass filter lowers loudness, so both are predicted, then verified.
 * If MAX_ATTEMPT_COUNT encodes cannot meet both bounds, the true-peak bound takes priority.
 */
export async function encodeVerifiedMp3 (job, targetLufs) {
  const { mix } = job
  const goal = await predictGoal(job, targetLufs)
  for (let attemptCount = 1; ; attemptCount++) {
    const { gainDb, integratedLufs } = await findGain(mix, goal)
    const decoded = await encodeMix(job, { gainDb, ceilingDb: goal.ceilingDb })
    const excessPeakDb = decoded.truePeakDb - MAX_TRUE_PEAK_DB
    const lossLu = integratedLufs - decoded.integratedLufs
    const isLossCompensated = Math.abs(goal.targetLufs - lossLu - targetLufs) <= MAX_LOUDNESS_ERROR_LU
    if (excessPeakDb <= 0 && isLossCompensated) return decoded.integratedLufs
    if (attemptCount === MAX_ATTEMPT_COUNT) return attenuateToMaxTruePeak(job, { gainDb, ceilingDb: goal.ceilingDb, decoded })

    goal.targetLufs = targetLufs + lossLu
    if (excessPeakDb > 0) goal.ceilingDb = Math.min(goal.ceilingDb, mix.truePeakDb + gainDb) - excessPeakDb - CEILING_MARGIN_DB
  }
}
