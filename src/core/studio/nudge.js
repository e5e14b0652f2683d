import { getDraggedPlacement } from './block-drag.js'

// The accessibility actions that stand in for dragging a block.
const NUDGES = {
  increment: { part: 'body', stepCount: 1 },
  decrement: { part: 'body', stepCount: -1 },
  extendStart: { part: 'start', stepCount: -1 },
  shortenStart: { part: 'start', stepCount: 1 },
  extendEnd: { part: 'end', stepCount: 1 },
  shortenEnd: { part: 'end', stepCount: -1 },
  moveUp: { part: 'body', rowCount: -1 },
  moveDown: { part: 'body', rowCount: 1 }
}

export const NUDGE_NAMES = Object.keys(NUDGES)

export function isMoveNudge (nudgeName) {
  return NUDGES[nudgeName].part === 'body'
}

/** Returns `{ part, placement }` after one nudge of `stepMs`, or of one row that accepts the block. */
export function nudgeBlock (block, nudgeName, stepMs) {
  const { part, stepCount = 0, rowCount = 0 } = NUDGES[nudgeName]
  const rowIndex = block.rowIndexes[block.rowIndexes.indexOf(block.rowIndex) + rowCount] ?? block.rowIndex
  const drag = { deltaMs: stepCount * stepMs, deltaRows: rowIndex - block.rowIndex, snapIntervalMs: 0, pixelsPerMs: 1 }
  return { part, placement: getDraggedPlacement({ block, part, ...drag }) }
}
