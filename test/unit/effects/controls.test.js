import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEqBand } from '@roomtone/domain/effects/tone-effects.js'

import { findDropIndex } from '#core/effects/drop-index.js'
import { createBandInWidestGap, moveBand } from '#core/effects/eq-curve.js'
import { convertPositionToValue, moveValue } from '#core/effects/knob-range.js'

test('the middle of a logarithmic knob is the geometric mean of its range', () => {
  assert.equal(convertPositionToValue(0.5, { min: 100, max: 10000, taper: 'logarithmic' }), 1000)
})

test('a knob stops at the end of its range', () => {
  assert.equal(moveValue(0.9, 0.5, { min: 0, max: 1 }), 1)
})

test('a knob rounds to about a hundredth of its range', () => {
  assert.equal(convertPositionToValue(0.70123, { min: -60, max: 0 }), -17.9)
})

test('dragging a bell up and right raises its gain and frequency', () => {
  const { frequencyHz, gainDb } = moveBand(createEqBand('peak', 200), { x: 1 / 3, y: -0.25 })

  assert.deepEqual({ frequencyHz, gainDb }, { frequencyHz: 2000, gainDb: 9 })
})

test('dragging a low cut up leaves its gain alone', () => {
  assert.equal(moveBand(createEqBand('highPass', 200), { x: 0, y: -0.25 }).gainDb, 0)
})

test('a new band goes in the widest gap', () => {
  assert.equal(createBandInWidestGap([createEqBand('peak', 100), createEqBand('peak', 10000)]).frequencyHz, 1000)
})

const CARD_HEIGHTS = [60, 200, 60]

test('a dragged card passes a neighbor at the middle of that neighbor', () => {
  assert.deepEqual([99, 101].map((translationY) => findDropIndex(CARD_HEIGHTS, 0, translationY)), [0, 1])
})

test('a card dragged past the top becomes the first', () => {
  assert.equal(findDropIndex(CARD_HEIGHTS, 2, -1000), 0)
})
