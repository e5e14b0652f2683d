import { SAMPLE_RATE } from '../time.js'

/**
 * One state-variable filter section. Its response is
 * `inputMix + (bandPassMix * s + lowPassMix) / (s^2 + damping * s + 1)`, where `s` is relative to `cutoff`.
 * The section stays stable while these five values are interpolated, even between two filter types.
 *
 * @typedef {{ cutoff: number, damping: number, inputMix: number, bandPassMix: number, lowPassMix: number }} FilterSection
 */

// The responses equal those of the Audio EQ Cookbook, whose `A` is `amplitude`.
const SECTION_DESIGNS = {
  peak: ({ damping, amplitude }) => ({
    damping: damping / amplitude,
    inputMix: 1,
    bandPassMix: damping * (amplitude - 1 / amplitude)
  }),
  lowShelf: ({ cutoff, damping, amplitude }) => ({
    cutoff: cutoff / Math.sqrt(amplitude),
    inputMix: 1,
    bandPassMix: damping * (amplitude - 1),
    lowPassMix: amplitude ** 2 - 1
  }),
  highShelf: ({ cutoff, damping, amplitude }) => ({
    cutoff: cutoff * Math.sqrt(amplitude),
    inputMix: amplitude ** 2,
    bandPassMix: damping * (1 - amplitude) * amplitude,
    lowPassMix: 1 - amplitude ** 2
  }),
  highPass: ({ damping }) => ({ inputMix: 1, bandPassMix: -damping, lowPassMix: -1 }),
  lowPass: () => ({ lowPassMix: 1 }),
  bandPass: ({ damping }) => ({ bandPassMix: damping })
}

function prewarpFrequency (frequencyHz) {
  return Math.tan(Math.PI * frequencyHz / SAMPLE_RATE)
}

/** @returns {FilterSection} */
export function designFilterSection ({ type, frequencyHz, gainDb = 0, q }) {
  const cutoff = prewarpFrequency(frequencyHz)
  const damping = 1 / q
  const design = SECTION_DESIGNS[type]({ cutoff, damping, amplitude: 10 ** (gainDb / 40) })
  return { cutoff, damping, inputMix: 0, bandPassMix: 0, lowPassMix: 0, ...design }
}

function getSectionPowerGain (section, frequencyHz) {
  const relativeFrequency = prewarpFrequency(frequencyHz) / section.cutoff
  const denominatorReal = 1 - relativeFrequency ** 2
  const denominatorImaginary = section.damping * relativeFrequency
  const numeratorReal = section.inputMix * denominatorReal + section.lowPassMix
  const numeratorImaginary = section.inputMix * denominatorImaginary + section.bandPassMix * relativeFrequency
  return (numeratorReal ** 2 + numeratorImaginary ** 2) / (denominatorReal ** 2 + denominatorImaginary ** 2)
}

/** The gain of `sections` in series at `frequencyHz`. */
export function getResponseDb (sections, frequencyHz) {
  return sections.reduce((totalDb, section) => totalDb + 10 * Math.log10(getSectionPowerGain(section, frequencyHz)), 0)
}

export function encodeFilterBands (bands) {
  return bands.map(designFilterSection).flatMap(({ cutoff, damping, inputMix, bandPassMix, lowPassMix }) => (
    [cutoff, damping, inputMix, bandPassMix, lowPassMix]
  ))
}
