import { createSelector } from '@reduxjs/toolkit'
import { listTrackEffects } from '@roomtone/domain/project-state.js'

import { selectJoinedRecordingId } from '#core/group-recording/selectors.js'
import { selectProjectState } from '#core/project/selectors.js'
import { selectSelectedTrack } from '#core/studio/selectors.js'

import {
  selectIsInputOpen,
  selectIsMonitoring,
  selectIsRecording,
  selectIsTakeStarting,
  selectTake,
  selectTakePositionMs
} from './selectors.js'

/** A group needs capture before its take too, for talkback. */
export function selectIsCaptureNeeded (state) {
  return selectIsRecording(state) || selectJoinedRecordingId(state) !== null
}

export function selectIsMicrophoneInUse (state) {
  return selectIsCaptureNeeded(state) || selectIsTakeStarting(state)
}

/** Returns the id of the track that the microphone goes to, or null. */
export function selectArmedTrackId (state) {
  if (!selectIsInputOpen(state)) return null
  const selectedTrack = selectSelectedTrack(state)
  return selectTake(state)?.trackId ?? (selectedTrack?.kind === 'audio' ? selectedTrack.id : null)
}

export const selectArmedEffects = createSelector([selectProjectState, selectArmedTrackId], (projectState, trackId) => {
  return projectState && trackId ? listTrackEffects(projectState, trackId).filter((effect) => effect.enabled) : []
})

export function selectMonitoredTrackId (state) {
  return selectIsMonitoring(state) ? selectArmedTrackId(state) : null
}

/** The clips that a take replaces are not played, except on the way to a punch-in. */
export function selectSilencedTrackId (state) {
  const take = selectTake(state)
  if (!take) return null
  return take.isPunch && selectTakePositionMs(state) < take.keptRange.startMs ? null : take.trackId
}
