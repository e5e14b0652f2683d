import { createOwnerMember } from '@roomtone/domain/members.js'
import { createInitialState } from '@roomtone/domain/templates.js'
import { isAnyOf } from '@reduxjs/toolkit'

import { runBetween } from '#core/lifecycle/run-between.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { selectUser } from '#core/session/selectors.js'
import { userSignedOut } from '#core/session/slice.js'
import { createThrottledTask } from '#core/sync/create-throttled-task.js'
import { readProjectCache, writeProjectCache } from '#core/sync/project-cache.js'
import { selectAreQueuesLoaded, selectIsProjectOnServer } from '#core/sync/selectors.js'
import { queueRestarted, rejectedOperationsRemoved } from '#core/sync/slice.js'
import { ensureQueue } from '#core/sync/thunks.js'

import { setConfirmed } from './confirm.js'
import { projectClosed } from './events.js'
import { followProject } from './follow-project.js'
import { selectConfirmed, selectMembers, selectOpenProjectId } from './selectors.js'
import { membersReceived, projectRequested } from './slice.js'

// Operations stay queued until a cache write includes them, so a kill between writes loses nothing.
const CACHE_WRITE_INTERVAL_MS = 5000

function createTemplateCache (newProject, user) {
  const owner = createOwnerMember({ userId: user.uid, displayName: user.displayName ?? '' })
  const confirmed = { state: createInitialState(newProject, owner), clientId: null, sequenceNumber: 0, isFromServer: false }
  return { confirmed, members: [owner] }
}

async function loadFromDevice (scope, projectId) {
  const { dispatch, getState, pause } = scope
  if (!selectAreQueuesLoaded(getState())) await waitUntil(scope, selectAreQueuesLoaded)
  const { newProject } = dispatch(ensureQueue(projectId))
  const cache = newProject ? createTemplateCache(newProject, selectUser(getState())) : await pause(dispatch(readProjectCache(projectId)))
  if (!cache) return
  dispatch(membersReceived(cache.members))
  dispatch(setConfirmed(cache.confirmed))
}

async function runSession (scope, { projectId }) {
  await loadFromDevice(scope, projectId)
  await waitUntil(scope, (state) => selectIsProjectOnServer(state, projectId))
  scope.addCleanup(scope.dispatch(followProject(projectId)))
}

/** Writes the confirmed state to the device while it changes, and once more when the project closes. */
function registerCacheWriter (startListening) {
  let writer = null
  startListening({
    predicate: (action, state, previousState) => {
      return selectConfirmed(state) !== selectConfirmed(previousState) || selectMembers(state) !== selectMembers(previousState)
    },
    effect: (action, { dispatch, getState, extra }) => {
      const state = getState()
      const confirmed = selectConfirmed(state)
      writer ??= createThrottledTask(extra.clock, CACHE_WRITE_INTERVAL_MS, (cache) => dispatch(writeProjectCache(cache)))
      if (confirmed) writer.schedule({ userId: selectUser(state).uid, confirmed, members: selectMembers(state) })
      else writer.flush()
    }
  })
}

export function registerProjectListeners (startListening) {
  runBetween(startListening, { start: projectRequested, ends: [projectClosed, userSignedOut] }, runSession)

  startListening({
    matcher: isAnyOf(rejectedOperationsRemoved, queueRestarted),
    effect: ({ payload: { projectId } }, { dispatch, getState }) => {
      const confirmed = selectConfirmed(getState())
      if (confirmed && selectOpenProjectId(getState()) === projectId) dispatch(setConfirmed(confirmed))
    }
  })

  registerCacheWriter(startListening)
}
