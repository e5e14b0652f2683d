import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { watchQuery } from '#core/connection/subscriptions.js'
import { getExportsQuery } from '#core/exports/export-list.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { useServices } from '#views/hooks/use-services.js'

const getQueryKey = (projectId) => ['exports', projectId]

/** Returns the query of a project's recent exports, which a listener keeps current. */
export function useRecentExports (projectId) {
  const dispatch = useDispatch()
  const queryClient = useQueryClient()
  const { backend } = useServices()
  const isOnServer = useSelector((state) => selectIsProjectOnServer(state, projectId))

  useEffect(() => {
    if (!isOnServer) return
    return dispatch(watchQuery(getExportsQuery(projectId), async (recentExports) => {
      await queryClient.cancelQueries({ queryKey: getQueryKey(projectId) })
      queryClient.setQueryData(getQueryKey(projectId), recentExports)
    }))
  }, [dispatch, isOnServer, projectId, queryClient])

  return useQuery({
    queryKey: getQueryKey(projectId),
    queryFn: () => backend.getDocuments(getExportsQuery(projectId)),
    enabled: isOnServer,
    staleTime: Infinity,
    retry: false
  })
}
