import { CATALOG_KEY_PREFIX } from '@roomtone/domain/catalog/catalog-files.js'
import { CATALOG_INDEX_PATH, getCatalogPagePath } from '@roomtone/domain/catalog/catalog-pages.js'
import { getLocalPath } from './item-files.js'

function getCachePath (fileSystem, kind) {
  return getLocalPath(fileSystem, `${CATALOG_KEY_PREFIX}/${kind}-pages.json`)
}

/** @returns {Promise<Array<{ id: string, entries: object[] }> | null>} null when there is no readable cache */
export async function readCachedPages ({ fileSystem }, kind) {
  try {
    const pages = JSON.parse(await fileSystem.readText(getCachePath(fileSystem, kind)))
    return pages.every((page) => Array.isArray(page.entries)) ? pages : null
  } catch {
    return null
  }
}

async function fetchPage (backend, pageId) {
  const page = await backend.getDocument(getCatalogPagePath(pageId))
  if (!page) throw new Error(`The catalog index names page ${pageId}, which does not exist`)
  return { id: pageId, entries: JSON.parse(page.entriesJson) }
}

/** Reads the index and only the pages that the cache lacks: an unchanged catalog costs one document read. */
export async function refreshPages (services, kind) {
  const { backend, fileSystem } = services
  const index = await backend.getDocument(CATALOG_INDEX_PATH)
  if (!index) throw new Error(`${CATALOG_INDEX_PATH} does not exist`)

  const cachedPages = await readCachedPages(services, kind) ?? []
  const pageIds = index.pageIds[kind]
  if (pageIds.join() === cachedPages.map((page) => page.id).join()) return cachedPages

  const pages = await Promise.all(
    pageIds.map((pageId) => cachedPages.find((page) => page.id === pageId) ?? fetchPage(backend, pageId))
  )
  await fileSystem.writeText(getCachePath(fileSystem, kind), JSON.stringify(pages))
  return pages
}
