import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { MAX_CLIP_GAIN_DB } from '@roomtone/domain/limits.js'
import { listTrackClips } from '@roomtone/domain/project-state.js'

import { buildClip, buildEffect, buildLoopClip, buildNote, buildNoteClip, buildProject, buildTrack } from '#test/builders.js'

import { assertRefusal } from './assert-refusal.js'

const buildSplitOperation = (positionMs, clipId = 'clip-1') => ({ type: 'splitClip', clipId, newClipId: 'clip-2', positionMs })
const buildPlaceOperation = (fields) => ({
  type: 'placeClip',
  clipId: 'clip-1',
  trackId: 'track-1',
  startMs: 0,
  offsetMs: 0,
  lengthMs: 4000,
  ...fields
})

test('addClip stacks the new clip above the existing ones', () => {
  const project = buildProject({ clips: [buildClip({ stackOrder: 7 })] })

  const result = applyOperation(project, { type: 'addClip', clip: buildClip({ id: 'clip-0' }) })

  assert.deepEqual(listTrackClips(result, 'track-1').map((clip) => clip.id), ['clip-1', 'clip-0'])
})

test('addClip derives the milliseconds of a loop clip from its ticks at the project tempo', () => {
  const project = buildProject({ tempoBpm: 60, tracks: [buildTrack({ id: 'loop-track-1', kind: 'loop' })] })

  const result = applyOperation(project, { type: 'addClip', clip: buildLoopClip({ startTick: 960, lengthTicks: 1920 }) })

  const { startMs, lengthMs } = result.clips['loop-clip-1']
  assert.deepEqual({ startMs, lengthMs }, { startMs: 1000, lengthMs: 2000 })
})

test('a take restores its deleted track with the clips and effects that it had', () => {
  const project = buildProject({ clips: [buildClip()], effects: [buildEffect()] })
  const withoutTrack = applyOperation(project, { type: 'deleteTrack', trackId: 'track-1' })

  const result = applyOperation(withoutTrack, { type: 'addClip', clip: buildClip({ id: 'take-1' }), isTake: true })

  assert.deepEqual([...Object.keys(result.clips), ...Object.keys(result.effects)], ['clip-1', 'take-1', 'effect-1'])
})

test('a take does not restore a clip that was deleted before its track', () => {
  const deletions = [{ type: 'deleteClip', clipId: 'clip-1' }, { type: 'deleteTrack', trackId: 'track-1' }]
  const withoutTrack = applyOperation(buildProject({ clips: [buildClip()] }), { type: 'batch', operations: deletions })

  const result = applyOperation(withoutTrack, { type: 'addClip', clip: buildClip({ id: 'take-1' }), isTake: true })

  assert.deepEqual(Object.keys(result.clips), ['take-1'])
})

test('a clip that is not a take is refused on a deleted track', () => {
  const withoutTrack = applyOperation(buildProject({ tracks: [buildTrack()] }), { type: 'deleteTrack', trackId: 'track-1' })

  assertRefusal(withoutTrack, { type: 'addClip', clip: buildClip() }, 'notFound')
})

test('a trim and a gain change to one clip both survive', () => {
  const trimmed = applyOperation(buildProject({ clips: [buildClip()] }), buildPlaceOperation({ lengthMs: 1000 }))

  const result = applyOperation(trimmed, { type: 'updateClip', clipId: 'clip-1', fields: { gainDb: -6 } })

  assert.deepEqual(result.clips['clip-1'], buildClip({ lengthMs: 1000, gainDb: -6 }))
})

test('placeClip refuses part of a placement', () => {
  assertRefusal(buildProject({ clips: [buildClip()] }), buildPlaceOperation({ offsetMs: undefined }), 'invalidOperation')
})

test('placeClip refuses a track of another kind', () => {
  const project = buildProject({ clips: [buildClip(), buildLoopClip()] })

  assertRefusal(project, buildPlaceOperation({ trackId: 'loop-track-1' }), 'wrongTrackKind')
})

test('trimming a clip shortens its fades to fit', () => {
  const project = buildProject({ clips: [buildClip({ fadeInMs: 800, fadeOutMs: 800 })] })

  const { fadeInMs, fadeOutMs } = applyOperation(project, buildPlaceOperation({ lengthMs: 1000 })).clips['clip-1']

  assert.deepEqual({ fadeInMs, fadeOutMs }, { fadeInMs: 800, fadeOutMs: 200 })
})

test('splitClip continues the audio in the second clip', () => {
  const project = buildProject({ clips: [buildClip({ startMs: 1000, offsetMs: 200, lengthMs: 4000 })] })

  assert.deepEqual(Object.values(applyOperation(project, buildSplitOperation(2500)).clips), [
    buildClip({ startMs: 1000, offsetMs: 200, lengthMs: 1500 }),
    buildClip({ id: 'clip-2', startMs: 2500, offsetMs: 1700, lengthMs: 2500 })
  ])
})

test('splitClip leaves no fade at the cut', () => {
  const { clips } = applyOperation(buildProject({ clips: [buildClip({ fadeInMs: 100, fadeOutMs: 200 })] }), buildSplitOperation(2000))

  assert.deepEqual(Object.values(clips).map((clip) => [clip.fadeInMs, clip.fadeOutMs]), [[100, 0], [0, 200]])
})

test('splitClip cuts a loop clip in ticks', () => {
  const { clips } = applyOperation(buildProject({ clips: [buildLoopClip()] }), buildSplitOperation(500, 'loop-clip-1'))

  assert.deepEqual(clips['clip-2'], buildLoopClip({ id: 'clip-2', startTick: 960, offsetTicks: 960, lengthTicks: 6720 }))
})

test('splitClip refuses a position at the edge of the clip', () => {
  assertRefusal(buildProject({ clips: [buildClip()] }), buildSplitOperation(4000), 'splitOutsideClip')
})

test('duplicateClip places the copy at the end of the original', () => {
  const project = buildProject({ clips: [buildClip({ startMs: 500 })] })

  assert.equal(applyOperation(project, { type: 'duplicateClip', clipId: 'clip-1', newClipId: 'clip-2' }).clips['clip-2'].startMs, 4500)
})

test('bringClipToFront stacks the clip above the others', () => {
  const project = buildProject({ clips: [buildClip(), buildClip({ id: 'clip-2', stackOrder: 1 })] })

  const result = applyOperation(project, { type: 'bringClipToFront', clipId: 'clip-1' })

  assert.equal(listTrackClips(result, 'track-1').at(-1).id, 'clip-1')
})

test('shiftClipGains adds to the gain of each clip of the track, up to the limit', () => {
  const project = buildProject({ clips: [buildClip({ gainDb: -3 }), buildClip({ id: 'clip-2', gainDb: 20 })] })

  const { clips } = applyOperation(project, { type: 'shiftClipGains', trackId: 'track-1', gainDb: 10 })

  assert.deepEqual(Object.values(clips).map((clip) => clip.gainDb), [7, MAX_CLIP_GAIN_DB])
})

test('two note edits made from the same state merge, in time order', () => {
  const [early, original, late] = [0, 960, 1920].map((startTick) => buildNote({ startTick }))
  const project = buildProject({ clips: [buildNoteClip({ notes: [original] })] })
  const withMove = applyOperation(project, { type: 'editNotes', clipId: 'note-clip-1', removed: [original], added: [late] })

  const result = applyOperation(withMove, { type: 'editNotes', clipId: 'note-clip-1', added: [early] })

  assert.deepEqual(result.clips['note-clip-1'].notes, [early, late])
})

test('an operation keeps the identity of everything that it does not change', () => {
  const project = buildProject({ clips: [buildClip(), buildClip({ id: 'clip-2' })], effects: [buildEffect()] })

  const result = applyOperation(project, buildPlaceOperation({ startMs: 100 }))

  assert.equal(result.clips['clip-2'], project.clips['clip-2'])
  for (const name of ['project', 'tracks', 'effects', 'markers']) assert.equal(result[name], project[name])
})
