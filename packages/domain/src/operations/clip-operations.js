import { z } from 'zod'

import { clamp } from '../clamp.js'
import { clipSchema, createClip, idSchema, noteSchema } from '../entities.js'
import { MAX_CLIP_GAIN_DB, MIN_CLIP_GAIN_DB } from '../limits.js'
import { isTickClip, listTrackClips } from '../project-state.js'
import { convertMsToClipUnit, getClipRange, moveClip, sliceClip } from './clip-range.js'
import { AUDIO_PLACEMENT_FIELDS, CLIP_FIELDS, TICK_PLACEMENT_FIELDS, createFieldsSchema, pickFields } from './fields.js'
import { applyNoteEdit, sortNotes } from './notes.js'
import { OperationError } from './operation-error.js'
import { deleteEntities, getNextValue, insertEntities, putEntities, requireEntity, updateEntity } from './state-edits.js'
import { prepareTrackOfTake } from './takes.js'

const placementShape = createFieldsSchema(clipSchema, [...AUDIO_PLACEMENT_FIELDS, ...TICK_PLACEMENT_FIELDS]).shape

function getNextStackOrder (state) {
  return getNextValue(Object.values(state.clips), 'stackOrder')
}

function addClip (state, { clip, isTake, pendingClipId }) {
  const { stateWithTrack, trackId } = isTake
    ? prepareTrackOfTake(state, clip, pendingClipId)
    : { stateWithTrack: state, trackId: clip.trackId }
  const fields = {
    ...clip,
    trackId,
    notes: clip.notes ? sortNotes(clip.notes) : null,
    stackOrder: getNextStackOrder(stateWithTrack),
    isTuned: false
  }
  return insertEntities(stateWithTrack, 'clips', [createClip(fields, state.project.tempoBpm)])
}

function placeClip (state, operation) {
  const clip = requireEntity(state, 'clips', operation.clipId)
  const fieldNames = isTickClip(clip) ? TICK_PLACEMENT_FIELDS : AUDIO_PLACEMENT_FIELDS
  const missingFieldName = fieldNames.find((fieldName) => (operation[fieldName] ?? null) === null)
  if (missingFieldName) throw new OperationError('invalidOperation', `placeClip needs ${missingFieldName} for clip ${clip.id}`)
  return updateEntity(state, 'clips', clip.id, pickFields(operation, fieldNames))
}

function splitClip (state, { clipId, newClipId, positionMs }) {
  const clip = requireEntity(state, 'clips', clipId)
  const { start, end } = getClipRange(clip)
  const position = convertMsToClipUnit(clip, positionMs, state.project.tempoBpm)
  if (position <= start || position >= end) {
    throw new OperationError('splitOutsideClip', `positionMs must be inside clip ${clipId}, received ${positionMs}`)
  }
  const stateWithHead = putEntities(state, 'clips', [sliceClip(clip, { start, end: position })])
  return insertEntities(stateWithHead, 'clips', [{ ...sliceClip(clip, { start: position, end }), id: newClipId }])
}

function duplicateClip (state, { clipId, newClipId }) {
  const clip = requireEntity(state, 'clips', clipId)
  const copy = { ...clip, id: newClipId, stackOrder: getNextStackOrder(state), takeGroupId: null }
  return insertEntities(state, 'clips', [moveClip(copy, getClipRange(clip).end)])
}

function shiftClipGains (state, { trackId, gainDb }) {
  requireEntity(state, 'tracks', trackId)
  const clips = listTrackClips(state, trackId).map((clip) => ({
    ...clip,
    gainDb: clamp(clip.gainDb + gainDb, MIN_CLIP_GAIN_DB, MAX_CLIP_GAIN_DB)
  }))
  return putEntities(state, 'clips', clips)
}

function editNotes (state, { clipId, removed = [], added = [] }) {
  const { notes } = requireEntity(state, 'clips', clipId)
  if (notes === null) throw new OperationError('invalidOperation', `clip ${clipId} holds no notes`)
  return updateEntity(state, 'clips', clipId, { notes: applyNoteEdit(notes, { removed, added }) })
}

export const clipOperations = {
  addClip: {
    shape: {
      clip: clipSchema.partial().extend({ id: idSchema, trackId: idSchema }),
      isTake: z.boolean().optional(),
      // The clip that stood in for a group take while it was recorded.
      pendingClipId: idSchema.optional(),
      // Read only when a take of notes is refused, by which time its track may be gone from the device.
      instrumentId: idSchema.nullish()
    },
    run: addClip
  },
  placeClip: {
    shape: { clipId: idSchema, ...placementShape },
    run: placeClip
  },
  updateClip: {
    shape: { clipId: idSchema, fields: createFieldsSchema(clipSchema, CLIP_FIELDS) },
    run: (state, { clipId, fields }) => updateEntity(state, 'clips', clipId, fields)
  },
  splitClip: {
    shape: { clipId: idSchema, newClipId: idSchema, positionMs: z.number() },
    run: splitClip
  },
  duplicateClip: {
    shape: { clipId: idSchema, newClipId: idSchema },
    run: duplicateClip
  },
  deleteClip: {
    shape: { clipId: idSchema },
    run: (state, { clipId }) => deleteEntities(state, 'clips', [clipId])
  },
  bringClipToFront: {
    shape: { clipId: idSchema },
    run: (state, { clipId }) => updateEntity(state, 'clips', clipId, { stackOrder: getNextStackOrder(state) })
  },
  shiftClipGains: {
    shape: { trackId: idSchema, gainDb: z.number() },
    run: shiftClipGains
  },
  editNotes: {
    shape: { clipId: idSchema, removed: z.array(noteSchema).optional(), added: z.array(noteSchema).optional() },
    run: editNotes
  }
}
