import { mkdtemp, rm, stat } from 'node:fs/promises'
import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { renderMix } from './render-mix.js'
import { renderStems, requireStemsWithinLimit } from './render-stems.js'

/**
 * Renders an export's files into the media store under `keyPrefix`, and returns the fields that describe them.
 *
 * @param {object} source The result of `loadRenderSource`.
 */
export async function storeExportFiles (source, { exportDocument, keyPrefix, onProgress }) {
  const { format, targetLufs, hasStems, artist } = exportDocument
  if (hasStems) requireStemsWithinLimit(source, format)
  const directory = await mkdtemp(path.join(tmpdir(), 'roomtone-export-'))
  const options = { format, tags: { title: source.project.title, artist }, workerCount: availableParallelism() }
  const mixShare = hasStems ? 0.5 : 1

  async function moveToStore (filePath) {
    const storageKey = keyPrefix + path.basename(filePath)
    const { size: sizeBytes } = await stat(filePath)
    await source.mediaStore.putFile(storageKey, filePath)
    await rm(filePath)
    return { storageKey, sizeBytes }
  }

  async function storeStems (frameCount) {
    const outputPath = path.join(directory, 'stems.zip')
    await renderStems(source, {
      ...options,
      outputPath,
      frameCount,
      onProgress: (fraction) => onProgress(mixShare + fraction * (1 - mixShare))
    })
    return moveToStore(outputPath)
  }

  try {
    const outputPath = path.join(directory, `mix.${format}`)
    const { frameCount, ...summary } = await renderMix(source, {
      ...options,
      outputPath,
      targetLufs,
      spoolKeyPrefix: `${keyPrefix}spool-`,
      onProgress: (fraction) => onProgress(fraction * mixShare)
    })
    return { ...summary, ...await moveToStore(outputPath), stems: hasStems ? await storeStems(frameCount) : null }
  } finally {
    await rm(directory, { recursive: true, force: true })
  }
}
