import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

import { noticeShown } from '#core/notices/slice.js'
import { selectIsLoopEnabled, selectLoopRegion } from '#core/playback/selectors.js'
import { loopRegionChanged, loopToggled } from '#core/playback/slice.js'
import { getPlayheadMs, seekPlayback } from '#core/playback/thunks.js'
import { selectProject } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'

import { getClipSpan } from './clip-placement.js'
import { getMeter } from './grid.js'
import { selectHasPendingClips, selectProjectLengthMs, selectSelectedClip, selectSelectedRange } from './selectors.js'
import { rangeCleared, rangeSelected } from './slice.js'
import { formatTime } from './time-format.js'

const DEFAULT_RANGE_MS = 5000
const DEFAULT_LOOP_BAR_COUNT = 4

function createRange (startMs, lengthMs) {
  const endMs = Math.min(Math.max(0, startMs) + lengthMs, MAX_PROJECT_LENGTH_MS)
  return { startMs: Math.round(endMs - lengthMs), endMs: Math.round(endMs) }
}

function getDefaultLoopRegion (state, playheadMs) {
  const clip = selectSelectedClip(state)
  if (clip) return getClipSpan(clip)
  const project = selectProject(state)
  if (project.type === 'podcast') return createRange(playheadMs, DEFAULT_RANGE_MS)
  const { barMs } = getMeter(project)
  return createRange(Math.floor((playheadMs + 1) / barMs) * barMs, DEFAULT_LOOP_BAR_COUNT * barMs)
}

/** Turning the loop on loops the selected range or clip. Otherwise it keeps the last region, or starts one at the playhead. */
export function toggleLoop () {
  return (dispatch, getState) => {
    const state = getState()
    const wasEnabled = selectIsLoopEnabled(state)
    const hasReusableRegion = selectLoopRegion(state) !== null && selectSelectedClip(state) === null
    if (!wasEnabled) {
      const fallbackRegion = hasReusableRegion ? selectLoopRegion(state) : getDefaultLoopRegion(state, dispatch(getPlayheadMs()))
      dispatch(loopRegionChanged(selectSelectedRange(state) ?? fallbackRegion))
    }
    if (selectIsLoopEnabled(getState()) === wasEnabled) dispatch(loopToggled())
  }
}

/** Selects the part of a range that lies within the project's clips. Without such a part, the selection stays as it is. */
export function markRange ({ startMs, endMs }) {
  return (dispatch, getState) => {
    const range = { startMs, endMs: Math.min(endMs, selectProjectLengthMs(getState())) }
    if (range.startMs < range.endMs) dispatch(rangeSelected(range))
  }
}

/** Starts a range at the playhead, or just before the project's end when the playhead is past it. */
export function startRangeSelection () {
  return (dispatch, getState) => {
    const playheadMs = Math.round(dispatch(getPlayheadMs()))
    const lengthMs = selectProjectLengthMs(getState())
    dispatch(markRange(createRange(playheadMs < lengthMs ? playheadMs : lengthMs - DEFAULT_RANGE_MS, DEFAULT_RANGE_MS)))
  }
}

/** Moves the range's `edge` ('start' or 'end') to the playhead. Passing the other edge carries the range along. */
export function moveRangeEdgeToPlayhead (edge) {
  return (dispatch, getState) => {
    const { startMs, endMs } = selectSelectedRange(getState())
    const playheadMs = Math.round(dispatch(getPlayheadMs()))
    const range = edge === 'start' ? { startMs: playheadMs, endMs } : { startMs, endMs: playheadMs }
    const lengthMs = endMs - startMs
    const carriedRange = createRange(edge === 'start' ? playheadMs : playheadMs - lengthMs, lengthMs)
    dispatch(markRange(range.startMs < range.endMs ? range : carriedRange))
  }
}

export function getTotalLengthMs (ranges) {
  return ranges.reduce((totalMs, range) => totalMs + range.endMs - range.startMs, 0)
}

/** Removes `ranges` from every track and closes the gaps, as one undo step. Returns whether the project accepted it. */
export function rippleDeleteRanges (ranges) {
  return (dispatch, getState, { createId }) => {
    // A take that arrives after the cut would be uncut, and out of time with every other track.
    if (selectHasPendingClips(getState())) {
      dispatch(noticeShown({ messageKey: 'studio.awaitedTakes.refusal', tone: 'info' }))
      return false
    }
    const { isAccepted } = dispatch(submitOperation({ type: 'rippleDelete', ranges, idPrefix: createId() }))
    if (!isAccepted) return false
    dispatch(rangeCleared())
    dispatch(seekPlayback(ranges[0].startMs))
    dispatch(noticeShown({
      messageKey: 'studio.range.removed',
      values: { time: formatTime(getTotalLengthMs(ranges), 1) },
      tone: 'success'
    }))
    return true
  }
}
