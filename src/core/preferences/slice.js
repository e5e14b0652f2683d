import { createSlice } from '@reduxjs/toolkit'

const mergePreferences = (state, { payload }) => ({ ...state, ...payload })

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { countInBars: 1 },
  reducers: {
    preferencesRestored: mergePreferences,
    preferencesChanged: mergePreferences
  },
  selectors: {
    selectPreferences: (state) => state
  }
})

export const { preferencesRestored, preferencesChanged } = preferencesSlice.actions
export const { selectPreferences } = preferencesSlice.selectors
