import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { renderMix } from '#functions/exports/render-mix.js'
import { loadRenderSource } from '#functions/exports/render-source.js'
import { engineModule, scratchDirectory, scratchStore } from '#test/support/scratch-store.js'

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
