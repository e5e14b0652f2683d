import { createSlice } from '@reduxjs/toolkit'
import { projectClosed } from '#core/project/events.js'
import { uploadCompleted } from '#core/uploads/slice.js'

const initialState = {
  projectId: null,
  assetsDirectory: null,
  assets: {},
  isLoaded: false,
  // By asset id, then segment index: 'local' or 'failed'. An asset is absent until its directory has been scanned.
  segmentStates: {},
  // By asset id, for ducking. `ranges` is null when the peaks could not be loaded.
  activeRanges: {},
  downloadPositionMs: 0,
  hasReportedLowDisk: false
}

// A scan or a download can end after another user has opened the project, whose assetsDirectory differs.
function setSegmentState (segmentState) {
  return (state, { payload: { assetsDirectory, assetId, segmentIndex } }) => {
    if (assetsDirectory === state.assetsDirectory && assetId in state.segmentStates) state.segmentStates[assetId][segmentIndex] = segmentState
  }
}

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    assetListOpened: (state, { payload: { projectId, assetsDirectory } }) => ({ ...initialState, projectId, assetsDirectory }),
    assetsReceived (state, { payload: assets }) {
      state.assets = Object.fromEntries(assets.map((asset) => [asset.id, asset]))
      state.isLoaded = true
    },
    assetScanned (state, { payload: { assetsDirectory, assetId, segmentIndexes } }) {
      if (assetsDirectory !== state.assetsDirectory) return
      state.segmentStates[assetId] ??= {}
      for (const segmentIndex of segmentIndexes) state.segmentStates[assetId][segmentIndex] = 'local'
    },
    segmentDownloaded: setSegmentState('local'),
    segmentDownloadFailed: setSegmentState('failed'),
    downloadRetryElapsed (state) {
      for (const segmentStates of Object.values(state.segmentStates)) {
        for (const [segmentIndex, segmentState] of Object.entries(segmentStates)) {
          if (segmentState === 'failed') delete segmentStates[segmentIndex]
        }
      }
      for (const [assetId, { ranges }] of Object.entries(state.activeRanges)) {
        if (ranges === null) delete state.activeRanges[assetId]
      }
    },
    lowDiskReported (state) {
      state.hasReportedLowDisk = true
    },
    downloadsCleared (state) {
      state.segmentStates = {}
    },
    downloadPositionChanged (state, { payload: positionMs }) {
      state.downloadPositionMs = positionMs
    },
    activeRangesFound (state, { payload: { assetId, peaksVersion, ranges } }) {
      state.activeRanges[assetId] = { peaksVersion, ranges }
    }
  },
  extraReducers: (builder) => {
    builder.addCase(projectClosed, () => initialState)
    builder.addCase(uploadCompleted, (state, { payload: { projectId, asset } }) => {
      if (projectId === state.projectId) state.assets[asset.id] = asset
    })
  }
})

export const {
  assetListOpened,
  assetsReceived,
  assetScanned,
  segmentDownloaded,
  segmentDownloadFailed,
  downloadRetryElapsed,
  lowDiskReported,
  downloadsCleared,
  downloadPositionChanged,
  activeRangesFound
} = mediaSlice.actions
