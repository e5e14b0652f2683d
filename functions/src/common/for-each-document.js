const DEFAULT_PAGE_SIZE = 100

/**
 * Calls `handle` for every document of `query`, one page at a time, and concurrently within a page.
 * A failure does not stop the others; the failures are thrown together at the end.
 */
export async function forEachDocument (query, handle, { pageSize = DEFAULT_PAGE_SIZE } = {}) {
  const errors = []
  let pageQuery = query
  while (pageQuery) {
    const { docs } = await pageQuery.limit(pageSize).get()
    const results = await Promise.allSettled(docs.map(async (document) => handle(document)))
    errors.push(...results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason))
    pageQuery = docs.length === pageSize ? query.startAfter(docs.at(-1)) : null
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} documents failed, the first with: ${errors[0].message}`)
}

export function deleteDocuments (query) {
  return forEachDocument(query, (document) => document.ref.delete())
}
