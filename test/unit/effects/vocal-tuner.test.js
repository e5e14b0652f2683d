import assert from 'node:assert/strict'
import { test } from 'node:test'

import { convertFramesToMs } from '@roomtone/domain/time.js'
import { assertAbove, assertBelow, assertNear } from '#test/support/assertions.js'
import { measureDifferenceDb, measureRmsDb, measureSpectrumDb } from '#test/support/measurements.js'
import {
  addSignals,
  applyResonator,
  concatenateSignals,
  convertPitchToHz,
  createNoise,
  createVoice,
  normalizePeak,
  sliceSeconds,
  VOWEL_FORMANTS
} from '#test/support/signals.js'
import { getMedian } from '#test/support/statistics.js'

import { createProcessor, processSignal, renderEffect } from './support/render-effect.js'
import { getNoteErrorsCents, trackPitch } from './support/track-pitch.js'

function renderTuned (input, params, options) {
  return renderEffect({ type: 'vocalTuner', params: { retuneMs: 0, ...params }, input, ...options }).left
}

function singNote (pitch, seconds = 0.4) {
  return createVoice({ seconds, getPitch: () => pitch })
}

function measurePitch (samples) {
  return getMedian(trackPitch(sliceSeconds(samples, 0.2)))
}

/** Five off-pitch notes with glides, vibrato and breath noise. */
function singMelody (rootPitch) {
  const offsets = [0.3, 1.7, 4.25, 6.75, 2.3, 2.3]
  const noteSeconds = 0.35
  const getPitch = (time) => {
    const index = Math.floor(time / noteSeconds)
    const glideRatio = Math.max(0, (time / noteSeconds - index - 0.88) / 0.12)
    return rootPitch + offsets[index] + (offsets[index + 1] - offsets[index]) * glideRatio + 0.2 * Math.sin(2 * Math.PI * 5.5 * time)
  }
  const seconds = 5 * noteSeconds
  return addSignals(createVoice({ seconds, getPitch }), createNoise({ rmsDb: -50, seconds }))
}

for (const [voiceName, rootPitch] of [['bass', 40], ['tenor', 53], ['soprano', 76]]) {
  const melody = singMelody(rootPitch)
  const tunedPitches = trackPitch(renderTuned(melody))

  test(`a ${voiceName} ends with a median error of at most 5 cents`, () => {
    assertBelow(getMedian(getNoteErrorsCents(tunedPitches)), 5)
  })

  test(`a ${voiceName} ends with 85% of voiced frames within 15 cents of a note`, () => {
    const errorsCents = getNoteErrorsCents(tunedPitches)

    assertAbove(errorsCents.filter((cents) => cents <= 15).length / errorsCents.length, 0.85)
  })

  test(`a ${voiceName} gains no octave jumps`, () => {
    const jumps = tunedPitches.filter((pitch) => pitch !== null && (pitch < rootPitch - 1 || pitch > rootPitch + 8))

    assert.deepEqual(jumps, [])
  })
}

const SCALE_CASES = [
  { key: 'C', scale: 'chromatic', sungPitch: 61.3, expectedPitch: 61 },
  { key: 'C', scale: 'major', sungPitch: 61.3, expectedPitch: 62 },
  { key: 'C', scale: 'minor', sungPitch: 63.8, expectedPitch: 63 },
  { key: 'D', scale: 'major', sungPitch: 65.3, expectedPitch: 66 },
  { key: 'F#', scale: 'pentatonic', sungPitch: 59.3, expectedPitch: 58 }
]

for (const { key, scale, sungPitch, expectedPitch } of SCALE_CASES) {
  test(`${key} ${scale} moves pitch ${sungPitch} to ${expectedPitch}`, () => {
    assertNear(measurePitch(renderTuned(singNote(sungPitch), { key, scale })), expectedPitch, 0.02)
  })
}

test('a correctionAmount of 0.5 halves the error', () => {
  assertNear(measurePitch(renderTuned(singNote(57.4), { correctionAmount: 0.5 })), 57.2, 0.02)
})

test('the correction is 63% complete after retuneMs', () => {
  const output = renderTuned(singNote(57.4), { retuneMs: 200 })

  assertNear(trackPitch(sliceSeconds(output, 0.18, 0.23))[0], 57 + 0.4 * 0.37, 0.03)
})

test('a shift leaves the formants in place', () => {
  const formants = [{ frequencyHz: 2000, bandwidthHz: 200 }, VOWEL_FORMANTS[0]]
  const output = renderTuned(createVoice({ seconds: 0.6, getPitch: () => 41.55, formants }), { scale: 'pentatonic' })
  const harmonicsHz = Array.from({ length: 10 }, (_, index) => (16 + index) * convertPitchToHz(43))
  const levelsDb = harmonicsHz.map((frequencyHz) => measureSpectrumDb(sliceSeconds(output, 0.2, 0.5), frequencyHz))

  // Resampling by these 1.45 semitones would move the formant to 2175 Hz.
  assertNear(harmonicsHz[levelsDb.indexOf(Math.max(...levelsDb))], 2000, 60)
})

test('a shift keeps the level', () => {
  const input = singNote(50.45)

  assertNear(measureRmsDb(renderTuned(input)), measureRmsDb(input), 1)
})

const noise = createNoise({ rmsDb: -20, seconds: 0.5 })
const UNVOICED_SOUNDS = {
  'a breath': normalizePeak([
    { frequencyHz: 900, bandwidthHz: 350 },
    { frequencyHz: 1700, bandwidthHz: 400 }
  ].reduce(applyResonator, noise), -25),
  'an s': normalizePeak(applyResonator(noise, { frequencyHz: 7000, bandwidthHz: 2500 }), -15)
}

for (const [name, sound] of Object.entries(UNVOICED_SOUNDS)) {
  test(`${name} after a tuned note passes unchanged`, () => {
    const input = concatenateSignals(singNote(57.4), sound)

    assertBelow(measureDifferenceDb(sliceSeconds(renderTuned(input), 0.43), sliceSeconds(input, 0.43)), -120)
  })
}

test('audio that may not be tuned passes unchanged', () => {
  const input = singNote(57.4)

  assertBelow(measureDifferenceDb(renderTuned(input, {}, { isTuningAllowed: false }), input), -120)
})

test('the latency is at most 30 ms', () => {
  assertBelow(convertFramesToMs(createProcessor('vocalTuner').latencyFrames), 30)
})

test('the meters report the sung and the corrected pitch', () => {
  const processor = createProcessor('vocalTuner', { retuneMs: 0 })
  processSignal(processor, singNote(57.4))

  assertNear(processor.getMeter(0), 57.4, 0.02)
  assertNear(processor.getMeter(1), 57, 0.02)
})
