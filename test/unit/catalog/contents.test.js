import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { INSTRUMENT_CATEGORIES, LOOP_INSTRUMENTS } from '@roomtone/domain/catalog/categories.js'
import { getEffectParamsSchema } from '@roomtone/domain/effects/definitions.js'
import { noteSchema } from '@roomtone/domain/entities.js'
import { findInstrument, listInstruments } from '#cli/catalog/instruments/list-instruments.js'
import { composeSets } from '#cli/catalog/loops/compose-sets.js'
import { EFFECT_CHAINS } from '#cli/catalog/loops/effect-chains.js'
import { listGenres } from '#cli/catalog/loops/list-genres.js'
import { listLoops } from '#cli/catalog/loops/list-loops.js'
import { collectLicenses } from '#cli/licenses/collect-licenses.js'
import { createDemoSong } from '#dev/catalog/demo-song.js'

const setsByGenre = composeSets(listGenres())
const composedLoops = setsByGenre.flat(2)
const countDistinct = (values) => new Set(values).size

test('there are at least 200 instruments', () => {
  assert.ok(listInstruments().length >= 200)
})

test('every instrument has an id of its own', () => {
  assert.equal(countDistinct(listInstruments().map(({ id }) => id)), listInstruments().length)
})

test('every category has instruments', () => {
  assert.deepEqual([...new Set(listInstruments().map(({ category }) => category))], INSTRUMENT_CATEGORIES)
})

test('there are at least 2,000 composed loops in at least 10 genres', () => {
  assert.ok(composedLoops.length >= 2000)
  assert.ok(countDistinct(composedLoops.map(({ genre }) => genre)) >= 10)
})

test('every loop has a name of its own', () => {
  assert.equal(countDistinct(listLoops().map(({ name }) => name)), listLoops().length)
})

test('no loop is another loop transposed or at another tempo', () => {
  const describeShape = ({ notes, key }) => notes
    .map(({ pitch, startTick }) => `${Math.floor(startTick / 40)}:${key ? pitch - notes[0].pitch : pitch}`)
    .sort()
    .join()
  const idsByShape = new Map()
  for (const loop of composedLoops) idsByShape.set(describeShape(loop), [...idsByShape.get(describeShape(loop)) ?? [], loop.id])

  assert.deepEqual([...idsByShape.values()].filter((ids) => ids.length > 1), [])
})

test('the parts of a set share their tempo, key and length', () => {
  for (const set of setsByGenre.flat()) {
    assert.equal(countDistinct(set.map(({ bpm, bars }) => `${bpm} ${bars}`)), 1)
    assert.equal(countDistinct(set.map(({ key }) => key).filter(Boolean)), 1)
  }
})

test('composing twice gives the same loops', () => {
  assert.deepEqual(composeSets(listGenres().slice(0, 1)), setsByGenre.slice(0, 1))
})

test('every composed note is a valid note', () => {
  assert.equal(composedLoops.find((loop) => !noteSchema.array().min(1).safeParse(loop.notes).success)?.id, undefined)
})

test('every loop names a sample set, an effect chain and a browser instrument that exist', () => {
  const isComplete = (loop) => findInstrument(loop.instrumentId) && loop.effects && LOOP_INSTRUMENTS.includes(loop.instrument)

  assert.equal(composedLoops.find((loop) => !isComplete(loop))?.id, undefined)
})

test('every effect chain has valid parameters', () => {
  for (const { type, params } of Object.values(EFFECT_CHAINS).flat()) {
    assert.ifError(getEffectParamsSchema(type).safeParse(params).error)
  }
})

test('the demo song lasts 60 seconds', () => {
  assert.equal(Math.max(...createDemoSong().clips.map((clip) => clip.startMs + clip.lengthMs)), 60_000)
})

test('the Credits page lists every library that the app imports', () => {
  const listNames = (licenses) => licenses.libraries.map(({ name }) => name)
  const committed = JSON.parse(readFileSync(new URL('../../../src/views/components/credits/licenses.json', import.meta.url)))

  assert.deepEqual(listNames(committed), listNames(collectLicenses()), 'Run node cli/build-licenses.js')
})
