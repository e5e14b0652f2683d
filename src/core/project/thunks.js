import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { createInverse } from '@roomtone/domain/operations/create-inverse.js'
import { OperationError } from '@roomtone/domain/operations/operation-error.js'
import { parseOperation } from '@roomtone/domain/operations/registry.js'

import { selectIsEntitled } from '#core/subscription/selectors.js'
import { enqueueOperation, reportRejection } from '#core/sync/thunks.js'

import { projectClosed } from './events.js'
import { selectOpenProjectId, selectProjectState, selectRedoEntry, selectUndoEntry } from './selectors.js'
import { editRecorded, editRedone, editUndone, projectRequested, visibleStateChanged } from './slice.js'

export function closeProject () {
  return (dispatch, getState) => {
    if (selectOpenProjectId(getState()) !== null) dispatch(projectClosed())
  }
}

export function openProject (projectId) {
  return (dispatch) => {
    dispatch(closeProject())
    dispatch(projectRequested({ projectId }))
  }
}

export function retryOpenProject () {
  return (dispatch, getState) => dispatch(openProject(selectOpenProjectId(getState())))
}

/** Returns `{ sequenceNumber, inverse }`. Without the project's state, only the shape of `operation` can be checked. */
function applyAndEnqueue (projectId, operation) {
  return (dispatch, getState) => {
    const state = getState()
    const previousVisible = selectOpenProjectId(state) === projectId ? selectProjectState(state) : null
    const parsedOperation = parseOperation(operation)
    if (!previousVisible) {
      return { sequenceNumber: dispatch(enqueueOperation({ projectId, operation: parsedOperation, baseVersion: 0 })), inverse: null }
    }
    const visible = applyOperation(previousVisible, parsedOperation, { isEntitled: selectIsEntitled(state) })
    const baseVersion = previousVisible.project.version
    const sequenceNumber = dispatch(enqueueOperation({ projectId, operation: parsedOperation, baseVersion }))
    dispatch(visibleStateChanged(visible))
    return { sequenceNumber, inverse: createInverse(previousVisible, visible) }
  }
}

function attemptOperation (projectId, operation) {
  return (dispatch) => {
    try {
      return { ...dispatch(applyAndEnqueue(projectId, operation)), reason: null }
    } catch (error) {
      if (!(error instanceof OperationError)) throw error
      dispatch(reportRejection({ projectId, operation, reason: error.reason }))
      return { inverse: null, reason: error.reason }
    }
  }
}

/**
 * Shows `operation` at once and queues it for the server. Returns `{ isAccepted, reason }`, the device's own verdict;
 * the server can still reject the operation later.
 */
export function submitOperation (operation, { projectId, isUndoable = true } = {}) {
  return (dispatch, getState) => {
    const targetProjectId = projectId ?? selectOpenProjectId(getState())
    // A gesture can end after its Studio has closed.
    if (targetProjectId === null) return { isAccepted: false, reason: 'notFound' }
    const { reason, ...historyEntry } = dispatch(attemptOperation(targetProjectId, operation))
    if (isUndoable && historyEntry.inverse) dispatch(editRecorded(historyEntry))
    return { isAccepted: reason === null, reason }
  }
}

/** An entry that cannot be reverted is dropped, so that the edits before it stay reachable. */
function revertHistoryEntry (selectEntry, createEvent) {
  return (dispatch, getState) => {
    const entry = selectEntry(getState())
    if (!entry) return
    const { sequenceNumber, inverse } = dispatch(attemptOperation(selectOpenProjectId(getState()), entry.inverse))
    dispatch(createEvent({ sequenceNumber, inverse }))
  }
}

export const undoEdit = () => revertHistoryEntry(selectUndoEntry, editUndone)
export const redoEdit = () => revertHistoryEntry(selectRedoEntry, editRedone)
