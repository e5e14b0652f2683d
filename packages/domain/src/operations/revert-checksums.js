import { isTickClip } from '../project-state.js'
import { getChecksum } from './checksum.js'
import { pickFields } from './fields.js'

// The server assigns these, so they can differ from a client's prediction without anyone having edited the entity.
const ASSIGNED_FIELDS = ['order', 'stackOrder', 'isTuned']
const TEMPO_DERIVED_FIELDS = ['startMs', 'offsetMs', 'lengthMs']

/** Returns the checksum of everything that a person can edit in `entity`. */
export function getEntityChecksum (collection, entity) {
  const isTempoDerived = collection === 'clips' && isTickClip(entity)
  const ignoredFields = isTempoDerived ? [...ASSIGNED_FIELDS, ...TEMPO_DERIVED_FIELDS] : ASSIGNED_FIELDS
  return getChecksum(pickFields(entity, Object.keys(entity).filter((fieldName) => !ignoredFields.includes(fieldName))))
}

/** Returns the checksum of the values in `entity` that writing `fields` would overwrite. */
export function getOverwrittenChecksum (entity, fields) {
  const values = pickFields(entity, Object.keys(fields).filter((fieldName) => fieldName !== 'stackOrder'))
  if (fields.params) values.params = pickFields(entity.params, Object.keys(fields.params))
  return getChecksum(values)
}
