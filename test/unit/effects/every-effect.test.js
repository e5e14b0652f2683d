import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { EFFECT_DEFINITIONS, getDefaultEffectParams } from '@roomtone/domain/effects/definitions.js'
import { createEqBand, EQ_BAND_PARAMS } from '@roomtone/domain/effects/tone-effects.js'
import { assertBelow } from '#test/support/assertions.js'
import { measureDifferenceDb, measurePeakDb } from '#test/support/measurements.js'
import {
  addSignals,
  concatenateSignals,
  createNoise,
  createRandom,
  createSignal,
  createSilence,
  createSine,
  createVoice,
  sliceSeconds
} from '#test/support/signals.js'

import { createProcessor, processSignal, renderEffect } from './support/render-effect.js'

function listExtremeValues (descriptor) {
  if (descriptor.kind === 'number') return [descriptor.min, descriptor.max]
  if (descriptor.kind === 'choice') return descriptor.options
  if (descriptor.kind === 'boolean') return [false, true]
  return listExtremeParams(EQ_BAND_PARAMS).map((band) => [band])
}

/** Every combination of the extreme values of `descriptors`. */
function listExtremeParams (descriptors) {
  return Object.entries(descriptors).reduce((combinations, [name, descriptor]) => (
    combinations.flatMap((params) => listExtremeValues(descriptor).map((value) => ({ ...params, [name]: value })))
  ), [{}])
}

/** A click is broadband, and the third difference leaves little else of a low tone. */
function measureClickDb (samples) {
  return measurePeakDb(samples.subarray(3).map((sample, frame) => (
    sample - 3 * samples[frame + 2] + 3 * samples[frame + 1] - samples[frame]
  )))
}

const fullScaleInput = concatenateSignals(
  createNoise({ rmsDb: -5, seconds: 0.05 }),
  createSignal(0.05, (time) => Math.sign(Math.sin(2 * Math.PI * 110 * time))),
  createSilence(0.05)
)
const sungInput = addSignals(
  createVoice({ seconds: 1, getPitch: (time) => 57.3 + time }),
  createNoise({ rmsDb: -45, seconds: 1 })
)
const lowTone = createSine({ frequencyHz: 225, peakDb: -20, seconds: 0.6 })

// The defaults leave these effects nearly idle on the test signals.
const ACTIVE_PARAMS = {
  eq: { bands: [createEqBand('highPass', 80), createEqBand('peak', 900, 6), createEqBand('highShelf', 5000, -4)] },
  deEsser: { thresholdDb: -55 },
  limiter: { ceilingDb: -22 },
  noiseGate: { thresholdDb: -11 }
}

for (const [type, definition] of Object.entries(EFFECT_DEFINITIONS)) {
  const activeParams = { ...getDefaultEffectParams(type), ...ACTIVE_PARAMS[type] }

  describe(type, () => {
    test('stays finite and bounded at every combination of extreme settings', () => {
      for (const params of listExtremeParams(definition.params)) {
        const peakDb = measurePeakDb(renderEffect({ type, params, input: fullScaleInput }).left)

        assert.ok(peakDb < 40, `peak of ${peakDb} dBFS with ${JSON.stringify(params)}`)
      }
    })

    test('falls silent within its tail at its highest settings', () => {
      const processor = createProcessor(type, listExtremeParams(definition.params).at(-1))
      processSignal(processor, sliceSeconds(sungInput, 0, 0.2))
      processSignal(processor, new Float32Array(processor.latencyFrames + processor.getTailFrames()))

      assertBelow(measurePeakDb(processSignal(processor, createSilence(0.2)).left), -60)
    })

    test('does not click when a parameter jumps between its extremes', () => {
      for (const [name, descriptor] of Object.entries(definition.params)) {
        const values = listExtremeValues(descriptor)
        const settings = [values[0], values.at(-1), values[0]].map((value) => ({ ...activeParams, [name]: value }))
        const steadyDb = Math.max(...settings.map((params) => (
          measureClickDb(sliceSeconds(renderEffect({ type, params, input: lowTone }).left, 0.35, 0.55))
        )))
        const processor = createProcessor(type, settings[0])
        const output = concatenateSignals(...settings.map((params) => {
          processor.setParams(params)
          return processSignal(processor, lowTone).left
        }))
        const clickDb = measureClickDb(sliceSeconds(output, 0.5))

        assert.ok(clickDb < Math.max(-60, steadyDb + 6), `changing ${name} clicks at ${clickDb} dBFS`)
      }
    })

    test('gives the same output at random block sizes', () => {
      const expected = processSignal(createProcessor(type, activeParams), sungInput)
      const processor = createProcessor(type, activeParams)
      const getRandom = createRandom(5)
      const blocks = []
      for (let offset = 0; offset < sungInput.length; offset += blocks.at(-1).length) {
        blocks.push(processSignal(processor, sungInput.subarray(offset, offset + Math.ceil(getRandom() ** 2 * 600))).right)
      }

      assertBelow(measureDifferenceDb(concatenateSignals(...blocks), expected.right), -140)
    })
  })
}
