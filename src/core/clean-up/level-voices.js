import { MAX_CLIP_GAIN_DB } from '@roomtone/domain/limits.js'
import { listTrackClips } from '@roomtone/domain/project-state.js'
import { listAudibleParts } from '@roomtone/domain/render-plan/audible-parts.js'

import { selectAssetStatus, selectPeaksVersion } from '#core/media/selectors.js'
import { loadPeaks } from '#core/media/thunks.js'
import { selectProjectState } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'

import { measureLoudnessLufs } from './measure-loudness.js'

// Leaves headroom for the peaks of speech, and is the level that the podcast presets pass unchanged.
export const VOICE_TARGET_LUFS = -19

function listVoiceClips (state, trackId) {
  return listTrackClips(selectProjectState(state), trackId).filter((clip) => selectAssetStatus(state, clip.assetId).state !== 'removed')
}

function roundToTenth (value) {
  return Math.round(value * 10) / 10
}

function measureVoice (state, trackId, peaksByAssetId) {
  const clips = listVoiceClips(state, trackId)
  if (!clips.every((clip) => clip.assetId in peaksByAssetId)) return { trackId, outcome: 'waiting' }

  const loudnessLufs = measureLoudnessLufs(listAudibleParts(clips, selectProjectState(state).project.tempoBpm), peaksByAssetId)
  if (loudnessLufs === null) return { trackId, outcome: 'silent' }

  const neededGainDb = VOICE_TARGET_LUFS - loudnessLufs
  const availableGainDb = MAX_CLIP_GAIN_DB - Math.max(...clips.map((clip) => clip.gainDb))
  const outcome = neededGainDb > availableGainDb ? 'tooQuiet' : 'leveled'
  return { trackId, outcome, gainDb: roundToTenth(Math.min(neededGainDb, availableGainDb)) }
}

function listLevelOperations ({ trackId, gainDb }) {
  return [{ type: 'shiftClipGains', trackId, gainDb }, { type: 'updateTrack', trackId, fields: { volume: 1 } }]
}

/**
 * Brings each track to one loudness, as one operation. It changes clip gains, which come before the effects, so that
 * every speaker also drives a compressor equally, and it returns the faders to unity.
 *
 * Resolves with `{ trackId, outcome, gainDb }` for each track. `outcome` is 'leveled', 'tooQuiet' (raised as far as
 * clip gain goes), 'silent' or 'waiting' (a recording is still on another phone); the last two are left unchanged.
 */
export function levelVoices (trackIds) {
  return async (dispatch, getState) => {
    const assetIds = new Set(trackIds.flatMap((trackId) => listVoiceClips(getState(), trackId)).map((clip) => clip.assetId))
    const completeAssetIds = [...assetIds].filter((assetId) => selectPeaksVersion(getState(), assetId) !== null)
    const peaksEntries = await Promise.all(completeAssetIds.map(async (assetId) => [assetId, await dispatch(loadPeaks(assetId))]))
    if (selectProjectState(getState()) === null) return []

    const results = trackIds.map((trackId) => measureVoice(getState(), trackId, Object.fromEntries(peaksEntries)))
    const operations = results.filter(({ gainDb }) => gainDb !== undefined).flatMap(listLevelOperations)
    const isRefused = operations.length > 0 && !dispatch(submitOperation({ type: 'batch', operations })).isAccepted
    return isRefused ? [] : results
  }
}
