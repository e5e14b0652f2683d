import assert from 'node:assert/strict'
import { test } from 'node:test'

import { designFilterSection, getResponseDb } from '@roomtone/domain/effects/filter-sections.js'
import { createEqBand } from '@roomtone/domain/effects/tone-effects.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { assertAbove, assertNear } from '#test/support/assertions.js'
import { measureSpectrumDb } from '#test/support/measurements.js'
import { createImpulse, createNoise } from '#test/support/signals.js'

import { renderEffect } from './support/render-effect.js'

const TEST_FREQUENCIES_HZ = [30, 80, 200, 500, 1000, 2500, 6000, 12000, 18000]

// The analog prototypes of the Audio EQ Cookbook, as coefficients of s^2, s and 1.
const PROTOTYPES = {
  peak: (amplitude, q) => [[1, amplitude / q, 1], [1, 1 / (amplitude * q), 1]],
  lowShelf: (amplitude, q) => [[amplitude, amplitude ** 1.5 / q, amplitude ** 2], [amplitude, Math.sqrt(amplitude) / q, 1]],
  highShelf: (amplitude, q) => [[amplitude ** 2, amplitude ** 1.5 / q, amplitude], [1, Math.sqrt(amplitude) / q, amplitude]],
  highPass: (amplitude, q) => [[1, 0, 0], [1, 1 / q, 1]],
  lowPass: (amplitude, q) => [[0, 0, 1], [1, 1 / q, 1]]
}

function getAnalyticResponseDb (bands, frequencyHz) {
  return bands.reduce((totalDb, band) => {
    const omega = Math.tan(Math.PI * frequencyHz / SAMPLE_RATE) / Math.tan(Math.PI * band.frequencyHz / SAMPLE_RATE)
    const [numerator, denominator] = PROTOTYPES[band.type](10 ** (band.gainDb / 40), band.q)
      .map(([squared, linear, constant]) => Math.hypot(constant - squared * omega ** 2, linear * omega))
    return totalDb + 20 * Math.log10(numerator / denominator)
  }, 0)
}

function renderImpulseResponse (type, params) {
  return renderEffect({ type, params, input: createImpulse(1) }).left
}

const SINGLE_BANDS = [
  createEqBand('peak', 1000, 12, 4),
  createEqBand('peak', 30, -9, 2),
  createEqBand('lowShelf', 200, 6),
  createEqBand('highShelf', 6000, -8, 1.2),
  createEqBand('highPass', 120, 0, 0.9),
  createEqBand('lowPass', 5000)
]

for (const bands of [...SINGLE_BANDS.map((band) => [band]), SINGLE_BANDS]) {
  const title = bands.map((band) => `${band.type} at ${band.frequencyHz} Hz`).join(', ')

  test(`the EQ is within 0.1 dB of its analytic response with ${title}`, () => {
    const impulseResponse = renderImpulseResponse('eq', { bands })

    for (const frequencyHz of TEST_FREQUENCIES_HZ) {
      assertNear(measureSpectrumDb(impulseResponse, frequencyHz), getAnalyticResponseDb(bands, frequencyHz), 0.1)
    }
  })
}

test('the curve that the app draws is the analytic response', () => {
  const sections = SINGLE_BANDS.map(designFilterSection)

  for (const frequencyHz of TEST_FREQUENCIES_HZ) {
    assertNear(getResponseDb(sections, frequencyHz), getAnalyticResponseDb(SINGLE_BANDS, frequencyHz), 0.001)
  }
})

test('a flat EQ passes its input unchanged', () => {
  const input = createNoise({ rmsDb: -20, seconds: 0.05 })

  assert.deepEqual(renderEffect({ type: 'eq', input }).left, input)
})

for (const [mode, stopFrequencyHz] of [['lowPass', 2000], ['highPass', 125]]) {
  test(`the ${mode} filter falls 24 dB per octave`, () => {
    const impulseResponse = renderImpulseResponse('filter', { mode, cutoffHz: 500, resonance: 0 })

    assertNear(measureSpectrumDb(impulseResponse, stopFrequencyHz), -48, 0.5)
  })
}

test('the bandPass filter passes its cutoff frequency at full level', () => {
  const impulseResponse = renderImpulseResponse('filter', { mode: 'bandPass', cutoffHz: 500 })

  assertNear(measureSpectrumDb(impulseResponse, 500), 0, 0.1)
})

test('resonance raises the filter at its cutoff frequency', () => {
  const impulseResponse = renderImpulseResponse('filter', { cutoffHz: 500, resonance: 1 })

  assertAbove(measureSpectrumDb(impulseResponse, 500), 12)
})
