import { MAX_OPERATIONS_PER_CALL } from '@roomtone/domain/limits.js'

import { waitForRetry } from '#core/connection/backoff.js'
import { projectCreated } from '#core/project/events.js'

import { callForQueue } from './call-for-queue.js'
import { selectHasUnsentOperations, selectQueue } from './selectors.js'
import { listUnsentEntries, operationsAcknowledged, rejectedOperationsRemoved } from './slice.js'
import { persistQueue, reportRejection } from './thunks.js'

function sendNewProject (projectId, newProject) {
  return async (dispatch) => {
    const result = await dispatch(callForQueue(projectId, 'createProject', newProject))
    if (result) dispatch(projectCreated({ projectId }))
    return result !== null
  }
}

function sendEntries (projectId, clientId, entries) {
  return async (dispatch) => {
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
    return true
  }
}

/** Sends the queue with `clientId`, one call at a time, until it is empty or gone. */
export function sendQueue (projectId, clientId) {
  return async (dispatch, getState) => {
    const getQueue = () => selectQueue(getState(), projectId)
    const hasWork = () => getQueue()?.clientId === clientId && selectHasUnsentOperations(getState(), projectId)
    let failureCount = 0

    async function sendNext () {
      const queue = getQueue()
      // A sequence number must be in storage before it is sent, or a restart could give it to another operation.
      const [{ status }] = await Promise.allSettled([dispatch(persistQueue(projectId))])
      if (status === 'rejected' || !hasWork()) return false
      if (queue.newProject) return dispatch(sendNewProject(projectId, queue.newProject))
      return dispatch(sendEntries(projectId, clientId, listUnsentEntries(queue).slice(0, MAX_OPERATIONS_PER_CALL)))
    }

    while (hasWork()) {
      const isSent = await sendNext()
      failureCount = isSent ? 0 : failureCount + 1
      if (!isSent && hasWork()) await dispatch(waitForRetry(failureCount))
    }
  }
}
