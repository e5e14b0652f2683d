import { createSlice } from '@reduxjs/toolkit'

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, user: null },
  reducers: {
    userSignedIn: (state, { payload: user }) => ({ isRestored: true, user }),
    userSignedOut: () => ({ isRestored: true, user: null }),
    profileChanged (state, { payload: changes }) {
      Object.assign(state.user, changes)
    }
  }
})

export const { userSignedIn, userSignedOut, profileChanged } = sessionSlice.actions
