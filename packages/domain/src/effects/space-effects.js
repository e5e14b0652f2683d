import { MS_PER_MINUTE } from '../time.js'
import {
  defineBooleanParam, defineChoiceParam, defineLinearParam, defineLogarithmicParam, definePercentParam
} from './param-descriptors.js'

// A room is small and has distinct reflections, a plate is dense and bright at once, and a hall builds up slowly.
// `dampingRatio` is the frequency that decays twice as fast, as a multiple of `toneHz`.
const REVERB_MODES = {
  room: { longestDelayMs: 48, diffusion: 0.55, earlyGain: 0.8, dampingRatio: 2, modulation: 0.3 },
  plate: { longestDelayMs: 72, diffusion: 0.75, earlyGain: 0, dampingRatio: 3, modulation: 0.7 },
  hall: { longestDelayMs: 140, diffusion: 0.65, earlyGain: 0.35, dampingRatio: 2, modulation: 1 }
}
const MIN_SIZE_SCALE = 0.4

export const reverb = {
  engineTypeId: 0,
  params: {
    mode: defineChoiceParam(Object.keys(REVERB_MODES), 'plate'),
    wetRatio: definePercentParam(0.24),
    decaySeconds: defineLogarithmicParam('seconds', { min: 0.2, max: 20, defaultValue: 1.8 }),
    size: definePercentParam(0.7),
    toneHz: defineLogarithmicParam('hz', { min: 1000, max: 16000, defaultValue: 6000 }),
    preDelayMs: defineLinearParam('ms', { min: 0, max: 200, defaultValue: 10 })
  },
  encode: ({ mode, wetRatio, decaySeconds, size, toneHz, preDelayMs }) => {
    const { longestDelayMs, diffusion, earlyGain, dampingRatio, modulation } = REVERB_MODES[mode]
    const sizeScale = MIN_SIZE_SCALE + (1 - MIN_SIZE_SCALE) * size
    return [
      wetRatio, decaySeconds, longestDelayMs * sizeScale, toneHz, toneHz * dampingRatio,
      preDelayMs, diffusion, earlyGain, modulation
    ]
  }
}

const QUARTER_NOTES_BY_DIVISION = {
  sixteenth: 1 / 4,
  eighthTriplet: 1 / 3,
  eighth: 1 / 2,
  dottedEighth: 3 / 4,
  quarter: 1,
  dottedQuarter: 3 / 2,
  half: 2
}

export const delay = {
  engineTypeId: 1,
  params: {
    division: defineChoiceParam([...Object.keys(QUARTER_NOTES_BY_DIVISION), 'free'], 'eighth'),
    wetRatio: definePercentParam(0.2),
    timeMs: {
      ...defineLogarithmicParam('ms', { min: 10, max: 2000, defaultValue: 250 }),
      isUsed: ({ division }) => division === 'free'
    },
    feedback: definePercentParam(0.35, 0.9),
    toneHz: defineLogarithmicParam('hz', { min: 500, max: 20000, defaultValue: 6000 }),
    isPingPong: defineBooleanParam(false)
  },
  encode: ({ division, wetRatio, timeMs, feedback, toneHz, isPingPong }, { tempoBpm }) => {
    const delayMs = division === 'free' ? timeMs : QUARTER_NOTES_BY_DIVISION[division] * MS_PER_MINUTE / tempoBpm
    return [wetRatio, delayMs, feedback, toneHz, Number(isPingPong)]
  }
}
