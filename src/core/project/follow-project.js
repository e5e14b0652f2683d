import { convertMembershipsToMembers } from '@roomtone/domain/members.js'

import { waitForRetry } from '#core/connection/backoff.js'
import { watchQuery } from '#core/connection/subscriptions.js'
import { fetchSnapshot } from '#core/sync/fetch-snapshot.js'

import { receiveLogEntries, receiveSnapshot } from './confirm.js'
import { selectConfirmed } from './selectors.js'
import { membersReceived, snapshotLoadFailed } from './slice.js'
import { watchForStall } from './watch-for-stall.js'

// A listener's result set grows with every edit, so its lower bound moves up after this many log entries.
const LOG_WINDOW_SIZE = 15
const LOG_PAGE_SIZE = 100

/** Keeps the confirmed state of the open project current. Dispatching this returns the function that stops it. */
export function followProject (projectId) {
  return (dispatch, getState, { backend }) => {
    const projectPath = `projects/${projectId}`
    const getVersion = () => selectConfirmed(getState()).state.project.version
    let isActive = true
    let subscriptions = {}
    let denialCount = 0

    function unsubscribeAll () {
      Object.values(subscriptions).forEach((unsubscribe) => unsubscribe())
      subscriptions = {}
    }

    async function reloadSnapshot (failureCount = 0) {
      unsubscribeAll()
      if (failureCount > 0) await dispatch(waitForRetry(failureCount))
      if (!isActive) return
      const snapshot = await dispatch(fetchSnapshot(projectId))
      if (!isActive) return
      if (!snapshot) {
        dispatch(snapshotLoadFailed())
        reloadSnapshot(failureCount + 1)
        return
      }
      dispatch(receiveSnapshot(snapshot))
      if (isActive) subscribeAll()
    }

    // Rules give no reason for a denial. The snapshot function does, and ends the session if access is lost.
    function handleDenial () {
      reloadSnapshot(denialCount++)
    }

    function subscribeToLog () {
      const createQuery = () => ({
        path: `${projectPath}/operations`,
        where: [['version', '>', getVersion()]],
        orderBy: [['version', 'asc']],
        limit: LOG_PAGE_SIZE
      })
      subscriptions.log?.()
      subscriptions.log = dispatch(watchQuery(createQuery, (entries) => {
        if (!dispatch(receiveLogEntries(entries))) reloadSnapshot()
        else if (isActive && entries.length >= LOG_WINDOW_SIZE) subscribeToLog()
      }, handleDenial))
    }

    function handleStall () {
      backend.reconnect()
      reloadSnapshot()
    }

    function handleMemberships (memberships) {
      dispatch(membersReceived(convertMembershipsToMembers(memberships)))
    }

    function subscribeAll () {
      subscribeToLog()
      subscriptions.stall = dispatch(watchForStall({ projectId, getVersion, onStall: handleStall, onDenied: handleDenial }))
      subscriptions.members = dispatch(watchQuery({ path: `${projectPath}/memberships` }, handleMemberships, handleDenial))
    }

    if (selectConfirmed(getState())?.isFromServer) subscribeAll()
    else reloadSnapshot()

    return () => {
      isActive = false
      unsubscribeAll()
    }
  }
}
