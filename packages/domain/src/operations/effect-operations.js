import { z } from 'zod'

import { EFFECT_TYPES } from '../effects/definitions.js'
import { createEffect, effectSchema, idSchema } from '../entities.js'
import { listTrackEffects } from '../project-state.js'
import { EFFECT_FIELDS, createFieldsSchema } from './fields.js'
import { deleteEntities, getNextValue, insertEntities, reorderEntities, requireEntity, updateEntity } from './state-edits.js'

const newEffectSchema = effectSchema.partial().extend({ id: idSchema, type: z.enum(EFFECT_TYPES) })

/** Returns `entity` with `fields` set. An effect's parameters are separate fields, so they merge by key. */
export function mergeFields (entity, fields) {
  if (!fields.params) return { ...entity, ...fields }
  return { ...entity, ...fields, params: { ...entity.params, ...fields.params } }
}

function addEffect (state, { effect }) {
  const order = getNextValue(listTrackEffects(state, effect.trackId), 'order')
  return insertEntities(state, 'effects', [createEffect({ ...effect, order })])
}

function updateEffect (state, { effectId, fields }) {
  return updateEntity(state, 'effects', effectId, mergeFields(requireEntity(state, 'effects', effectId), fields))
}

function reorderEffect (state, { effectId, index }) {
  const { trackId } = requireEntity(state, 'effects', effectId)
  return reorderEntities(state, 'effects', { siblings: listTrackEffects(state, trackId), id: effectId, index })
}

function replaceEffects (state, { trackId, effects }) {
  requireEntity(state, 'tracks', trackId)
  const withoutChain = deleteEntities(state, 'effects', listTrackEffects(state, trackId).map((effect) => effect.id))
  return insertEntities(withoutChain, 'effects', effects.map((effect, order) => createEffect({ ...effect, trackId, order })))
}

export const effectOperations = {
  addEffect: {
    shape: { effect: newEffectSchema.extend({ trackId: idSchema }) },
    run: addEffect
  },
  updateEffect: {
    shape: { effectId: idSchema, fields: createFieldsSchema(effectSchema, EFFECT_FIELDS) },
    run: updateEffect
  },
  reorderEffect: {
    shape: { effectId: idSchema, index: z.int().min(0) },
    run: reorderEffect
  },
  deleteEffect: {
    shape: { effectId: idSchema },
    run: (state, { effectId }) => deleteEntities(state, 'effects', [effectId])
  },
  replaceEffects: {
    shape: { trackId: idSchema, effects: z.array(newEffectSchema) },
    run: replaceEffects
  }
}
