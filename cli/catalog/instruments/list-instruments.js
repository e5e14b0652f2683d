import { getSampleSetKey } from '@roomtone/domain/catalog/catalog-files.js'
import { INSTRUMENT_CATEGORIES } from '@roomtone/domain/catalog/categories.js'
import { createSlug } from '../create-slug.js'
import { DRUM_KITS } from './drum-kits.js'
import { SAMPLED_INSTRUMENTS } from './sampled-instruments.js'
import { FLUID_INSTRUMENTS, MUSESCORE_INSTRUMENTS } from './soundfont-instruments.js'

const isPiano = ({ category }) => category === 'piano'

const DEFINITIONS = [
  ...FLUID_INSTRUMENTS.filter(isPiano),
  ...DRUM_KITS,
  ...MUSESCORE_INSTRUMENTS,
  ...SAMPLED_INSTRUMENTS,
  ...FLUID_INSTRUMENTS.filter((instrument) => !isPiano(instrument))
].map((definition) => ({ id: createSlug(definition.name), ...definition }))

/** Every instrument as `{ id, name, category, source }`, in the order that the app lists them. */
export function listInstruments () {
  return INSTRUMENT_CATEGORIES.flatMap((category) => DEFINITIONS.filter((definition) => definition.category === category))
}

export function findInstrument (instrumentId) {
  return DEFINITIONS.find(({ id }) => id === instrumentId) ?? null
}

export function getInstrumentMetadata ({ id, name, category }, order) {
  return { id, name, category, order, sampleSetKey: getSampleSetKey(id) }
}
