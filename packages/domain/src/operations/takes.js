import { putEntities } from './state-edits.js'

function listDeletedWithTrack (state, collection, trackId) {
  return Object.values(state.deleted[collection])
    .filter(({ entity, isDeletedWithTrack }) => isDeletedWithTrack && entity.trackId === trackId)
    .map(({ entity }) => entity)
}

/** Brings back a track that someone deleted during a take, with the clips and effects that it had. */
export function restoreTrackOfTake (state, trackId) {
  const tombstone = state.deleted.tracks[trackId]
  if (!tombstone || state.tracks[trackId]) return state
  const withTrack = putEntities(state, 'tracks', [tombstone.entity])
  const withClips = putEntities(withTrack, 'clips', listDeletedWithTrack(state, 'clips', trackId))
  return putEntities(withClips, 'effects', listDeletedWithTrack(state, 'effects', trackId))
}

/** Returns the recorded or imported clips that `operation` adds. */
export function listTakes (operation) {
  if (operation.type === 'batch') return operation.operations.flatMap(listTakes)
  return operation.type === 'addClip' && operation.isTake ? [operation.clip] : []
}
