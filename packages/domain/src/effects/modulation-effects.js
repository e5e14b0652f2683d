import { defineLogarithmicParam, definePercentParam } from './param-descriptors.js'

function defineRateParam (defaultValue, max = 8) {
  return defineLogarithmicParam('hz', { min: 0.05, max, defaultValue })
}

export const chorus = {
  engineTypeId: 5,
  params: { rateHz: defineRateParam(0.8), depth: definePercentParam(0.5), wetRatio: definePercentParam(0.4) }
}

export const phaser = {
  engineTypeId: 11,
  params: {
    rateHz: defineRateParam(0.4),
    depth: definePercentParam(0.7),
    feedback: definePercentParam(0.4, 0.9),
    wetRatio: definePercentParam(0.5)
  }
}

export const flanger = {
  engineTypeId: 12,
  params: {
    rateHz: defineRateParam(0.25),
    depth: definePercentParam(0.7),
    feedback: definePercentParam(0.5, 0.9),
    wetRatio: definePercentParam(0.5)
  }
}

export const tremolo = {
  engineTypeId: 13,
  params: {
    rateHz: defineRateParam(5, 20),
    depth: definePercentParam(0.6),
    shape: definePercentParam(0),
    stereoSpread: definePercentParam(0)
  }
}
