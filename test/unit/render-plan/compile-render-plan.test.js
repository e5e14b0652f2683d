import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { listAudibleParts } from '@roomtone/domain/render-plan/audible-parts.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { findActiveRanges } from '@roomtone/domain/render-plan/find-active-ranges.js'
import { getTranspositionSemitones } from '@roomtone/domain/render-plan/transposition.js'
import { buildClip, buildEffect, buildNote, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'

const FRAMES_PER_MS = 48
const media = { assets: { 'asset-1': { segmentPaths: ['/0.flac'], channelCount: 1, activeRanges: [{ startMs: 1000, endMs: 2000 }] } } }

function compilePlan (fields) {
  return compileRenderPlan({ state: buildProject(fields), media })
}

test('at every position the audible clip is the highest one there', () => {
  const placementsArbitrary = fc.array(fc.record({ startMs: fc.nat(30), lengthMs: fc.integer({ min: 1, max: 20 }) }))
  fc.assert(fc.property(placementsArbitrary, (placements) => {
    const clips = placements.map((placement, index) => buildClip({ id: `clip-${index}`, ...placement }))

    const parts = listAudibleParts(clips, 120)

    for (let timeMs = 0; timeMs < 50; timeMs++) {
      const expected = clips.filter((clip) => clip.startMs <= timeMs && timeMs < clip.startMs + clip.lengthMs).slice(-1)
      const heard = parts.filter((part) => part.startFrame <= timeMs * FRAMES_PER_MS && timeMs * FRAMES_PER_MS < part.endFrame)
      assert.deepEqual(heard.map((part) => part.clip), expected)
    }
  }), { seed: 1 })
})

test('a solo silences the other tracks', () => {
  const plan = compilePlan({ tracks: [buildTrack({ solo: true }), buildTrack({ id: 'track-2', order: 1 })] })

  assert.deepEqual(plan.tracks.map((track) => track.gains.left), [1, 0])
})

test('a muted track does not lengthen the plan', () => {
  const clips = [buildClip({ lengthMs: 60000 }), buildClip({ id: 'clip-2', trackId: 'track-2', lengthMs: 10000 })]

  assert.equal(compilePlan({ tracks: [buildTrack({ muted: true })], clips }).endFrame, 10000 * FRAMES_PER_MS)
})

test('a clip edit keeps the compiled clips of other tracks', () => {
  const state = buildProject({ clips: [buildClip(), buildClip({ id: 'clip-2', trackId: 'track-2' })] })
  const plan = compileRenderPlan({ state, media })
  const editedState = applyOperation(state, { type: 'updateClip', clipId: 'clip-1', fields: { gainDb: -3 } })

  const editedPlan = compileRenderPlan({ state: editedState, media }, plan)

  assert.notEqual(editedPlan.tracks[0].clips, plan.tracks[0].clips)
  assert.equal(editedPlan.tracks[1].clips, plan.tracks[1].clips)
})

test('effects are in chain order, without the bypassed ones', () => {
  const effects = [
    buildEffect({ id: 'last', order: 2 }),
    buildEffect({ id: 'bypassed', order: 1, enabled: false }),
    buildEffect({ id: 'first', type: 'eq', order: 0 })
  ]

  assert.deepEqual(compilePlan({ effects }).tracks[0].effects.map((effect) => effect.id), ['first', 'last'])
})

test('trimming a note clip drops the notes before it and shortens those that cross its end', () => {
  const notes = [buildNote({ startTick: 0 }), buildNote({ pitch: 64, startTick: 1440 })]

  const plan = compilePlan({ clips: [buildNoteClip({ notes, startTick: 3840, offsetTicks: 960, lengthTicks: 960 })] })

  assert.deepEqual(plan.tracks[0].notes, [{ startFrame: 108000, durationFrames: 12000, pitch: 64, velocity: 100 }])
})

test('12 dB less gain on a note clip halves its velocities', () => {
  assert.equal(compilePlan({ clips: [buildNoteClip({ gainDb: -12 })] }).tracks[0].notes[0].velocity, 50)
})

function compileDuckingRanges (voiceTrackFields) {
  const tracks = [buildTrack({ id: 'music', duckingDb: 12 }), buildTrack({ order: 1, ...voiceTrackFields })]
  return compilePlan({ tracks, clips: [buildClip({ startMs: 5000, offsetMs: 1500 })] }).tracks[0].ducking.ranges
}

test('ducking follows the speech that a trimmed clip plays', () => {
  assert.deepEqual(compileDuckingRanges({}), [{ startFrame: 5000 * FRAMES_PER_MS, endFrame: 5500 * FRAMES_PER_MS }])
})

test('a muted voice does not duck the music', () => {
  assert.deepEqual(compileDuckingRanges({ muted: true }), [])
})

test('a centered track of mono clips is mono until it has a stereo effect', () => {
  const isMono = (type) => compilePlan({ clips: [buildClip()], effects: [buildEffect({ type })] }).tracks[0].isMono

  assert.deepEqual([isMono('compressor'), isMono('reverb')], [true, false])
})

for (const [loopKey, projectKey, expected] of [
  ['C', 'D', 2],
  ['C', 'A', -3],
  ['Am', 'C', 0],
  ['Bbm', 'F#m', -4],
  [null, 'D', 0],
  ['D', null, 0]
]) {
  test(`a loop in ${loopKey} moves by ${expected} semitones for a project in ${projectKey}`, () => {
    assert.equal(getTranspositionSemitones({ loopKey, projectKey }), expected)
  })
}

test('speech is found above steady noise, and a lone click is not', () => {
  const peaks = new Float32Array(1000).fill(0.04).fill(0.5, 200, 400).fill(0.5, 700, 702)

  assert.deepEqual(findActiveRanges({ peaks, peakDurationMs: 10 }), [{ startMs: 2000, endMs: 4000 }])
})

test('a recording of only a quiet room has no speech', () => {
  assert.deepEqual(findActiveRanges({ peaks: new Float32Array(1000).fill(0.001), peakDurationMs: 10 }), [])
})
