import { createSlice } from '@reduxjs/toolkit'

import { inputClosed } from '#core/recording/slice.js'

const initialState = { runId: null, status: 'idle', probeCount: 0, failure: null }

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    calibrationStarted: (state, { payload: { runId } }) => ({ ...initialState, runId, status: 'measuring' }),
    probeCompleted (state) {
      state.probeCount++
    },
    calibrationSucceeded: () => ({ ...initialState, status: 'succeeded' }),
    calibrationFailed: (state, { payload: failure }) => ({ ...initialState, status: 'failed', failure }),
    calibrationCleared: () => initialState
  },
  extraReducers: (builder) => builder.addCase(inputClosed, (state) => {
    return state.status === 'measuring' ? { ...initialState, status: 'failed', failure: 'interrupted' } : state
  }),
  selectors: {
    selectCalibrationRun: (state) => state
  }
})

export const { calibrationStarted, probeCompleted, calibrationSucceeded, calibrationFailed, calibrationCleared } = calibrationSlice.actions
export const { selectCalibrationRun } = calibrationSlice.selectors
