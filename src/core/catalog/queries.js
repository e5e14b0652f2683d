import { readCachedPages, refreshPages } from './metadata.js'

const REFRESH_INTERVAL_MS = 60 * 60 * 1000
const MAX_RETRY_COUNT = 2
const RETRY_DELAY_MS = 500

// Comparing thousands of entries for structural sharing costs more than the render that it would save.
const SHARED_OPTIONS = { networkMode: 'always', gcTime: Infinity, structuralSharing: false }

function listEntries (pages) {
  return pages?.flatMap((page) => page.entries) ?? null
}

/** The entries on the device, or null. `kind` is 'instrument' or 'loop'. */
export function getCachedCatalogQuery (services, kind) {
  return {
    ...SHARED_OPTIONS,
    queryKey: ['catalog', kind, 'device'],
    queryFn: async () => listEntries(await readCachedPages(services, kind)),
    staleTime: Infinity
  }
}

export function getServerCatalogQuery (services, kind) {
  return {
    ...SHARED_OPTIONS,
    queryKey: ['catalog', kind, 'server'],
    queryFn: async () => listEntries(await refreshPages(services, kind)),
    staleTime: REFRESH_INTERVAL_MS,
    // The Firestore SDK retries by itself, but fails a read at once while it is reconnecting.
    retry: (failureCount, error) => error.code === 'unavailable' && failureCount < MAX_RETRY_COUNT,
    retryDelay: RETRY_DELAY_MS
  }
}
