import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { runWithWorker, startWorker } from '#functions/workers/start-worker.js'
import { observeChunks } from './chunks.js'
import { encodeFile } from './encode-file.js'
import { findGain, limitChunks, measureLoudness } from './loudness.js'
import { createSpool } from './spool.js'

// True-peak meters differ slightly in their interpolation, so the -1 dBTP limit has a margin.
const MAX_TRUE_PEAK_DB = -1.1
// MP3 coding noise adds to peaks.
const CEILING_DB_BY_FORMAT = { wav: -1.2, mp3: -1.8 }
const CEILING_STEP_MARGIN_DB = 0.2
const MAX_LOUDNESS_ERROR_LU = 0.3
const MAX_MP3_ATTEMPT_COUNT = 4

function measureFile (engineModule, { outputPath, channelCount }) {
  const measureWorker = startWorker(new URL('./measure-worker.js', import.meta.url), { input: { engineModule } })
  return runWithWorker(measureWorker, worker => worker.call('measureFile', { filePath: outputPath, channelCount }))
}

async function encodeAtLoudness ({ mix, output, onEncodedChunk }, { targetLufs, ceilingDb }) {
  const { gainDb, integratedLufs } = await findGain(mix, { targetLufs, ceilingDb })
  const chunks = limitChunks(mix.readChunks(), { exports: mix.exports, gainDb, ceilingDb })
  await encodeFile(observeChunks(chunks, onEncodedChunk), output)
  return { gainDb, integratedLufs }
}

/** Decodes each attempt, and encodes again when the codec has pushed the peak or the loudness out of bounds. */
async function encodeVerifiedMp3 (job, targetLufs) {
  const goal = { targetLufs, ceilingDb: CEILING_DB_BY_FORMAT.mp3 }
  for (let attemptCount = 1; ; attemptCount++) {
    const input = await encodeAtLoudness(job, goal)
    const decoded = await measureFile(job.engineModule, job.output)
    const excessPeakDb = decoded.truePeakDb - MAX_TRUE_PEAK_DB
    const codecLossLu = input.integratedLufs - decoded.integratedLufs
    const isLossCompensated = Math.abs(goal.targetLufs - codecLossLu - targetLufs) <= MAX_LOUDNESS_ERROR_LU
    if ((excessPeakDb <= 0 && isLossCompensated) || attemptCount === MAX_MP3_ATTEMPT_COUNT) return decoded

    goal.targetLufs = targetLufs + codecLossLu
    if (excessPeakDb > 0) {
      const inputPeakDb = Math.min(goal.ceilingDb, job.mix.truePeakDb + input.gainDb)
      goal.ceilingDb = inputPeakDb - excessPeakDb - CEILING_STEP_MARGIN_DB
    }
  }
}

/** Measures the whole mix, then encodes it at `targetLufs`. Resolves with the file's loudness, or null when it has none. */
export async function encodeNormalizedFile (chunks, { source, spoolKeyPrefix, output, targetLufs, onEncodedChunk }) {
  const { mediaStore, engineModule, signal } = source
  const spool = createSpool({ mediaStore, keyPrefix: spoolKeyPrefix })
  const format = { exports: createWasmInstance({ module: engineModule }).exports, channelCount: output.channelCount }
  const readChunks = () => observeChunks(spool.readChunks(), () => signal?.throwIfAborted())
  try {
    const measurement = await measureLoudness(format, meterChunk => spool.writeChunks(observeChunks(chunks, meterChunk)))
    const job = { engineModule, mix: { ...format, ...measurement, readChunks }, output, onEncodedChunk }
    // Audio under 400 ms or below the -70 LUFS gate has no loudness to match.
    if (!Number.isFinite(measurement.integratedLufs)) {
      await encodeFile(limitChunks(readChunks(), { ...format, gainDb: 0, ceilingDb: CEILING_DB_BY_FORMAT[output.format] }), output)
      return null
    }
    const { integratedLufs } = output.format === 'mp3'
      ? await encodeVerifiedMp3(job, targetLufs)
      : await encodeAtLoudness(job, { targetLufs, ceilingDb: CEILING_DB_BY_FORMAT.wav })
    return integratedLufs
  } finally {
    await spool.destroy()
  }
}
