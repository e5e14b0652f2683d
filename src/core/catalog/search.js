import { weakMapMemoize } from '@reduxjs/toolkit'

/** Ignores case, accents and hyphens, so that "lofi" finds "Lo-fi" and "hip hop" finds "Hip-hop". */
function normalizeText (text) {
  return text.toLowerCase().normalize('NFD').replace(/[\u0300-\u036f-]/g, '').replace(/♯/g, '#').replace(/♭/g, 'b')
}

function getSearchText ({ name, category, genre, instrument, bpm, key }) {
  const fields = [name, category, genre, instrument, bpm && `${bpm}bpm`, key]
  return normalizeText(fields.filter(Boolean).join(' '))
}

/** Computed once for each list of entries. Call it ahead of the first keystroke to keep that one fast. */
export const getSearchIndex = weakMapMemoize((entries) => entries.map(getSearchText))

function filterEntries (entries, searchText, matchesFilters) {
  const searchIndex = getSearchIndex(entries)
  const terms = normalizeText(searchText).split(/\s+/).filter(Boolean)
  return entries.filter((entry, index) => matchesFilters(entry) && terms.every((term) => searchIndex[index].includes(term)))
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
