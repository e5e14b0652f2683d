import { isAnyOf } from '@reduxjs/toolkit'

import { userSignedIn, userSignedOut } from '#core/session/slice.js'
import { inviteDismissed, inviteReceived, selectPendingInviteToken } from './slice.js'

// Stored per device, not per user: an invite outlives sign-up, a change of account and a restart.
const STORAGE_KEY = 'pending-invite-token'

export function registerInvitesListeners (startListening) {
  startListening({
    actionCreator: inviteReceived,
    effect: ({ payload: token }, { extra }) => extra.storage.setItem(STORAGE_KEY, token)
  })

  startListening({
    actionCreator: inviteDismissed,
    effect: (action, { extra }) => extra.storage.removeItem(STORAGE_KEY)
  })

  startListening({
    matcher: isAnyOf(userSignedIn, userSignedOut),
    async effect (action, { dispatch, extra, getState }) {
      const storedToken = await extra.storage.getItem(STORAGE_KEY)
      if (storedToken !== null && selectPendingInviteToken(getState()) === null) dispatch(inviteReceived(storedToken))
    }
  })
}
