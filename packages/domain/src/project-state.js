/**
 * @typedef {object} ProjectState Immutable. Each collection maps ids to live entities.
 * @property {object} project
 * @property {Record<string, object>} tracks
 * @property {Record<string, object>} clips
 * @property {Record<string, object>} effects
 * @property {Record<string, object>} markers
 * @property {Record<string, Record<string, { entity: object, isDeletedWithTrack: boolean }>>} deleted
 *   The tombstones known to this process, by collection and id.
 */

// Tracks come first, because clips and effects refer to them.
export const COLLECTION_NAMES = ['tracks', 'clips', 'effects', 'markers']

function indexById (entities) {
  return Object.fromEntries(entities.map((entity) => [entity.id, entity]))
}

// Concurrent edits can produce equal values, so the id breaks ties identically on every client.
export function sortByField (entities, fieldName) {
  return entities.sort((left, right) => left[fieldName] - right[fieldName] || (left.id < right.id ? -1 : 1))
}

export function createEmptyCollections () {
  return { tracks: {}, clips: {}, effects: {}, markers: {} }
}

/** @returns {ProjectState} */
export function createProjectState ({ project, tracks = [], clips = [], effects = [], markers = [] }) {
  return {
    project,
    tracks: indexById(tracks),
    clips: indexById(clips),
    effects: indexById(effects),
    markers: indexById(markers),
    deleted: createEmptyCollections()
  }
}

export function listTracks (state) {
  return sortByField(Object.values(state.tracks), 'order')
}

export function listTrackClips (state, trackId) {
  return sortByField(Object.values(state.clips).filter((clip) => clip.trackId === trackId), 'stackOrder')
}

export function listTrackEffects (state, trackId) {
  return sortByField(Object.values(state.effects).filter((effect) => effect.trackId === trackId), 'order')
}

export function listMarkers (state) {
  return sortByField(Object.values(state.markers), 'positionMs')
}

export function getProjectLengthMs (state) {
  return Object.values(state.clips).reduce((lengthMs, clip) => Math.max(lengthMs, clip.startMs + clip.lengthMs), 0)
}

/** Returns the kind of track that can hold `clip`. */
export function getClipKind (clip) {
  if (clip.notes !== null) return 'instrument'
  return clip.loopId === null ? 'audio' : 'loop'
}

export function isTickClip (clip) {
  return clip.startTick !== null
}
