import { convertFramesToMs } from '@roomtone/domain/time.js'

import { getMaxFrameCount } from './take-clips.js'

const NO_TAKES = []

export const selectRoute = (state) => state.recording.route
export const selectIsInputOpen = (state) => state.recording.isInputOpen
export const selectIsInputKeptOpen = (state) => state.recording.isInputKeptOpen
export const selectIsMonitoring = (state) => state.recording.isMonitoring
export const selectIsPunchEnabled = (state) => state.recording.isPunchEnabled
export const selectIsTakeStarting = (state) => state.recording.isStarting
export const selectTake = (state) => state.recording.take
export const selectTakeProgress = (state) => state.recording.progress
export const selectLivePeaks = (state) => state.recording.livePeaks
export const selectFreeBytes = (state) => state.recording.freeBytes
export const selectRecordingDialog = (state) => state.recording.dialog
export const selectAreRecoveredTakesLoaded = (state) => state.recording.recoveredTakes !== null
export const selectRecoveredTakes = (state) => state.recording.recoveredTakes ?? NO_TAKES

export const selectIsRecording = (state) => selectTake(state) !== null
export const selectIsRecordPanelOpen = selectIsInputOpen
export const selectIsSpeakerOutput = (state) => selectRoute(state)?.output.kind === 'speaker'

/** Returns the timeline position of the take's newest frame, not counting loop passes; 0 without a take. */
export function selectTakePositionMs (state) {
  return (selectTake(state)?.startMs ?? 0) + convertFramesToMs(selectTakeProgress(state).frameCount)
}

/** Returns the whole seconds until the take stops by itself, or null without a take. */
export function selectSecondsLeft (state) {
  const take = selectTake(state)
  if (!take) return null
  const framesLeft = getMaxFrameCount(take) - selectTakeProgress(state).frameCount
  return Math.max(0, Math.floor(convertFramesToMs(framesLeft) / 1000))
}
