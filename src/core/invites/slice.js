import { createSlice } from '@reduxjs/toolkit'

export const invitesSlice = createSlice({
  name: 'invites',
  initialState: { pendingToken: null },
  reducers: {
    inviteReceived (state, { payload: token }) {
      state.pendingToken = token
    },
    inviteDismissed (state) {
      state.pendingToken = null
    }
  },
  selectors: {
    selectPendingInviteToken: (state) => state.pendingToken
  }
})

export const { inviteReceived, inviteDismissed } = invitesSlice.actions
export const { selectPendingInviteToken } = invitesSlice.selectors
