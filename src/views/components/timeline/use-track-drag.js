import { clamp } from '@roomtone/domain/clamp.js'
import { useMemo, useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectTracks } from '#core/project/selectors.js'
import { createTrackBlock } from '#core/studio/block-drag.js'
import { trackSelected } from '#core/studio/slice.js'
import { useOpenSheet } from '#views/hooks/use-open-sheet.js'
import { useServices } from '#views/hooks/use-services.js'

import { LANE_HEIGHT, TRACK_NAME_HEIGHT } from './dimensions.js'
import { useViewport } from './timeline-context.js'
import { HOLD_DURATION_MS, TAP_DISTANCE } from './use-lane-gesture.js'

/** Returns `{ trackId, rowIndex }` while a track is dragged, and otherwise null. */
function useTrackMove (activeDrag) {
  const { draft } = useViewport()
  const [rowIndex, setRowIndex] = useState(null)
  useAnimatedReaction(() => draft.value?.kind === 'track' ? draft.value.rowIndex : null, (current, previous) => {
    if (current !== previous) scheduleOnRN(setRowIndex, current)
  }, [])
  return activeDrag?.block.kind === 'track' ? { trackId: activeDrag.block.trackId, rowIndex: rowIndex ?? activeDrag.block.rowIndex } : null
}

/**
 * Holding a track's name lifts the track. A drag then reorders it, and a release in place opens its settings.
 * Returns the headers' `gesture`, the pending `move`, and `liftedTop`, a shared value with the lifted row's offset.
 */
export function useTrackDrag ({ controls, activeDrag }) {
  const { haptics } = useServices()
  const dispatch = useDispatch()
  const openSheet = useOpenSheet()
  const { scrollY } = useViewport()
  const trackIds = useSelector((state) => selectTracks(state).map((track) => track.id), shallowEqual)
  const hold = useSharedValue({ originY: 0, pointerY: 0, offsetY: 0, hasMoved: false })
  const maxTop = (trackIds.length - 1) * LANE_HEIGHT
  const liftedTop = useDerivedValue(() => clamp(scrollY.value + hold.value.pointerY - hold.value.offsetY, 0, maxTop))

  const gesture = useMemo(() => {
    const liftTrack = (trackId) => {
      haptics.playImpact('light')
      dispatch(trackSelected({ trackId }))
    }
    return Gesture.Pan()
      .maxPointers(1)
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onTouchesDown(({ changedTouches: [touch] }, stateManager) => {
        'worklet'
        const contentY = scrollY.value + touch.y
        // A slow tap on Mute or Solo must still reach its button.
        if (contentY % LANE_HEIGHT > TRACK_NAME_HEIGHT || contentY >= trackIds.length * LANE_HEIGHT) stateManager.fail()
      })
      .onStart(({ y }) => {
        'worklet'
        const rowIndex = clamp(Math.floor((scrollY.value + y) / LANE_HEIGHT), 0, trackIds.length - 1)
        hold.value = { originY: y, pointerY: y, offsetY: scrollY.value + y - rowIndex * LANE_HEIGHT, hasMoved: false }
        controls.start(createTrackBlock(trackIds, rowIndex), 'body', { x: 0, y })
        scheduleOnRN(liftTrack, trackIds[rowIndex])
      })
      .onUpdate(({ y }) => {
        'worklet'
        hold.value = { ...hold.value, pointerY: y, hasMoved: hold.value.hasMoved || Math.abs(y - hold.value.originY) >= TAP_DISTANCE }
        controls.move({ x: 0, y })
      })
      .onEnd((event, didSucceed) => {
        'worklet'
        controls.end(didSucceed)
        if (didSucceed && !hold.value.hasMoved) scheduleOnRN(openSheet, 'track')
      })
  }, [haptics, dispatch, openSheet, controls, scrollY, hold, trackIds])

  return { gesture, move: useTrackMove(activeDrag), liftedTop }
}
