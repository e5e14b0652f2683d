import { createSlice } from '@reduxjs/toolkit'

export const presenceSlice = createSlice({
  name: 'presence',
  initialState: { entriesByProjectId: {} },
  reducers: {
    // `entries` maps the userId of each online peer to { selectedClipId }.
    presenceChanged (state, { payload: { projectId, entries } }) {
      state.entriesByProjectId[projectId] = entries
    }
  }
})

export const { presenceChanged } = presenceSlice.actions
