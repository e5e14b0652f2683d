import { getPitchClass, MAJOR_SCALE_SEMITONES, MINOR_SCALE_SEMITONES, PITCH_CLASS_NAMES } from '../pitch.js'
import { defineChoiceParam, defineLinearParam, definePercentParam } from './param-descriptors.js'

const SCALE_INTERVALS = {
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  major: MAJOR_SCALE_SEMITONES,
  minor: MINOR_SCALE_SEMITONES,
  pentatonic: [0, 2, 4, 7, 9]
}

/** For each pitch class from C, whether the scale contains it. */
export function getScaleMask ({ key, scale }) {
  const rootIndex = PITCH_CLASS_NAMES.indexOf(key)
  return PITCH_CLASS_NAMES.map((_, index) => SCALE_INTERVALS[scale].includes(getPitchClass(index - rootIndex)))
}

export const vocalTuner = {
  engineTypeId: 6,
  params: {
    key: defineChoiceParam(PITCH_CLASS_NAMES, 'C'),
    scale: defineChoiceParam(Object.keys(SCALE_INTERVALS), 'chromatic'),
    retuneMs: defineLinearParam('ms', { min: 0, max: 400, defaultValue: 40 }),
    correctionAmount: definePercentParam(1)
  },
  encode: (params) => [params.retuneMs, params.correctionAmount, ...getScaleMask(params).map(Number)]
}

export const noiseReduction = {
  engineTypeId: 14,
  hasGainReductionMeter: true,
  params: {
    reductionDb: defineLinearParam('db', { min: 0, max: 30, defaultValue: 18 }),
    sensitivity: definePercentParam(0.5)
  }
}
