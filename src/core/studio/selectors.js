import { createSelector } from '@reduxjs/toolkit'
import { getProjectLengthMs, listMarkers } from '@roomtone/domain/project-state.js'

import { selectProject, selectProjectState, selectTracks } from '#core/project/selectors.js'
import { isPendingClip } from '#core/recording/pending-clip.js'
import { selectUserId } from '#core/session/selectors.js'

import { DEFAULT_SNAP_IDS, getSnapIntervalMs } from './grid.js'

const NONE = []

export function selectIsPodcast (state) {
  return selectProject(state)?.type === 'podcast'
}

export function selectClips (state) {
  return selectProjectState(state)?.clips
}

/** A clip that someone has deleted is no longer selected. */
export function selectSelectedClip (state) {
  return selectClips(state)?.[state.studio.selectedClipId] ?? null
}

export function selectSelectedClipId (state) {
  return selectSelectedClip(state)?.id ?? null
}

function selectDefaultTrack (state) {
  const tracks = selectTracks(state)
  return tracks.find((track) => track.participantId === selectUserId(state)) ?? tracks[0] ?? null
}

/** The selection follows the selected clip between tracks, and falls back to the user's voice track, then the first. */
export function selectSelectedTrack (state) {
  const trackId = selectSelectedClip(state)?.trackId ?? state.studio.selectedTrackId
  return selectProjectState(state)?.tracks[trackId] ?? selectDefaultTrack(state)
}

export function selectSelectedTrackId (state) {
  return selectSelectedTrack(state)?.id ?? null
}

export function selectSelectedRange (state) {
  return state.studio.selectedRange
}

export function selectPreviewRanges (state) {
  return state.studio.previewRanges
}

export function selectIsPianoRollCompact (state) {
  return state.studio.isPianoRollCompact
}

export function selectSnapId (state) {
  return state.studio.snapId ?? DEFAULT_SNAP_IDS[selectProject(state).type]
}

export function selectSnapIntervalMs (state) {
  return getSnapIntervalMs(selectProject(state), selectSnapId(state))
}

const selectClipsByTrackId = createSelector([selectClips], (clips = {}) => {
  const clipsByTrackId = {}
  for (const clip of Object.values(clips).sort((left, right) => left.stackOrder - right.stackOrder)) {
    clipsByTrackId[clip.trackId] ??= []
    clipsByTrackId[clip.trackId].push(clip)
  }
  return clipsByTrackId
})

/** Returns the track's clips from the bottom of the stack to the top. Compare results with `shallowEqual`. */
export function selectTrackClips (state, trackId) {
  return selectClipsByTrackId(state)[trackId] ?? NONE
}

export const selectProjectLengthMs = createSelector([selectClips], (clips = {}) => getProjectLengthMs({ clips }))

export const selectPendingClips = createSelector([selectClips], (clips = {}) => Object.values(clips).filter(isPendingClip))

export function selectHasPendingClips (state) {
  return selectPendingClips(state).length > 0
}

export const selectMarkers = createSelector(
  [(state) => selectProjectState(state)?.markers],
  (markers = {}) => listMarkers({ markers })
)

/** Returns the clips of every track but background music, which is a track that ducks under the others. */
export const selectForegroundClips = createSelector(
  [selectTracks, selectClipsByTrackId],
  (tracks, clipsByTrackId) => tracks.filter((track) => track.duckingDb === 0).flatMap((track) => clipsByTrackId[track.id] ?? [])
)
