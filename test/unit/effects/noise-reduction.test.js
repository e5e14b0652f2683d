import { test } from 'node:test'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureDifferenceDb, measureRmsDb } from '#test/support/measurements.js'
import {
  addSignals,
  applyResonator,
  concatenateSignals,
  createNoise,
  createSilence,
  createSine,
  createSpeech,
  createVoice,
  normalizePeak,
  PAUSE_SECONDS,
  PHRASE_SECONDS,
  sliceSeconds
} from '#test/support/signals.js'

import { renderEffect } from './support/render-effect.js'

const PHRASE_COUNT = 3
const TOTAL_SECONDS = PHRASE_COUNT * (PHRASE_SECONDS + PAUSE_SECONDS)

const speech = createSpeech({ pitch: 50, phraseCount: PHRASE_COUNT })
const hiss = createNoise({ rmsDb: -45, seconds: TOTAL_SECONDS })
const NOISES = {
  hiss,
  rumble: normalizePeak(applyResonator(hiss, { frequencyHz: 120, bandwidthHz: 300 }), -32),
  hum: createSine({ frequencyHz: 60, peakDb: -42, seconds: TOTAL_SECONDS })
}

function reduceNoise (input, params) {
  return renderEffect({ type: 'noiseReduction', params, input }).left
}

function measureLastPauseDb (samples) {
  return measureRmsDb(sliceSeconds(samples, TOTAL_SECONDS - 0.9 * PAUSE_SECONDS, TOTAL_SECONDS))
}

for (const [name, noise] of Object.entries(NOISES)) {
  const output = reduceNoise(addSignals(speech, noise))

  test(`steady ${name} falls by at least 12 dB`, () => {
    assertAbove(measureLastPauseDb(noise) - measureLastPauseDb(output), 12)
  })

  test(`speech over ${name} changes level by under 1 dB`, () => {
    assertNear(measureRmsDb(output), measureRmsDb(speech), 1)
  })
}

test('a recording that begins with a word keeps that word', () => {
  const output = reduceNoise(addSignals(speech, hiss))

  assertNear(measureRmsDb(sliceSeconds(output, 0, 0.25)), measureRmsDb(sliceSeconds(speech, 0, 0.25)), 0.5)
})

test('a long sung note is not taken for noise', () => {
  const note = createVoice({ seconds: 6, getPitch: () => 60 })

  assertNear(measureRmsDb(sliceSeconds(reduceNoise(note), 5)), measureRmsDb(note), 0.5)
})

test('the learned noise outlasts the silence between clips', () => {
  const noise = sliceSeconds(hiss, 0, 2)
  const output = reduceNoise(concatenateSignals(noise, createSilence(5), noise))

  assertAbove(measureRmsDb(noise) - measureRmsDb(sliceSeconds(output, 7, 7.3)), 12)
})

test('a reductionDb of 0 reconstructs the input', () => {
  const input = sliceSeconds(addSignals(speech, hiss), 0, 1)

  assertBelow(measureDifferenceDb(reduceNoise(input, { reductionDb: 0 }), input), -110)
})
