import { listChangedEntities } from '@roomtone/domain/operations/state-edits.js'

import { registerAsset } from '#functions/media/asset-uploads.js'

const TAKE_CHANNEL_COUNT = 1

// The ids of a take's clips, its pending clip and its loop passes included, start with its asset's id.
const isTakeClip = (clip) => clip.assetId !== null && clip.id.startsWith(clip.assetId)

/**
 * A take's clip can arrive before its `createAsset` call, which a removed member can no longer make. Recording the
 * asset's owner with the clip lets an export tell that the audio will never come.
 */
export async function registerTakeAssets (dependencies, { projectId, userId, previousState, editedState }) {
  const takeClips = listChangedEntities(previousState, editedState, 'clips').filter(isTakeClip)
  if (takeClips.length === 0) return
  const usedAssetIds = new Set(Object.values(previousState.clips).map((clip) => clip.assetId))
  const newAssetIds = new Set(takeClips.map((clip) => clip.assetId).filter((assetId) => !usedAssetIds.has(assetId)))
  for (const assetId of newAssetIds) await registerAsset(dependencies, { projectId, assetId, userId, channelCount: TAKE_CHANNEL_COUNT })
}
