export const LEASE_DURATION_MS = 45000

const MAX_ATTEMPT_COUNT = 3

export function getExportReference (firestore, { projectId, exportId }) {
  return firestore.doc(`projects/${projectId}/exports/${exportId}`)
}

/** True when the export waits for a task: it is queued, or the task that held it has stopped renewing its lease. */
export function isExportClaimable (exportDocument, nowMs) {
  return exportDocument?.state === 'queued' || (exportDocument?.state === 'rendering' && exportDocument.leaseExpiresAt <= nowMs)
}

// `activeOwnerId` lets one collection group query find a user's unfinished exports.
export function getFinishedFields (fields) {
  return { ...fields, activeOwnerId: null, leaseId: null }
}

export function getFailedFields (failureReason) {
  return getFinishedFields({ state: 'failed', failureReason })
}

/** Writes `getChanges(document)` in a transaction unless it returns null. Resolves with the changes. */
export function updateExport (reference, getChanges) {
  return reference.firestore.runTransaction(async (transaction) => {
    const changes = getChanges((await transaction.get(reference)).data())
    if (changes !== null) transaction.update(reference, changes)
    return changes
  })
}

/** Resolves true when this task now holds the export's lease. */
export async function claimExport (reference, { leaseId, nowMs }) {
  const changes = await updateExport(reference, (current) => {
    if (!isExportClaimable(current, nowMs)) return null
    if (current.attemptCount >= MAX_ATTEMPT_COUNT) return getFailedFields('internal')
    return { state: 'rendering', progress: 0, attemptCount: current.attemptCount + 1, leaseId, leaseExpiresAt: nowMs + LEASE_DURATION_MS }
  })
  return changes?.leaseId === leaseId
}

/** Resolves false, and writes nothing, when the export was canceled or another task has taken it over. */
export async function updateLeasedExport (reference, leaseId, changes) {
  return await updateExport(reference, (current) => current?.leaseId === leaseId ? changes : null) !== null
}
