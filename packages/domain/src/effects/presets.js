import { resolveEffectParams } from './definitions.js'
import { PRESET_CHAINS_BY_CATEGORY } from './preset-chains.js'

export const PODCAST_VOICE_PRESET_ID = 'podcastVoice'

export const PRESET_CATEGORIES = Object.keys(PRESET_CHAINS_BY_CATEGORY)

/** No preset contains the Vocal Tuner, so every member can apply every preset. */
export const EFFECT_PRESETS = PRESET_CATEGORIES.flatMap((category) => (
  Object.entries(PRESET_CHAINS_BY_CATEGORY[category]).map(([id, chain]) => ({ id, category, chain }))
))

/** The preset's chain as effect entities of the track `trackId`. */
export function createPresetEffects ({ presetId, trackId, createId }) {
  const preset = EFFECT_PRESETS.find(({ id }) => id === presetId)
  if (!preset) {
    throw new RangeError(`presetId must name an effect preset, received ${presetId}`)
  }
  return preset.chain.map((stage, order) => (
    { id: createId(), trackId, type: stage.type, params: resolveEffectParams(stage), order, enabled: true }
  ))
}
