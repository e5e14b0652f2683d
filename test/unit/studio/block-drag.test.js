import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSpanBlock, getDraggedPlacement } from '#core/studio/block-drag.js'

function dragBlock ({ block, ...drag }) {
  return getDraggedPlacement({
    block: { ...createSpanBlock('clip', { startMs: 1000, endMs: 3000 }), ...block },
    part: 'body',
    deltaMs: 0,
    deltaRows: 0,
    snapIntervalMs: 0,
    pixelsPerMs: 0.1,
    ...drag
  })
}

test('a move keeps the length', () => {
  assert.deepEqual(dragBlock({ deltaMs: 730 }), { rowIndex: 0, startMs: 1730, endMs: 3730 })
})

test('a move snaps the start to the grid', () => {
  assert.equal(dragBlock({ deltaMs: 730, snapIntervalMs: 500 }).startMs, 1500)
})

test('an off-grid block keeps its time when it only changes rows', () => {
  const block = { startMs: 1130, rowIndexes: [0, 1] }

  assert.equal(dragBlock({ block, deltaMs: 40, deltaRows: 1, snapIntervalMs: 500 }).startMs, 1130)
})

test('a move stops at time zero', () => {
  assert.deepEqual(dragBlock({ deltaMs: -9000 }), { rowIndex: 0, startMs: 0, endMs: 2000 })
})

test('a move stops where the block would pass 60 minutes', () => {
  assert.equal(dragBlock({ deltaMs: 4000000 }).endMs, 3600000)
})

test('a move lands on the nearest row that accepts the block', () => {
  assert.equal(dragBlock({ block: { rowIndexes: [0, 3] }, deltaRows: 2 }).rowIndex, 3)
})

test('trimming the start leaves the end in place', () => {
  assert.deepEqual(dragBlock({ part: 'start', deltaMs: 500 }), { rowIndex: 0, startMs: 1500, endMs: 3000 })
})

test('an edge cannot be dragged past the other edge', () => {
  assert.equal(dragBlock({ block: { minLengthMs: 30 }, part: 'end', deltaMs: -9000 }).endMs, 1030)
})

test('an edge stops at the trim limit', () => {
  const block = { trimLimits: { startMs: 0, endMs: 3400 } }

  assert.equal(dragBlock({ block, part: 'end', deltaMs: 9000 }).endMs, 3400)
})

test('a corner that is dragged backwards marks the time before it', () => {
  const placement = dragBlock({ block: { startMs: 3000 }, part: 'corner', deltaMs: -1200 })

  assert.deepEqual(placement, { rowIndex: 0, startMs: 1800, endMs: 3000 })
})
