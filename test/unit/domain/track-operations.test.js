import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { listTrackEffects, listTracks } from '@roomtone/domain/project-state.js'

import { buildClip, buildEffect, buildProject, buildTrack } from '#test/builders.js'

const listIds = (entities) => entities.map((entity) => entity.id)
const threeTracks = buildProject({ tracks: ['a', 'b', 'c'].map((id, order) => buildTrack({ id, order })) })
const twoEffects = buildProject({ effects: [buildEffect({ id: 'reverb' }), buildEffect({ id: 'delay', type: 'delay', order: 1 })] })

test('addTrack puts the track last', () => {
  const result = applyOperation(threeTracks, { type: 'addTrack', track: { id: 'added', name: 'Guitar', order: 0 } })

  assert.deepEqual(listIds(listTracks(result)), ['a', 'b', 'c', 'added'])
})

test('updateTrack changes only the given fields', () => {
  const result = applyOperation(threeTracks, { type: 'updateTrack', trackId: 'a', fields: { pan: -1, name: undefined } })

  assert.deepEqual(result.tracks.a, { ...threeTracks.tracks.a, pan: -1 })
})

test('reorderTrack moves the track to the index', () => {
  assert.deepEqual(listIds(listTracks(applyOperation(threeTracks, { type: 'reorderTrack', trackId: 'c', index: 0 }))), ['c', 'a', 'b'])
})

test('deleteTrack deletes its clips and effects', () => {
  const project = buildProject({ clips: [buildClip()], effects: [buildEffect()] })

  const { tracks, clips, effects } = applyOperation(project, { type: 'deleteTrack', trackId: 'track-1' })

  assert.deepEqual([tracks, clips, effects], [{}, {}, {}])
})

test('addEffect puts the effect last in the chain', () => {
  const result = applyOperation(twoEffects, { type: 'addEffect', effect: { id: 'chorus', trackId: 'track-1', type: 'chorus' } })

  assert.deepEqual(listIds(listTrackEffects(result, 'track-1')), ['reverb', 'delay', 'chorus'])
})

test('updateEffect keeps the parameters that it does not name', () => {
  const project = buildProject({ effects: [buildEffect({ params: { decaySeconds: 5 } })] })

  const result = applyOperation(project, { type: 'updateEffect', effectId: 'effect-1', fields: { params: { wetRatio: 0.9 } } })

  assert.deepEqual(result.effects['effect-1'], buildEffect({ params: { decaySeconds: 5, wetRatio: 0.9 } }))
})

test('reorderEffect moves the effect to the index', () => {
  const result = applyOperation(twoEffects, { type: 'reorderEffect', effectId: 'delay', index: 0 })

  assert.deepEqual(listIds(listTrackEffects(result, 'track-1')), ['delay', 'reverb'])
})

test('replaceEffects replaces the whole chain', () => {
  const effects = [{ id: 'eq', type: 'eq' }, { id: 'compressor', type: 'compressor' }]

  const result = applyOperation(twoEffects, { type: 'replaceEffects', trackId: 'track-1', effects })

  assert.deepEqual(listIds(listTrackEffects(result, 'track-1')), ['eq', 'compressor'])
})
