import { defineLinearParam, defineLogarithmicParam } from './param-descriptors.js'

export const compressor = {
  engineTypeId: 3,
  hasGainReductionMeter: true,
  params: {
    thresholdDb: defineLinearParam('db', { min: -60, max: 0, defaultValue: -18 }),
    ratio: defineLogarithmicParam('ratio', { min: 1, max: 20, defaultValue: 4 }),
    attackMs: defineLogarithmicParam('ms', { min: 0.1, max: 300, defaultValue: 10 }),
    releaseMs: defineLogarithmicParam('ms', { min: 5, max: 2000, defaultValue: 120 }),
    makeupDb: defineLinearParam('db', { min: 0, max: 24, defaultValue: 0 }),
    kneeDb: defineLinearParam('db', { min: 0, max: 18, defaultValue: 3 })
  }
}

export const noiseGate = {
  engineTypeId: 7,
  hasGainReductionMeter: true,
  params: {
    thresholdDb: defineLinearParam('db', { min: -80, max: 0, defaultValue: -48 }),
    reductionDb: defineLinearParam('db', { min: 0, max: 80, defaultValue: 40 }),
    attackMs: defineLogarithmicParam('ms', { min: 0.5, max: 50, defaultValue: 3 }),
    holdMs: defineLogarithmicParam('ms', { min: 10, max: 500, defaultValue: 80 }),
    releaseMs: defineLogarithmicParam('ms', { min: 10, max: 1000, defaultValue: 100 })
  }
}

export const deEsser = {
  engineTypeId: 8,
  hasGainReductionMeter: true,
  params: {
    frequencyHz: defineLogarithmicParam('hz', { min: 2500, max: 12000, defaultValue: 5500 }),
    thresholdDb: defineLinearParam('db', { min: -60, max: 0, defaultValue: -30 }),
    reductionDb: defineLinearParam('db', { min: 0, max: 24, defaultValue: 8 })
  }
}

export const limiter = {
  engineTypeId: 9,
  hasGainReductionMeter: true,
  params: {
    inputGainDb: defineLinearParam('db', { min: 0, max: 24, defaultValue: 0 }),
    ceilingDb: defineLinearParam('db', { min: -24, max: 0, defaultValue: -1 }),
    releaseMs: defineLogarithmicParam('ms', { min: 10, max: 1000, defaultValue: 80 })
  }
}
