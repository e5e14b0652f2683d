import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findPauses, findSoundRanges, getSilenceCuts } from '#core/studio/silences.js'
import { buildClip } from '#test/builders.js'

const createRange = (startMs, endMs) => ({ startMs, endMs })

function buildPeaks (...levelsPerSecond) {
  return { peaks: Float32Array.from(levelsPerSecond.flatMap((level) => Array(100).fill(level))), peakDurationMs: 10 }
}

function buildVoice (assetId, fields) {
  return buildClip({ id: assetId, assetId, startMs: 0, lengthMs: 10000, ...fields })
}

test('steady room noise is not sound', () => {
  assert.deepEqual(findSoundRanges(buildPeaks(0.5, 0.01, 0.01, 0.4)), [createRange(0, 1000), createRange(3000, 4000)])
})

test('a recording without pauses is sound throughout', () => {
  assert.deepEqual(findSoundRanges(buildPeaks(0.5, 0.2, 0.4)), [createRange(0, 3000)])
})

test('soft words between digital silence are sound', () => {
  assert.deepEqual(findSoundRanges(buildPeaks(0, 0.03, 0.6, 0)), [createRange(1000, 3000)])
})

test('a quiet speaker is not mistaken for silence', () => {
  assert.deepEqual(findSoundRanges(buildPeaks(0.0003, 0.01, 0.0003)), [createRange(1000, 2000)])
})

test('a pause needs every voice to be silent', () => {
  const soundRanges = { host: [createRange(0, 1000), createRange(9000, 10000)], guest: [createRange(1000, 6000)] }

  assert.deepEqual(findPauses([buildVoice('host'), buildVoice('guest')], soundRanges), [createRange(6000, 9000)])
})

test('a recording without peaks protects its whole length', () => {
  const soundRanges = { host: [createRange(0, 1000), createRange(9000, 10000)], guest: null }

  assert.deepEqual(findPauses([buildVoice('host'), buildVoice('guest')], soundRanges), [])
})

test('pauses follow the placement and trim of a clip', () => {
  const clip = buildVoice('host', { startMs: 20000, offsetMs: 2000 })
  const soundRanges = { host: [createRange(0, 500), createRange(2000, 3000), createRange(7000, 8000)] }

  assert.deepEqual(findPauses([clip], soundRanges), [createRange(21000, 25000)])
})

test('the time before the first word is left for an intro', () => {
  assert.deepEqual(findPauses([buildVoice('host')], { host: [createRange(8000, 9000)] }), [])
})

test('a cut keeps both ends of the pause', () => {
  const cuts = getSilenceCuts([createRange(1000, 5000)], { minPauseMs: 1500, keptPauseMs: 500 })

  assert.deepEqual(cuts, [createRange(1250, 4750)])
})

test('a short pause is not cut', () => {
  assert.deepEqual(getSilenceCuts([createRange(1000, 2400)], { minPauseMs: 1500, keptPauseMs: 500 }), [])
})
