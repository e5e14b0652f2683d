import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createClipBlock, createPlaceClipOperation, findClipAt } from '#core/studio/clip-placement.js'
import { buildClip, buildLoopClip, buildTrack } from '#test/builders.js'

function placeClip (clip, part, placement, tempoBpm = 120) {
  return createPlaceClipOperation({ clip, part, placement, trackId: clip.trackId, tempoBpm })
}

test('the top clip is found where two overlap', () => {
  const clips = [buildClip({ id: 'older', startMs: 0, lengthMs: 4000 }), buildClip({ id: 'newer', startMs: 1000, lengthMs: 1000 })]

  assert.equal(findClipAt(clips, 1500, 0).id, 'newer')
})

test('a clip at the time wins over a newer one nearby', () => {
  const clips = [buildClip({ id: 'under', startMs: 0, lengthMs: 1000 }), buildClip({ id: 'nearby', startMs: 1000, lengthMs: 1000 })]

  assert.equal(findClipAt(clips, 950, 200).id, 'under')
})

test('an audio clip extends only as far as its recording', () => {
  const clip = buildClip({ startMs: 5000, offsetMs: 1000, lengthMs: 2000 })

  const { trimLimits } = createClipBlock({ clip, tracks: [], assetDurationMs: 6000 })

  assert.deepEqual(trimLimits, { startMs: 4000, endMs: 10000 })
})

test('a loop extends to the end of the longest project', () => {
  assert.equal(createClipBlock({ clip: buildLoopClip(), tracks: [] }).trimLimits.endMs, 3600000)
})

test('only tracks of its kind accept a clip', () => {
  const tracks = [buildTrack({ kind: 'audio' }), buildTrack({ kind: 'loop' }), buildTrack({ kind: 'audio' })]

  assert.deepEqual(createClipBlock({ clip: buildClip(), tracks }).rowIndexes, [0, 2])
})

test('trimming the start of audio advances its offset by the same time', () => {
  const clip = buildClip({ startMs: 1000, offsetMs: 200, lengthMs: 4000 })

  const { startMs, offsetMs, lengthMs } = placeClip(clip, 'start', { startMs: 1500, endMs: 5000 })

  assert.deepEqual({ startMs, offsetMs, lengthMs }, { startMs: 1500, offsetMs: 700, lengthMs: 3500 })
})

test('trimming drift-corrected audio advances its offset in source time', () => {
  const clip = buildClip({ startMs: 0, lengthMs: 200000, speedRatio: 1.001 })

  assert.equal(placeClip(clip, 'start', { startMs: 100000, endMs: 200000 }).offsetMs, 100100)
})

test('dragging the end of a loop sets its length in ticks', () => {
  const clip = buildLoopClip({ startTick: 0, lengthTicks: 3840 })

  assert.equal(placeClip(clip, 'end', { startMs: 0, endMs: 6000 }).lengthTicks, 11520)
})

test('a loop that only changes tracks keeps its exact tick', () => {
  const clip = { ...buildLoopClip({ startTick: 961 }), startMs: 250 }

  assert.equal(placeClip(clip, 'body', { startMs: 250, endMs: 1250 }, 240).startTick, 961)
})
