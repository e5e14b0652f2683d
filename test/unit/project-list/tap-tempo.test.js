import assert from 'node:assert/strict'
import { test } from 'node:test'

import { appendTap, getTappedTempo } from '#core/project-list/tap-tempo.js'

const getTempoOfTaps = (timesMs) => getTappedTempo(timesMs.reduce((taps, timeMs) => appendTap(taps, timeMs), []))

test('taps 600 ms apart give 100 bpm', () => {
  assert.equal(getTempoOfTaps([0, 590, 1210, 1800]), 100)
})

test('one tap gives no tempo', () => {
  assert.equal(getTempoOfTaps([0]), null)
})

test('a pause starts a new measurement', () => {
  assert.equal(getTempoOfTaps([0, 1000, 9000, 9500]), 120)
})

test('very fast taps give the maximum tempo', () => {
  assert.equal(getTempoOfTaps([0, 100]), 240)
})
