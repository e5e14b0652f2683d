import { createSlice } from '@reduxjs/toolkit'

export const accountSlice = createSlice({
  name: 'account',
  initialState: { isDeleting: false },
  reducers: {
    deletionStarted: () => ({ isDeleting: true }),
    deletionFailed: () => ({ isDeleting: false })
  },
  selectors: {
    selectIsDeletingAccount: (state) => state.isDeleting
  }
})

export const { deletionStarted, deletionFailed } = accountSlice.actions
export const { selectIsDeletingAccount } = accountSlice.selectors
