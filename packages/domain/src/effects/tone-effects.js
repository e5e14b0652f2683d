import { encodeFilterBands } from './filter-sections.js'
import { defineChoiceParam, defineLinearParam, defineLogarithmicParam, definePercentParam } from './param-descriptors.js'

const BUTTERWORTH_Q = 0.707
const FREQUENCY_RANGE_HZ = { min: 20, max: 20000, defaultValue: 1000 }

export const MAX_EQ_BAND_COUNT = 8

export function hasBandGain (band) {
  return band.type !== 'highPass' && band.type !== 'lowPass'
}

export const EQ_BAND_PARAMS = {
  type: defineChoiceParam(['highPass', 'lowShelf', 'peak', 'highShelf', 'lowPass'], 'peak'),
  frequencyHz: defineLogarithmicParam('hz', FREQUENCY_RANGE_HZ),
  gainDb: { ...defineLinearParam('db', { min: -24, max: 24, defaultValue: 0 }), isUsed: hasBandGain },
  q: defineLogarithmicParam('none', { min: 0.1, max: 20, defaultValue: BUTTERWORTH_Q })
}

export function createEqBand (type, frequencyHz, gainDb = 0, q = BUTTERWORTH_Q) {
  return { type, frequencyHz, gainDb, q }
}

// The engine skips a section that has no effect.
const FLAT_BAND = createEqBand('peak', FREQUENCY_RANGE_HZ.defaultValue)

export const eq = {
  engineTypeId: 2,
  params: {
    bands: {
      kind: 'bands',
      defaultValue: [
        createEqBand('lowShelf', 100),
        createEqBand('peak', 400, 0, 1),
        createEqBand('peak', 2500, 0, 1),
        createEqBand('highShelf', 8000)
      ]
    }
  },
  encode: ({ bands }) => encodeFilterBands(
    Array.from({ length: MAX_EQ_BAND_COUNT }, (_, index) => bands[index] ?? FLAT_BAND)
  )
}

// The Q values of a fourth-order Butterworth filter, and the Q that full resonance gives its second section.
const FILTER_SECTION_QS = [0.5412, 1.3066]
const MAX_RESONANT_Q = 10

export const filter = {
  engineTypeId: 10,
  params: {
    mode: defineChoiceParam(['lowPass', 'highPass', 'bandPass'], 'lowPass'),
    cutoffHz: defineLogarithmicParam('hz', { ...FREQUENCY_RANGE_HZ, defaultValue: 2000 }),
    resonance: definePercentParam(0.2)
  },
  encode: ({ mode, cutoffHz, resonance }) => {
    const [firstQ, secondQ] = FILTER_SECTION_QS
    const resonantQ = secondQ * (MAX_RESONANT_Q / secondQ) ** resonance
    return encodeFilterBands([firstQ, resonantQ].map((q) => createEqBand(mode, cutoffHz, 0, q)))
  }
}

export const distortion = {
  engineTypeId: 4,
  params: {
    driveDb: defineLinearParam('db', { min: 0, max: 40, defaultValue: 18 }),
    asymmetry: definePercentParam(0.3),
    toneHz: defineLogarithmicParam('hz', { min: 500, max: 16000, defaultValue: 6000 }),
    wetRatio: definePercentParam(1),
    outputDb: defineLinearParam('db', { min: -24, max: 12, defaultValue: 0 })
  }
}
