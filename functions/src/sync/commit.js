import { getChanges } from '@roomtone/domain/changes.js'
import { summarizeProject } from '@roomtone/domain/summary.js'
import isEqual from 'fast-deep-equal'
import { GrpcStatus } from 'firebase-admin/firestore'
import pRetry from 'p-retry'

import { getProjectReference, getSummaryReference } from '#functions/common/references.js'

import { writeEntities } from './entity-documents.js'
import { cacheProjectState, readCachedState, readProjectState } from './project-store.js'

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED]
const RETRY_OPTIONS = { retries: 20, minTimeout: 15, maxTimeout: 1000, factor: 1.6, randomize: true }
// A larger entry would come near the document limit. It is stored without its changes, and clients load a snapshot.
const MAX_CHANGES_BYTES = 900000
// Every member's project list listens to the summary, so an edit that does not show there refreshes it only this often.
const SUMMARY_REFRESH_INTERVAL_MS = 60000

/** Runs `attempt(projectSnapshot)` again, with jitter, until no other write to the project comes between its read and its commit. */
export function retryOnConflict (firestore, projectId, attempt) {
  const shouldRetry = (error) => CONFLICT_CODES.includes(error.code)
  return pRetry(async () => attempt(await getProjectReference(firestore, projectId).get()), { ...RETRY_OPTIONS, shouldRetry })
}

/** The result can be newer than `projectSnapshot`, in which case the commit fails its precondition. */
export async function readStateForCommit (projectSnapshot) {
  return await readCachedState(projectSnapshot) ?? readProjectState(projectSnapshot.ref.firestore, projectSnapshot.id)
}

function createLogEntry ({ previousState, nextState, author, nowMs }) {
  const changesJson = JSON.stringify(getChanges(previousState, nextState))
  return {
    ...author,
    version: nextState.project.version,
    changesJson: Buffer.byteLength(changesJson) <= MAX_CHANGES_BYTES ? changesJson : null,
    createdAt: nowMs
  }
}

/**
 * Adds the next version of the project to `batch` and commits it, provided that the project document has not
 * changed since `projectSnapshot`. A transaction would instead lock that document, and starve concurrent editors.
 *
 * @param {{ clientId: string | null, sequenceNumber: number }} commit.author
 * @returns {Promise<number>} The new version.
 */
export async function commitVersion (batch, { projectSnapshot, previousState, editedState, author, nowMs, extraProjectFields }) {
  const projectReference = projectSnapshot.ref
  const version = previousState.project.version + 1
  const nextState = { ...editedState, project: { ...editedState.project, version } }
  const projectFields = { ...nextState.project, ...extraProjectFields, updatedAt: nowMs }

  const summary = summarizeProject(nextState)
  const isSummaryOld = nowMs - projectSnapshot.get('summaryUpdatedAt') >= SUMMARY_REFRESH_INTERVAL_MS
  if (isSummaryOld || !isEqual(summary, summarizeProject(previousState))) {
    batch.update(getSummaryReference(projectReference.firestore, projectReference.id), { ...summary, updatedAt: nowMs })
    projectFields.summaryUpdatedAt = nowMs
  }

  batch.update(projectReference, projectFields, { lastUpdateTime: projectSnapshot.updateTime })
  batch.create(projectReference.collection('operations').doc(String(version)), createLogEntry({ previousState, nextState, author, nowMs }))
  writeEntities(batch, projectReference, { previousState, nextState, nowMs })
  await batch.commit()
  cacheProjectState(projectSnapshot, nextState)
  return version
}
