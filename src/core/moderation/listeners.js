import { watchQuery } from '#core/connection/subscriptions.js'
import { persistForUser } from '#core/lifecycle/persist-for-user.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { blockedUsersReceived, selectAreBlockedUsersLoaded, selectBlockedUsers } from './slice.js'
import { getBlocksPath } from './thunks.js'

const selectLoadedList = (state) => (selectAreBlockedUsersLoaded(state) ? selectBlockedUsers(state) : null)

export function registerModerationListeners (startListening) {
  persistForUser(startListening, { name: 'blocked-users', select: selectLoadedList, restored: blockedUsersReceived, defaultValue: null })

  runWhileSignedIn(startListening, async (scope, { uid }) => {
    // Listening after the stored list is restored lets the server's list replace it.
    await scope.take(blockedUsersReceived.match)
    scope.addCleanup(scope.dispatch(watchQuery({ path: getBlocksPath(uid) }, (users) => scope.dispatch(blockedUsersReceived(users)))))
  })
}
