import { addListener } from '@reduxjs/toolkit'

import { watchDocument } from '#core/connection/subscriptions.js'
import { callForQueue } from '#core/sync/call-for-queue.js'
import { selectQueue } from '#core/sync/selectors.js'
import { operationsAcknowledged } from '#core/sync/slice.js'

const STALL_TIMEOUT_MS = 3000
const POLL_INTERVAL_MS = 20000

/**
 * The Firestore SDK can fall silent without an error. This calls `onStall` when the server has reported a version that
 * `getVersion()` does not reach in time. Dispatching it returns the function that stops it.
 */
export function watchForStall ({ projectId, getVersion, onStall, onDenied }) {
  return (dispatch, getState, { clock }) => {
    let isActive = true
    let serverVersion = 0
    let stallTimer = null
    let pollTimer = null

    function expectVersion (version) {
      serverVersion = Math.max(serverVersion, version)
      const expectedVersion = serverVersion
      if (!isActive || stallTimer !== null || expectedVersion <= getVersion()) return
      stallTimer = clock.setTimeout(() => {
        stallTimer = null
        if (getVersion() < expectedVersion) onStall()
        else expectVersion(serverVersion)
      }, STALL_TIMEOUT_MS)
    }

    // An empty submission reports the version over another connection, and spares the next edit a cold start.
    async function pollVersion () {
      pollTimer = clock.setTimeout(pollVersion, POLL_INTERVAL_MS)
      const { clientId } = selectQueue(getState(), projectId)
      const result = await dispatch(callForQueue(projectId, 'submitOperations', { projectId, clientId, operations: [] }))
      if (result) expectVersion(result.version)
    }

    const unsubscribeFromProject = dispatch(watchDocument(`projects/${projectId}`, (project) => expectVersion(project?.version ?? 0), onDenied))
    const removeListener = dispatch(addListener({
      actionCreator: operationsAcknowledged,
      effect: ({ payload }) => {
        if (payload.projectId === projectId) expectVersion(payload.version)
      }
    }))
    pollVersion()

    return () => {
      isActive = false
      unsubscribeFromProject()
      removeListener()
      clock.clearTimeout(stallTimer)
      clock.clearTimeout(pollTimer)
    }
  }
}
