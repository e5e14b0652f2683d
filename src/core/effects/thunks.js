import { createPresetEffects } from '@roomtone/domain/effects/presets.js'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'

import { splitKey } from '#core/instruments/scales.js'
import { selectProject } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'

import { EMPTY_PRESET_ID, listInsertOperations } from './chain.js'
import { selectTrackEffects } from './selectors.js'

function getInitialParams (type, { key }) {
  if (!isTuner({ type }) || key === null) return {}
  const { tonic, mode } = splitKey(key)
  return { key: tonic, scale: mode }
}

/** Returns the new effect's id, or null if it was refused. */
export function addEffect ({ trackId, type }) {
  return (dispatch, getState, { createId }) => {
    const effect = { id: createId(), trackId, type, params: getInitialParams(type, selectProject(getState())) }
    const operations = listInsertOperations(selectTrackEffects(getState(), trackId), effect)
    return dispatch(submitOperation({ type: 'batch', operations })).isAccepted ? effect.id : null
  }
}

/** Replaces every effect but the Vocal Tuner, which a member without a subscription could not put back. */
export function applyPreset ({ trackId, presetId }) {
  return (dispatch, getState, { createId }) => {
    const replacedEffects = selectTrackEffects(getState(), trackId).filter((effect) => !isTuner(effect))
    const presetEffects = presetId === EMPTY_PRESET_ID ? [] : createPresetEffects({ presetId, trackId, createId })
    const operations = [
      ...replacedEffects.map(({ id }) => ({ type: 'deleteEffect', effectId: id })),
      ...presetEffects.map((effect) => ({ type: 'addEffect', effect }))
    ]
    dispatch(submitOperation({ type: 'batch', operations }))
  }
}

export const updateEffect = (effectId, fields) => submitOperation({ type: 'updateEffect', effectId, fields })
export const moveEffect = (effectId, index) => submitOperation({ type: 'reorderEffect', effectId, index })
export const removeEffect = (effectId) => submitOperation({ type: 'deleteEffect', effectId })
