import { callFunction, isTransientError } from '#core/connection/call-function.js'
import { selectIsNetworkConnected } from '#core/connection/slice.js'

import { selectIsQueueCurrent, selectQueue } from './selectors.js'
import { queueRestarted } from './slice.js'
import { loseAccess } from './thunks.js'

const ACCESS_LOSS_BY_REFUSAL = {
  notMember: 'removed',
  accountDeleted: 'removed',
  projectDeleted: 'deleted',
  projectIdTaken: 'removed'
}

/**
 * Calls a function on behalf of a project's queue. Resolves null if the call failed, or if the queue is gone by the
 * time that it returns, so that no answer reaches the next account on this device.
 */
export function callForQueue (projectId, name, data) {
  return async (dispatch, getState, { createId }) => {
    const { clientId } = selectQueue(getState(), projectId)
    const isQueueCurrent = () => selectIsQueueCurrent(getState(), projectId, clientId)
    if (!selectIsNetworkConnected(getState())) return null
    try {
      const result = await dispatch(callFunction(name, data))
      return isQueueCurrent() ? result : null
    } catch (error) {
      if (isTransientError(error) || !isQueueCurrent()) return null
      const reason = ACCESS_LOSS_BY_REFUSAL[error.reason]
      if (reason) dispatch(loseAccess({ projectId, reason }))
      // The server's cursor is behind this queue, as after a database restore. A new client id starts from zero on both sides.
      if (error.reason === 'sequenceGap') dispatch(queueRestarted({ projectId, clientId: createId() }))
      return null
    }
  }
}
