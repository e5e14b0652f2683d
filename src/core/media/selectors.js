import { createSelector } from '@reduxjs/toolkit'
import { getAssetAvailability } from '@roomtone/domain/assets/availability.js'
import { getSegmentFileName, getSegmentIndexes } from '@roomtone/domain/assets/layout.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { selectMembers } from '#core/project/selectors.js'
import { selectUpload, selectUploads } from '#core/uploads/selectors.js'

/** Returns the open project's asset documents by id. */
export function selectAssets (state) {
  return state.media.assets
}

export const selectMemberIds = createSelector([selectMembers], (members) => members.map((member) => member.userId))

function createStatus (state, fields) {
  return { state, percent: 0, ownerName: null, ...fields }
}

function getUploadStatus (upload, isOffline) {
  if (upload.state === 'failed') return createStatus('failed')
  if (upload.state !== 'uploading' || isOffline) return createStatus('local')
  const fraction = (upload.uploadedSegmentCount + upload.fileProgress) / Math.max(1, upload.segmentCount)
  return createStatus('uploading', { percent: Math.min(99, Math.floor(fraction * 100)) })
}

/**
 * Returns `{ state, percent, ownerName }` for a clip's label. `state` is 'local', 'uploading', 'failed', 'uploaded',
 * 'importing', 'remote' (still on another phone), 'removed', or 'unknown' while the asset list loads.
 */
export function selectAssetStatus (state, assetId) {
  const upload = selectUpload(state, assetId)
  if (upload !== undefined) return getUploadStatus(upload, selectIsOffline(state))
  if (!state.media.isLoaded) return createStatus('unknown')

  const asset = selectAssets(state)[assetId]
  const availability = getAssetAvailability(asset, selectMemberIds(state))
  if (availability === 'ready') return createStatus('uploaded')
  if (availability === 'removed') return createStatus('removed')

  const ownerName = selectMembers(state).find((member) => member.userId === asset?.ownerId)?.displayName ?? null
  if (asset?.uploadState !== 'importing') return createStatus('remote', { ownerName })
  const percent = Math.floor(100 * asset.confirmedSegmentCount / Math.max(1, asset.segmentCount))
  return createStatus('importing', { percent: Math.min(99, percent), ownerName })
}

// The render plan is compiled again when the result changes identity, so it depends on a text that changes
// only with the playable segments and not with upload progress.
const selectPlayableAssetsText = createSelector([selectAssets, selectUploads, selectMemberIds], (assets, uploads, memberIds) => {
  const playableAssets = {}
  for (const asset of Object.values(assets)) {
    if (getAssetAvailability(asset, memberIds) !== 'removed') {
      playableAssets[asset.id] = { segmentCount: asset.confirmedSegmentCount, channelCount: asset.channelCount }
    }
  }
  for (const { assetId, segmentCount, channelCount } of Object.values(uploads)) {
    playableAssets[assetId] = { segmentCount, channelCount }
  }
  return JSON.stringify(playableAssets)
})

/** Returns the `media.assets` argument of `compileRenderPlan`. */
export const selectPlaybackAssets = createSelector(
  [selectPlayableAssetsText, (state) => state.media.assetsDirectory, (state) => state.media.activeRanges],
  (playableAssetsText, assetsDirectory, activeRanges) => {
    const entries = Object.entries(JSON.parse(playableAssetsText)).map(([assetId, { segmentCount, channelCount }]) => {
      const segmentPaths = getSegmentIndexes(segmentCount).map((index) => `${assetsDirectory}/${assetId}/${getSegmentFileName(index)}`)
      return [assetId, { segmentPaths, channelCount, activeRanges: activeRanges[assetId]?.ranges ?? undefined }]
    })
    return Object.fromEntries(entries)
  }
)

/** Returns a value that changes with the asset's peaks file, or null while there is none. */
export function selectPeaksVersion (state, assetId) {
  const upload = selectUpload(state, assetId)
  if (upload !== undefined) return upload.frameCount
  const asset = selectAssets(state)[assetId]
  return asset?.uploadState === 'uploaded' ? asset.frameCount : null
}
