import { createSlice } from '@reduxjs/toolkit'

const initialState = { status: 'idle', probeCount: 0, failure: null }

export const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    calibrationStarted: () => ({ ...initialState, status: 'measuring' }),
    probeCompleted (state) {
      state.probeCount++
    },
    calibrationSucceeded: () => ({ ...initialState, status: 'succeeded' }),
    calibrationFailed: (state, { payload: failure }) => ({ ...initialState, status: 'failed', failure }),
    calibrationCleared: () => initialState
  },
  selectors: {
    selectCalibrationRun: (state) => state
  }
})

export const { calibrationStarted, probeCompleted, calibrationSucceeded, calibrationFailed, calibrationCleared } = calibrationSlice.actions
export const { selectCalibrationRun } = calibrationSlice.selectors
