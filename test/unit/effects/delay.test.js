import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertNear } from '#test/support/assertions.js'
import { findPeakFrame, measureSpectrumDb } from '#test/support/measurements.js'
import { convertSecondsToFrames, createImpulse, sliceSeconds } from '#test/support/signals.js'

import { renderEffect } from './support/render-effect.js'

function renderEchoes (params, tempoBpm) {
  return renderEffect({ type: 'delay', params: { wetRatio: 1, ...params }, input: createImpulse(3.1), tempoBpm })
}

for (const [division, tempoBpm, expectedSeconds] of [['quarter', 100, 0.6], ['dottedEighth', 120, 0.375], ['half', 40, 3]]) {
  test(`a ${division} at ${tempoBpm} bpm echoes after ${expectedSeconds} s`, () => {
    assert.equal(findPeakFrame(renderEchoes({ division }, tempoBpm).left), convertSecondsToFrames(expectedSeconds))
  })
}

test('a free delay echoes after timeMs at any tempo', () => {
  assert.equal(findPeakFrame(renderEchoes({ division: 'free', timeMs: 110 }, 77).left), convertSecondsToFrames(0.11))
})

test('each echo is lower than the last by the feedback', () => {
  const { left } = renderEchoes({ division: 'quarter', feedback: 0.5 }, 120)
  const [firstDb, secondDb] = [0.5, 1].map((seconds) => measureSpectrumDb(sliceSeconds(left, seconds, seconds + 0.1), 100))

  assertNear(secondDb - firstDb, -6.02, 0.05)
})

test('ping-pong echoes alternate between the channels', () => {
  const { left, right } = renderEchoes({ division: 'quarter', isPingPong: true }, 120)

  assert.deepEqual([findPeakFrame(left), findPeakFrame(right)], [0.5, 1].map(convertSecondsToFrames))
})
