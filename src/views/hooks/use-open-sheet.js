import { useCallback } from 'react'
import { useNavigate, useParams } from 'react-router-native'

/** Returns a function that opens the routed Studio sheet `name`, in place of any that is open. */
export function useOpenSheet () {
  const navigate = useNavigate()
  const { projectId } = useParams()
  return useCallback((name) => navigate(`/projects/${projectId}/${name}`, { replace: true }), [navigate, projectId])
}
