import { createHash } from 'node:crypto'
import { getManifestKey } from '@roomtone/domain/catalog/catalog-files.js'
import { CATALOG_INDEX_PATH, getCatalogPagePath } from '@roomtone/domain/catalog/catalog-pages.js'
import { createFakeBackend } from './create-fake-backend.js'
import { createFakeDevice } from './create-fake-device.js'

export const FAKE_AUDIO_TEXT = 'complete audio file'

const FAKE_MANIFEST_TEXT = JSON.stringify({ sha256: createHash('sha256').update(FAKE_AUDIO_TEXT).digest('hex'), peaks: [1, 0.5] })

export function buildCatalogLoop (fields) {
  return {
    id: 'funk-bass',
    name: 'Strut bass',
    setName: 'Strut',
    genre: 'Funk',
    instrument: 'bass',
    bpm: 90,
    key: 'Am',
    bars: 2,
    thumbnail: 'z0z0',
    ...fields
  }
}

export function buildCatalogInstrument (fields) {
  return { id: 'grand-piano', name: 'Grand piano', category: 'piano', ...fields }
}

/**
 * Services that serve a catalog. Each audio download takes the next of `responses`, a text or an error, and after
 * those the intact file. `downloadedKeys` lists the audio downloads.
 */
export function createFakeCatalog ({ instruments = [buildCatalogInstrument()], loops = [buildCatalogLoop()], responses = [] } = {}) {
  const { fileSystem } = createFakeDevice()
  const downloadedKeys = []

  async function download ({ url: key, path }) {
    if (key.endsWith(getManifestKey(''))) return fileSystem.writeText(path, FAKE_MANIFEST_TEXT)
    const response = responses[downloadedKeys.length] ?? FAKE_AUDIO_TEXT
    downloadedKeys.push(key)
    if (response instanceof Error) throw response
    await fileSystem.writeText(path, response)
  }

  const documents = {
    [CATALOG_INDEX_PATH]: { pageIds: { instrument: ['instrument-1'], loop: ['loop-1'] } },
    [getCatalogPagePath('instrument-1')]: { entriesJson: JSON.stringify(instruments) },
    [getCatalogPagePath('loop-1')]: { entriesJson: JSON.stringify(loops) }
  }
  return {
    downloadedKeys,
    services: {
      backend: createFakeBackend({ documents }),
      fileSystem: { ...fileSystem, download },
      mediaStore: { getUrls: async (keys) => keys }
    }
  }
}
