import { createSlice } from '@reduxjs/toolkit'

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: { document: null, status: 'none' },
  reducers: {
    subscriptionRestored (state, { payload: document }) {
      state.document ??= document
    },
    subscriptionReceived (state, { payload: document }) {
      state.document = document
    },
    subscriptionStatusChanged (state, { payload: status }) {
      state.status = status
    }
  }
})

export const { subscriptionRestored, subscriptionReceived, subscriptionStatusChanged } = subscriptionSlice.actions
