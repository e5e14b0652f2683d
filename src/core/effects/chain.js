import { resolveEffectParams } from '@roomtone/domain/effects/definitions.js'
import { EFFECT_PRESETS } from '@roomtone/domain/effects/presets.js'
import { isTuner } from '@roomtone/domain/operations/tuner-policy.js'
import isEqual from 'fast-deep-equal'

export const EMPTY_PRESET_ID = 'clean'

// Each of these works only on a dry signal, so it goes before every effect that is later in the list or not in it.
const LEADING_EFFECT_TYPES = ['noiseReduction', 'noiseGate', 'vocalTuner']

function getInsertionIndex (effects, type) {
  const rank = LEADING_EFFECT_TYPES.indexOf(type)
  const index = effects.findIndex((effect) => !LEADING_EFFECT_TYPES.slice(0, rank + 1).includes(effect.type))
  return rank === -1 || index === -1 ? effects.length : index
}

/** The operations that add `effect` to `effects`, its track's chain. */
export function listInsertOperations (effects, effect) {
  return [
    { type: 'addEffect', effect },
    { type: 'reorderEffect', effectId: effect.id, index: getInsertionIndex(effects, effect.type) }
  ]
}

function describeChain (effects) {
  return effects.map((effect) => [effect.type, resolveEffectParams(effect)])
}

/** The id of the preset that `effects` equal, or null. Presets leave the Vocal Tuner alone, so it is not compared. */
export function findMatchingPresetId (effects) {
  const chain = describeChain(effects.filter((effect) => !isTuner(effect)))
  if (chain.length === 0) return EMPTY_PRESET_ID
  const candidates = EFFECT_PRESETS.filter((preset) => preset.chain.length === chain.length)
  return candidates.find((preset) => isEqual(describeChain(preset.chain), chain))?.id ?? null
}

export function getInitialPresetCategory ({ project, track, effects }) {
  const matchingPresetId = findMatchingPresetId(effects)
  const matchingPreset = EFFECT_PRESETS.find(({ id }) => id === matchingPresetId)
  const audioCategory = project.type === 'podcast' ? 'podcast' : 'voice'
  return matchingPreset?.category ?? { audio: audioCategory, instrument: 'keys', loop: 'drums' }[track.kind]
}
