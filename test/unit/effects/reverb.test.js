import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureCorrelation, measureDecaySeconds, measurePeakDb, measureRmsDb } from '#test/support/measurements.js'
import { applyResonator, createImpulse, createNoise, sliceSeconds } from '#test/support/signals.js'

import { renderEffect } from './support/render-effect.js'

const MODES = ['room', 'plate', 'hall']

function renderWetImpulse (params, seconds = 1) {
  return renderEffect({ type: 'reverb', params: { wetRatio: 1, ...params }, input: createImpulse(seconds) })
}

function isolateBand (samples, frequencyHz) {
  const band = { frequencyHz, bandwidthHz: frequencyHz / 2 }
  const differentiate = (signal) => signal.map((sample, frame) => sample - (signal[frame - 1] ?? 0))
  return [band, band].reduce((signal) => differentiate(applyResonator(signal, band)), samples)
}

for (const mode of MODES) {
  for (const decaySeconds of [0.3, 1.8, 6]) {
    test(`a ${mode} decays within 15% of ${decaySeconds} s, across the spectrum and around 1 kHz`, () => {
      const { left } = renderWetImpulse({ mode, decaySeconds }, decaySeconds * 1.2)

      assertNear(measureDecaySeconds(left), decaySeconds, 0.15 * decaySeconds)
      assertNear(measureDecaySeconds(isolateBand(left, 1000)), decaySeconds, 0.15 * decaySeconds)
    })
  }

  test(`a ${mode} has a tail whose channels are uncorrelated`, () => {
    const { left, right } = renderWetImpulse({ mode })

    assertNear(measureCorrelation(sliceSeconds(left, 0.15), sliceSeconds(right, 0.15)), 0, 0.15)
  })

  test(`a ${mode} has a tail as dense as noise, with no separate echoes`, () => {
    const tail = sliceSeconds(renderWetImpulse({ mode, size: 1 }).left, 0.25, 0.35)

    assertBelow(measurePeakDb(tail) - measureRmsDb(tail), 14)
  })

  test(`a ${mode} keeps the level of its input at a short and a long decay`, () => {
    const input = isolateBand(createNoise({ rmsDb: -10, seconds: 4 }), 800)

    for (const decaySeconds of [0.4, 5]) {
      const { left } = renderEffect({ type: 'reverb', params: { mode, decaySeconds, wetRatio: 1 }, input })
      assertNear(measureRmsDb(sliceSeconds(left, 2)), measureRmsDb(input), 3)
    }
  })
}

test('treble decays faster than the midrange', () => {
  const { left } = renderWetImpulse({ mode: 'hall', toneHz: 4000, decaySeconds: 2 }, 2.5)

  assertAbove(measureDecaySeconds(isolateBand(left, 500)) / measureDecaySeconds(isolateBand(left, 8000)), 1.2)
})

test('nothing is heard during preDelayMs', () => {
  const { left } = renderWetImpulse({ mode: 'room', preDelayMs: 100 })

  assertBelow(measurePeakDb(sliceSeconds(left, 0, 0.1)), -200)
})

test('a wetRatio of 0 passes the input unchanged', () => {
  const input = createNoise({ rmsDb: -20, seconds: 0.2 })

  assert.deepEqual(renderEffect({ type: 'reverb', params: { wetRatio: 0 }, input }).left, input)
})
