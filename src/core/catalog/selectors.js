import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'
import { selectIsOffline } from '#core/connection/slice.js'

const MISSING = { status: 'missing', progress: 0 }

/** @returns {{ status: 'missing' | 'downloading' | 'downloaded' | 'failed', progress: number }} */
export function selectCatalogDownload (state, kind, id) {
  return state.catalog.downloads[kind][id] ?? MISSING
}

/** Offline, only the items on the device can be played or added. */
export function selectIsItemAvailable (state, kind, id) {
  return !selectIsOffline(state) || selectCatalogDownload(state, kind, id).status === 'downloaded'
}

export function selectLoopFilters (state) {
  return state.catalog.loopFilters
}

export function selectVerifiedFile (state, kind, id) {
  return state.catalog.verifiedFiles[kind][id] ?? null
}

/** @returns {number[] | null} amplitudes between 0 and 1 across one repeat, or null until the loop is downloaded */
export function selectLoopPeaks (state, loopId) {
  return selectVerifiedFile(state, 'loop', loopId)?.peaks ?? null
}

export function selectPlaybackInstruments (state) {
  return state.catalog.verifiedFiles.instrument
}

// The render plan compares entries by identity, so one file always maps to the same entry.
const getLoopMedia = weakMapMemoize((file) => ({ segmentPaths: [file.path] }))

export const selectPlaybackLoops = createSelector(
  [(state) => state.catalog.verifiedFiles.loop],
  (files) => Object.fromEntries(Object.entries(files).map(([loopId, file]) => [loopId, getLoopMedia(file)]))
)
