import { MAX_OPERATIONS_PER_CALL } from '@roomtone/domain/limits.js'

import { waitForRetry } from '#core/connection/backoff.js'
import { waitForDuration } from '#core/lifecycle/delay.js'
import { projectCreated } from '#core/project/events.js'

import { callForQueue } from './call-for-queue.js'
import { selectHasUnsentOperations, selectIsQueueCurrent, selectQueue } from './selectors.js'
import { listUnsentEntries, operationsAcknowledged, rejectedOperationsRemoved } from './slice.js'
import { persistQueue, reportRejection } from './thunks.js'

// A call can fail because its operations together exceed a limit of the server, so repeated failures send them singly.
const FAILURE_COUNT_BEFORE_SINGLE_SENDS = 3

function sendNewProject (projectId, newProject) {
  return async (dispatch) => {
    const result = await dispatch(callForQueue(projectId, 'createProject', newProject))
    if (result) dispatch(projectCreated({ projectId }))
    return result !== null
  }
}

function sendEntries (projectId, clientId, entries) {
  return async (dispatch, getState, { clock }) => {
    const operations = entries.map(({ sequenceNumber, baseVersion, operation }) => ({ sequenceNumber, baseVersion, operation }))
    const result = await dispatch(callForQueue(projectId, 'submitOperations', { projectId, clientId, operations }))
    if (!result) return false

    const rejections = entries.flatMap(({ sequenceNumber, operation }) => {
      const rejection = result.rejections.find((candidate) => candidate.sequenceNumber === sequenceNumber)
      return rejection ? [{ projectId, operation, sequenceNumber, reason: rejection.reason }] : []
    })
    for (const rejection of rejections) dispatch(reportRejection(rejection))
    dispatch(operationsAcknowledged({ projectId, sequenceNumber: entries.at(-1).sequenceNumber, version: result.version }))
    if (rejections.length > 0) {
      dispatch(rejectedOperationsRemoved({ projectId, sequenceNumbers: rejections.map((rejection) => rejection.sequenceNumber) }))
    }
    // The server spaces out the calls of many simultaneous editors. A full call means a backlog, which does not wait.
    if (result.nextCallDelayMs > 0 && entries.length < MAX_OPERATIONS_PER_CALL) {
      await waitForDuration(clock, result.nextCallDelayMs)
    }
    return true
  }
}

function sendNext (projectId, maxOperationCount) {
  return async (dispatch, getState) => {
    const queue = selectQueue(getState(), projectId)
    // A sequence number must be in storage before it is sent, or a restart could give it to another operation.
    const [{ status }] = await Promise.allSettled([dispatch(persistQueue(projectId))])
    if (status === 'rejected' || !selectIsQueueCurrent(getState(), projectId, queue.clientId)) return false
    if (queue.newProject) return dispatch(sendNewProject(projectId, queue.newProject))
    return dispatch(sendEntries(projectId, queue.clientId, listUnsentEntries(queue).slice(0, maxOperationCount)))
  }
}

/**
 * Sends the queue with `clientId` until it is empty or gone. One call is in flight at a time, so an edit leaves
 * at once when idle, and edits made during a call leave together in the next.
 *
 * @param {Set<string>} sendingClientIds Holds `clientId` for exactly as long as this loop will notice new work.
 */
export function sendQueue ({ projectId, clientId, sendingClientIds }) {
  return async (dispatch, getState) => {
    const hasWork = () => selectIsQueueCurrent(getState(), projectId, clientId) && selectHasUnsentOperations(getState(), projectId)
    let failureCount = 0
    sendingClientIds.add(clientId)
    try {
      while (hasWork()) {
        const isSent = await dispatch(sendNext(projectId, failureCount < FAILURE_COUNT_BEFORE_SINGLE_SENDS ? MAX_OPERATIONS_PER_CALL : 1))
        failureCount = isSent ? 0 : failureCount + 1
        if (!isSent && hasWork()) await dispatch(waitForRetry(failureCount))
      }
    } finally {
      sendingClientIds.delete(clientId)
    }
  }
}
