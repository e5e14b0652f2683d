import { selectIsOffline } from '#core/connection/slice.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'

const MAX_ACTIVE_UPLOAD_COUNT = 3

/** Returns the takes that the server has not confirmed, by asset id. */
export function selectUploads (state) {
  return state.uploads.entries
}

export function selectUpload (state, assetId) {
  return state.uploads.entries[assetId]
}

/** Counts every project's takes when `projectId` is omitted. */
export function selectUnsentTakeCount (state, projectId) {
  return Object.values(selectUploads(state)).filter((upload) => projectId === undefined || upload.projectId === projectId).length
}

function isReadyForStep (upload) {
  if (upload.isActive || upload.isBackingOff || upload.state === 'failed' || upload.state === 'refused') return false
  return !upload.isRegistered || upload.uploadedSegmentCount < upload.segmentCount || upload.frameCount !== null
}

export function selectNextUpload (state) {
  const uploads = Object.values(selectUploads(state))
  const activeCount = uploads.filter((upload) => upload.isActive).length
  if (activeCount >= MAX_ACTIVE_UPLOAD_COUNT) return undefined
  return uploads.find((upload) => isReadyForStep(upload) && !selectIsOffline(state) && selectIsProjectOnServer(state, upload.projectId))
}
