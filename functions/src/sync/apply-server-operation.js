import { applyOperation } from '@roomtone/domain/apply-operation.js'

import { commitVersion, readStateForCommit, retryOnConflict } from './commit.js'

const SERVER_AUTHOR = { clientId: null, sequenceNumber: 0 }

/** Commits an edit that no client made. `createOperation(state)` returns null when there is nothing to do. */
export function applyServerOperation ({ firestore, clock }, projectId, createOperation) {
  return retryOnConflict(firestore, projectId, async (projectSnapshot) => {
    const previousState = await readStateForCommit(projectSnapshot)
    const operation = createOperation(previousState)
    if (!operation) return
    const editedState = applyOperation(previousState, operation)
    await commitVersion(firestore.batch(), { projectSnapshot, previousState, editedState, author: SERVER_AUTHOR, nowMs: clock.getTimeMs() })
  })
}
