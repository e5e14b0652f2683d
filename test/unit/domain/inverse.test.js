import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { applyChanges, getChanges } from '@roomtone/domain/changes.js'
import { createInverse } from '@roomtone/domain/operations/create-inverse.js'

import { buildClip, buildEffect, buildLoopClip, buildMarker, buildNote, buildNoteClip, buildProject } from '#test/builders.js'

import { assertRefusal } from './assert-refusal.js'

const project = buildProject({
  clips: [buildClip({ fadeOutMs: 3000 }), buildLoopClip(), buildNoteClip()],
  effects: [buildEffect(), buildEffect({ id: 'effect-2', type: 'eq', order: 1 })],
  markers: [buildMarker({ positionMs: 3000 })]
})

const moveClip = { type: 'placeClip', clipId: 'clip-1', trackId: 'track-1', startMs: 500, offsetMs: 0, lengthMs: 1000 }
const setGain = (gainDb, clipId = 'clip-1') => ({ type: 'updateClip', clipId, fields: { gainDb } })
const setParams = (params) => ({ type: 'updateEffect', effectId: 'effect-1', fields: { params } })
const addTrack = { type: 'addTrack', track: { id: 'added' } }
const addClip = { type: 'addClip', clip: buildClip({ id: 'added' }) }

const operations = [
  { type: 'updateProject', fields: { title: 'Renamed', tempoBpm: 97, timeSignature: '3/4', key: 'Am' } },
  addTrack,
  { type: 'updateTrack', trackId: 'track-1', fields: { muted: true, volume: 0.5 } },
  { type: 'reorderTrack', trackId: 'track-1', index: 2 },
  { type: 'deleteTrack', trackId: 'track-1' },
  addClip,
  moveClip,
  setGain(-6),
  { type: 'splitClip', clipId: 'note-clip-1', newClipId: 'added', positionMs: 700 },
  { type: 'duplicateClip', clipId: 'loop-clip-1', newClipId: 'added' },
  { type: 'deleteClip', clipId: 'clip-1' },
  { type: 'bringClipToFront', clipId: 'clip-1' },
  { type: 'shiftClipGains', trackId: 'track-1', gainDb: 3 },
  { type: 'editNotes', clipId: 'note-clip-1', removed: [buildNote()], added: [buildNote({ pitch: 64 })] },
  { type: 'addEffect', effect: buildEffect({ id: 'added' }) },
  setParams({ wetRatio: 0.9 }),
  { type: 'reorderEffect', effectId: 'effect-2', index: 0 },
  { type: 'deleteEffect', effectId: 'effect-1' },
  { type: 'replaceEffects', trackId: 'track-1', effects: [{ id: 'added', type: 'delay' }] },
  { type: 'addMarker', marker: buildMarker({ id: 'added' }) },
  { type: 'updateMarker', markerId: 'marker-1', fields: { name: 'Outro' } },
  { type: 'deleteMarker', markerId: 'marker-1' },
  { type: 'rippleDelete', idPrefix: 'cut', ranges: [{ startMs: 0, endMs: 2000 }, { startMs: 2500, endMs: 2600 }] },
  { type: 'batch', operations: [addTrack, { ...moveClip, trackId: 'added' }] }
]

const omitTombstones = ({ deleted, ...liveState }) => liveState

for (const operation of operations) {
  const edited = applyOperation(project, operation)

  test(`the inverse of ${operation.type} gives back the original state`, () => {
    assert.deepEqual(omitTombstones(applyOperation(edited, createInverse(project, edited))), omitTombstones(project))
  })

  test(`the inverse of the inverse of ${operation.type} gives back the edited state`, () => {
    const undone = applyOperation(edited, createInverse(project, edited))

    assert.deepEqual(omitTombstones(applyOperation(undone, createInverse(edited, undone))), omitTombstones(edited))
  })

  test(`the logged changes of ${operation.type} give the edited state`, () => {
    const changes = JSON.parse(JSON.stringify(getChanges(project, edited)))

    assert.deepEqual(omitTombstones(applyChanges(project, changes)), omitTombstones(edited))
  })
}

/** Returns the state after both operations, and the inverse of the first. */
function editTwice (ownOperation, laterOperation) {
  const edited = applyOperation(project, ownOperation)
  return [applyOperation(edited, laterOperation), createInverse(project, edited)]
}

test('an operation that changes nothing has no inverse', () => {
  assert.equal(createInverse(project, applyOperation(project, setGain(0))), null)
})

test('an inverse keeps a later change to another field', () => {
  const result = applyOperation(...editTwice(moveClip, setGain(-6)))

  assert.deepEqual(result.clips['clip-1'], { ...project.clips['clip-1'], gainDb: -6 })
})

test('an inverse keeps a later change to another parameter of the same effect', () => {
  const result = applyOperation(...editTwice(setParams({ wetRatio: 0.9 }), setParams({ decaySeconds: 5 })))

  assert.deepEqual(result.effects['effect-1'], buildEffect({ params: { decaySeconds: 5 } }))
})

test('an inverse is refused after a later change to the same field', () => {
  assertRefusal(...editTwice(setGain(-6), setGain(3)), 'undoConflict')
})

test('the inverse of a move is refused after a later trim', () => {
  assertRefusal(...editTwice(moveClip, { ...moveClip, lengthMs: 900 }), 'undoConflict')
})

test('the inverse of addClip is refused after a later edit of that clip', () => {
  assertRefusal(...editTwice(addClip, setGain(3, 'added')), 'undoConflict')
})

test('the inverse of addTrack is refused once the track has a clip', () => {
  assertRefusal(...editTwice(addTrack, { ...moveClip, trackId: 'added' }), 'undoConflict')
})

test('a restored loop clip follows a later tempo change', () => {
  const result = applyOperation(...editTwice({ type: 'deleteClip', clipId: 'loop-clip-1' }, { type: 'updateProject', fields: { tempoBpm: 60 } }))

  assert.equal(result.clips['loop-clip-1'].lengthMs, 8000)
})

test('revert refuses to restore an entity that was never deleted', () => {
  assertRefusal(project, { type: 'revert', steps: { clips: { restore: ['invented'], update: [], delete: [] } } }, 'notFound')
})

test('revert refuses to write isTuned', () => {
  const update = [{ id: 'clip-1', fields: { isTuned: true }, checksum: '' }]

  assertRefusal(project, { type: 'revert', steps: { clips: { restore: [], update, delete: [] } } }, 'invalidOperation')
})
