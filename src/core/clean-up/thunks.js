import { listTrackEffects } from '@roomtone/domain/project-state.js'

import { listInsertOperations } from '#core/effects/chain.js'
import { selectProjectState, selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'

import { isNoiseReduction } from './selectors.js'

function listNoiseReductionOperations ({ effects, trackId, reductionDb, createId }) {
  const existing = effects.filter(isNoiseReduction)
  if (reductionDb === 0) return existing.map(({ id }) => ({ type: 'deleteEffect', effectId: id }))
  const params = { reductionDb }
  if (existing.length > 0) return [{ type: 'updateEffect', effectId: existing[0].id, fields: { params, enabled: true } }]
  return listInsertOperations(effects, { id: createId(), trackId, type: 'noiseReduction', params })
}

/** A `reductionDb` of 0 removes the effect. */
export function setNoiseReduction ({ trackIds, reductionDb }) {
  return (dispatch, getState, { createId }) => {
    const operations = trackIds.flatMap((trackId) => {
      const effects = listTrackEffects(selectProjectState(getState()), trackId)
      return listNoiseReductionOperations({ effects, trackId, reductionDb, createId })
    })
    dispatch(submitOperation({ type: 'batch', operations }))
  }
}

/** Every track but the voices ducks by `duckingDb`. */
export function setDucking ({ voiceTrackIds, duckingDb }) {
  return (dispatch, getState) => {
    const operations = selectTracks(getState()).map(({ id }) => (
      { type: 'updateTrack', trackId: id, fields: { duckingDb: voiceTrackIds.includes(id) ? 0 : duckingDb } }
    ))
    dispatch(submitOperation({ type: 'batch', operations }))
  }
}
