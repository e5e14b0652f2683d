import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectPeaksVersion } from '#core/media/selectors.js'
import { loadSoundRanges } from '#core/studio/silence-thunks.js'
import { findPauses } from '#core/studio/silences.js'

/** Returns `{ pauses, isLoading, missingAssetCount }` for `clips`. An asset without peaks counts as sound throughout. */
export function usePauses (clips) {
  const dispatch = useDispatch()
  const assetIds = useMemo(() => [...new Set(clips.flatMap((clip) => clip.assetId ?? []))].sort(), [clips])
  const peaksVersions = useSelector((state) => assetIds.map((assetId) => selectPeaksVersion(state, assetId)), shallowEqual)
  const { data: soundRangesByAssetId } = useQuery({
    queryKey: ['sound-ranges', assetIds, peaksVersions],
    queryFn: () => dispatch(loadSoundRanges(assetIds)),
    networkMode: 'always',
    structuralSharing: false,
    gcTime: 0
  })

  return useMemo(() => {
    if (!soundRangesByAssetId) return { pauses: [], isLoading: true, missingAssetCount: 0 }
    const missingAssetCount = assetIds.filter((assetId) => !soundRangesByAssetId[assetId]).length
    return { pauses: findPauses(clips, soundRangesByAssetId), isLoading: false, missingAssetCount }
  }, [clips, assetIds, soundRangesByAssetId])
}
