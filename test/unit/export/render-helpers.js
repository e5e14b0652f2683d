import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { CHUNK_FRAME_COUNT } from '#functions/exports/chunks.js'
import { createMp3Encoder } from '#functions/exports/mp3-encoder.js'
import { renderMix } from '#functions/exports/render-mix.js'
import { loadRenderSource } from '#functions/exports/render-source.js'
import { engineModule, scratchDirectory, scratchStore } from '#test/support/scratch-store.js'

export function * splitIntoChunks (left, right = left) {
  for (let startFrame = 0; startFrame < left.length; startFrame += CHUNK_FRAME_COUNT) {
    const endFrame = startFrame + CHUNK_FRAME_COUNT
    yield { left: left.slice(startFrame, endFrame), right: right.slice(startFrame, endFrame) }
  }
}

/** Resolves with the MP3 stream of a single encoder. */
export async function encodeInOnePass (channels) {
  const encoder = await createMp3Encoder(channels.length)
  encoder.startStream()
  return Buffer.concat([encoder.encode(channels), encoder.finishStream()])
}

export function loadSource (state, media) {
  return loadRenderSource({ mediaStore: scratchStore, engineModule, state, assets: [], loopKeys: {}, instrumentKeys: {}, ...media })
}

/** Resolves with the result of renderMix and the `bytes` of its file. */
export async function renderSource (source, options) {
  const outputPath = path.join(scratchDirectory, randomUUID())
  const defaults = { format: 'wav', targetLufs: null, tags: {}, spoolKeyPrefix: `${randomUUID()}/`, workerCount: 2 }
  const result = await renderMix(source, { ...defaults, ...options, outputPath })
  return { ...result, bytes: await readFile(outputPath) }
}
