import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { observeChunks } from './chunks.js'
import { encodeFile } from './encode-file.js'
import { encodeVerifiedMp3 } from './encode-verified-mp3.js'
import { createPeakExcerpt } from './excerpt.js'
import { findGain, limitChunks, measureLoudness } from './loudness.js'
import { createSpool } from './spool.js'

// True-peak meters differ slightly in their interpolation, so the -1 dBTP limit has a margin. MP3 coding noise adds to peaks.
const CEILING_DB_BY_FORMAT = { wav: -1.2, mp3: -1.8 }

async function encodeWav ({ mix, output, onEncodedChunk }, targetLufs) {
  const ceilingDb = CEILING_DB_BY_FORMAT.wav
  const { gainDb, integratedLufs } = await findGain(mix, { targetLufs, ceilingDb })
  const chunks = limitChunks(mix.readChunks(), { exports: mix.exports, gainDb, ceilingDb })
  await encodeFile(observeChunks(chunks, onEncodedChunk), output)
  return integratedLufs
}

/** Measures the whole mix, then encodes it at `targetLufs`. Resolves with the file's loudness, or null when it has none. */
export async function encodeNormalizedFile (chunks, { source, spoolKeyPrefix, output, targetLufs, onEncodedChunk }) {
  const { mediaStore, engineModule, signal } = source
  const spool = createSpool({ mediaStore, keyPrefix: spoolKeyPrefix, channelCount: output.channelCount })
  const format = { exports: createWasmInstance({ module: engineModule }).exports, channelCount: output.channelCount }
  const readChunks = () => observeChunks(spool.readChunks(), () => signal?.throwIfAborted())
  const isMp3 = output.format === 'mp3'
  const excerpt = createPeakExcerpt()
  const mixChunks = isMp3 ? observeChunks(chunks, excerpt.addChunk) : chunks
  try {
    const measurement = await measureLoudness(format, (meterChunk) => spool.writeChunks(observeChunks(mixChunks, meterChunk)))
    const job = { engineModule, mix: { ...format, ...measurement, readChunks }, excerpt, output, onEncodedChunk }
    // Audio under 400 ms or below the -70 LUFS gate has no loudness to match.
    if (!Number.isFinite(measurement.integratedLufs)) {
      await encodeFile(limitChunks(readChunks(), { ...format, gainDb: 0, ceilingDb: CEILING_DB_BY_FORMAT[output.format] }), output)
      return null
    }
    return await (isMp3 ? encodeVerifiedMp3(job, targetLufs) : encodeWav(job, targetLufs))
  } finally {
    await spool.destroy()
  }
}
