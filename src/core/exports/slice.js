import { createAction, createSlice } from '@reduxjs/toolkit'

/** The server has queued an export that this device asked for. */
export const exportRequested = createAction('exports/exportRequested')

export const exportsSlice = createSlice({
  name: 'exports',
  initialState: { isSheetOpen: false },
  reducers: {
    exportSheetToggled (state, { payload: isOpen }) {
      state.isSheetOpen = isOpen
    }
  }
})

export const { exportSheetToggled } = exportsSlice.actions
