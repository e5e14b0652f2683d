import { clamp } from '@roomtone/domain/clamp.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

import { snapTime } from './grid.js'

/**
 * A block is anything that is dragged along time: a clip, notes, the loop region, the selected range, the playhead or
 * a selection rectangle. A track is a block that only changes rows.
 *
 * @typedef {object} Block
 * @property {'clip' | 'note' | 'noteGroup' | 'marquee' | 'loop' | 'range' | 'playhead' | 'track'} kind
 * @property {number} rowIndex
 * @property {number} startMs
 * @property {number} endMs
 * @property {number} minLengthMs
 * @property {{ startMs: number, endMs: number }} moveLimits The times that the block can be moved within.
 * @property {{ startMs: number, endMs: number }} trimLimits The times that its edges can be extended to.
 * @property {number[]} rowIndexes The rows that accept it.
 */

export const PROJECT_BOUNDS = { startMs: 0, endMs: MAX_PROJECT_LENGTH_MS }

const MIN_SPAN_LENGTH_MS = 100
// Within this distance a block keeps its time, so that an off-grid take survives a move to another track.
const DEAD_ZONE_WIDTH = 8

/** Returns a block that belongs to no row. */
export function createSpanBlock (kind, { startMs, endMs }) {
  'worklet'
  return {
    kind,
    startMs,
    endMs,
    rowIndex: 0,
    rowIndexes: [0],
    minLengthMs: MIN_SPAN_LENGTH_MS,
    moveLimits: PROJECT_BOUNDS,
    trimLimits: PROJECT_BOUNDS
  }
}

/** Returns the block of the track at `rowIndex` of `trackIds`. */
export function createTrackBlock (trackIds, rowIndex) {
  'worklet'
  const rowIndexes = trackIds.map((trackId, index) => index)
  return { ...createSpanBlock('track', { startMs: 0, endMs: 0 }), trackId: trackIds[rowIndex], rowIndex, rowIndexes }
}

function findNearestRowIndex (rowIndexes, targetRowIndex) {
  'worklet'
  let nearest = rowIndexes[0]
  for (const rowIndex of rowIndexes) {
    if (Math.abs(rowIndex - targetRowIndex) < Math.abs(nearest - targetRowIndex)) nearest = rowIndex
  }
  return nearest
}

/**
 * Returns `{ rowIndex, startMs, endMs }` after `part` of `block` is dragged by `deltaMs` and `deltaRows`.
 * `part` is 'start', 'end', 'body', or 'corner', which draws an empty block out in either direction.
 */
export function getDraggedPlacement ({ block, part, deltaMs, deltaRows, snapIntervalMs, pixelsPerMs }) {
  'worklet'
  const { rowIndex, startMs, endMs, minLengthMs, moveLimits, trimLimits } = block
  const edgeMs = part === 'end' ? endMs : startMs
  const isInDeadZone = snapIntervalMs > 0 && Math.abs(deltaMs) * pixelsPerMs < DEAD_ZONE_WIDTH
  const targetMs = isInDeadZone ? edgeMs : snapTime(edgeMs + deltaMs, snapIntervalMs)
  const lengthMs = endMs - startMs
  const shortestMs = Math.min(minLengthMs, lengthMs)

  if (part === 'start') return { rowIndex, startMs: clamp(targetMs, trimLimits.startMs, endMs - shortestMs), endMs }
  if (part === 'end') return { rowIndex, startMs, endMs: clamp(targetMs, startMs + shortestMs, trimLimits.endMs) }

  const movedRowIndex = findNearestRowIndex(block.rowIndexes, rowIndex + deltaRows)
  const movedStartMs = clamp(targetMs, moveLimits.startMs, moveLimits.endMs - lengthMs)
  if (part === 'body') return { rowIndex: movedRowIndex, startMs: movedStartMs, endMs: movedStartMs + lengthMs }

  const anchorMs = snapTime(startMs, snapIntervalMs)
  return { rowIndex: movedRowIndex, startMs: Math.min(anchorMs, movedStartMs), endMs: Math.max(anchorMs, movedStartMs) }
}

export function isSamePlacement (first, second) {
  'worklet'
  return first.rowIndex === second.rowIndex &&
    Math.abs(first.startMs - second.startMs) < 0.5 &&
    Math.abs(first.endMs - second.endMs) < 0.5
}
