import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

import { findBlockPart } from '#core/studio/hit-testing.js'

import { useFrame, useViewport } from './timeline-context.js'
import { finishZoom, flingRows, flingTime, getContentPoint, scrollRowsBy, scrollTimeBy, stopScrolling, zoomTo } from './viewport-motion.js'

export const HOLD_DURATION_MS = 300
export const TAP_DISTANCE = 8

function usePinchGesture (controls) {
  const viewport = useViewport()
  const frame = useFrame()
  const start = useSharedValue(null)
  return useMemo(() => Gesture.Pinch()
    .onStart((event) => {
      'worklet'
      controls.end(false)
      start.value = { ...getContentPoint(viewport, frame, { x: event.focalX, y: 0 }), scale: event.scale }
    })
    .onUpdate((event) => {
      'worklet'
      // When one finger lifts first, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return
      const pixelsPerMs = start.value.pixelsPerMs * event.scale / start.value.scale
      zoomTo(viewport, frame, { pixelsPerMs, focalMs: start.value.timeMs, focalX: event.focalX })
    })
    .onEnd(() => {
      'worklet'
      finishZoom(viewport)
    }), [controls, viewport, frame, start])
}

/**
 * The lanes' gestures: tap, pinch, drag `selectedBlock`, hold any block to pick it up, and otherwise scroll.
 * `onTap(point)` and `onPickUp(point)` receive `{ timeMs, row, pixelsPerMs }`; `onPickUp` returns a block or null.
 * An empty block is drawn out from the held point.
 */
export function useLaneGesture ({ controls, selectedBlock, onTap, onPickUp }) {
  const viewport = useViewport()
  const frame = useFrame()
  const origin = useSharedValue({ x: 0, y: 0 })
  const isHolding = useSharedValue(false)
  const pinch = usePinchGesture(controls)

  return useMemo(() => {
    const startHeldDrag = (block) => {
      'worklet'
      if (isHolding.value) controls.start(block, block.startMs === block.endMs ? 'corner' : 'body', origin.value)
    }
    const pickUpBlock = (point) => {
      const block = onPickUp(point)
      if (block) scheduleOnUI(startHeldDrag, block)
    }
    const startSelectedDrag = () => {
      'worklet'
      const part = selectedBlock && findBlockPart(selectedBlock, getContentPoint(viewport, frame, origin.value))
      if (part !== null) controls.start(selectedBlock, part, origin.value)
      return part !== null
    }
    const createPan = () => Gesture.Pan()
      .maxPointers(1)
      .onChange((event) => {
        'worklet'
        if (controls.isDragging()) return controls.move({ x: event.x, y: event.y })
        scrollTimeBy(viewport, frame, -event.changeX)
        scrollRowsBy(viewport, frame, -event.changeY)
      })

    const pan = createPan()
      .minDistance(TAP_DISTANCE)
      .enableTrackpadTwoFingerGesture(true)
      .onBegin((event) => {
        'worklet'
        stopScrolling(viewport)
        origin.value = { x: event.x, y: event.y }
      })
      .onStart((event) => {
        'worklet'
        if (startSelectedDrag()) controls.move({ x: event.x, y: event.y })
      })
      .onEnd((event, didSucceed) => {
        'worklet'
        if (controls.isDragging()) return controls.end(didSucceed)
        if (!didSucceed) return
        flingTime(viewport, frame, -event.velocityX)
        flingRows(viewport, frame, -event.velocityY)
      })

    const hold = createPan()
      .activateAfterLongPress(HOLD_DURATION_MS)
      .onStart(() => {
        'worklet'
        isHolding.value = true
        if (!startSelectedDrag()) scheduleOnRN(pickUpBlock, getContentPoint(viewport, frame, origin.value))
      })
      .onEnd((event, didSucceed) => {
        'worklet'
        isHolding.value = false
        const isStationary = Math.hypot(event.x - origin.value.x, event.y - origin.value.y) < TAP_DISTANCE
        const isHoldingBlock = controls.isDragging() && viewport.draft.value?.part !== 'corner'
        const isSlowTap = didSucceed && isStationary && !isHoldingBlock
        controls.end(didSucceed && !isSlowTap)
        if (isSlowTap) scheduleOnRN(onTap, getContentPoint(viewport, frame, origin.value))
      })

    const tap = Gesture.Tap()
      .maxDistance(TAP_DISTANCE)
      .onEnd((event, didSucceed) => {
        'worklet'
        if (didSucceed) scheduleOnRN(onTap, getContentPoint(viewport, frame, { x: event.x, y: event.y }))
      })

    return Gesture.Simultaneous(pinch, Gesture.Race(hold, pan, tap))
  }, [viewport, frame, controls, selectedBlock, onTap, onPickUp, origin, isHolding, pinch])
}
