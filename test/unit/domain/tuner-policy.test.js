import assert from 'node:assert/strict'
import { test } from 'node:test'

import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { createInverse } from '@roomtone/domain/operations/create-inverse.js'

import { buildClip, buildEffect, buildProject } from '#test/builders.js'

import { assertRefusal } from './assert-refusal.js'

const SUBSCRIBER = { isEntitled: true }
const tuner = buildEffect({ id: 'tuner', type: 'vocalTuner' })
const plainProject = buildProject({ clips: [buildClip()] })
const tunedProject = buildProject({ clips: [buildClip({ isTuned: true })], effects: [tuner, buildEffect({ order: 1 })] })
const addTuner = { type: 'addEffect', effect: tuner }
const addTake = { type: 'addClip', clip: buildClip({ id: 'take-2', isTuned: true }), isTake: true }

const routes = {
  'adding a tuner': [plainProject, addTuner],
  'adding a tuner in a batch': [plainProject, { type: 'batch', operations: [addTuner] }],
  'a preset with a tuner': [plainProject, { type: 'replaceEffects', trackId: 'track-1', effects: [tuner] }],
  'a tuner on a new track': [buildProject(), { type: 'batch', operations: [{ type: 'addTrack', track: { id: 'track-1' } }, addTuner] }],
  'a change of its parameters': [tunedProject, { type: 'updateEffect', effectId: 'tuner', fields: { params: { key: 'F#' } } }],
  'bypassing it': [tunedProject, { type: 'updateEffect', effectId: 'tuner', fields: { enabled: false } }]
}

for (const [description, [project, operation]] of Object.entries(routes)) {
  test(`a non-subscriber is refused ${description}`, () => assertRefusal(project, operation, 'subscriptionRequired'))
}

test('a non-subscriber is refused the restore of a deleted tuner', () => {
  const withoutTuner = applyOperation(tunedProject, { type: 'deleteEffect', effectId: 'tuner' })

  assertRefusal(withoutTuner, createInverse(tunedProject, withoutTuner), 'subscriptionRequired')
})

test('a non-subscriber restores a deleted track without its tuner', () => {
  const withoutTrack = applyOperation(tunedProject, { type: 'deleteTrack', trackId: 'track-1' })

  const result = applyOperation(withoutTrack, createInverse(tunedProject, withoutTrack))

  assert.deepEqual(Object.keys(result.effects), ['effect-1'])
})

test('a non-subscriber can reorder a chain that has a tuner', () => {
  assert.equal(applyOperation(tunedProject, { type: 'reorderEffect', effectId: 'effect-1', index: 0 }).effects.tuner.order, 1)
})

test('a non-subscriber\'s take is untuned, whatever the operation claims', () => {
  assert.equal(applyOperation(tunedProject, addTake).clips['take-2'].isTuned, false)
})

test('both halves of a tuned clip stay tuned when a non-subscriber splits it', () => {
  const { clips } = applyOperation(tunedProject, { type: 'splitClip', clipId: 'clip-1', newClipId: 'clip-2', positionMs: 1000 })

  assert.deepEqual(Object.values(clips).map((clip) => clip.isTuned), [true, true])
})

test('a subscriber\'s new tuner marks the clips of its track', () => {
  assert.equal(applyOperation(plainProject, addTuner, SUBSCRIBER).clips['clip-1'].isTuned, true)
})

test('a subscriber\'s take on a track with a tuner is tuned', () => {
  assert.equal(applyOperation(tunedProject, addTake, SUBSCRIBER).clips['take-2'].isTuned, true)
})
