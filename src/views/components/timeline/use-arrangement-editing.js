import { useCallback, useMemo } from 'react'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { selectIsLoopEnabled, selectLoopRegion } from '#core/playback/selectors.js'
import { loopRegionChanged } from '#core/playback/slice.js'
import { seekPlayback } from '#core/playback/thunks.js'
import { selectTracks } from '#core/project/selectors.js'
import { createSpanBlock } from '#core/studio/block-drag.js'
import { createClipBlock, getClipSpan } from '#core/studio/clip-placement.js'
import { markClipSelected, startClipDrag, placeClip, selectAssetDurationMs } from '#core/studio/clip-thunks.js'
import { findTouchedItem } from '#core/studio/hit-testing.js'
import { markRange } from '#core/studio/range-thunks.js'
import {
  selectSelectedClip,
  selectSelectedClipId,
  selectSelectedRange,
  selectSelectedTrackId,
  selectSnapIntervalMs,
  selectTrackClips
} from '#core/studio/selectors.js'
import { trackSelected } from '#core/studio/slice.js'
import { reorderTrack } from '#core/studio/track-thunks.js'
import { TOUCH_TARGET_SIZE } from '#styles/spacing.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useServices } from '#views/hooks/use-services.js'

import { useBlockDrag } from './use-block-drag.js'
import { useLaneGesture } from './use-lane-gesture.js'

function createDropAction ({ block, part, placement }) {
  if (block.kind === 'clip') return placeClip({ clipId: block.clipId, part, placement })
  if (block.kind === 'track') return reorderTrack(block.trackId, placement.rowIndex)
  const span = { startMs: Math.round(placement.startMs), endMs: Math.round(placement.endMs) }
  if (block.kind === 'playhead') return seekPlayback(span.startMs)
  return block.kind === 'loop' ? loopRegionChanged(span) : markRange(span)
}

function findTargetAt (state, { timeMs, row, pixelsPerMs }) {
  const track = selectTracks(state)[Math.floor(row)] ?? null
  const touch = { timeMs, minLengthMs: TOUCH_TARGET_SIZE / pixelsPerMs, getSpan: getClipSpan }
  return { track, clip: track && findTouchedItem(selectTrackClips(state, track.id), touch) }
}

function useSpanBlock (kind, span) {
  return useMemo(() => span && createSpanBlock(kind, span), [kind, span])
}

function useSelectedClipBlock () {
  const clip = useSelector(selectSelectedClip)
  const tracks = useSelector(selectTracks)
  const assetDurationMs = useSelector((state) => selectAssetDurationMs(state, clip?.assetId))
  return useMemo(() => clip && createClipBlock({ clip, tracks, assetDurationMs }), [clip, tracks, assetDurationMs])
}

/** Connects the timeline's gestures to the selection and to operations. */
export function useArrangementEditing () {
  const { haptics } = useServices()
  const dispatch = useDispatch()
  const store = useStore()
  const openSheet = useOpenSheet()
  const snapIntervalMs = useSelector(selectSnapIntervalMs)
  const clipBlock = useSelectedClipBlock()
  const rangeBlock = useSpanBlock('range', useSelector(selectSelectedRange))
  const loopBlock = useSpanBlock('loop', useSelector((state) => selectIsLoopEnabled(state) ? selectLoopRegion(state) : null))
  const { controls, activeDrag } = useBlockDrag({ snapIntervalMs, onDrop: (drop) => dispatch(createDropAction(drop)) })

  const selectAtPoint = useCallback((point) => {
    const state = store.getState()
    const { track, clip } = findTargetAt(state, point)
    // While a range is selected, taps place the playhead that "Start here" and "End here" use.
    if (selectSelectedRange(state)) dispatch(seekPlayback(point.timeMs))
    else if (!clip) dispatch(trackSelected({ trackId: track?.id ?? selectSelectedTrackId(state) }))
    else if (clip.id === selectSelectedClipId(state)) openSheet(clip.notes ? 'note-editor' : 'clip')
    else dispatch(markClipSelected(clip))
  }, [store, dispatch, openSheet])

  const pickUpAtPoint = useCallback((point) => {
    const { clip } = findTargetAt(store.getState(), point)
    const isMarkingRange = selectSelectedRange(store.getState()) !== null
    if (!clip && !isMarkingRange) return null
    haptics.playImpact('light')
    return isMarkingRange ? createSpanBlock('range', { startMs: point.timeMs, endMs: point.timeMs }) : dispatch(startClipDrag(clip))
  }, [store, dispatch, haptics])

  const laneGesture = useLaneGesture({ controls, selectedBlock: rangeBlock ?? clipBlock, onTap: selectAtPoint, onPickUp: pickUpAtPoint })
  return { controls, activeDrag, laneGesture, clipBlock, rangeBlock, loopBlock, snapIntervalMs }
}
