import { selectAssets } from '#core/media/selectors.js'
import { noticeShown } from '#core/notices/slice.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectProject, selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectUpload } from '#core/uploads/selectors.js'
import { convertFramesToMs, getTicksPerBar } from '@roomtone/domain/time.js'

import { isSamePlacement } from './block-drag.js'
import { createClipBlock, createLengthenOperation, createPlaceClipOperation, findClipAt, getClipSpan } from './clip-placement.js'
import { getMeter } from './grid.js'
import { nudgeBlock } from './nudge.js'
import { selectClips, selectSelectedClip, selectSelectedTrackId, selectSnapIntervalMs, selectTrackClips } from './selectors.js'
import { clipSelected } from './slice.js'
import { getBarPosition } from './time-format.js'

const UNSNAPPED_NUDGE_MS = 100
const NEW_NOTE_CLIP_BAR_COUNT = 4

/** A take that is still uploading has its length in the upload queue only. */
export function selectAssetDurationMs (state, assetId) {
  const frameCount = selectUpload(state, assetId)?.frameCount ?? selectAssets(state)[assetId]?.frameCount ?? 0
  return Math.floor(convertFramesToMs(frameCount))
}

export function markClipSelected (clip) {
  return clipSelected({ clipId: clip.id, trackId: clip.trackId })
}

/** Selects the clip and returns its block for a drag. */
export function startClipDrag (clip) {
  return (dispatch, getState) => {
    dispatch(markClipSelected(clip))
    const assetDurationMs = selectAssetDurationMs(getState(), clip.assetId)
    return createClipBlock({ clip, tracks: selectTracks(getState()), assetDurationMs })
  }
}

export function placeClip ({ clipId, part, placement }) {
  return (dispatch, getState) => {
    // A collaborator can delete the clip or the track during the drag.
    const clip = selectClips(getState())?.[clipId]
    const track = selectTracks(getState())[placement.rowIndex]
    if (!clip || !track) return
    const { tempoBpm } = selectProject(getState())
    const trackId = part === 'body' ? track.id : clip.trackId
    dispatch(submitOperation(createPlaceClipOperation({ clip, part, placement, trackId, tempoBpm })))
  }
}

export function nudgeClip (clip, nudgeName) {
  return (dispatch, getState) => {
    const block = dispatch(startClipDrag(clip))
    const { part, placement } = nudgeBlock(block, nudgeName, selectSnapIntervalMs(getState()) || UNSNAPPED_NUDGE_MS)
    if (!isSamePlacement(placement, block)) dispatch(placeClip({ clipId: clip.id, part, placement }))
  }
}

export function splitClipAtPlayhead (clip) {
  return (dispatch, getState, { createId }) => {
    const positionMs = Math.round(dispatch(getPlayheadMs()))
    const { startMs, endMs } = getClipSpan(clip)
    if (positionMs <= startMs || positionMs >= endMs) {
      dispatch(noticeShown({ messageKey: 'studio.clip.splitHint', tone: 'info' }))
      return
    }
    dispatch(submitOperation({ type: 'splitClip', clipId: clip.id, newClipId: createId(), positionMs }))
  }
}

/** Selects the copy, so that repeated taps lay out a row of copies. */
export function duplicateClip (clip) {
  return (dispatch, getState, { createId }) => {
    const newClipId = createId()
    const { isAccepted } = dispatch(submitOperation({ type: 'duplicateClip', clipId: clip.id, newClipId }))
    if (isAccepted) dispatch(clipSelected({ clipId: newClipId, trackId: clip.trackId }))
  }
}

export function updateClip (clipId, fields) {
  return submitOperation({ type: 'updateClip', clipId, fields })
}

/** Selects the clip under the playhead on the selected track, unless a clip is selected already. */
export function ensureClipSelected () {
  return (dispatch, getState) => {
    const state = getState()
    if (selectSelectedClip(state)) return
    const clip = findClipAt(selectTrackClips(state, selectSelectedTrackId(state)), dispatch(getPlayheadMs()), 1)
    if (clip) dispatch(markClipSelected(clip))
  }
}

/** Lengthens a note clip by one bar. */
export function appendBar (clip) {
  return (dispatch, getState) => {
    dispatch(submitOperation(createLengthenOperation(clip, getTicksPerBar(selectProject(getState()).timeSignature))))
  }
}

function addNoteClip (track, positionMs) {
  return (dispatch, getState, { createId }) => {
    const project = selectProject(getState())
    const ticksPerBar = getTicksPerBar(project.timeSignature)
    const clip = {
      id: createId(),
      trackId: track.id,
      name: track.name,
      notes: [],
      startTick: (getBarPosition(positionMs, getMeter(project)).bar - 1) * ticksPerBar,
      lengthTicks: NEW_NOTE_CLIP_BAR_COUNT * ticksPerBar
    }
    return dispatch(submitOperation({ type: 'addClip', clip })).isAccepted ? clip : null
  }
}

/** Selects the track's clip at the playhead, or adds an empty one at the playhead's bar. Returns whether a clip is selected. */
export function selectOrAddNoteClip (track) {
  return (dispatch, getState) => {
    if (selectSelectedClip(getState())?.trackId === track.id) return true
    const playheadMs = dispatch(getPlayheadMs())
    const clip = findClipAt(selectTrackClips(getState(), track.id), playheadMs, 0) ?? dispatch(addNoteClip(track, playheadMs))
    if (clip) dispatch(markClipSelected(clip))
    return clip !== null
  }
}
