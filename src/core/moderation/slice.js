import { createSlice } from '@reduxjs/toolkit'

export const moderationSlice = createSlice({
  name: 'moderation',
  initialState: { blockedUsers: [] },
  reducers: {
    blockedUsersReceived (state, { payload: blockedUsers }) {
      state.blockedUsers = blockedUsers
    }
  },
  selectors: {
    selectBlockedUsers: (state) => state.blockedUsers
  }
})

export const { blockedUsersReceived } = moderationSlice.actions
export const { selectBlockedUsers } = moderationSlice.selectors
