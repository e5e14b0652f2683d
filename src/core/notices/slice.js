import { createSlice } from '@reduxjs/toolkit'

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { current: null },
  reducers: {
    noticeShown (state, { payload: { messageKey, values, tone = 'info' } }) {
      state.current = { messageKey, values, tone }
    },
    noticeDismissed (state) {
      state.current = null
    }
  },
  selectors: {
    selectNotice: (state) => state.current
  }
})

export const { noticeShown, noticeDismissed } = noticesSlice.actions
export const { selectNotice } = noticesSlice.selectors
