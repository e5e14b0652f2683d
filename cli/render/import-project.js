import { availableParallelism } from 'node:os'
import path from 'node:path'
import pLimit from 'p-limit'
import { getImportSourceKey } from '@roomtone/domain/assets/keys.js'
import { getAssetDurationMs, getSegmentCount } from '@roomtone/domain/assets/layout.js'
import { getInstrumentKeys } from '#functions/exports/project-snapshot.js'
import { getSegmentKeys } from '#functions/exports/render-source.js'
import { convertAudio } from '#functions/imports/convert-audio.js'
import { createState } from './create-state.js'

async function importFile ({ mediaStore, engineModule }, { filePath, storageKey }) {
  const sourceKey = getImportSourceKey(storageKey)
  try {
    await mediaStore.putFile(sourceKey, filePath)
    const { frameCount, channelCount } = await convertAudio({ mediaStore, engineModule, sourceKey, storageKey })
    return { storageKey, channelCount, durationMs: getAssetDurationMs(frameCount), segmentCount: getSegmentCount(frameCount) }
  } catch (error) {
    throw new Error(`${filePath}: ${error.code === 'ENOENT' ? 'The file does not exist' : error.message}`, { cause: error })
  } finally {
    await mediaStore.delete(sourceKey)
  }
}

// The catalog builder is slow to load, and most projects have no instrument.
async function storeInstruments (mediaStore, instrumentIds) {
  if (instrumentIds.length === 0) return
  const { storeCatalogInstruments } = await import('./store-catalog-instruments.js')
  await storeCatalogInstruments(mediaStore, instrumentIds)
}

/**
 * Converts a project file's audio as the import function does. Resolves with the arguments of `loadRenderSource`.
 *
 * @param {object} options
 * @param {string} options.baseDirectory Relative audio paths start here.
 */
export async function importProject (projectFile, { baseDirectory, mediaStore, engineModule }) {
  const getFilePath = (entry) => path.resolve(baseDirectory, entry.path)
  const filePaths = [...new Set([...projectFile.assets, ...projectFile.loops].map(getFilePath))]
  const importedFiles = await pLimit(availableParallelism()).map(filePaths, (filePath, index) => {
    return importFile({ mediaStore, engineModule }, { filePath, storageKey: `assets/${index}` })
  })
  const getImportedFile = (entry) => importedFiles[filePaths.indexOf(getFilePath(entry))]

  const assets = projectFile.assets.map((entry) => ({ ...getImportedFile(entry), id: entry.id }))
  const loopKeys = Object.fromEntries(projectFile.loops.map((entry) => [entry.id, getSegmentKeys(getImportedFile(entry))]))
  const state = createState(projectFile, assets)
  const instrumentKeys = getInstrumentKeys(state)
  await storeInstruments(mediaStore, Object.keys(instrumentKeys))
  return { state, assets, loopKeys, instrumentKeys }
}
