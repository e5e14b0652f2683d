import { OperationError } from '@roomtone/domain/operations/operation-error.js'

import { waitForState } from '#core/lifecycle/wait-for-state.js'
import { noticeShown } from '#core/notices/slice.js'
import { operationRejected, projectAccessLost, projectClosed } from '#core/project/events.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { isPendingClipDeletion } from '#core/recording/pending-clip.js'
import { selectUserId } from '#core/session/selectors.js'

import { writeQueue } from './queue-storage.js'
import { selectAreQueuesLoaded, selectQueue } from './selectors.js'
import { listUnsentEntries, operationQueued, queueCreated } from './slice.js'

// Android cannot read back an AsyncStorage entry of more than about 2 MB.
const MAX_QUEUE_JSON_LENGTH = 1800000
const ENTRY_OVERHEAD_JSON_LENGTH = 80

export function ensureQueue (projectId) {
  return (dispatch, getState, { createId }) => {
    if (!selectQueue(getState(), projectId)) dispatch(queueCreated({ projectId, clientId: createId() }))
    return selectQueue(getState(), projectId)
  }
}

/** Returns the sequence number of the queued operation. */
export function enqueueOperation ({ projectId, operation, baseVersion }) {
  return (dispatch) => {
    const queue = dispatch(ensureQueue(projectId))
    const jsonLength = JSON.stringify(operation).length + ENTRY_OVERHEAD_JSON_LENGTH
    const queueJsonLength = queue.entries.reduce((length, entry) => length + entry.jsonLength, jsonLength)
    if (queueJsonLength > MAX_QUEUE_JSON_LENGTH) {
      throw new OperationError('queueFull', `queue must be at most ${MAX_QUEUE_JSON_LENGTH} characters, received ${queueJsonLength}`)
    }
    dispatch(operationQueued({ projectId, entry: { baseVersion, operation, jsonLength } }))
    return queue.lastSequenceNumber + 1
  }
}

/** Resolves when the operations submitted so far are in storage. */
export function persistQueue (projectId) {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUserId(getState())
    // Writing before the stored queue is read would overwrite it.
    if (!selectAreQueuesLoaded(getState())) await dispatch(waitForState(selectAreQueuesLoaded))
    if (selectUserId(getState()) !== userId) return
    await writeQueue(storage, { userId, projectId, queue: selectQueue(getState(), projectId) })
  }
}

/** Whether the project already has the result that the operation was meant to produce. */
function isRedundantOperation ({ operation, reason }) {
  // An existing id means that the same work was submitted twice, as for a take after the app was killed.
  if (reason === 'duplicateId') return true
  // While a guest is offline, the owner can replace the guest's pending clip with its backup.
  return reason === 'notFound' && isPendingClipDeletion(operation)
}

export function reportRejection (rejection) {
  return (dispatch) => {
    dispatch(operationRejected(rejection))
    if (isRedundantOperation(rejection)) return
    dispatch(noticeShown({ messageKey: `sync.rejections.${rejection.reason}`, tone: 'error' }))
  }
}

/** Reports each unsent operation as rejected, so that its takes can be recovered, and then drops the project. */
export function loseAccess ({ projectId, reason }) {
  return (dispatch, getState) => {
    if (selectOpenProjectId(getState()) === projectId) dispatch(projectClosed({ reason }))
    const queue = selectQueue(getState(), projectId)
    for (const { operation, sequenceNumber } of queue ? listUnsentEntries(queue) : []) {
      dispatch(operationRejected({ projectId, operation, sequenceNumber, reason }))
    }
    dispatch(projectAccessLost({ projectId, reason }))
  }
}
