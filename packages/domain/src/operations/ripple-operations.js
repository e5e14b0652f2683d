import { z } from 'zod'

import { idSchema } from '../entities.js'
import { MAX_CLIP_COUNT, MAX_PROJECT_LENGTH_MS, MAX_RIPPLE_RANGE_COUNT } from '../limits.js'
import { isTickClip } from '../project-state.js'
import { convertMsToTicks } from '../time.js'
import { getChecksum } from './checksum.js'
import { getClipRange, moveClip, sliceClip } from './clip-range.js'
import { OperationError } from './operation-error.js'
import { deleteEntities, insertEntities, putEntities } from './state-edits.js'

const positionMsSchema = z.int().min(0).max(MAX_PROJECT_LENGTH_MS)
const rangeSchema = z.strictObject({ startMs: positionMsSchema, endMs: positionMsSchema })
  .refine(({ startMs, endMs }) => startMs < endMs, 'startMs must be less than endMs')

/** Returns the timeline spans that `deletedRanges` leave, each with the distance that it moves left. */
function listKeptSpans (deletedRanges) {
  const spans = []
  let position = 0
  let shift = 0
  for (const { start, end } of [...deletedRanges].sort((left, right) => left.start - right.start)) {
    if (start > position) spans.push({ start: position, end: start, shift })
    shift += Math.max(0, end - Math.max(start, position))
    position = Math.max(position, end)
  }
  return [...spans, { start: position, end: Infinity, shift }]
}

/** Returns the parts of `clip` inside `spans`, moved left. The first part keeps the clip's id. */
function cutClip (clip, spans, idPrefix) {
  const range = getClipRange(clip)
  const overlappingSpans = spans.filter((span) => span.start < range.end && span.end > range.start)
  return overlappingSpans.map((span, index) => {
    const start = Math.max(range.start, span.start)
    const end = Math.min(range.end, span.end)
    if (span.shift === 0 && start === range.start && end === range.end) return clip
    // The id depends on this clip alone, so a concurrent edit to another clip does not change it.
    const id = index === 0 ? clip.id : `${idPrefix}-${getChecksum(clip.id)}-${index}`
    return { ...moveClip(sliceClip(clip, { start, end }), start - span.shift), id }
  })
}

function cutClips (state, { msSpans, tickSpans, idPrefix }) {
  const deletedIds = []
  const updatedClips = []
  const insertedClips = []
  for (const clip of Object.values(state.clips)) {
    const [firstPart, ...otherParts] = cutClip(clip, isTickClip(clip) ? tickSpans : msSpans, idPrefix)
    if (!firstPart) deletedIds.push(clip.id)
    else if (firstPart !== clip) updatedClips.push(firstPart)
    insertedClips.push(...otherParts)
    if (insertedClips.length > MAX_CLIP_COUNT) {
      throw new OperationError('clipLimit', `rippleDelete would create more than ${MAX_CLIP_COUNT} clips`)
    }
  }
  const withoutDeleted = deleteEntities(state, 'clips', deletedIds)
  return insertEntities(putEntities(withoutDeleted, 'clips', updatedClips), 'clips', insertedClips)
}

/** A marker inside a deleted range moves to the cut. */
function shiftMarkers (state, msSpans) {
  const movedMarkers = Object.values(state.markers).flatMap((marker) => {
    const span = msSpans.find(({ end }) => end > marker.positionMs)
    const positionMs = Math.max(marker.positionMs, span.start) - span.shift
    return positionMs === marker.positionMs ? [] : [{ ...marker, positionMs }]
  })
  return putEntities(state, 'markers', movedMarkers)
}

function rippleDelete (state, { ranges, idPrefix }) {
  const roundToTicks = (timeMs) => Math.round(convertMsToTicks(timeMs, state.project.tempoBpm))
  const msSpans = listKeptSpans(ranges.map(({ startMs, endMs }) => ({ start: startMs, end: endMs })))
  const tickSpans = listKeptSpans(ranges.map(({ startMs, endMs }) => ({ start: roundToTicks(startMs), end: roundToTicks(endMs) })))
  return shiftMarkers(cutClips(state, { msSpans, tickSpans, idPrefix }), msSpans)
}

export const rippleOperations = {
  rippleDelete: {
    shape: { ranges: z.array(rangeSchema).min(1).max(MAX_RIPPLE_RANGE_COUNT), idPrefix: idSchema },
    run: rippleDelete
  }
}
