import { listTrackEffects } from '@roomtone/domain/project-state.js'
import { PODCAST_MUSIC_TRACK_ID } from '@roomtone/domain/templates.js'

import { selectIsOffline } from '#core/connection/slice.js'
import { selectProjectState } from '#core/project/selectors.js'

export function isNoiseReduction (effect) {
  return effect.type === 'noiseReduction'
}

/** The guess that the Clean up sheet starts from. */
export function isLikelyVoice (track) {
  return track.kind === 'audio' && track.duckingDb === 0 && track.id !== PODCAST_MUSIC_TRACK_ID
}

/** Until the project's assets are listed, every recording looks as if it were still on another phone. */
export function selectIsListingAssets (state) {
  return !state.media.isLoaded && !selectIsOffline(state)
}

/** Returns null if `values` differ or there are none. */
export function getCommonValue (values) {
  return new Set(values).size === 1 ? values[0] : null
}

/** The reduction that all of the tracks have, which is 0 without the effect, or null if they differ. */
export function selectCommonNoiseReductionDb (state, trackIds) {
  return getCommonValue(trackIds.map((trackId) => {
    const effect = listTrackEffects(selectProjectState(state), trackId).find(isNoiseReduction)
    return effect?.enabled ? effect.params.reductionDb : 0
  }))
}
