// A take in a group recording has a short clip from its start, so that the project refers to its audio even if the
// phone that records it never returns. The finished take replaces that clip.

const PENDING_CLIP_LENGTH_MS = 100

export function getPendingClipId (assetId) {
  return `${assetId}-pending`
}

export function isPendingClip (clip) {
  return clip.assetId !== null && clip.id === getPendingClipId(clip.assetId)
}

export function createPendingClip ({ assetId, trackId, name, startMs }) {
  const clipStartMs = Math.max(0, Math.round(startMs))
  const offsetMs = Math.max(0, Math.round(clipStartMs - startMs))
  return { id: getPendingClipId(assetId), trackId, assetId, name, startMs: clipStartMs, offsetMs, lengthMs: PENDING_CLIP_LENGTH_MS }
}
