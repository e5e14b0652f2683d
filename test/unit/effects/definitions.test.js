import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  EFFECT_DEFINITIONS, EFFECT_TYPES, encodeEffectParams, getEffectParamsSchema, resolveEffectParams
} from '@roomtone/domain/effects/definitions.js'
import { createPresetEffects, EFFECT_PRESETS } from '@roomtone/domain/effects/presets.js'

const project = { tempoBpm: 120 }

test('omitted params take their defaults', () => {
  const params = resolveEffectParams({ type: 'reverb', params: { wetRatio: 0.5 } })

  assert.deepEqual([params.wetRatio, params.decaySeconds], [0.5, 1.8])
})

test('an EQ band takes defaults for its omitted fields', () => {
  const { bands } = resolveEffectParams({ type: 'eq', params: { bands: [{ type: 'highPass', frequencyHz: 80 }] } })

  assert.deepEqual(bands, [{ type: 'highPass', frequencyHz: 80, gainDb: 0, q: 0.707 }])
})

const INVALID_PARAMS = {
  'a value out of range': ['reverb', { wetRatio: 1.1 }],
  'a value that is not finite': ['compressor', { ratio: NaN }],
  'an unknown param': ['chorus', { speed: 1 }],
  'an unknown choice': ['vocalTuner', { key: 'H' }],
  'a ninth EQ band': ['eq', { bands: Array(9).fill({}) }]
}

for (const [name, [type, params]] of Object.entries(INVALID_PARAMS)) {
  test(`the schema refuses ${name}`, () => {
    assert.equal(getEffectParamsSchema(type).safeParse(params).success, false)
  })
}

test('an unknown effect type is named in the error', () => {
  assert.throws(() => getEffectParamsSchema('constructor'), /type must be one of .* received constructor/)
})

test('every effect has its own engine type id', () => {
  assert.equal(new Set(Object.values(EFFECT_DEFINITIONS).map(({ engineTypeId }) => engineTypeId)).size, EFFECT_TYPES.length)
})

test('removing an EQ band still encodes a value for every engine parameter', () => {
  const [withBands, withoutBands] = [{}, { bands: [] }].map((params) => encodeEffectParams({ type: 'eq', params }, project))

  assert.equal(withoutBands.length, withBands.length)
})

test('there are at least 20 presets, across five categories', () => {
  assert.ok(EFFECT_PRESETS.length >= 20)
  assert.deepEqual([...new Set(EFFECT_PRESETS.map(({ category }) => category))], ['voice', 'podcast', 'guitar', 'keys', 'drums'])
})

test('every preset has valid params', () => {
  for (const { type, params } of EFFECT_PRESETS.flatMap(({ chain }) => chain)) {
    assert.ifError(getEffectParamsSchema(type).safeParse(params ?? {}).error)
  }
})

test('no preset needs a subscription', () => {
  const effects = EFFECT_PRESETS.flatMap(({ id }) => createPresetEffects({ presetId: id, trackId: 'track-1', createId: () => id }))

  assert.deepEqual(effects.filter(({ type }) => type === 'vocalTuner'), [])
})
