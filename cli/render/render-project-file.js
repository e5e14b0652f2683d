import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { EXPORT_FORMATS } from '@roomtone/domain/exports/options.js'
import { loadEngineModule } from '#cli/build-engine.js'
import { createDiskMediaStore } from '#dev/media-store/disk-media-store.js'
import { renderMix } from '#functions/exports/render-mix.js'
import { loadRenderSource } from '#functions/exports/render-source.js'
import { importProject } from './import-project.js'
import { readProjectFile } from './read-project-file.js'

/** Renders a project that `importProject` has stored. A failure leaves an existing `outputPath` as it was. */
export async function renderImportedProject (importedProject, { mediaStore, engineModule, outputPath, targetLufs = null }) {
  const partialPath = `${outputPath}.partial`
  await mkdir(path.dirname(outputPath), { recursive: true })
  try {
    const source = await loadRenderSource({ ...importedProject, mediaStore, engineModule })
    const { title } = source.project
    await renderMix(source, {
      outputPath: partialPath,
      format: getFormat(outputPath),
      targetLufs,
      tags: title ? { title } : {},
      spoolKeyPrefix: 'spool/',
      workerCount: availableParallelism()
    })
    await rename(partialPath, outputPath)
  } finally {
    await rm(partialPath, { force: true })
  }
}

function getFormat (outputPath) {
  return path.extname(outputPath).slice(1).toLowerCase()
}

export async function renderProjectFile ({ projectPath, outputPath, onUnknownField }) {
  if (!EXPORT_FORMATS.includes(getFormat(outputPath))) throw new RangeError(`OUTPUT must end in .wav or .mp3, received ${outputPath}`)
  const projectFile = await readProjectFile(projectPath, { onUnknownField })
  const engineModule = await loadEngineModule()
  const storeDirectory = await mkdtemp(path.join(tmpdir(), 'roomtone-render-'))
  const mediaStore = createDiskMediaStore(storeDirectory)
  try {
    const importStartMs = performance.now()
    const importedProject = await importProject(projectFile, { baseDirectory: path.dirname(projectPath), mediaStore, engineModule })
    const renderStartMs = performance.now()
    await renderImportedProject(importedProject, { mediaStore, engineModule, outputPath, ...projectFile.export })
    return { importMs: Math.round(renderStartMs - importStartMs), renderMs: Math.round(performance.now() - renderStartMs) }
  } finally {
    await rm(storeDirectory, { recursive: true, force: true, maxRetries: 3 })
  }
}
