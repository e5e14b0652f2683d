import { createSlice } from '@reduxjs/toolkit'

const NO_USERS = []

export const moderationSlice = createSlice({
  name: 'moderation',
  // `blockedUsers` is null until this device has received the list once.
  initialState: { blockedUsers: null },
  reducers: {
    blockedUsersReceived (state, { payload: blockedUsers }) {
      state.blockedUsers = blockedUsers
    }
  },
  selectors: {
    selectBlockedUsers: (state) => state.blockedUsers ?? NO_USERS,
    selectAreBlockedUsersLoaded: (state) => state.blockedUsers !== null
  }
})

export const { blockedUsersReceived } = moderationSlice.actions
export const { selectBlockedUsers, selectAreBlockedUsersLoaded } = moderationSlice.selectors
