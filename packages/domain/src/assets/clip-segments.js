import { SEGMENT_DURATION_MS } from './layout.js'

/** Returns the segments that an audio clip reads, each with the timeline range in which it is heard. */
export function listClipSegments (clip) {
  const { assetId, startMs, offsetMs, lengthMs, speedRatio } = clip
  const sourceEndMs = offsetMs + lengthMs * speedRatio
  const getTimelineMs = (sourceMs) => startMs + (sourceMs - offsetMs) / speedRatio
  const segments = []
  for (let segmentIndex = Math.floor(offsetMs / SEGMENT_DURATION_MS); segmentIndex * SEGMENT_DURATION_MS < sourceEndMs; segmentIndex++) {
    segments.push({
      assetId,
      segmentIndex,
      startMs: getTimelineMs(Math.max(offsetMs, segmentIndex * SEGMENT_DURATION_MS)),
      endMs: getTimelineMs(Math.min(sourceEndMs, (segmentIndex + 1) * SEGMENT_DURATION_MS))
    })
  }
  return segments
}
