import { createSlice } from '@reduxjs/toolkit'
import { connectionRestored } from '#core/connection/slice.js'

export const RETRY_DELAYS_MS = [5000, 30000, 120000]

const INITIAL_ATTEMPT = { isActive: false, isBackingOff: false, failureCount: 0, fileProgress: 0 }
const INITIAL_UPLOAD = {
  ...INITIAL_ATTEMPT,
  state: 'local',
  segmentCount: 0,
  frameCount: null,
  isRegistered: false,
  isResending: false,
  uploadedSegmentCount: 0
}

// A transfer can outlive its upload, which sign-out and discarding remove.
function updateUpload (applyChange) {
  return (state, { payload }) => {
    const upload = state.entries[payload.assetId]
    if (upload !== undefined) applyChange(upload, payload)
  }
}

function resumeUpload (upload) {
  upload.isBackingOff = false
  upload.failureCount = 0
  if (upload.state === 'failed') upload.state = 'local'
}

function removeUpload (state, { payload }) {
  delete state.entries[payload.assetId]
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: { isRestored: false, entries: {} },
  reducers: {
    uploadsRestored (state, { payload: uploads }) {
      if (state.isRestored) return
      state.isRestored = true
      for (const upload of uploads) {
        state.entries[upload.assetId] = { ...upload, ...INITIAL_ATTEMPT, state: upload.state === 'refused' ? 'refused' : 'local' }
      }
    },
    uploadQueued (state, { payload }) {
      const upload = state.entries[payload.assetId] ?? INITIAL_UPLOAD
      state.entries[payload.assetId] = {
        ...upload,
        ...payload,
        segmentCount: Math.max(upload.segmentCount, payload.segmentCount),
        frameCount: payload.frameCount ?? upload.frameCount
      }
    },
    uploadStepStarted: updateUpload((upload) => {
      upload.state = 'uploading'
      upload.isActive = true
    }),
    uploadProgressed: updateUpload((upload, { fileProgress }) => {
      upload.fileProgress = fileProgress
    }),
    uploadStepSucceeded: updateUpload((upload, { changes }) => {
      // Sending a lost segment again is not progress, so it must not restart the retry schedule.
      Object.assign(upload, INITIAL_ATTEMPT, changes, { failureCount: upload.isResending ? upload.failureCount : 0 })
    }),
    uploadStepFailed: updateUpload((upload, { changes }) => {
      const failureCount = upload.failureCount + 1
      const isBackingOff = failureCount <= RETRY_DELAYS_MS.length
      Object.assign(upload, INITIAL_ATTEMPT, changes, { failureCount, isBackingOff, state: isBackingOff ? 'local' : 'failed' })
    }),
    uploadBackoffElapsed: updateUpload((upload, { failureCount }) => {
      if (upload.failureCount === failureCount) upload.isBackingOff = false
    }),
    uploadRetried: updateUpload(resumeUpload),
    uploadRefused: updateUpload((upload) => {
      Object.assign(upload, INITIAL_ATTEMPT, { state: 'refused' })
    }),
    uploadCompleted: removeUpload,
    uploadDiscarded: removeUpload
  },
  extraReducers: (builder) => {
    builder.addCase(connectionRestored, (state) => {
      Object.values(state.entries).forEach(resumeUpload)
    })
  }
})

export const {
  uploadsRestored,
  uploadQueued,
  uploadStepStarted,
  uploadProgressed,
  uploadStepSucceeded,
  uploadStepFailed,
  uploadBackoffElapsed,
  uploadRetried,
  uploadRefused,
  uploadCompleted,
  uploadDiscarded
} = uploadsSlice.actions
