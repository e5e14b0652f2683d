import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureCorrelation, measurePeakDb, measureRmsDb, measureSpectrumDb, splitIntoWindows } from '#test/support/measurements.js'
import { createImpulse, createNoise, createSignal, createSine, sliceSeconds } from '#test/support/signals.js'

import { renderEffect } from './support/render-effect.js'

const constantSignal = createSignal(1, () => 1)

function measureLevelSwingDb (type, params) {
  const input = createSine({ frequencyHz: 1000, peakDb: -12, seconds: 1.2 })
  const levelsDb = splitIntoWindows(sliceSeconds(renderEffect({ type, params, input }).left, 0.2), 96).map(measureRmsDb)
  return Math.max(...levelsDb) - Math.min(...levelsDb)
}

function findNotchesHz (type, highestHz) {
  const { left } = renderEffect({ type, params: { depth: 0, feedback: 0, wetRatio: 0.5 }, input: createImpulse(0.05) })
  const gainsDb = Array.from({ length: highestHz / 10 }, (_, index) => measureSpectrumDb(left, index * 10))
  return [...gainsDb.keys()]
    .filter((index) => gainsDb[index] < Math.min(-18, gainsDb[index - 1], gainsDb[index + 1]))
    .map((index) => index * 10)
}

test('the tremolo dips by its depth', () => {
  const { left } = renderEffect({ type: 'tremolo', params: { depth: 0.6 }, input: constantSignal })

  assertNear(Math.min(...left), 0.4, 0.001)
})

test('the tremolo completes rateHz cycles in a second', () => {
  const { left } = renderEffect({ type: 'tremolo', params: { rateHz: 7, depth: 1 }, input: constantSignal })

  assert.equal(left.filter((gain, frame) => gain < 0.25 && left[frame - 1] >= 0.25).length, 7)
})

test('full stereo spread makes the tremolo pan', () => {
  const { left, right } = renderEffect({ type: 'tremolo', params: { depth: 1, stereoSpread: 1 }, input: constantSignal })

  assertBelow(measurePeakDb(left.map((gain, frame) => gain + right[frame] - 1)), -60)
})

test('the chorus widens a mono signal', () => {
  const { left, right } = renderEffect({ type: 'chorus', params: { wetRatio: 1 }, input: createNoise({ rmsDb: -20, seconds: 1 }) })

  assertNear(measureCorrelation(left, right), 0, 0.1)
})

test('the flanger has evenly spaced notches', () => {
  assert.deepEqual(findNotchesHz('flanger', 2000), [250, 760, 1260, 1770])
})

test('the phaser has three notches around 800 Hz', () => {
  assert.deepEqual(findNotchesHz('phaser', 8000), [210, 800, 2950])
})

for (const type of ['chorus', 'flanger', 'phaser']) {
  test(`depth sweeps the ${type} across a tone`, () => {
    assertBelow(measureLevelSwingDb(type, { rateHz: 1, depth: 0 }), 0.01)
    assertAbove(measureLevelSwingDb(type, { rateHz: 1, depth: 1 }), 6)
  })
}
