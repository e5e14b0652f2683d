import { createSelector } from '@reduxjs/toolkit'
import { getPendingClips } from '@roomtone/domain/assets/availability.js'
import { selectAssets, selectMemberIds } from '#core/media/selectors.js'
import { selectConfirmed, selectIsOwner, selectMembers, selectOpenProjectId, selectTracks } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectClips } from '#core/studio/selectors.js'
import { selectHasUnsentOperations } from '#core/sync/selectors.js'
import { selectUploads } from '#core/uploads/selectors.js'

export function selectHasClips (state) {
  return Object.keys(selectClips(state) ?? {}).length > 0
}

export const selectSoloTrackNames = createSelector([selectTracks], (tracks) => tracks.filter((track) => track.solo).map((track) => track.name))

/** Returns the version that an export made now would render, or null while edits are unsent. */
export function selectExportableVersion (state) {
  if (selectHasUnsentOperations(state, selectOpenProjectId(state))) return null
  return selectConfirmed(state)?.state.project.version ?? null
}

export function selectCanDeleteExport (state, exportDocument) {
  return selectIsOwner(state) || selectUserId(state) === exportDocument.ownerId
}

const selectPendingClips = createSelector(
  [selectClips, selectAssets, selectMemberIds, (state) => state.media.isLoaded],
  (clips, assets, memberIds, isLoaded) => clips && isLoaded ? getPendingClips({ clips, assets, memberIds }) : []
)

/**
 * Returns the people whose audio an export waits for: `{ ownerId, ownerName, isSelf, clipIds, failedAssetIds }`.
 * `ownerId` is null for a clip whose upload has not reached the server at all.
 */
export const selectPendingUploaders = createSelector(
  [selectPendingClips, selectAssets, selectUploads, selectMembers, selectUserId],
  (clips, assets, uploads, members, userId) => {
    const getOwnerId = ({ assetId }) => assetId in uploads ? userId : assets[assetId]?.ownerId ?? null
    return [...new Set(clips.map(getOwnerId))].map((ownerId) => {
      const ownClips = clips.filter((clip) => getOwnerId(clip) === ownerId)
      return {
        ownerId,
        ownerName: members.find((member) => member.userId === ownerId)?.displayName ?? null,
        isSelf: ownerId === userId,
        clipIds: ownClips.map((clip) => clip.id),
        failedAssetIds: ownClips.map((clip) => clip.assetId).filter((assetId) => uploads[assetId]?.state === 'failed')
      }
    })
  }
)
