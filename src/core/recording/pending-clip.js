// A take in a group recording has a short clip from its start, so that the project refers to its audio even if the
// phone that records it never returns. The finished take replaces that clip.

const PENDING_CLIP_LENGTH_MS = 100
const PENDING_CLIP_ID_SUFFIX = '-pending'

export function getPendingClipId (assetId) {
  return `${assetId}${PENDING_CLIP_ID_SUFFIX}`
}

export function isPendingClipDeletion (operation) {
  return operation.type === 'deleteClip' && operation.clipId.endsWith(PENDING_CLIP_ID_SUFFIX)
}

export function isPendingClip (clip) {
  return clip.assetId !== null && clip.id === getPendingClipId(clip.assetId)
}

export function createPendingClip ({ assetId, trackId, name, startMs }) {
  const clipStartMs = Math.max(0, Math.round(startMs))
  const offsetMs = Math.max(0, Math.round(clipStartMs - startMs))
  return { id: getPendingClipId(assetId), trackId, assetId, name, startMs: clipStartMs, offsetMs, lengthMs: PENDING_CLIP_LENGTH_MS }
}
