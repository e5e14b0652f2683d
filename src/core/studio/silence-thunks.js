import { selectAssetStatus, selectPeaksVersion } from '#core/media/selectors.js'
import { loadPeaks } from '#core/media/thunks.js'

import { findSoundRanges } from './silences.js'

/** Resolves to the sound ranges of each asset by id. An asset whose peaks are unavailable maps to null. */
export function loadSoundRanges (assetIds) {
  return async (dispatch, getState) => {
    async function loadAssetRanges (assetId) {
      if (selectAssetStatus(getState(), assetId).state === 'removed') return []
      if (selectPeaksVersion(getState(), assetId) === null) return null
      return findSoundRanges(await dispatch(loadPeaks(assetId)))
    }

    const results = await Promise.allSettled(assetIds.map(loadAssetRanges))
    return Object.fromEntries(assetIds.map((assetId, index) => [assetId, results[index].value ?? null]))
  }
}
