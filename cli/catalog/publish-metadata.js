import { createHash } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import { CATALOG_INDEX_PATH, getCatalogPagePath } from '@roomtone/domain/catalog/catalog-pages.js'

const COLLECTION_NAMES = { instrument: 'instruments', loop: 'loops' }
// About 250 kB of entries, well inside a document's 1 MiB.
const ENTRIES_PER_PAGE = 1000
const WRITES_PER_BATCH = 500

function splitIntoChunks (items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size))
}

function createPage (kind, entries) {
  // A sorted list of properties makes the text, and so the id, independent of Firestore's field order.
  const entriesJson = JSON.stringify(entries, Object.keys(entries[0]).sort())
  return { id: `${kind}-${createHash('sha256').update(entriesJson).digest('hex').slice(0, 16)}`, entriesJson }
}

async function readPublishedEntries (firestore, pageIds) {
  const pages = await Promise.all(pageIds.map((pageId) => firestore.doc(getCatalogPagePath(pageId)).get()))
  return pages.flatMap((page) => JSON.parse(page.get('entriesJson')))
}

async function writeEntryDocuments (firestore, kind, entries) {
  for (const chunk of splitIntoChunks(entries, WRITES_PER_BATCH)) {
    const batch = firestore.batch()
    for (const entry of chunk) batch.set(firestore.collection(COLLECTION_NAMES[kind]).doc(entry.id), entry)
    await batch.commit()
  }
}

/**
 * Adds or replaces `entries` of one kind, keeps every other entry, and writes only what changed.
 * The index is written last, so an app never sees a page id without its page.
 */
export async function publishMetadata (firestore, kind, entries) {
  const indexReference = firestore.doc(CATALOG_INDEX_PATH)
  const publishedPageIds = (await indexReference.get()).get(`pageIds.${kind}`) ?? []
  const entriesById = new Map((await readPublishedEntries(firestore, publishedPageIds)).map((entry) => [entry.id, entry]))

  const changedEntries = entries.filter((entry) => !isDeepStrictEqual(entry, entriesById.get(entry.id)))
  if (changedEntries.length === 0) return
  await writeEntryDocuments(firestore, kind, changedEntries)
  for (const entry of changedEntries) entriesById.set(entry.id, entry)

  const sortedEntries = [...entriesById.values()].sort((first, second) => first.order - second.order)
  const pages = splitIntoChunks(sortedEntries, ENTRIES_PER_PAGE).map((chunk) => createPage(kind, chunk))
  const pageIds = pages.map((page) => page.id)
  for (const { id, entriesJson } of pages) {
    if (!publishedPageIds.includes(id)) await firestore.doc(getCatalogPagePath(id)).set({ entriesJson })
  }
  await indexReference.set({ pageIds: { [kind]: pageIds } }, { merge: true })

  const obsoletePageIds = publishedPageIds.filter((pageId) => !pageIds.includes(pageId))
  await Promise.all(obsoletePageIds.map((pageId) => firestore.doc(getCatalogPagePath(pageId)).delete()))
}
