import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measurePeakDb, measureToneDb } from '#test/support/measurements.js'
import { addSignals, concatenateSignals, createNoise, createSilence, createSine, sliceSeconds } from '#test/support/signals.js'

import { createProcessor, measureLoudness, processSignal, renderEffect } from './support/render-effect.js'

function createTone (peakDb, seconds = 1, frequencyHz = 1000) {
  return createSine({ frequencyHz, peakDb, seconds })
}

function measureSteadyGainDb ({ type, params, input }) {
  return measurePeakDb(sliceSeconds(renderEffect({ type, params, input }).left, 0.8)) - measurePeakDb(input)
}

function measureReductionDb (processor, input) {
  processSignal(processor, input)
  return processor.getMeter(0)
}

for (const [ratio, frequencyHz] of [[2, 1000], [4, 100], [20, 5000]]) {
  test(`the compressor is within 0.5 dB of its ${ratio}:1 curve on a ${frequencyHz} Hz tone`, () => {
    const params = { thresholdDb: -24, ratio, makeupDb: 3 }

    for (const inputDb of [-40, -27, -24, -21, -12, 0]) {
      const expectedGainDb = params.makeupDb - Math.max(inputDb - params.thresholdDb, 0) * (1 - 1 / ratio)
      assertNear(measureSteadyGainDb({ type: 'compressor', params, input: createTone(inputDb, 1, frequencyHz) }), expectedGainDb, 0.5)
    }
  })
}

test('the compressor reaches 63% of its reduction in attackMs', () => {
  const processor = createProcessor('compressor', { thresholdDb: -20, ratio: 2, attackMs: 50 })

  assertNear(measureReductionDb(processor, createTone(0, 0.05)), 6.3, 0.3)
})

test('the compressor recovers 63% of its reduction in releaseMs', () => {
  const processor = createProcessor('compressor', { thresholdDb: -20, ratio: 2, attackMs: 1, releaseMs: 200 })

  assertNear(measureReductionDb(processor, concatenateSignals(createTone(0), createSilence(0.2))), 3.7, 0.3)
})

test('the noise gate lowers a signal under its threshold by reductionDb', () => {
  const params = { thresholdDb: -40, reductionDb: 30 }

  assertNear(measureSteadyGainDb({ type: 'noiseGate', params, input: createTone(-45) }), -30, 0.1)
})

test('the noise gate passes a signal over its threshold', () => {
  assertNear(measureSteadyGainDb({ type: 'noiseGate', params: { thresholdDb: -40 }, input: createTone(-35) }), 0, 0.1)
})

test('the noise gate stays open through a gap shorter than holdMs', () => {
  const processor = createProcessor('noiseGate', { holdMs: 100 })

  assertBelow(measureReductionDb(processor, concatenateSignals(createTone(-20), createSilence(0.09))), 0.1)
})

function measureDeEsserGainDb (input, frequencyHz) {
  const output = renderEffect({ type: 'deEsser', params: { reductionDb: 10 }, input }).left
  return measureToneDb(sliceSeconds(output, 0.5), frequencyHz) - measureToneDb(input, frequencyHz)
}

const sibilantVowel = addSignals(createTone(-12, 1, 300), createTone(-12, 1, 9000))

test('the de-esser lowers loud sibilance by nearly reductionDb', () => {
  assertNear(measureDeEsserGainDb(sibilantVowel, 9000), -9, 1.5)
})

test('the de-esser keeps the vowel under the sibilance', () => {
  assertNear(measureDeEsserGainDb(sibilantVowel, 300), 0, 0.2)
})

test('the de-esser leaves quiet treble alone', () => {
  assertNear(measureDeEsserGainDb(addSignals(createTone(-6, 1, 300), createTone(-45, 1, 9000)), 9000), 0, 0.01)
})

const LIMITER_INPUTS = {
  'noise bursts': concatenateSignals(createSilence(0.1), createNoise({ rmsDb: -6, seconds: 0.3 }), createSilence(0.1)),
  'a tone that peaks between samples': createSine({ frequencyHz: 12000, peakDb: -12, seconds: 0.3, phase: Math.PI / 4 }),
  'a bass note': createTone(-3, 0.5, 45)
}

for (const [name, input] of Object.entries(LIMITER_INPUTS)) {
  test(`the limiter holds the true peak of ${name} just under its ceiling`, () => {
    const { left } = renderEffect({
      type: 'limiter',
      params: { inputGainDb: 12, ceilingDb: -1 },
      input: concatenateSignals(input, createSilence(0.01))
    })

    assertNear(measureLoudness([left]).truePeakDb, -1.1, 0.1)
  })
}

test('the limiter holds a peak that only the right channel has', () => {
  const right = concatenateSignals(LIMITER_INPUTS['noise bursts'], createSilence(0.01))

  createProcessor('limiter', { inputGainDb: 12, ceilingDb: -1 }).process(new Float32Array(right.length), right)

  assertNear(measureLoudness([right]).truePeakDb, -1.1, 0.1)
})

test('the limiter passes a signal under its ceiling unchanged', () => {
  const input = createTone(-3, 0.1)

  assert.deepEqual(renderEffect({ type: 'limiter', input }).left, input)
})

test('the limiter does not distort a bass note', () => {
  const { left } = renderEffect({ type: 'limiter', params: { inputGainDb: 12 }, input: createTone(-3, 1.1, 50) })
  const steadyOutput = sliceSeconds(left, 0.5, 1)

  assertAbove(measureToneDb(steadyOutput, 50) - measureToneDb(steadyOutput, 150), 60)
})
