import { applyChanges, getChanges } from '@roomtone/domain/changes.js'
import { createProjectState } from '@roomtone/domain/project-state.js'

import { selectIsEntitled } from '#core/subscription/selectors.js'
import { selectQueue } from '#core/sync/selectors.js'

import { projectOpened } from './events.js'
import { rebaseQueue } from './rebase.js'
import { selectConfirmed, selectOpenProjectId, selectProjectState } from './selectors.js'
import { confirmedStateChanged, membersReceived } from './slice.js'

/** Sets the confirmed state of the open project, and applies the pending operations to it again. */
export function setConfirmed (confirmed) {
  return (dispatch, getState) => {
    const state = getState()
    const projectId = selectOpenProjectId(state)
    const previousVisible = selectProjectState(state)
    const queue = selectQueue(state, projectId)
    const visible = rebaseQueue({ confirmed, queue, previousVisible, isEntitled: selectIsEntitled(state) })
    dispatch(confirmedStateChanged({ confirmed, visible }))
    if (!previousVisible) dispatch(projectOpened({ projectId }))
  }
}

export function convertSnapshotToConfirmed ({ clientId, sequenceNumber, ...entities }) {
  return { state: createProjectState(entities), clientId, sequenceNumber, isFromServer: true }
}

export function receiveSnapshot (snapshot) {
  return (dispatch, getState) => {
    const previousState = selectConfirmed(getState())?.state
    if (previousState && previousState.project.version > snapshot.project.version) return
    const confirmed = convertSnapshotToConfirmed(snapshot)
    // Applying the difference leaves tombstones of what was deleted meanwhile, which a pending take or an undo needs.
    const state = previousState ? applyChanges(previousState, getChanges(previousState, confirmed.state)) : confirmed.state
    dispatch(membersReceived(snapshot.members))
    dispatch(setConfirmed({ ...confirmed, state }))
  }
}

function applyLogEntry (confirmed, entry, clientId) {
  const state = applyChanges(confirmed.state, JSON.parse(entry.changesJson))
  const cursor = entry.clientId === clientId && { clientId, sequenceNumber: entry.sequenceNumber }
  return { ...confirmed, ...cursor, state }
}

/** Applies consecutive log entries. Returns false at a gap, or at an entry that was too large to carry its changes. */
export function receiveLogEntries (entries) {
  return (dispatch, getState) => {
    const state = getState()
    const { clientId } = selectQueue(state, selectOpenProjectId(state))
    const previousConfirmed = selectConfirmed(state)
    const { version } = previousConfirmed.state.project
    const newEntries = entries.filter((entry) => entry.version > version)
    if (newEntries.some((entry, index) => entry.version !== version + index + 1 || entry.changesJson === null)) return false
    if (newEntries.length > 0) {
      dispatch(setConfirmed(newEntries.reduce((confirmed, entry) => applyLogEntry(confirmed, entry, clientId), previousConfirmed)))
    }
    return true
  }
}
