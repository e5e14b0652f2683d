import { clamp } from '@roomtone/domain/clamp.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

import { snapTime } from './grid.js'

/**
 * A block is anything that is dragged along time: a clip, a note, the loop region, the selected range or the playhead.
 *
 * @typedef {object} Block
 * @property {'clip' | 'note' | 'loop' | 'range' | 'playhead'} kind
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
const HANDLE_OUTER_WIDTH = 26
const HANDLE_INNER_WIDTH = 18
const MIN_BODY_WIDTH = 28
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

/** Returns the part of `span` at `timeMs`: 'start', 'end', 'body' or null. A narrow span keeps a body to hold. */
export function findSpanPart (span, timeMs, pixelsPerMs) {
  'worklet'
  const halfWidth = (span.endMs - span.startMs) * pixelsPerMs / 2
  const offset = (timeMs - span.startMs) * pixelsPerMs - halfWidth
  const halfBodyWidth = Math.max(halfWidth - HANDLE_INNER_WIDTH, MIN_BODY_WIDTH / 2)
  if (Math.abs(offset) <= halfBodyWidth) return 'body'
  if (Math.abs(offset) > Math.max(halfWidth, halfBodyWidth) + HANDLE_OUTER_WIDTH) return null
  return offset < 0 ? 'start' : 'end'
}

function findNearestRowIndex (rowIndexes, targetRowIndex) {
  'worklet'
  let nearest = rowIndexes[0]
  for (const rowIndex of rowIndexes) {
    if (Math.abs(rowIndex - targetRowIndex) < Math.abs(nearest - targetRowIndex)) nearest = rowIndex
  }
  return nearest
}

/** Returns `{ rowIndex, startMs, endMs }` after `part` of `block` is dragged by `deltaMs` and `deltaRows`. */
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

  const movedStartMs = clamp(targetMs, moveLimits.startMs, moveLimits.endMs - lengthMs)
  return {
    rowIndex: findNearestRowIndex(block.rowIndexes, rowIndex + deltaRows),
    startMs: movedStartMs,
    endMs: movedStartMs + lengthMs
  }
}

export function isSamePlacement (first, second) {
  'worklet'
  return first.rowIndex === second.rowIndex &&
    Math.abs(first.startMs - second.startMs) < 0.5 &&
    Math.abs(first.endMs - second.endMs) < 0.5
}
