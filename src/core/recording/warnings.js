import { convertMsToFrames } from '@roomtone/domain/time.js'

import { selectFreeBytes, selectRoute, selectSecondsLeft, selectTake, selectTakeProgress } from './selectors.js'
import { getStorageTimeLeftMs } from './storage-limits.js'

const SILENCE_FRAMES = convertMsToFrames(5000)
const CLIPPING_HOLD_FRAMES = convertMsToFrames(3000)
const TIME_LEFT_WARNING_SECONDS = 5 * 60
const STORAGE_WARNING_MS = 15 * 60 * 1000
const MIN_FULL_BAND_SAMPLE_RATE = 44100

function isInputSilent (state) {
  return !selectTake(state)?.isMuted && selectTakeProgress(state).zeroFrameCount >= SILENCE_FRAMES
}

function isInputClipping (state) {
  const { frameCount, lastClippedFrame } = selectTakeProgress(state)
  return lastClippedFrame !== null && frameCount - lastClippedFrame < CLIPPING_HOLD_FRAMES
}

function isStorageLow (state) {
  return selectFreeBytes(state) !== null && getStorageTimeLeftMs(selectFreeBytes(state)) < STORAGE_WARNING_MS
}

function isNearTimeLimit (state) {
  const take = selectTake(state)
  return take !== null && !take.isPunch && !take.loopRegion && selectSecondsLeft(state) < TIME_LEFT_WARNING_SECONDS
}

function isInputNarrowBand (state) {
  const input = selectRoute(state)?.input
  if (!input) return false
  // Android resamples a Bluetooth microphone before the app sees it, so its rate says nothing.
  return input.kind === 'bluetooth' || (input.sampleRate > 0 && input.sampleRate < MIN_FULL_BAND_SAMPLE_RATE)
}

const WARNINGS_BY_URGENCY = [
  ['silence', isInputSilent],
  ['clipping', isInputClipping],
  ['timeLimit', isNearTimeLimit],
  ['lowStorage', isStorageLow],
  ['lowQuality', isInputNarrowBand]
]

/** Returns the name of the most urgent warning, or null. */
export function selectRecordingWarning (state) {
  return WARNINGS_BY_URGENCY.find(([, isActive]) => isActive(state))?.[0] ?? null
}
