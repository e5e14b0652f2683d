import { getLoopKey } from '@roomtone/domain/catalog/catalog-files.js'
import { THUMBNAIL_STEP_COUNT, encodeThumbnail } from '@roomtone/domain/catalog/thumbnail.js'
import { composeSets } from './compose-sets.js'
import { listGenres } from './list-genres.js'
import { TICKS_PER_STEP } from './patterns.js'
import { RECORDED_LOOPS } from './recorded-loops.js'

const ENERGY_RATIO_PER_STEP = 0.8

let loops = null

/**
 * Every built-in loop. A composed one has `notes` and a recorded one has `path`.
 * The genres take turns, a set at a time, so that the top of the browser shows the catalog's range.
 */
export function listLoops () {
  if (loops) return loops
  const setsByGenre = composeSets(listGenres())
  const setCount = Math.max(...setsByGenre.map((sets) => sets.length))
  const composedLoops = Array.from({ length: setCount }, (_, setIndex) => setsByGenre.flatMap((sets) => sets[setIndex] ?? []))
  loops = [...composedLoops.flat(), ...RECORDED_LOOPS]
  return loops
}

export function findLoop (loopId) {
  return listLoops().find(({ id }) => id === loopId) ?? null
}

/** Draws a loop that is not rendered yet from the decay of its notes. */
function estimateThumbnail ({ notes = [] }) {
  const energies = new Array(THUMBNAIL_STEP_COUNT).fill(0)
  for (const { startTick, lengthTicks, velocity } of notes) {
    const firstStep = Math.floor(startTick / TICKS_PER_STEP)
    const endStep = Math.min(THUMBNAIL_STEP_COUNT, (startTick + lengthTicks) / TICKS_PER_STEP)
    for (let step = firstStep; step < endStep; step++) energies[step] += velocity ** 4 * ENERGY_RATIO_PER_STEP ** (step - firstStep)
  }
  const highestEnergy = Math.max(...energies) || 1
  return encodeThumbnail(energies.map((energy) => Math.sqrt(energy / highestEnergy)))
}

/** `thumbnail` is the one that the build measured. */
export function getLoopMetadata (loop, order, thumbnail = estimateThumbnail(loop)) {
  const { id, name, setName, genre, instrument, bpm, key, bars } = loop
  return { id, name, setName, genre, instrument, bpm, key, bars, order, thumbnail, storageKey: getLoopKey(id) }
}
