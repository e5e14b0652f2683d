import { createSlice } from '@reduxjs/toolkit'

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, isSigningUp: false, user: null },
  reducers: {
    userSignedIn (state, { payload: user }) {
      state.isRestored = true
      state.user = user
    },
    userSignedOut (state) {
      state.isRestored = true
      state.user = null
    },
    signUpStarted (state) {
      state.isSigningUp = true
    },
    signUpEnded (state) {
      state.isSigningUp = false
    },
    profileChanged (state, { payload: changes }) {
      Object.assign(state.user, changes)
    }
  }
})

export const { userSignedIn, userSignedOut, signUpStarted, signUpEnded, profileChanged } = sessionSlice.actions
