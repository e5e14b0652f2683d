import { z } from 'zod'

import { createTrack, idSchema, trackSchema } from '../entities.js'
import { COLOR_COUNT } from '../limits.js'
import { listTrackClips, listTrackEffects, listTracks } from '../project-state.js'
import { TRACK_FIELDS, createFieldsSchema } from './fields.js'
import { deleteEntities, getNextValue, insertEntities, reorderEntities, updateEntity } from './state-edits.js'

export function addTrack (state, { track }) {
  const order = getNextValue(listTracks(state), 'order')
  return insertEntities(state, 'tracks', [createTrack({ colorIndex: order % COLOR_COUNT, ...track, order })])
}

function deleteTrack (state, { trackId }) {
  const clipIds = listTrackClips(state, trackId).map((clip) => clip.id)
  const effectIds = listTrackEffects(state, trackId).map((effect) => effect.id)
  const withoutTrack = deleteEntities(state, 'tracks', [trackId])
  const withoutClips = deleteEntities(withoutTrack, 'clips', clipIds)
  return deleteEntities(withoutClips, 'effects', effectIds)
}

export const trackOperations = {
  addTrack: {
    shape: { track: trackSchema.partial().extend({ id: idSchema }) },
    run: addTrack
  },
  updateTrack: {
    shape: { trackId: idSchema, fields: createFieldsSchema(trackSchema, TRACK_FIELDS) },
    run: (state, { trackId, fields }) => updateEntity(state, 'tracks', trackId, fields)
  },
  reorderTrack: {
    shape: { trackId: idSchema, index: z.int().min(0) },
    run: (state, { trackId, index }) => reorderEntities(state, 'tracks', { siblings: listTracks(state), id: trackId, index })
  },
  deleteTrack: {
    shape: { trackId: idSchema },
    run: deleteTrack
  }
}
