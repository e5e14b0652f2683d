import { createSelector } from '@reduxjs/toolkit'
import { listClipSegments } from '@roomtone/domain/assets/clip-segments.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { selectProjectState } from '#core/project/selectors.js'
import { selectUploads } from '#core/uploads/selectors.js'
import { selectAssets, selectPeaksVersion } from './selectors.js'

// Playback moves forward, so audio behind the playhead counts as this many times further away.
const BACKWARD_DISTANCE_WEIGHT = 10

function getDistanceMs (segment, positionMs) {
  if (segment.endMs <= positionMs) return (positionMs - segment.endMs + 1) * BACKWARD_DISTANCE_WEIGHT
  return Math.max(0, segment.startMs - positionMs)
}

function isOnServer (asset, segmentIndex) {
  return asset !== undefined && asset.uploadState !== 'unavailable' && segmentIndex < asset.confirmedSegmentCount
}

const selectClipSegments = createSelector([(state) => selectProjectState(state)?.clips], (clips = {}) => {
  return Object.values(clips).filter((clip) => clip.assetId !== null).flatMap(listClipSegments)
})

/** True just after a project opens on a new device, when its clips are known and their files are not. */
export function selectIsAwaitingAssetList (state) {
  const isRemote = (segment) => !(segment.assetId in selectUploads(state))
  return state.media.projectId !== null && !state.media.isLoaded && !selectIsOffline(state) && selectClipSegments(state).some(isRemote)
}

/** Returns the open project's segments that the server has and this device may lack, nearest to the playhead first. */
export const selectMissingSegments = createSelector(
  [selectClipSegments, selectAssets, selectUploads, (state) => state.media.segmentStates, (state) => state.media.downloadPositionMs],
  (segments, assets, uploads, segmentStates, positionMs) => segments
    .filter(({ assetId, segmentIndex }) => !(assetId in uploads) && isOnServer(assets[assetId], segmentIndex))
    .map((segment) => ({ ...segment, state: segmentStates[segment.assetId]?.[segment.segmentIndex] }))
    .filter((segment) => segment.state !== 'local')
    .sort((first, second) => getDistanceMs(first, positionMs) - getDistanceMs(second, positionMs))
)

export const selectQueuedSegments = createSelector([selectMissingSegments], (segments) => {
  return segments.filter((segment) => segment.state !== 'failed')
})

const selectDuckingAssetIds = createSelector([selectProjectState], (projectState) => {
  if (!projectState || !Object.values(projectState.tracks).some((track) => track.duckingDb > 0)) return []
  return [...new Set(Object.values(projectState.clips).map((clip) => clip.assetId).filter(Boolean))]
})

/** Returns an asset whose speech ranges the project's ducking needs and lacks. */
export function selectAssetIdWithoutActiveRanges (state) {
  return selectDuckingAssetIds(state).find((assetId) => {
    const peaksVersion = selectPeaksVersion(state, assetId)
    return peaksVersion !== null && state.media.activeRanges[assetId]?.peaksVersion !== peaksVersion
  })
}
