import isEqual from 'fast-deep-equal'

import { COLLECTION_NAMES, isTickClip } from '../project-state.js'
import { AUDIO_PLACEMENT_FIELDS, CLIP_FIELDS, TICK_PLACEMENT_FIELDS, pickFields } from './fields.js'
import { getNoteEdit } from './notes.js'
import { getEntityChecksum, getOverwrittenChecksum } from './revert-checksums.js'
import { REVERTIBLE_FIELDS } from './revert-operations.js'
import { listChangedEntities, listRemovedIds } from './state-edits.js'

function pickChangedFields (before, after, fieldNames) {
  return pickFields(before, fieldNames.filter((fieldName) => !isEqual(before[fieldName], after[fieldName])))
}

function getPreviousClipFields (before, after) {
  const placementFields = isTickClip(before) ? TICK_PLACEMENT_FIELDS : AUDIO_PLACEMENT_FIELDS
  const isPlacementChanged = placementFields.some((fieldName) => before[fieldName] !== after[fieldName])
  return {
    ...pickChangedFields(before, after, [...CLIP_FIELDS, 'stackOrder']),
    ...(isPlacementChanged && pickFields(before, placementFields))
  }
}

function getPreviousFields (collection, before, after) {
  if (collection === 'clips') return getPreviousClipFields(before, after)
  const fields = pickChangedFields(before, after, REVERTIBLE_FIELDS[collection])
  if (fields.params) fields.params = pickChangedFields(before.params, after.params, Object.keys(before.params))
  return fields
}

function createUpdateStep (collection, before, after) {
  const fields = getPreviousFields(collection, before, after)
  const areNotesChanged = !isEqual(before.notes, after.notes)
  if (Object.keys(fields).length === 0 && !areNotesChanged) return null
  return {
    fields,
    checksum: getOverwrittenChecksum(after, fields),
    ...(areNotesChanged && { noteEdit: getNoteEdit(after.notes, before.notes) })
  }
}

function createCollectionSteps (previousState, nextState, collection) {
  const steps = { restore: listRemovedIds(previousState, nextState, collection), update: [], delete: [] }
  for (const after of listChangedEntities(previousState, nextState, collection)) {
    const before = previousState[collection][after.id]
    if (!before) {
      steps.delete.push({ id: after.id, checksum: getEntityChecksum(collection, after) })
      continue
    }
    const step = createUpdateStep(collection, before, after)
    if (step) steps.update.push({ id: after.id, ...step })
  }
  return Object.values(steps).some((list) => list.length > 0) ? steps : null
}

/** Returns the `revert` operation that turns `nextState` back into `previousState`, or null if they do not differ. */
export function createInverse (previousState, nextState) {
  const entries = [
    ['project', createUpdateStep('project', previousState.project, nextState.project)],
    ...COLLECTION_NAMES.map((collection) => [collection, createCollectionSteps(previousState, nextState, collection)])
  ].filter(([, steps]) => steps !== null)
  return entries.length === 0 ? null : { type: 'revert', steps: Object.fromEntries(entries) }
}
