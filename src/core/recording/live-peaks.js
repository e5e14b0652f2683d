import { createSelector } from '@reduxjs/toolkit'
import { decodePeakByte, PEAK_RECORD_BYTE_COUNT } from '@roomtone/domain/assets/peaks.js'

import { selectLivePeaks, selectTake } from './selectors.js'
import { getPassName } from './take-clips.js'

const ENGINE_PEAK_MS = 10
// At this count the resolution halves, so an hour takes no more memory than four minutes.
const MAX_PEAK_COUNT = 6000

function halveResolution ({ peaks, peakDurationMs, durationMs }) {
  const pairCount = Math.ceil(peaks.length / 2)
  const mergedPeaks = Array.from({ length: pairCount }, (_, index) => Math.max(peaks[2 * index], peaks[2 * index + 1] ?? 0))
  return { peaks: mergedPeaks, peakDurationMs: 2 * peakDurationMs, durationMs }
}

/** The result is frozen, which stops Immer from walking every peak on each update. */
export function appendLivePeaks (livePeaks, peakBytes) {
  const peaks = [...livePeaks.peaks]
  let { durationMs } = livePeaks
  for (let offset = 0; offset < peakBytes.length; offset += PEAK_RECORD_BYTE_COUNT) {
    const index = Math.floor(durationMs / livePeaks.peakDurationMs)
    peaks[index] = Math.max(peaks[index] ?? 0, decodePeakByte(peakBytes[offset]))
    durationMs += ENGINE_PEAK_MS
  }
  const appended = { ...livePeaks, peaks, durationMs }
  return Object.freeze(peaks.length > MAX_PEAK_COUNT ? halveResolution(appended) : appended)
}

function getCurrentPass ({ name, startMs, loopRegion, keptRange }, durationMs) {
  const loopLengthMs = loopRegion && loopRegion.endMs - loopRegion.startMs
  const passIndex = loopRegion ? Math.floor((startMs + durationMs - loopRegion.startMs) / loopLengthMs) : 0
  if (passIndex > 0) {
    return {
      name: getPassName(name, passIndex),
      startMs: loopRegion.startMs,
      offsetMs: loopRegion.startMs + passIndex * loopLengthMs - startMs
    }
  }
  const clipStartMs = Math.max(startMs, keptRange?.startMs ?? 0)
  return { name, startMs: clipStartMs, offsetMs: clipStartMs - startMs }
}

/** Returns the part of the take that is drawn, which in a loop recording is the current pass; null without a take. */
export const selectLivePass = createSelector([selectTake, selectLivePeaks], (take, { peaks, peakDurationMs, durationMs }) => {
  if (!take) return null
  const { name, startMs, offsetMs } = getCurrentPass(take, durationMs)
  return { name, startMs, peaks: peaks.slice(Math.round(offsetMs / peakDurationMs)), peaksPerSecond: 1000 / peakDurationMs }
})
