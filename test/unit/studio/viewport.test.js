import assert from 'node:assert/strict'
import { test } from 'node:test'

import { TILE_WIDTH, getEdgeScrollSpeed, getRenderWindow, getZoomedView, listTiles } from '#core/studio/viewport.js'

const HOUR_MS = 3600000
const FRAME = { width: 300, maxVisibleMs: HOUR_MS, bounds: { startMs: 0, endMs: HOUR_MS } }
const VIEW = { scrollMs: 1800000, visibleMs: 500, pixelsPerMs: 0.6, scrollY: 0, height: 500, rowHeight: 74 }

test('zooming keeps the focal time under the fingers', () => {
  const { scrollMs, pixelsPerMs } = getZoomedView({ pixelsPerMs: 0.1, focalMs: 20000, focalX: 150, frame: FRAME })

  assert.equal(scrollMs + 150 / pixelsPerMs, 20000)
})

test('zooming out stops at a whole hour', () => {
  const view = getZoomedView({ pixelsPerMs: 1e-9, focalMs: 20000, focalX: 150, frame: FRAME })

  assert.deepEqual(view, { pixelsPerMs: 300 / HOUR_MS, scrollMs: 0 })
})

test('zooming in makes a sixteenth note at 240 bpm 47 points wide', () => {
  const { pixelsPerMs } = getZoomedView({ pixelsPerMs: 100, focalMs: 0, focalX: 0, frame: FRAME })

  assert.equal(Math.round(62.5 * pixelsPerMs), 47)
})

test('the render window is about three screens wide at the deepest zoom', () => {
  const { startMs, endMs } = getRenderWindow(VIEW)

  assert.ok((endMs - startMs) * VIEW.pixelsPerMs <= 940)
})

test('a small scroll leaves the render window unchanged', () => {
  const view = { ...VIEW, scrollMs: 1800020, scrollY: 20 }

  assert.deepEqual(getRenderWindow({ ...view, scrollMs: 1800030, scrollY: 30 }), getRenderWindow(view))
})

test('tiles cover a span without gaps and none exceeds the tile width', () => {
  assert.deepEqual(listTiles(90, 600), [
    { index: 0, left: 90, width: TILE_WIDTH - 90 },
    { index: 1, left: TILE_WIDTH, width: TILE_WIDTH },
    { index: 2, left: 2 * TILE_WIDTH, width: 600 - 2 * TILE_WIDTH }
  ])
})

test('a drag towards an edge scrolls in that direction', () => {
  assert.ok(getEdgeScrollSpeed({ position: 5, origin: 150, length: 300 }) < 0)
})

test('a block that is picked up beside an edge does not scroll', () => {
  assert.equal(getEdgeScrollSpeed({ position: 292, origin: 290, length: 300 }), 0)
})
