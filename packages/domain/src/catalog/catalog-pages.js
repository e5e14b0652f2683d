/**
 * The app reads the catalog in pages, because one read for each of thousands of documents is slow and billed.
 * The index is `{ pageIds: { instrument: string[], loop: string[] } }` and a page is `{ entriesJson }`.
 * A page's id contains the hash of its content, so a cached page never needs to be read again.
 */
export const CATALOG_INDEX_PATH = 'catalog/index'

export function getCatalogPagePath (pageId) {
  return `catalog/${pageId}`
}
