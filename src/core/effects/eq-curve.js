import { designFilterSection, getResponseDb } from '@roomtone/domain/effects/filter-sections.js'
import { createEqBand, EQ_BAND_PARAMS, hasBandGain } from '@roomtone/domain/effects/tone-effects.js'

import { convertPositionToValue, convertValueToPosition, moveValue } from './knob-range.js'

// Points are shares of the graph's width and height, from its top left corner.

const CURVE_POINT_COUNT = 120
const { frequencyHz: FREQUENCY_RANGE } = EQ_BAND_PARAMS
const GRAPH_GAIN_RANGE = { min: -18, max: 18 }

export function getFrequencyX (frequencyHz) {
  return convertValueToPosition(frequencyHz, FREQUENCY_RANGE)
}

function getGainY (gainDb) {
  return 1 - convertValueToPosition(gainDb, GRAPH_GAIN_RANGE)
}

export function listCurvePoints (bands) {
  const sections = bands.map(designFilterSection)
  const gridFrequenciesHz = Array.from({ length: CURVE_POINT_COUNT + 1 }, (_, index) => (
    convertPositionToValue(index / CURVE_POINT_COUNT, FREQUENCY_RANGE)
  ))
  // A narrow band's tip would fall between two grid frequencies.
  return [...gridFrequenciesHz, ...bands.map((band) => band.frequencyHz)]
    .sort((first, second) => first - second)
    .map((frequencyHz) => ({ x: getFrequencyX(frequencyHz), y: getGainY(getResponseDb(sections, frequencyHz)) }))
}

export function getHandlePoint (band) {
  const gainDb = hasBandGain(band) ? band.gainDb : getResponseDb([designFilterSection(band)], band.frequencyHz)
  return { x: getFrequencyX(band.frequencyHz), y: getGainY(gainDb) }
}

/** `band` after its handle has moved by `x` and `y`. */
export function moveBand (band, { x, y }) {
  return {
    ...band,
    frequencyHz: moveValue(band.frequencyHz, x, FREQUENCY_RANGE),
    gainDb: hasBandGain(band) ? moveValue(band.gainDb, -y, GRAPH_GAIN_RANGE) : band.gainDb
  }
}

/** A flat band in the middle of the widest gap between `bands`. */
export function createBandInWidestGap (bands) {
  const edges = [0, ...bands.map((band) => getFrequencyX(band.frequencyHz)), 1].sort((first, second) => first - second)
  const gaps = edges.slice(1).map((edge, index) => edge - edges[index])
  const widestIndex = gaps.indexOf(Math.max(...gaps))
  return createEqBand('peak', convertPositionToValue(edges[widestIndex] + gaps[widestIndex] / 2, FREQUENCY_RANGE), 0, 1)
}
