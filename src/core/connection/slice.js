import { createAction, createSlice } from '@reduxjs/toolkit'

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkStatusChanged (state, { payload: isConnected }) {
      if (isConnected === state.isNetworkConnected) return
      state.isNetworkConnected = isConnected
      // Failures on the previous network say nothing about this one.
      state.isServerReachable = true
    },
    serverReachabilityChanged (state, { payload: isReachable }) {
      state.isServerReachable = isReachable
    }
  },
  selectors: {
    selectIsNetworkConnected: (state) => state.isNetworkConnected,
    selectIsServerReachable: (state) => state.isServerReachable,
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable
  }
})

export const connectionRestored = createAction('connection/connectionRestored')

export const { networkStatusChanged, serverReachabilityChanged } = connectionSlice.actions
export const { selectIsNetworkConnected, selectIsServerReachable, selectIsOffline } = connectionSlice.selectors

export function reportServerReachability (isReachable) {
  return (dispatch, getState) => {
    if (selectIsServerReachable(getState()) !== isReachable) dispatch(serverReachabilityChanged(isReachable))
  }
}
