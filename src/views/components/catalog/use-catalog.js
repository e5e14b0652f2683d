import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { getCachedCatalogQuery, getServerCatalogQuery } from '#core/catalog/queries.js'
import { getSearchIndex } from '#core/catalog/search.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { useServices } from '#views/hooks/use-services.js'

function getStatus ({ entries, isOffline, cachedQuery, serverQuery }) {
  if (entries) return 'ready'
  if (cachedQuery.isPending) return 'loading'
  if (isOffline) return 'offline'
  return serverQuery.isError && !serverQuery.isFetching ? 'error' : 'loading'
}

/**
 * The instruments or the loops: the copy on the device at once, and the server's as soon as it is known.
 *
 * @param {'instrument' | 'loop'} kind
 * @returns {{ entries: object[] | null, status: 'loading' | 'offline' | 'error' | 'ready', retry: () => void }}
 */
export function useCatalog (kind) {
  const services = useServices()
  const isOffline = useSelector(selectIsOffline)
  const cachedQuery = useQuery(getCachedCatalogQuery(services, kind))
  const serverQuery = useQuery({ ...getServerCatalogQuery(services, kind), enabled: !isOffline })
  const entries = serverQuery.data ?? cachedQuery.data ?? null

  // Building the memoized index now keeps the first search fast.
  useEffect(() => {
    if (entries) getSearchIndex(entries)
  }, [entries])

  return { entries, status: getStatus({ entries, isOffline, cachedQuery, serverQuery }), retry: () => serverQuery.refetch() }
}
