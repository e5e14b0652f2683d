import { createSelector } from '@reduxjs/toolkit'

import { watchQuery } from '#core/connection/subscriptions.js'
import { runWhileProjectOpen } from '#core/lifecycle/scopes.js'
import { forEachValue, waitUntil } from '#core/lifecycle/watch-state.js'
import { projectAccessLost } from '#core/project/events.js'
import { selectUserId } from '#core/session/selectors.js'
import { getUserPath } from '#core/session/user-paths.js'
import { readCacheFile, writeCacheFile } from '#core/sync/cache-files.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { getMessagesPath, PAGE_SIZE } from './message.js'
import { selectLastReadAt, selectSentMessages } from './selectors.js'
import { chatRestored, latestMessagesReceived } from './slice.js'

const selectChatCache = createSelector(
  [selectSentMessages, selectLastReadAt],
  (messages, lastReadAt) => ({ messages: messages.slice(-PAGE_SIZE), lastReadAt })
)

function getCachePath ({ extra, getState }, projectId) {
  return getUserPath(extra.fileSystem, selectUserId(getState()), `chat/${projectId}.json`)
}

function watchLatestMessages (projectId) {
  const query = { path: getMessagesPath(projectId), orderBy: [['sentAt', 'desc']], limit: PAGE_SIZE, includeMetadataChanges: true }
  return (dispatch) => dispatch(watchQuery(query, (messages) => {
    // A pending write is still shown from the outbox, as "sending".
    dispatch(latestMessagesReceived(messages.filter((message) => !message.hasPendingWrites)))
  }))
}

export function registerChatListeners (startListening) {
  runWhileProjectOpen(startListening, async (scope, { projectId }) => {
    const { fileSystem } = scope.extra
    const cachePath = getCachePath(scope, projectId)
    const storedCache = await scope.pause(readCacheFile(fileSystem, cachePath))
    if (storedCache) scope.dispatch(chatRestored(storedCache))
    await waitUntil(scope, (state) => selectIsProjectOnServer(state, projectId))
    scope.addCleanup(scope.dispatch(watchLatestMessages(projectId)))
    await forEachValue(scope, selectChatCache, (cache) => writeCacheFile(fileSystem, cachePath, cache))
  })

  startListening({
    actionCreator: projectAccessLost,
    effect: ({ payload: { projectId } }, listenerApi) => listenerApi.extra.fileSystem.remove(getCachePath(listenerApi, projectId))
  })
}
