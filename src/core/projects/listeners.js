import { summarizeProject } from '@roomtone/domain/summary.js'
import { isAnyOf } from '@reduxjs/toolkit'

import { watchQuery } from '#core/connection/subscriptions.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { projectAccessLost, projectClosed } from '#core/project/events.js'
import { selectProjectState } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { userSignedOut } from '#core/session/slice.js'
import { getUserPath } from '#core/session/user-paths.js'
import { readCacheFile, writeCacheFile } from '#core/sync/cache-files.js'
import { createThrottledTask } from '#core/sync/create-throttled-task.js'
import { listCachedProjectIds, refreshProjectCache } from '#core/sync/project-cache.js'
import { selectAreQueuesLoaded, selectHasUnsentOperations, selectQueues } from '#core/sync/selectors.js'

import { selectLocalSummaries, selectServerSummaries } from './selectors.js'
import { projectListRestored, summariesReceived, summaryChangedLocally } from './slice.js'

const LIST_WRITE_INTERVAL_MS = 2000

function getListPath (fileSystem, userId) {
  return getUserPath(fileSystem, userId, 'project-list.json')
}

function receiveSummaries (summaries) {
  return (dispatch, getState) => {
    const state = getState()
    const liveIds = new Set(summaries.filter((summary) => summary.deletedAt === null).map((summary) => summary.id))
    const sentProjectIds = Object.keys(selectLocalSummaries(state)).filter((id) => liveIds.has(id) && !selectHasUnsentOperations(state, id))
    dispatch(summariesReceived({ summaries, sentProjectIds }))

    // The list may only be late, so the server is asked before a project that it lacks is dropped from the device.
    for (const [projectId, queue] of Object.entries(selectQueues(state))) {
      if (!queue.newProject && !liveIds.has(projectId)) dispatch(refreshProjectCache(projectId))
    }
  }
}

async function restoreList (userId, { dispatch, pause, extra: { fileSystem } }) {
  const [storedList, cachedProjectIds] = await pause(Promise.all([
    readCacheFile(fileSystem, getListPath(fileSystem, userId)),
    listCachedProjectIds(fileSystem, userId)
  ]))
  dispatch(projectListRestored({ summaries: null, localSummaries: {}, ...storedList, cachedProjectIds }))
}

async function followList (scope, { uid: userId }) {
  await restoreList(userId, scope)
  await waitUntil(scope, selectAreQueuesLoaded)

  const query = { path: 'projectSummaries', where: [['memberIds', 'array-contains', userId]] }
  scope.addCleanup(scope.dispatch(watchQuery(query, (summaries, { fromCache }) => {
    if (!fromCache) scope.dispatch(receiveSummaries(summaries))
  })))
}

function writeList (userId) {
  return (dispatch, getState, { fileSystem }) => {
    const state = getState()
    if (selectUserId(state) !== userId) return
    const list = { summaries: selectServerSummaries(state), localSummaries: selectLocalSummaries(state) }
    writeCacheFile(fileSystem, getListPath(fileSystem, userId), list)
  }
}

function createListWriterEffect () {
  let writer = null
  return (action, { dispatch, getState, extra }) => {
    writer ??= createThrottledTask(extra.clock, LIST_WRITE_INTERVAL_MS, (userId) => dispatch(writeList(userId)))
    if (!userSignedOut.match(action)) writer.schedule(selectUserId(getState()))
    // Only the server's list can be fetched again, so nothing else waits for the interval.
    if (!summariesReceived.match(action)) writer.flush()
  }
}

/** Shows offline edits in the list's cover and length. */
function summarizeUnsentEdits (action, { dispatch, getOriginalState, extra }) {
  const state = getOriginalState()
  const projectState = selectProjectState(state)
  if (projectState && selectHasUnsentOperations(state, projectState.project.id)) {
    dispatch(summaryChangedLocally({ ...summarizeProject(projectState), updatedAt: extra.clock.getTimeMs() }))
  }
}

export function registerProjectsListeners (startListening) {
  runWhileSignedIn(startListening, followList)
  startListening({
    matcher: isAnyOf(summariesReceived, summaryChangedLocally, projectAccessLost, userSignedOut),
    effect: createListWriterEffect()
  })
  startListening({ actionCreator: projectClosed, effect: summarizeUnsentEdits })
}
