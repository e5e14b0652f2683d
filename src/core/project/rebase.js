import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { OperationError } from '@roomtone/domain/operations/operation-error.js'
import { COLLECTION_NAMES } from '@roomtone/domain/project-state.js'
import isEqual from 'fast-deep-equal'

function applyIfValid (state, operation, author) {
  try {
    return applyOperation(state, operation, author)
  } catch (error) {
    // The operation stays queued: only the server's verdict removes it.
    if (error instanceof OperationError) return state
    throw error
  }
}

function reuseEqualEntities (previous, next) {
  if (previous === next) return previous
  const entries = Object.keys(next).map((id) => [id, isEqual(previous[id], next[id]) ? previous[id] : next[id]])
  const isUnchanged = entries.length === Object.keys(previous).length && entries.every(([id, entity]) => entity === previous[id])
  return isUnchanged ? previous : Object.fromEntries(entries)
}

/** Keeps the identity of whatever has the same value as before, so that a confirmation renders nothing again. */
function reuseEqualParts (previousState, state) {
  const collections = COLLECTION_NAMES.map((name) => [name, reuseEqualEntities(previousState[name], state[name])])
  const project = isEqual(previousState.project, state.project) ? previousState.project : state.project
  return { ...state, ...Object.fromEntries(collections), project }
}

/** Returns the last sequence number of `queue` whose outcome `confirmed` includes. */
export function getConfirmedSequenceNumber (confirmed, queue) {
  return confirmed.clientId === queue.clientId ? confirmed.sequenceNumber : 0
}

/** Returns the confirmed state with the operations of `queue` that it does not include yet. */
export function rebaseQueue ({ confirmed, queue, previousVisible, isEntitled }) {
  const confirmedSequenceNumber = getConfirmedSequenceNumber(confirmed, queue)
  const visible = queue.entries
    .filter((entry) => entry.sequenceNumber > confirmedSequenceNumber)
    .reduce((state, entry) => applyIfValid(state, entry.operation, { isEntitled }), confirmed.state)
  return previousVisible ? reuseEqualParts(previousVisible, visible) : visible
}
