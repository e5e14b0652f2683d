import { createSlice } from '@reduxjs/toolkit'

const initialState = {
  // { [kind]: { [id]: { status, progress } } }. An item without an entry is not on the device.
  downloads: { instrument: {}, loop: {} },
  // { [kind]: { [id]: { path, peaks } } }: the files whose checksum was verified since launch.
  verifiedFiles: { instrument: {}, loop: {} },
  // The Loop browser reopens with the filters that it had.
  loopFilters: {}
}

const DOWNLOADED = { status: 'downloaded', progress: 1 }

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    storedItemsFound (state, { payload: items }) {
      for (const { kind, id } of items) state.downloads[kind][id] ??= DOWNLOADED
    },
    itemDownloadProgressed (state, { payload: { kind, id, progress } }) {
      state.downloads[kind][id] = { status: 'downloading', progress }
    },
    itemDownloadFailed (state, { payload: { kind, id } }) {
      state.downloads[kind][id] = { status: 'failed', progress: 0 }
    },
    itemVerified (state, { payload: { kind, id, path, peaks } }) {
      state.downloads[kind][id] = DOWNLOADED
      state.verifiedFiles[kind][id] = { path, peaks }
    },
    catalogDownloadsCleared: ({ loopFilters }) => ({ ...initialState, loopFilters }),
    loopFiltersChanged (state, { payload: filters }) {
      state.loopFilters = filters
    }
  }
})

export const {
  catalogDownloadsCleared,
  itemDownloadFailed,
  itemDownloadProgressed,
  itemVerified,
  loopFiltersChanged,
  storedItemsFound
} = catalogSlice.actions
