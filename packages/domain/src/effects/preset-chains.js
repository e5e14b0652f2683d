import { createEqBand } from './tone-effects.js'

function createEq (...bands) {
  return { type: 'eq', params: { bands } }
}

function createStage (type, params = {}) {
  return { type, params }
}

const voice = {
  warmVocal: [
    createStage('compressor', { thresholdDb: -18, ratio: 4, makeupDb: 7 }),
    createEq(
      createEqBand('highPass', 80),
      createEqBand('peak', 400, -3, 1),
      createEqBand('peak', 3000, 3, 0.8),
      createEqBand('highShelf', 10000, 2)
    ),
    createStage('reverb')
  ],
  popLead: [
    createEq(
      createEqBand('highPass', 100),
      createEqBand('peak', 300, -2.5, 1.2),
      createEqBand('peak', 4000, 2.5, 1),
      createEqBand('highShelf', 11000, 4)
    ),
    createStage('compressor', { thresholdDb: -22, ratio: 5, attackMs: 4, releaseMs: 80, makeupDb: 9 }),
    createStage('deEsser'),
    createStage('delay', { division: 'quarter', wetRatio: 0.1, feedback: 0.25, toneHz: 3500, isPingPong: true }),
    createStage('reverb', { wetRatio: 0.16, decaySeconds: 1.5, toneHz: 8000, preDelayMs: 30 })
  ],
  radio: [
    createEq(
      createEqBand('highPass', 70),
      createEqBand('lowShelf', 160, 3),
      createEqBand('peak', 500, -3, 1),
      createEqBand('peak', 3500, 4, 0.8)
    ),
    createStage('compressor', { thresholdDb: -26, ratio: 8, attackMs: 3, releaseMs: 70, makeupDb: 11 }),
    createStage('deEsser'),
    createStage('limiter')
  ],
  bigHall: [
    createEq(createEqBand('highPass', 90), createEqBand('highShelf', 9000, 2)),
    createStage('compressor', { ratio: 3, makeupDb: 5 }),
    createStage('reverb', { mode: 'hall', wetRatio: 0.36, decaySeconds: 3.6, size: 0.9, preDelayMs: 40 })
  ],
  telephone: [
    createEq(createEqBand('highPass', 450, 0, 1), createEqBand('peak', 1600, 5, 1), createEqBand('lowPass', 3200, 0, 1)),
    createStage('distortion', { driveDb: 12, toneHz: 4000 })
  ],
  slapback: [
    createStage('compressor', { makeupDb: 4 }),
    createStage('delay', { division: 'free', timeMs: 105, wetRatio: 0.26, feedback: 0.08, toneHz: 3500 })
  ],
  wideHarmony: [
    createEq(createEqBand('highPass', 160), createEqBand('peak', 2500, -2, 1), createEqBand('highShelf', 9000, 3)),
    createStage('compressor', { thresholdDb: -24, ratio: 5, makeupDb: 10 }),
    createStage('chorus', { rateHz: 0.5, wetRatio: 0.5 }),
    createStage('reverb', { mode: 'hall', wetRatio: 0.3, decaySeconds: 2.4 })
  ]
}

const podcast = {
  podcastVoice: [
    createEq(createEqBand('highPass', 75), createEqBand('peak', 300, -2, 1), createEqBand('peak', 3500, 2, 0.8)),
    createStage('compressor', { thresholdDb: -22, ratio: 2, attackMs: 30, releaseMs: 50, makeupDb: 5, kneeDb: 8 }),
    createStage('deEsser', { reductionDb: 6 })
  ],
  deepNarrator: [
    createEq(
      createEqBand('highPass', 55),
      createEqBand('lowShelf', 150, 4),
      createEqBand('peak', 450, -3, 1),
      createEqBand('highShelf', 8000, 2)
    ),
    createStage('compressor', { thresholdDb: -24, makeupDb: 9, kneeDb: 8 }),
    createStage('limiter')
  ],
  noisyRoom: [
    createStage('noiseReduction'),
    createStage('noiseGate', { reductionDb: 12, releaseMs: 180 }),
    createEq(createEqBand('highPass', 100), createEqBand('peak', 350, -3, 1.2), createEqBand('peak', 3000, 2, 1)),
    createStage('compressor', { thresholdDb: -20, ratio: 2.5, makeupDb: 6.5 })
  ],
  crispInterview: [
    createEq(
      createEqBand('highPass', 90),
      createEqBand('peak', 250, -3, 1),
      createEqBand('peak', 4500, 3.5, 0.8),
      createEqBand('highShelf', 10000, 2)
    ),
    createStage('compressor', { thresholdDb: -22, attackMs: 5, makeupDb: 9 }),
    createStage('deEsser', { thresholdDb: -33, reductionDb: 10 })
  ]
}

const guitar = {
  acousticShine: [
    createEq(createEqBand('highPass', 80), createEqBand('peak', 220, -3, 1.2), createEqBand('highShelf', 7000, 3.5)),
    createStage('compressor', { ratio: 2.5, attackMs: 20, makeupDb: 2 }),
    createStage('reverb', { mode: 'room', wetRatio: 0.2, decaySeconds: 0.9 })
  ],
  crunch: [
    createEq(createEqBand('highPass', 100), createEqBand('peak', 900, 4)),
    createStage('distortion', { driveDb: 22, asymmetry: 0.5, toneHz: 4500 }),
    createStage('reverb', { mode: 'room', wetRatio: 0.14, decaySeconds: 0.7 })
  ],
  soaringLead: [
    createStage('noiseGate'),
    createStage('distortion', { driveDb: 36, toneHz: 3800, outputDb: -3 }),
    createStage('delay', { division: 'dottedEighth', wetRatio: 0.24, feedback: 0.4, isPingPong: true }),
    createStage('reverb', { mode: 'hall', wetRatio: 0.2, decaySeconds: 2.5 })
  ],
  surf: [
    createStage('tremolo', { rateHz: 6, depth: 0.55 }),
    createStage('reverb', { wetRatio: 0.4, decaySeconds: 2.4, size: 0.3, toneHz: 4500 })
  ],
  jet: [createStage('distortion', { driveDb: 26 }), createStage('flanger', { rateHz: 0.15, feedback: 0.7 })]
}

const keys = {
  concertPiano: [
    createEq(createEqBand('peak', 300, -1.5, 1), createEqBand('highShelf', 6000, 2)),
    createStage('reverb', { mode: 'hall', wetRatio: 0.26, decaySeconds: 2.2, preDelayMs: 25 })
  ],
  vintageKeys: [
    createStage('distortion', { driveDb: 8, asymmetry: 0.6, wetRatio: 0.6 }),
    createStage('phaser', { rateHz: 0.3, feedback: 0.3 }),
    createStage('tremolo', { rateHz: 3.5, depth: 0.45, stereoSpread: 1 })
  ],
  dreamPad: [
    createStage('chorus', { rateHz: 0.35, depth: 0.8, wetRatio: 0.5 }),
    createStage('delay', { division: 'dottedQuarter', wetRatio: 0.25, feedback: 0.5, isPingPong: true }),
    createStage('reverb', { mode: 'hall', wetRatio: 0.5, decaySeconds: 7, size: 1 })
  ],
  loFiKeys: [
    createStage('chorus', { rateHz: 0.6, depth: 0.6, wetRatio: 0.85 }),
    createStage('distortion', { driveDb: 9 }),
    createStage('filter', { cutoffHz: 2600 })
  ]
}

const drums = {
  punchyKit: [
    createEq(createEqBand('peak', 65, 3.5, 1), createEqBand('peak', 400, -3.5, 1), createEqBand('peak', 4500, 3)),
    createStage('compressor', { thresholdDb: -16, attackMs: 25, releaseMs: 90, makeupDb: 3 }),
    createStage('limiter')
  ],
  liveRoom: [
    createStage('reverb', { mode: 'room', wetRatio: 0.3, decaySeconds: 0.7, size: 0.9, preDelayMs: 4 }),
    createStage('compressor', { thresholdDb: -20, attackMs: 15, makeupDb: 4 })
  ],
  crushed: [
    createStage('compressor', { thresholdDb: -32, ratio: 12, attackMs: 1, releaseMs: 50, makeupDb: 14 }),
    createStage('distortion', { driveDb: 16, wetRatio: 0.6, toneHz: 9000 }),
    createStage('limiter')
  ],
  nextDoor: [
    createStage('filter', { cutoffHz: 380, resonance: 0.3 }),
    createStage('reverb', { mode: 'room', wetRatio: 0.25, decaySeconds: 0.8 })
  ]
}

export const PRESET_CHAINS_BY_CATEGORY = { voice, podcast, guitar, keys, drums }
