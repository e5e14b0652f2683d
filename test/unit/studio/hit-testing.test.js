import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findBlockPart, findSpanPart, findTouchedItem, getHandleOffset } from '#core/studio/hit-testing.js'

// These tests use a zoom of one point a millisecond.
const createSpan = (startMs, endMs) => ({ startMs, endMs })
const findSpan = (spans, timeMs) => findTouchedItem(spans, { timeMs, minLengthMs: 44, getSpan: (span) => span })

/** Counts the one-point columns whose center satisfies `isHit`. */
function measureTargetWidth (isHit) {
  return Array.from({ length: 1000 }, (_, index) => index + 0.5).filter(isHit).length
}

test('an item two points wide has a 44-point target', () => {
  const span = createSpan(500, 502)

  assert.equal(measureTargetWidth((timeMs) => findSpan([span], timeMs) === span), 44)
})

test('a short item keeps its 44 points between two long ones', () => {
  const spans = [createSpan(0, 500), createSpan(500, 502), createSpan(502, 1000)]

  assert.equal(measureTargetWidth((timeMs) => findSpan(spans, timeMs) === spans[1]), 44)
})

test('a touch between two short items finds the nearer one', () => {
  const spans = [createSpan(500, 502), createSpan(520, 522)]

  assert.equal(findSpan(spans, 509), spans[0])
})

test('a touch on a short item finds it although the center of another is nearer', () => {
  const spans = [createSpan(500, 540), createSpan(540, 542)]

  assert.equal(findSpan(spans, 539), spans[0])
})

test('the top item is found where two overlap', () => {
  const spans = [createSpan(0, 1000), createSpan(400, 900)]

  assert.equal(findSpan(spans, 500), spans[1])
})

test('a short item that another one hides has no target', () => {
  const spans = [createSpan(500, 502), createSpan(0, 800)]

  assert.equal(findSpan(spans, 501), spans[1])
})

for (const width of [2, 44, 60, 300]) {
  test(`the body and both handles of a span ${width} points wide are each at least 44 points wide`, () => {
    const span = createSpan(300, 300 + width)

    const widths = ['start', 'body', 'end'].map((part) => measureTargetWidth((timeMs) => findSpanPart(span, timeMs, 1) === part))

    assert.ok(Math.min(...widths) >= 44, `received ${widths}`)
  })
}

test('the handle of a short span is drawn on its target', () => {
  assert.equal(findSpanPart(createSpan(300, 310), 310 + getHandleOffset(10) + 1, 1), 'end')
})

test('a point far from the span holds nothing', () => {
  assert.equal(findSpanPart(createSpan(100, 300), 50, 1), null)
})

test('a block is not held from another row', () => {
  assert.equal(findBlockPart({ kind: 'clip', rowIndex: 0, ...createSpan(0, 200) }, { timeMs: 100, row: 1.5, pixelsPerMs: 1 }), null)
})

test('the inside of a short range holds its nearer edge', () => {
  assert.equal(findBlockPart({ kind: 'range', ...createSpan(0, 32) }, { timeMs: 20, row: 3, pixelsPerMs: 1 }), 'end')
})

test('the inside of a long range holds nothing, so that it scrolls', () => {
  assert.equal(findBlockPart({ kind: 'range', ...createSpan(0, 200) }, { timeMs: 100, row: 3, pixelsPerMs: 1 }), null)
})

const NOTE_GROUP = { kind: 'noteGroup', members: [{ rowIndex: 0, ...createSpan(0, 100) }, { rowIndex: 2, ...createSpan(400, 500) }] }

test('the edge of a grouped note moves the group', () => {
  assert.equal(findBlockPart(NOTE_GROUP, { timeMs: 499, row: 2.5, pixelsPerMs: 1 }), 'body')
})

test('the space between grouped notes holds nothing', () => {
  assert.equal(findBlockPart(NOTE_GROUP, { timeMs: 390, row: 2.5, pixelsPerMs: 1 }), null)
})
