import isEqual from 'fast-deep-equal'

import { OperationError } from './operation-error.js'
import { deleteEntities, listChangedEntities, putEntities } from './state-edits.js'

// The policy compares states instead of inspecting operations, so presets, batches and restores cannot bypass it.

export function isTuner (effect) {
  return effect.type === 'vocalTuner'
}

/** A change of `order` does not count, because moving any other effect renumbers the chain. */
function listEditedTuners (previousState, state) {
  return listChangedEntities(previousState, state, 'effects').filter(isTuner).filter((tuner) => {
    const previous = previousState.effects[tuner.id]
    return !previous || previous.enabled !== tuner.enabled || !isEqual(previous.params, tuner.params)
  })
}

/** A subscriber's tuner edit marks the track's clips, and a clip that a subscriber puts on such a track is marked too. */
function markTunedClips (previousState, state, editedTuners) {
  const tunerTrackIds = new Set(Object.values(state.effects).filter(isTuner).map((tuner) => tuner.trackId))
  if (tunerTrackIds.size === 0) return state
  const editedTrackIds = new Set(editedTuners.map((tuner) => tuner.trackId))
  const clips = Object.values(state.clips).filter((clip) => {
    if (clip.isTuned || clip.assetId === null || !tunerTrackIds.has(clip.trackId)) return false
    return editedTrackIds.has(clip.trackId) || previousState.clips[clip.id]?.trackId !== clip.trackId
  })
  return putEntities(state, 'clips', clips.map((clip) => ({ ...clip, isTuned: true })))
}

/** A non-subscriber can still get a deleted track back, but without its tuner. Any other tuner edit is refused. */
function refuseTunerEdits (previousState, state, editedTuners) {
  const refusedTuner = editedTuners.find(({ id, trackId }) => {
    return previousState.tracks[trackId] || !previousState.deleted.effects[id]?.isDeletedWithTrack
  })
  if (refusedTuner) {
    throw new OperationError('subscriptionRequired', `adding or editing tuner ${refusedTuner.id} needs a subscription`)
  }
  return deleteEntities(state, 'effects', editedTuners.map((tuner) => tuner.id))
}

export function applyTunerPolicy (previousState, state, isEntitled) {
  const editedTuners = listEditedTuners(previousState, state)
  if (isEntitled) return markTunedClips(previousState, state, editedTuners)
  return refuseTunerEdits(previousState, state, editedTuners)
}
