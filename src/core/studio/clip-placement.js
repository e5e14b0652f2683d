import { convertMsToClipUnit } from '@roomtone/domain/operations/clip-range.js'
import { getClipKind, isTickClip } from '@roomtone/domain/project-state.js'

import { PROJECT_BOUNDS } from './block-drag.js'

const MIN_CLIP_LENGTH_MS = 30

export function getClipSpan (clip) {
  return { startMs: clip.startMs, endMs: clip.startMs + clip.lengthMs }
}

/** Returns the top clip of `clips` at `timeMs`, or else the top one within `toleranceMs`, or null. */
export function findClipAt (clips, timeMs, toleranceMs) {
  const findWithin = (marginMs) => clips.findLast((clip) => (
    timeMs >= clip.startMs - marginMs && timeMs < clip.startMs + clip.lengthMs + marginMs
  ))
  return findWithin(0) ?? findWithin(toleranceMs) ?? null
}

// Audio ends with its recording. A loop repeats and notes can be added, so those extend to the project's limit.
function getTrimLimits (clip, assetDurationMs = 0) {
  const sourceStartMs = clip.startMs - clip.offsetMs / clip.speedRatio
  const sourceEndMs = isTickClip(clip) ? Infinity : sourceStartMs + assetDurationMs / clip.speedRatio
  return {
    startMs: Math.max(PROJECT_BOUNDS.startMs, sourceStartMs),
    endMs: Math.min(PROJECT_BOUNDS.endMs, Math.max(sourceEndMs, getClipSpan(clip).endMs))
  }
}

/** @returns {import('./block-drag.js').Block} */
export function createClipBlock ({ clip, tracks, assetDurationMs }) {
  const clipKind = getClipKind(clip)
  return {
    kind: 'clip',
    clipId: clip.id,
    ...getClipSpan(clip),
    rowIndex: tracks.findIndex((track) => track.id === clip.trackId),
    rowIndexes: tracks.flatMap((track, index) => track.kind === clipKind ? [index] : []),
    minLengthMs: MIN_CLIP_LENGTH_MS,
    moveLimits: PROJECT_BOUNDS,
    trimLimits: getTrimLimits(clip, assetDurationMs)
  }
}

/** Applies an edge or move to `{ start, offset, length }`. Only the dragged value is rounded, so the others stay exact. */
function applyDrag ({ start, offset, length }, part, { targetStart, targetEnd, speedRatio }) {
  if (part === 'body') return { start: targetStart, offset, length }
  if (part === 'end') return { start, offset, length: Math.max(1, targetEnd - start) }
  const trimmed = Math.max(targetStart - start, -Math.floor(offset / speedRatio))
  return { start: start + trimmed, offset: offset + Math.round(trimmed * speedRatio), length: length - trimmed }
}

/** Returns the operation that gives `clip` the `placement` that dragging its `part` produced. */
export function createPlaceClipOperation ({ clip, part, placement, trackId, tempoBpm }) {
  const base = { type: 'placeClip', clipId: clip.id, trackId }
  const convertToClipUnit = (timeMs) => convertMsToClipUnit(clip, timeMs, tempoBpm)
  const target = {
    targetStart: convertToClipUnit(placement.startMs),
    targetEnd: convertToClipUnit(placement.endMs),
    speedRatio: clip.speedRatio
  }

  if (!isTickClip(clip)) {
    const { start, offset, length } = applyDrag({ start: clip.startMs, offset: clip.offsetMs, length: clip.lengthMs }, part, target)
    return { ...base, startMs: start, offsetMs: offset, lengthMs: length }
  }

  // startMs is rounded, so converting it back could shift a clip that only changed tracks.
  if (placement.startMs === clip.startMs) target.targetStart = clip.startTick
  const { start, offset, length } = applyDrag({ start: clip.startTick, offset: clip.offsetTicks, length: clip.lengthTicks }, part, target)
  return { ...base, startTick: start, offsetTicks: offset, lengthTicks: length }
}

export function createLengthenOperation ({ id: clipId, trackId, startTick, offsetTicks, lengthTicks }, addedTicks) {
  return { type: 'placeClip', clipId, trackId, startTick, offsetTicks, lengthTicks: lengthTicks + addedTicks }
}
