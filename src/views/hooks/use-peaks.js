import { useQuery } from '@tanstack/react-query'
import { useDispatch, useSelector } from 'react-redux'
import { selectPeaksVersion } from '#core/media/selectors.js'
import { loadPeaks } from '#core/media/thunks.js'

const RETRY_INTERVAL_MS = 10000

/** Returns the asset's parsed peaks, or null while there are none. */
export function usePeaks (assetId) {
  const dispatch = useDispatch()
  const peaksVersion = useSelector((state) => selectPeaksVersion(state, assetId))
  const { data = null } = useQuery({
    queryKey: ['peaks', assetId, peaksVersion],
    queryFn: () => dispatch(loadPeaks(assetId)),
    enabled: peaksVersion !== null,
    // The file is often on this device, and never changes within a version.
    networkMode: 'always',
    staleTime: Infinity,
    structuralSharing: false,
    refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS
  })
  return data
}
