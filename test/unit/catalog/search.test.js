import assert from 'node:assert/strict'
import { test } from 'node:test'
import { filterLoops } from '#core/catalog/search.js'
import { buildCatalogLoop } from '#test/fakes/create-fake-catalog.js'

const LOOPS = [
  buildCatalogLoop({ id: 'keys', name: 'Café keys', setName: 'Café', genre: 'Lo-fi', instrument: 'piano', bpm: 80, key: 'F#m' }),
  buildCatalogLoop({ id: 'beat', name: 'Stoop drums', setName: 'Stoop', genre: 'Hip-hop', instrument: 'drums', bpm: 100, key: null }),
  buildCatalogLoop({ id: 'bass', name: 'Stoop bass', setName: 'Stoop', genre: 'Hip-hop', instrument: 'bass', bpm: 101, key: 'Am' })
]

const CASES = [
  ['ignores case and accents', { searchText: 'CAFE' }, ['keys']],
  ['finds a hyphenated genre without its hyphen', { searchText: 'lofi' }, ['keys']],
  ['needs every word, in any order', { searchText: ' drums  hip hop ' }, ['beat']],
  ['finds a tempo', { searchText: '80 bpm' }, ['keys']],
  ['reads a musical sharp sign', { searchText: 'F♯m' }, ['keys']],
  ['treats punctuation as text', { searchText: '.*(' }, []],
  ['includes both ends of a tempo range', { tempoRange: { minBpm: 80, maxBpm: 100 } }, ['keys', 'beat']],
  ['combines genre and instrument', { genre: 'Hip-hop', instrument: 'bass' }, ['bass']],
  ['filters by key', { key: 'Am' }, ['bass']],
  ['filters by set', { setName: 'Stoop' }, ['beat', 'bass']]
]

for (const [behavior, filters, expectedIds] of CASES) {
  test(`filterLoops ${behavior}`, () => {
    assert.deepEqual(filterLoops(LOOPS, filters).map((loop) => loop.id), expectedIds)
  })
}
