import { createMarker, idSchema, markerSchema } from '../entities.js'
import { MARKER_FIELDS, createFieldsSchema } from './fields.js'
import { deleteEntities, insertEntities, updateEntity } from './state-edits.js'

export const markerOperations = {
  addMarker: {
    shape: { marker: markerSchema.partial({ name: true }) },
    run: (state, { marker }) => insertEntities(state, 'markers', [createMarker(marker)])
  },
  updateMarker: {
    shape: { markerId: idSchema, fields: createFieldsSchema(markerSchema, MARKER_FIELDS) },
    run: (state, { markerId, fields }) => updateEntity(state, 'markers', markerId, fields)
  },
  deleteMarker: {
    shape: { markerId: idSchema },
    run: (state, { markerId }) => deleteEntities(state, 'markers', [markerId])
  }
}
