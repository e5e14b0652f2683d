import { useCallback } from 'react'
import { useNavigate, useParams } from 'react-router-native'

/** Returns a function that closes the routed Studio sheet. */
export function useCloseSheet () {
  const navigate = useNavigate()
  const { projectId } = useParams()
  return useCallback(() => navigate(`/projects/${projectId}`, { replace: true }), [navigate, projectId])
}
