import { clamp } from '@roomtone/domain/clamp.js'
import { COLOR_COUNT, MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'

/** Adds the import's clip, earlier if it would pass the project's end. Returns the operation that removes what was added. */
export function placeImport ({ projectId, assetId, trackId, startMs, clipName: name }, durationMs) {
  return (dispatch, getState, { createId }) => {
    const lengthMs = clamp(durationMs, 1, MAX_PROJECT_LENGTH_MS)
    const clip = {
      id: assetId,
      trackId: trackId ?? createId(),
      name,
      assetId,
      lengthMs,
      startMs: Math.min(Math.round(startMs), MAX_PROJECT_LENGTH_MS - lengthMs)
    }
    const track = { id: clip.trackId, kind: 'audio', name, colorIndex: selectTracks(getState()).length % COLOR_COUNT }
    const trackOperations = trackId === null ? [{ type: 'addTrack', track }] : []
    // Like a take, it brings back a track that someone deleted in the meantime.
    dispatch(submitOperation({ type: 'batch', operations: [...trackOperations, { type: 'addClip', clip, isTake: true }] }, { projectId }))
    return trackId === null ? { type: 'deleteTrack', trackId: track.id } : { type: 'deleteClip', clipId: clip.id }
  }
}
