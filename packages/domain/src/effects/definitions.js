import { z } from 'zod'

import { compressor, deEsser, limiter, noiseGate } from './dynamics-effects.js'
import { chorus, flanger, phaser, tremolo } from './modulation-effects.js'
import { delay, reverb } from './space-effects.js'
import { distortion, eq, EQ_BAND_PARAMS, filter, MAX_EQ_BAND_COUNT } from './tone-effects.js'
import { noiseReduction, vocalTuner } from './voice-effects.js'

/**
 * @typedef {object} EffectDefinition
 * @property {number} engineTypeId The argument of the audio core's `create_effect`.
 * @property {Object<string, import('./param-descriptors.js').ParamDescriptor>} params
 * @property {(params: object, project: object) => number[]} [encode] Without it, the engine takes the params in order.
 * @property {boolean} [hasGainReductionMeter]
 */

/** @type {Object<string, EffectDefinition>} */
export const EFFECT_DEFINITIONS = {
  reverb,
  delay,
  eq,
  compressor,
  distortion,
  chorus,
  vocalTuner,
  noiseGate,
  deEsser,
  limiter,
  filter,
  phaser,
  flanger,
  tremolo,
  noiseReduction
}

export const EFFECT_TYPES = Object.keys(EFFECT_DEFINITIONS)

const SCHEMA_FACTORIES = {
  number: ({ min, max }) => z.number().min(min).max(max),
  choice: ({ options }) => z.enum(options),
  boolean: () => z.boolean(),
  bands: () => z.array(createParamsSchema(EQ_BAND_PARAMS)).max(MAX_EQ_BAND_COUNT)
}

function createParamsSchema (descriptors) {
  return z.strictObject(Object.fromEntries(Object.entries(descriptors).map(([name, descriptor]) => (
    [name, SCHEMA_FACTORIES[descriptor.kind](descriptor).default(descriptor.defaultValue)]
  ))))
}

const paramsSchemas = new Map()

export function getEffectDefinition (type) {
  if (!EFFECT_TYPES.includes(type)) {
    throw new RangeError(`type must be one of ${EFFECT_TYPES.join(', ')}, received ${type}`)
  }
  return EFFECT_DEFINITIONS[type]
}

/** The schema refuses unknown params and gives omitted ones their defaults. */
export function getEffectParamsSchema (type) {
  if (!paramsSchemas.has(type)) {
    paramsSchemas.set(type, createParamsSchema(getEffectDefinition(type).params))
  }
  return paramsSchemas.get(type)
}

export function resolveEffectParams ({ type, params = {} }) {
  return getEffectParamsSchema(type).parse(params)
}

export function getDefaultEffectParams (type) {
  return resolveEffectParams({ type })
}

/** The values for the audio core's `Effect::set_parameter`, by index. Their count is constant for a type. */
export function encodeEffectParams (effect, project) {
  const { params: descriptors, encode } = getEffectDefinition(effect.type)
  const params = resolveEffectParams(effect)
  return encode ? encode(params, project) : Object.keys(descriptors).map((name) => params[name])
}
