import isEqual from 'fast-deep-equal'

import { pickFields } from './operations/fields.js'
import { applyNoteEdit, getNoteEdit } from './operations/notes.js'
import { deleteEntities, listChangedEntities, listRemovedIds, putEntities } from './operations/state-edits.js'
import { COLLECTION_NAMES } from './project-state.js'

// The log carries the effect of operations, not the operations. A client applies it without knowing the author's
// subscription or the server's tombstones, so it cannot reach a different result.

function getChangedFields (before, after) {
  return pickFields(after, Object.keys(after).filter((fieldName) => !isEqual(before[fieldName], after[fieldName])))
}

function getEntityChange (before, after) {
  if (!before) return after
  const change = { ...getChangedFields(before, after), id: after.id }
  if (!change.notes || !before.notes) return change
  const { notes, ...fields } = change
  return { ...fields, noteEdit: getNoteEdit(before.notes, notes) }
}

function applyEntityChange (before, { noteEdit, ...fields }) {
  return { ...before, ...fields, ...(noteEdit && { notes: applyNoteEdit(before.notes, noteEdit) }) }
}

/** Returns the difference between two states: changed project fields, and `{ put, deletedIds }` per changed collection. */
export function getChanges (previousState, nextState) {
  const changes = { project: getChangedFields(previousState.project, nextState.project) }
  for (const collection of COLLECTION_NAMES) {
    if (previousState[collection] === nextState[collection]) continue
    changes[collection] = {
      put: listChangedEntities(previousState, nextState, collection)
        .map((entity) => getEntityChange(previousState[collection][entity.id], entity)),
      deletedIds: listRemovedIds(previousState, nextState, collection)
    }
  }
  return changes
}

export function applyChanges (state, changes) {
  let nextState = { ...state, project: { ...state.project, ...changes.project } }
  for (const collection of COLLECTION_NAMES) {
    if (!changes[collection]) continue
    const { put, deletedIds } = changes[collection]
    const entities = put.map((change) => applyEntityChange(state[collection][change.id], change))
    nextState = deleteEntities(putEntities(nextState, collection, entities), collection, deletedIds)
  }
  return nextState
}
