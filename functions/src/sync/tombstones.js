import { listTakes } from '@roomtone/domain/operations/takes.js'
import { COLLECTION_NAMES, createEmptyCollections } from '@roomtone/domain/project-state.js'

import { deserializeEntity, getTombstoneReference } from './entity-documents.js'

function listRestoredEntities (operation) {
  if (operation.type === 'batch') return operation.operations.flatMap(listRestoredEntities)
  if (operation.type !== 'revert') return []
  return COLLECTION_NAMES.flatMap((collection) => (operation.steps[collection]?.restore ?? []).map((id) => ({ collection, id })))
}

async function readTrackContentTombstones (projectReference, trackId) {
  const { docs } = await projectReference.collection('tombstones').where('entity.trackId', '==', trackId).get()
  return docs
}

/** Returns `state` with the stored tombstones that the parsed `operations` can restore. */
export async function loadTombstones (projectReference, state, operations) {
  const missingTrackIds = [...new Set(operations.flatMap(listTakes).map((clip) => clip.trackId))].filter((id) => !state.tracks[id])
  const references = [...operations.flatMap(listRestoredEntities), ...missingTrackIds.map((id) => ({ collection: 'tracks', id }))]
    .map(({ collection, id }) => getTombstoneReference(projectReference, collection, id))
  if (references.length === 0) return state

  const snapshots = await Promise.all([
    projectReference.firestore.getAll(...references),
    ...missingTrackIds.map((trackId) => readTrackContentTombstones(projectReference, trackId))
  ])
  const deleted = createEmptyCollections()
  for (const snapshot of snapshots.flat().filter(({ exists }) => exists)) {
    const { collection, entity, isDeletedWithTrack } = snapshot.data()
    if (!state[collection][entity.id]) deleted[collection][entity.id] = { entity: deserializeEntity(entity), isDeletedWithTrack }
  }
  return { ...state, deleted }
}
