import { getChanges } from '@roomtone/domain/changes.js'
import { summarizeProject } from '@roomtone/domain/summary.js'
import isEqual from 'fast-deep-equal'
import { GrpcStatus } from 'firebase-admin/firestore'
import pRetry from 'p-retry'

import { getProjectReference, getSummaryReference } from '#functions/common/references.js'

import { writeEntities } from './entity-documents.js'
import { cacheProjectState, readCachedState, readProjectState } from './project-store.js'

// UNKNOWN leaves open whether the commit happened. The next attempt reads the outcome, so it repeats nothing.
const RETRIED_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED, GrpcStatus.UNKNOWN]
const RETRY_OPTIONS = { retries: 20, minTimeout: 15, maxTimeout: 1000, factor: 1.6, randomize: true }
// A larger entry would come near the document limit. It is stored without its changes, and clients load a snapshot.
const MAX_CHANGES_BYTES = 900000
// Every member's project list listens to the summary, so an edit that does not show there refreshes it only this often.
const SUMMARY_REFRESH_INTERVAL_MS = 60000

/** Runs `attempt(projectSnapshot)` again, with jitter, until no other write to the project comes between its read and its commit. */
export function retryOnConflict (firestore, projectId, attempt) {
  const shouldRetry = (error) => RETRIED_CODES.includes(error.code)
  return pRetry(async () => attempt(await getProjectReference(firestore, projectId).get()), { ...RETRY_OPTIONS, shouldRetry })
}

/** The result can be newer than `projectSnapshot`, in which case the commit fails its precondition. */
export async function readStateForCommit (projectSnapshot) {
  return await readCachedState(projectSnapshot) ?? readProjectState(projectSnapshot.ref.firestore, projectSnapshot.id)
}

function createLogEntry ({ previousState, nextState, clientId, sequenceNumber, nowMs }) {
  const changesJson = JSON.stringify(getChanges(previousState, nextState))
  return {
    clientId,
    sequenceNumber,
    version: nextState.project.version,
    changesJson: Buffer.byteLength(changesJson) <= MAX_CHANGES_BYTES ? changesJson : null,
    createdAt: nowMs
  }
}

/** Adds a log entry for each edit to `batch`, and returns the state at the last one's version. */
function writeLogEntries (batch, projectReference, { previousState, edits, nowMs }) {
  return edits.reduce((state, { editedState, clientId, sequenceNumber }) => {
    const version = state.project.version + 1
    const nextState = { ...editedState, project: { ...editedState.project, version } }
    const logEntry = createLogEntry({ previousState: state, nextState, clientId, sequenceNumber, nowMs })
    batch.create(projectReference.collection('operations').doc(String(version)), logEntry)
    return nextState
  }, previousState)
}

/**
 * Adds one version of the project for each edit to `batch` and commits it, provided that the project document has not
 * changed since `projectSnapshot`. A transaction would instead lock that document, and starve concurrent editors.
 *
 * @param {Array<{ editedState: object, clientId: string | null, sequenceNumber: number }>} commit.edits
 *   Each `editedState` follows from the one before it.
 */
export async function commitEdits (batch, { projectSnapshot, previousState, edits, nowMs, extraProjectFields }) {
  const projectReference = projectSnapshot.ref
  const nextState = writeLogEntries(batch, projectReference, { previousState, edits, nowMs })
  const projectFields = { ...nextState.project, ...extraProjectFields, updatedAt: nowMs }

  const summary = summarizeProject(nextState)
  const isSummaryOld = nowMs - projectSnapshot.get('summaryUpdatedAt') >= SUMMARY_REFRESH_INTERVAL_MS
  if (isSummaryOld || !isEqual(summary, summarizeProject(previousState))) {
    batch.update(getSummaryReference(projectReference.firestore, projectReference.id), { ...summary, updatedAt: nowMs })
    projectFields.summaryUpdatedAt = nowMs
  }

  batch.update(projectReference, projectFields, { lastUpdateTime: projectSnapshot.updateTime })
  writeEntities(batch, projectReference, { previousState, nextState, nowMs })
  await batch.commit()
  cacheProjectState(projectSnapshot, nextState)
}

/** Commits an edit that no client made. `editState(state)` returns `state` itself when there is nothing to do. */
export function commitServerEdit ({ firestore, clock }, projectId, editState) {
  return retryOnConflict(firestore, projectId, async (projectSnapshot) => {
    const previousState = await readStateForCommit(projectSnapshot)
    const editedState = editState(previousState)
    if (editedState === previousState) return
    const edits = [{ editedState, clientId: null, sequenceNumber: 0 }]
    await commitEdits(firestore.batch(), { projectSnapshot, previousState, edits, nowMs: clock.getTimeMs() })
  })
}
