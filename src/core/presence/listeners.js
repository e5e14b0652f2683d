import { selectIsOffline } from '#core/connection/slice.js'
import { runWhileProjectOpen } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { selectMembers } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { selectSelectedClipId } from '#core/studio/selectors.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { HEARTBEAT_INTERVAL_MS, watchPresence } from './watch-presence.js'

// Presence is advisory, and the rules refuse it once the user is no longer a member.
function ignoreDenial (error) {
  if (error.code !== 'permission-denied') throw error
}

async function publishPresence (scope, path) {
  const { backend } = scope.extra
  while (true) {
    await waitUntil(scope, (state) => !selectIsOffline(state))
    const selectedClipId = selectSelectedClipId(scope.getState())
    await scope.pause(backend.setDocument(path, { selectedClipId, updatedAt: backend.createServerTimestamp() }).catch(ignoreDenial))
    const hasSelectionChanged = () => selectSelectedClipId(scope.getState()) !== selectedClipId
    if (!hasSelectionChanged()) await scope.condition(hasSelectionChanged, HEARTBEAT_INTERVAL_MS)
  }
}

export function registerPresenceListeners (startListening) {
  runWhileProjectOpen(startListening, async (scope, { projectId }) => {
    // Nobody else can see presence in a project with one member.
    await waitUntil(scope, (state) => selectIsProjectOnServer(state, projectId) && selectMembers(state).length > 1)
    const path = `projects/${projectId}/presence/${selectUserId(scope.getState())}`
    scope.addCleanup(scope.dispatch(watchPresence(projectId)))
    scope.addCleanup(() => scope.extra.backend.deleteDocument(path).catch(ignoreDenial))
    await publishPresence(scope, path)
  })
}
