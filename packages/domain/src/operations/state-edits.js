import { OperationError } from './operation-error.js'

export function requireEntity (state, collection, id) {
  const entity = state[collection][id]
  if (!entity) throw new OperationError('notFound', `${collection} has no entity with id ${id}`)
  return entity
}

function omitKeys (object, keys) {
  if (!keys.some((key) => key in object)) return object
  const remainder = { ...object }
  for (const key of keys) delete remainder[key]
  return remainder
}

/** Inserts or replaces `entities`, and drops their tombstones. */
export function putEntities (state, collection, entities) {
  if (entities.length === 0) return state
  const entitiesById = { ...state[collection] }
  for (const entity of entities) entitiesById[entity.id] = entity
  const tombstones = omitKeys(state.deleted[collection], entities.map((entity) => entity.id))
  return { ...state, [collection]: entitiesById, deleted: { ...state.deleted, [collection]: tombstones } }
}

export function insertEntities (state, collection, entities) {
  const ids = new Set()
  for (const { id } of entities) {
    if (state[collection][id] || ids.has(id)) {
      throw new OperationError('duplicateId', `${collection} already has an entity with id ${id}`)
    }
    ids.add(id)
  }
  return putEntities(state, collection, entities)
}

export function updateEntity (state, collection, id, fields) {
  return putEntities(state, collection, [{ ...requireEntity(state, collection, id), ...fields }])
}

/** Replaces the entities with tombstones. Delete a track before its clips and effects, so that theirs record it. */
export function deleteEntities (state, collection, ids) {
  if (ids.length === 0) return state
  const tombstones = { ...state.deleted[collection] }
  for (const id of ids) {
    const entity = requireEntity(state, collection, id)
    tombstones[id] = { entity, isDeletedWithTrack: 'trackId' in entity && !state.tracks[entity.trackId] }
  }
  return { ...state, [collection]: omitKeys(state[collection], ids), deleted: { ...state.deleted, [collection]: tombstones } }
}

/** Moves `id` to `index` within `siblings`, which are in their current order, and renumbers `order`. */
export function reorderEntities (state, collection, { siblings, id, index }) {
  const reordered = siblings.filter((entity) => entity.id !== id)
  reordered.splice(index, 0, requireEntity(state, collection, id))
  const renumbered = reordered.flatMap((entity, order) => (entity.order === order ? [] : [{ ...entity, order }]))
  return putEntities(state, collection, renumbered)
}

export function getNextValue (entities, fieldName) {
  return entities.reduce((nextValue, entity) => Math.max(nextValue, entity[fieldName] + 1), 0)
}

/** Returns the entities of `nextState` that are new or differ by identity from those of `previousState`. */
export function listChangedEntities (previousState, nextState, collection) {
  const previous = previousState[collection]
  const next = nextState[collection]
  if (previous === next) return []
  return Object.keys(next).filter((id) => next[id] !== previous[id]).map((id) => next[id])
}

export function listRemovedIds (previousState, nextState, collection) {
  if (previousState[collection] === nextState[collection]) return []
  return Object.keys(previousState[collection]).filter((id) => !nextState[collection][id])
}
