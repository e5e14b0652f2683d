import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyOperation } from '@roomtone/domain/apply-operation.js'

import { buildClip, buildLoopClip, buildMarker, buildProject } from '#test/builders.js'

function deleteRanges (project, ...ranges) {
  return applyOperation(project, { type: 'rippleDelete', idPrefix: 'cut', ranges: ranges.map(([startMs, endMs]) => ({ startMs, endMs })) })
}

const listPlacements = ({ clips }) => Object.values(clips).map(({ startMs, offsetMs, lengthMs }) => [startMs, offsetMs, lengthMs])

test('rippleDelete cuts each range out of a clip and closes the gaps', () => {
  const result = deleteRanges(buildProject({ clips: [buildClip({ lengthMs: 10000 })] }), [6000, 8000], [1000, 2000])

  assert.deepEqual(listPlacements(result), [[0, 0, 1000], [1000, 2000, 4000], [5000, 8000, 2000]])
})

test('rippleDelete moves later clips left on every track', () => {
  const clips = [buildClip({ startMs: 5000 }), buildClip({ id: 'clip-2', trackId: 'track-2', startMs: 7000 })]

  assert.deepEqual(listPlacements(deleteRanges(buildProject({ clips }), [1000, 3000])), [[3000, 0, 4000], [5000, 0, 4000]])
})

test('rippleDelete deletes a clip that lies inside a range', () => {
  assert.deepEqual(deleteRanges(buildProject({ clips: [buildClip({ startMs: 1000 })] }), [1000, 5000]).clips, {})
})

test('rippleDelete leaves an earlier clip untouched', () => {
  const project = buildProject({ clips: [buildClip()] })

  assert.equal(deleteRanges(project, [4000, 5000]).clips['clip-1'], project.clips['clip-1'])
})

test('rippleDelete counts overlapping ranges once', () => {
  const result = deleteRanges(buildProject({ clips: [buildClip({ startMs: 9000 })] }), [1000, 4000], [2000, 3000], [3500, 5000])

  assert.equal(result.clips['clip-1'].startMs, 5000)
})

test('rippleDelete cuts a loop clip in ticks', () => {
  const { clips } = deleteRanges(buildProject({ clips: [buildLoopClip()] }), [0, 500])

  assert.deepEqual(clips['loop-clip-1'], buildLoopClip({ offsetTicks: 960, lengthTicks: 6720 }))
})

test('rippleDelete moves markers with the audio, and a marker inside a range to the cut', () => {
  const markers = [500, 2000, 6000].map((positionMs) => buildMarker({ id: `marker-${positionMs}`, positionMs }))

  const result = deleteRanges(buildProject({ markers }), [1000, 3000])

  assert.deepEqual(Object.values(result.markers).map((marker) => marker.positionMs), [500, 1000, 4000])
})
