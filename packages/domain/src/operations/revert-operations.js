import { z } from 'zod'

import { clipSchema, effectSchema, idSchema, markerSchema, noteSchema, projectSchema, trackSchema } from '../entities.js'
import { COLLECTION_NAMES } from '../project-state.js'
import { mergeFields } from './effect-operations.js'
import * as fieldLists from './fields.js'
import { applyNoteEdit, subtractNotes } from './notes.js'
import { OperationError } from './operation-error.js'
import { getEntityChecksum, getOverwrittenChecksum } from './revert-checksums.js'
import { deleteEntities, putEntities } from './state-edits.js'

export const REVERTIBLE_FIELDS = {
  project: fieldLists.PROJECT_FIELDS,
  tracks: [...fieldLists.TRACK_FIELDS, 'order'],
  clips: [...fieldLists.CLIP_FIELDS, ...fieldLists.AUDIO_PLACEMENT_FIELDS, ...fieldLists.TICK_PLACEMENT_FIELDS, 'stackOrder'],
  effects: [...fieldLists.EFFECT_FIELDS, 'order'],
  markers: fieldLists.MARKER_FIELDS
}

function createUpdateSchema (collection, entitySchema) {
  return z.strictObject({
    fields: fieldLists.createFieldsSchema(entitySchema, REVERTIBLE_FIELDS[collection]),
    checksum: z.string()
  })
}

function createStepsSchema (updateSchema) {
  return z.strictObject({
    restore: z.array(idSchema),
    update: z.array(updateSchema.extend({ id: idSchema })),
    delete: z.array(z.strictObject({ id: idSchema, checksum: z.string() }))
  })
}

const noteEditSchema = z.strictObject({ removed: z.array(noteSchema), added: z.array(noteSchema) })

const stepsSchema = z.strictObject({
  project: createUpdateSchema('project', projectSchema),
  tracks: createStepsSchema(createUpdateSchema('tracks', trackSchema)),
  clips: createStepsSchema(createUpdateSchema('clips', clipSchema).extend({ noteEdit: noteEditSchema.optional() })),
  effects: createStepsSchema(createUpdateSchema('effects', effectSchema)),
  markers: createStepsSchema(createUpdateSchema('markers', markerSchema))
}).partial()

function createConflict (id) {
  return new OperationError('undoConflict', `${id} changed after the operation that is being reverted`)
}

function revertFields (entity, { id, fields, checksum, noteEdit }) {
  if (!entity || getOverwrittenChecksum(entity, fields) !== checksum) throw createConflict(id ?? 'project')
  if (!noteEdit) return mergeFields(entity, fields)
  if (entity.notes === null || subtractNotes(noteEdit.removed, entity.notes).length > 0) throw createConflict(id)
  return { ...mergeFields(entity, fields), notes: applyNoteEdit(entity.notes, noteEdit) }
}

// A restore names only ids: the content comes from the tombstones, which the server reads for itself.
function listRestoredEntities (state, collection, ids) {
  return ids.filter((id) => !state[collection][id]).map((id) => {
    const tombstone = state.deleted[collection][id]
    if (!tombstone) throw new OperationError('notFound', `${collection} has no tombstone with id ${id}`)
    return tombstone.entity
  })
}

function listDeletedIds (state, collection, steps) {
  return steps.filter(({ id }) => state[collection][id]).map(({ id, checksum }) => {
    if (getEntityChecksum(collection, state[collection][id]) !== checksum) throw createConflict(id)
    return id
  })
}

function revertCollection (state, collection, steps) {
  if (!steps) return state
  const restored = listRestoredEntities(state, collection, steps.restore)
  const updated = steps.update.map((step) => revertFields(state[collection][step.id], step))
  const deletedIds = listDeletedIds(state, collection, steps.delete)
  return deleteEntities(putEntities(state, collection, [...restored, ...updated]), collection, deletedIds)
}

function revert (state, { steps }) {
  let nextState = steps.project ? { ...state, project: revertFields(state.project, steps.project) } : state
  for (const collection of COLLECTION_NAMES) {
    nextState = revertCollection(nextState, collection, steps[collection])
  }
  const orphan = [...Object.values(nextState.clips), ...Object.values(nextState.effects)]
    .find(({ trackId }) => !nextState.tracks[trackId])
  if (orphan) throw createConflict(orphan.trackId)
  return nextState
}

/** `revert` is the inverse of every operation. It is refused as a whole if it would overwrite a later change. */
export const revertOperations = {
  revert: { shape: { steps: stepsSchema }, run: revert }
}
