import { isTickClip } from '../project-state.js'
import { convertMsToTicks } from '../time.js'

// A clip's own unit is ticks for a loop or notes, and milliseconds for audio.

export function convertMsToClipUnit (clip, timeMs, tempoBpm) {
  return Math.round(isTickClip(clip) ? convertMsToTicks(timeMs, tempoBpm) : timeMs)
}

/** Returns the timeline range of `clip`, in its own unit. */
export function getClipRange (clip) {
  if (isTickClip(clip)) return { start: clip.startTick, end: clip.startTick + clip.lengthTicks }
  return { start: clip.startMs, end: clip.startMs + clip.lengthMs }
}

export function moveClip (clip, start) {
  return isTickClip(clip) ? { ...clip, startTick: start } : { ...clip, startMs: start }
}

/** Returns the part of `clip` between two timeline positions in its own unit. Only an uncut edge keeps its fade. */
export function sliceClip (clip, { start, end }) {
  const range = getClipRange(clip)
  const skipped = start - range.start
  const placement = isTickClip(clip)
    ? { startTick: start, offsetTicks: clip.offsetTicks + skipped, lengthTicks: end - start }
    : { startMs: start, offsetMs: clip.offsetMs + Math.round(skipped * clip.speedRatio), lengthMs: end - start }
  return {
    ...clip,
    ...placement,
    fadeInMs: start === range.start ? clip.fadeInMs : 0,
    fadeOutMs: end === range.end ? clip.fadeOutMs : 0
  }
}
