import { listChangedEntities, listRemovedIds } from '@roomtone/domain/operations/state-edits.js'
import { COLLECTION_NAMES } from '@roomtone/domain/project-state.js'

// Notes are stored as JSON text: Firestore would index each element of an array, and encodes thousands of maps slowly.
function serializeEntity (entity) {
  return entity.notes ? { ...entity, notes: JSON.stringify(entity.notes) } : entity
}

export function deserializeEntity (data) {
  return data.notes ? { ...data, notes: JSON.parse(data.notes) } : data
}

export function getTombstoneReference (projectReference, collection, id) {
  return projectReference.collection('tombstones').doc(`${collection}:${id}`)
}

/** Adds to `batch` the writes that turn the stored `previousState` into `nextState`. */
export function writeEntities (batch, projectReference, { previousState, nextState, nowMs }) {
  for (const collection of COLLECTION_NAMES) {
    const entities = projectReference.collection(collection)
    for (const entity of listChangedEntities(previousState, nextState, collection)) {
      batch.set(entities.doc(entity.id), serializeEntity(entity))
    }
    for (const id of listRemovedIds(previousState, nextState, collection)) batch.delete(entities.doc(id))

    const previousTombstones = previousState.deleted[collection]
    for (const [id, tombstone] of Object.entries(nextState.deleted[collection])) {
      if (tombstone === previousTombstones[id]) continue
      const data = { ...tombstone, entity: serializeEntity(tombstone.entity), collection, deletedAt: nowMs }
      batch.set(getTombstoneReference(projectReference, collection, id), data)
    }
    for (const id of listRemovedIds(previousState.deleted, nextState.deleted, collection)) {
      batch.delete(getTombstoneReference(projectReference, collection, id))
    }
  }
}
