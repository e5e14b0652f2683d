import isEqual from 'fast-deep-equal'

import { getEffectParamsSchema } from '../effects/definitions.js'
import * as limits from '../limits.js'
import { COLLECTION_NAMES, isTickClip, listTrackEffects } from '../project-state.js'
import { OperationError, parseOrRefuse } from './operation-error.js'
import { listChangedEntities, putEntities, requireEntity } from './state-edits.js'
import { validateClip } from './validate-clip.js'

const COUNT_LIMITS = {
  tracks: { reason: 'trackLimit', maxCount: limits.MAX_TRACK_COUNT },
  clips: { reason: 'clipLimit', maxCount: limits.MAX_CLIP_COUNT },
  markers: { reason: 'markerLimit', maxCount: limits.MAX_MARKER_COUNT }
}

// Fields that decide how an entity is interpreted. A batch could otherwise change them by deleting an id and reusing it.
const IDENTITY_FIELDS = {
  tracks: ['kind'],
  clips: ['assetId', 'loopId'],
  effects: ['type', 'trackId'],
  markers: []
}

function checkCount ({ reason, maxCount }, count, label) {
  if (count > maxCount) throw new OperationError(reason, `${label} must number at most ${maxCount}, received ${count}`)
}

function checkCollection (previousState, state, collection, changedEntities) {
  if (changedEntities.length === 0) return
  if (COUNT_LIMITS[collection]) checkCount(COUNT_LIMITS[collection], Object.keys(state[collection]).length, collection)
  for (const entity of changedEntities) {
    const previous = previousState[collection][entity.id]
    const fieldName = previous && IDENTITY_FIELDS[collection].find((name) => previous[name] !== entity[name])
    if (fieldName) throw new OperationError('invalidOperation', `${fieldName} of ${entity.id} cannot change`)
  }
}

function validateEffect (effect, state) {
  requireEntity(state, 'tracks', effect.trackId)
  const effectCount = listTrackEffects(state, effect.trackId).length
  checkCount({ reason: 'effectLimit', maxCount: limits.MAX_EFFECTS_PER_TRACK }, effectCount, 'effects of a track')
  return { ...effect, params: parseOrRefuse(getEffectParamsSchema(effect.type), effect.params, 'params') }
}

function checkProjectNoteCount (state) {
  const noteCount = Object.values(state.clips).reduce((count, clip) => count + (clip.notes?.length ?? 0), 0)
  checkCount({ reason: 'noteLimit', maxCount: limits.MAX_NOTES_PER_PROJECT }, noteCount, 'notes of a project')
}

/**
 * Checks everything that changed since `previousState`, whichever operation changed it,
 * and returns `state` with its derived fields up to date.
 */
export function validateState (previousState, state) {
  const changed = {}
  for (const collection of COLLECTION_NAMES) {
    changed[collection] = listChangedEntities(previousState, state, collection)
    checkCollection(previousState, state, collection, changed[collection])
  }

  const isTempoChanged = state.project.tempoBpm !== previousState.project.tempoBpm
  const retimedClips = isTempoChanged ? Object.values(state.clips).filter(isTickClip) : []
  const clips = [...new Set([...changed.clips, ...retimedClips])].map((clip) => validateClip(clip, state))
  const effects = changed.effects.map((effect) => validateEffect(effect, state))
  if (clips.some((clip) => clip.notes !== null)) checkProjectNoteCount(state)

  const adjustedClips = clips.filter((clip) => !isEqual(clip, state.clips[clip.id]))
  return putEntities(putEntities(state, 'clips', adjustedClips), 'effects', effects)
}
