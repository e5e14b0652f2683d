import { convertFramesToMs, SAMPLE_RATE } from '@roomtone/domain/time.js'
import { observeChunks } from './chunks.js'
import { encodeFile } from './encode-file.js'
import { encodeNormalizedFile } from './encode-normalized-file.js'
import { ExportError } from './export-error.js'
import { createMixSummary } from './mix-summary.js'
import { mixTracks } from './mix-tracks.js'
import { trimTail } from './trim-tail.js'

const MAX_TAIL_FRAME_COUNT = 120 * SAMPLE_RATE

function createProgressCounter (totalFrameCount, onProgress) {
  let frameCount = 0
  return (chunk) => {
    frameCount += chunk.left.length
    onProgress?.(Math.min(1, frameCount / totalFrameCount))
  }
}

async function * summarizeChunks (chunks, summary) {
  yield * observeChunks(chunks, summary.addChunk)
  if (!summary.getIsAudible()) throw new ExportError('silent')
}

/**
 * Renders a project's mix to a file.
 *
 * @param {object} source The result of `loadRenderSource`.
 * @param {object} options
 * @param {number | null} options.targetLufs Null leaves the level alone.
 * @param {string} options.spoolKeyPrefix Media store prefix for the temporary objects of normalization.
 * @throws {ExportError}
 */
export async function renderMix (source, { outputPath, format, targetLufs, tags, spoolKeyPrefix, workerCount, onProgress }) {
  const { project, plan: { endFrame }, tracks } = source
  if (endFrame === 0 || tracks.length === 0) throw new ExportError('empty')

  const isMono = project.type === 'podcast' && format === 'mp3' && tracks.every((track) => track.isMono)
  const output = { outputPath, format, channelCount: isMono ? 1 : 2, tags, workerCount }
  const summary = createMixSummary()
  const passCount = targetLufs === null ? 1 : 2
  const countChunk = createProgressCounter(passCount * endFrame, onProgress)
  const mix = mixTracks(source, { tracks, workerCount, minFrameCount: endFrame, maxFrameCount: endFrame + MAX_TAIL_FRAME_COUNT })
  const chunks = observeChunks(summarizeChunks(trimTail(mix, endFrame), summary), countChunk)

  let integratedLufs = null
  if (targetLufs === null) await encodeFile(chunks, output)
  else integratedLufs = await encodeNormalizedFile(chunks, { source, spoolKeyPrefix, output, targetLufs, onEncodedChunk: countChunk })

  const frameCount = summary.getFrameCount()
  return { frameCount, durationMs: Math.round(convertFramesToMs(frameCount)), integratedLufs, waveform: summary.getWaveform() }
}
