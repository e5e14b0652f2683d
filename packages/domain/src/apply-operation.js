import { applyTunerPolicy } from './operations/tuner-policy.js'
import { parseOperation, runOperation } from './operations/registry.js'
import { validateState } from './operations/validate-state.js'

/**
 * Returns the state after `operation`. Entities that it does not change keep their identity.
 * The client and the server both run this function; only the server's result is stored.
 *
 * @param {import('./project-state.js').ProjectState} state
 * @param {unknown} operation Untrusted input.
 * @param {{ isEntitled?: boolean }} [author] Whether the author may use the Vocal Tuner.
 * @throws {import('./operations/operation-error.js').OperationError}
 */
export function applyOperation (state, operation, { isEntitled = false } = {}) {
  const editedState = runOperation(state, parseOperation(operation))
  const validState = validateState(state, editedState)
  return applyTunerPolicy(state, validState, isEntitled)
}
