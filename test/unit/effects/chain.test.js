import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findMatchingPresetId } from '#core/effects/chain.js'
import { selectTrackEffects } from '#core/effects/selectors.js'
import { addEffect, applyPreset, updateEffect } from '#core/effects/thunks.js'
import { undoEdit } from '#core/project/thunks.js'
import { buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { startSession } from '#test/fakes/start-session.js'
import { openProjectState } from '#test/support/open-project-state.js'

const trackId = 'track-1'

async function openChain (types, { subscriptionStatus = 'active', ...projectFields } = {}) {
  const { store } = await startSession()
  const effects = types.map((type, order) => buildEffect({ id: type, type, order }))
  store.dispatch(openProjectState(buildProject({ tracks: [buildTrack()], effects, ...projectFields }), { subscriptionStatus }))
  const getEffects = () => selectTrackEffects(store.getState(), trackId)
  return { dispatch: store.dispatch, getEffects, getTypes: () => getEffects().map(({ type }) => type) }
}

test('a new effect goes to the end of the chain', async () => {
  const { dispatch, getTypes } = await openChain(['eq'])

  dispatch(addEffect({ trackId, type: 'delay' }))

  assert.deepEqual(getTypes(), ['eq', 'delay'])
})

test('the tuner goes after noise reduction and before the other effects', async () => {
  const { dispatch, getTypes } = await openChain(['noiseReduction', 'reverb'])

  dispatch(addEffect({ trackId, type: 'vocalTuner' }))

  assert.deepEqual(getTypes(), ['noiseReduction', 'vocalTuner', 'reverb'])
})

test('a new tuner takes the key of the project', async () => {
  const { dispatch, getEffects } = await openChain([], { key: 'F#m' })

  dispatch(addEffect({ trackId, type: 'vocalTuner' }))

  const { key, scale } = getEffects()[0].params
  assert.deepEqual({ key, scale }, { key: 'F#', scale: 'minor' })
})

test('a preset keeps the tuner of a member whose subscription has expired', async () => {
  const { dispatch, getTypes } = await openChain(['vocalTuner', 'chorus'], { subscriptionStatus: 'expired' })

  dispatch(applyPreset({ trackId, presetId: 'slapback' }))

  assert.deepEqual(getTypes(), ['vocalTuner', 'compressor', 'delay'])
})

test('one undo restores the chain that a preset replaced', async () => {
  const { dispatch, getTypes } = await openChain(['chorus', 'reverb'])
  dispatch(applyPreset({ trackId, presetId: 'radio' }))

  dispatch(undoEdit())

  assert.deepEqual(getTypes(), ['chorus', 'reverb'])
})

test('a chain matches its preset until a param changes', async () => {
  const { dispatch, getEffects } = await openChain([])
  dispatch(applyPreset({ trackId, presetId: 'slapback' }))
  assert.equal(findMatchingPresetId(getEffects()), 'slapback')

  dispatch(updateEffect(getEffects()[0].id, { params: { ratio: 2 } }))

  assert.equal(findMatchingPresetId(getEffects()), null)
})
