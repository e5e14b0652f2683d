import { convertMsToFrames, convertTicksToFrames, convertTicksToMs, SAMPLE_RATE } from '../time.js'
import { isTickClip } from '../project-state.js'

/** Returns a clip's range on the timeline, and its fractional offset into its source, in frames. */
export function getClipFrames (clip, tempoBpm) {
  if (!isTickClip(clip)) {
    return {
      startFrame: convertMsToFrames(clip.startMs),
      endFrame: convertMsToFrames(clip.startMs + clip.lengthMs),
      offsetFrames: convertMsToFrames(clip.offsetMs)
    }
  }
  return {
    startFrame: convertTicksToFrames(clip.startTick, tempoBpm),
    endFrame: convertTicksToFrames(clip.startTick + clip.lengthTicks, tempoBpm),
    offsetFrames: (convertTicksToMs(clip.offsetTicks ?? 0, tempoBpm) * SAMPLE_RATE) / 1000
  }
}
