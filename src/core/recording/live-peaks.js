import { createSelector } from '@reduxjs/toolkit'
import { decodePeakByte, PEAK_RECORD_BYTE_COUNT } from '@roomtone/domain/assets/peaks.js'

import { selectLivePeaks, selectTake } from './selectors.js'
import { getPassName } from './take-clips.js'

export const LIVE_PEAKS_PER_SECOND = 25
const LIVE_PEAK_MS = 1000 / LIVE_PEAKS_PER_SECOND
// The engine reports 100 peaks a second.
const BYTES_PER_LIVE_PEAK = PEAK_RECORD_BYTE_COUNT * 100 / LIVE_PEAKS_PER_SECOND

/** The result is frozen, which stops Immer from walking an hour of peaks on every update. */
export function appendLivePeaks (livePeaks, peakBytes) {
  const newPeaks = []
  for (let offset = 0; offset < peakBytes.length; offset += PEAK_RECORD_BYTE_COUNT) {
    const index = Math.floor(offset / BYTES_PER_LIVE_PEAK)
    newPeaks[index] = Math.max(newPeaks[index] ?? 0, decodePeakByte(peakBytes[offset]))
  }
  return Object.freeze(livePeaks.concat(newPeaks))
}

/** Returns `{ name, startMs, peaks }` of the part of the take that is drawn: in a loop recording, the current pass. */
export const selectLivePass = createSelector([selectTake, selectLivePeaks], (take, peaks) => {
  const { name = '', startMs = 0, loopRegion, keptRange } = take ?? {}
  const positionMs = startMs + peaks.length * LIVE_PEAK_MS
  const loopLengthMs = loopRegion ? loopRegion.endMs - loopRegion.startMs : 0
  const passIndex = loopRegion ? Math.max(0, Math.floor((positionMs - loopRegion.startMs) / loopLengthMs)) : 0
  const passStartMs = passIndex > 0 ? loopRegion.startMs : Math.max(startMs, keptRange?.startMs ?? 0)
  const firstPeakIndex = Math.round((passStartMs + passIndex * loopLengthMs - startMs) / LIVE_PEAK_MS)
  return { name: passIndex > 0 ? getPassName(name, passIndex) : name, startMs: passStartMs, peaks: peaks.slice(firstPeakIndex) }
})
