import { putEntities } from './state-edits.js'
import { addTrack } from './track-operations.js'

const LATE_TAKE_TRACK_NAME = 'Late take'

function listDeletedWithTrack (state, collection, trackId) {
  return Object.values(state.deleted[collection])
    .filter(({ entity, isDeletedWithTrack }) => isDeletedWithTrack && entity.trackId === trackId)
    .map(({ entity }) => entity)
}

/** Brings back a track that someone deleted during a take, with the clips and effects that it had. */
function restoreTrackOfTake (state, trackId) {
  const tombstone = state.deleted.tracks[trackId]
  if (!tombstone || state.tracks[trackId]) return state
  const withTrack = putEntities(state, 'tracks', [tombstone.entity])
  const withClips = putEntities(withTrack, 'clips', listDeletedWithTrack(state, 'clips', trackId))
  return putEntities(withClips, 'effects', listDeletedWithTrack(state, 'effects', trackId))
}

/**
 * Returns `{ stateWithTrack, trackId }` for adding the take `clip`. If its pending clip is gone, the project has been
 * edited without the take, so it gets a muted track of its own and hides none of those edits.
 */
export function prepareTrackOfTake (state, clip, pendingClipId) {
  const restoredState = restoreTrackOfTake(state, clip.trackId)
  if (!pendingClipId || restoredState.clips[pendingClipId]) return { stateWithTrack: restoredState, trackId: clip.trackId }
  const track = { id: `${clip.id}-late`, kind: 'audio', name: LATE_TAKE_TRACK_NAME, muted: true }
  return { stateWithTrack: addTrack(state, { track }), trackId: track.id }
}

/** Returns the recorded or imported clips that `operation` adds. */
export function listTakes (operation) {
  if (operation.type === 'batch') return operation.operations.flatMap(listTakes)
  return operation.type === 'addClip' && operation.isTake ? [operation.clip] : []
}
