import { convertDbToGain } from '../decibels.js'
import { convertMsToFrames } from '../time.js'
import { mergeFrameRanges } from './frame-ranges.js'

// Music stays low through a pause of this length, so that it does not pump between sentences.
const MAX_BRIDGED_PAUSE_FRAMES = convertMsToFrames(1200)

function listPartActivity ({ clip, clipFrames, startFrame, endFrame }, media) {
  if (clip.assetId === null) return [{ startFrame, endFrame }]

  const getTimelineFrame = (sourceMs) => {
    return clipFrames.startFrame + Math.round((convertMsToFrames(sourceMs) - clipFrames.offsetFrames) / clip.speedRatio)
  }
  return (media.assets?.[clip.assetId]?.activeRanges ?? [])
    .map(({ startMs, endMs }) => ({
      startFrame: Math.max(startFrame, getTimelineFrame(startMs)),
      endFrame: Math.min(endFrame, getTimelineFrame(endMs))
    }))
    .filter((range) => range.startFrame < range.endFrame)
}

/** Returns the timeline ranges in which a track sounds: the speech in its recordings, and the whole of other clips. */
export function listActiveRanges (parts, media) {
  return parts.flatMap((part) => listPartActivity(part, media))
}

export function compileDucking (duckingDb, activeRangesOfTracks) {
  return { gain: convertDbToGain(-duckingDb), ranges: mergeFrameRanges(activeRangesOfTracks.flat(), MAX_BRIDGED_PAUSE_FRAMES) }
}
