import { weakMapMemoize } from '@reduxjs/toolkit'
import { normalizeSearchText } from '@roomtone/domain/search-text.js'

function getSearchText ({ name, category, genre, instrument, bpm, key }) {
  const fields = [name, category, genre, instrument, bpm && `${bpm}bpm`, key]
  return normalizeSearchText(fields.filter(Boolean).join(' '))
}

/** Computed once for each list of entries. Call it ahead of the first keystroke to keep that one fast. */
export const getSearchIndex = weakMapMemoize((entries) => entries.map((entry) => ({ entry, text: getSearchText(entry) })))

function filterEntries (entries, searchText, matchesFilters) {
  let matches = getSearchIndex(entries)
  for (const term of normalizeSearchText(searchText).split(/\s+/)) {
    matches = matches.filter(({ text }) => text.includes(term))
  }
  return matches.map(({ entry }) => entry).filter(matchesFilters)
}

export function filterInstruments (instruments, { searchText = '', category = null }) {
  return filterEntries(instruments, searchText, (instrument) => !category || instrument.category === category)
}

/** Every filter is optional. `tempoRange` is `{ minBpm, maxBpm }`, inclusive. */
export function filterLoops (loops, { searchText = '', genre, instrument, tempoRange, key, setName }) {
  return filterEntries(loops, searchText, (loop) =>
    (!genre || loop.genre === genre) &&
    (!instrument || loop.instrument === instrument) &&
    (!key || loop.key === key) &&
    (!setName || loop.setName === setName) &&
    (!tempoRange || (loop.bpm >= tempoRange.minBpm && loop.bpm <= tempoRange.maxBpm))
  )
}

/** The distinct values of one field, in order of first appearance. */
export function listFieldValues (entries, field) {
  return [...new Set(entries.map((entry) => entry[field]))].filter(Boolean)
}
