import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getBarAmplitudes } from '#core/studio/waveform-bars.js'

const BARS = { startMs: 0, barDurationMs: 20, barCount: 4 }

test('a bar shows the highest peak that it covers', () => {
  assert.deepEqual(getBarAmplitudes({ peaks: [0, 1, 0, 0, 1, 0, 0, 0], peakDurationMs: 10 }, BARS), [1, 0, 1, 0])
})

test('bars past the end of a recording are flat', () => {
  assert.deepEqual(getBarAmplitudes({ peaks: [1, 1], peakDurationMs: 10 }, BARS), [1, 0, 0, 0])
})

test('bars past the end of a loop repeat it', () => {
  assert.deepEqual(getBarAmplitudes({ peaks: [1, 1, 0, 0], peakDurationMs: 10, isRepeating: true }, BARS), [1, 0, 1, 0])
})

test('clip gain scales the bars', () => {
  assert.deepEqual(getBarAmplitudes({ peaks: [0.1], peakDurationMs: 80 }, { ...BARS, barCount: 1, gainDb: 20 }), [1])
})
