import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useFrameCallback, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { getDraggedPlacement, isSamePlacement } from '#core/studio/block-drag.js'
import { getEdgeScrollSpeed } from '#core/studio/viewport.js'
import { useServices } from '#views/hooks/use-services.js'

import { useFrame, useViewport } from './timeline-context.js'
import { getContentPoint, scrollRowsBy, scrollTimeTo } from './viewport-motion.js'

const MAX_FRAME_DURATION_MS = 50

function getSnapIntervalMs (block, gridIntervalMs) {
  'worklet'
  return block.kind === 'marquee' ? 0 : gridIntervalMs
}

function getDraft ({ block, part, anchor, pointer }, viewport, frame, gridIntervalMs) {
  'worklet'
  const snapIntervalMs = getSnapIntervalMs(block, gridIntervalMs)
  const { timeMs, row, pixelsPerMs } = getContentPoint(viewport, frame, pointer)
  const deltaMs = timeMs - anchor.timeMs
  const deltaRows = row - anchor.row
  return { kind: block.kind, part, ...getDraggedPlacement({ block, part, deltaMs, deltaRows, snapIntervalMs, pixelsPerMs }) }
}

/** Returns whether the pointer is in an edge zone. */
function scrollAtEdges ({ block, part, origin, pointer }, viewport, frame, elapsedMs) {
  'worklet'
  const speedX = getEdgeScrollSpeed({ position: pointer.x, origin: origin.x, length: frame.width })
  const canChangeRow = (part === 'body' || part === 'corner') && block.rowIndexes.length > 1
  const speedY = canChangeRow ? getEdgeScrollSpeed({ position: pointer.y, origin: origin.y, length: frame.height }) : 0
  if (speedX === 0 && speedY === 0) return false
  scrollTimeTo(viewport, frame, viewport.scrollMs.value + speedX * elapsedMs / viewport.pixelsPerMs.value)
  scrollRowsBy(viewport, frame, speedY * elapsedMs)
  return true
}

/**
 * Drags one block at a time on the UI thread, writing its placement to `viewport.draft`.
 * Returns worklets for gestures to call, and `activeDrag` (`{ block, part, anchorMs }` or null), which changes twice a drag.
 * `onDrop({ block, part, placement })` is called on release when the placement has changed.
 */
export function useBlockDrag ({ snapIntervalMs, onDrop }) {
  const { haptics } = useServices()
  const viewport = useViewport()
  const frame = useFrame()
  const session = useSharedValue(null)
  const [activeDrag, setActiveDrag] = useState(null)

  const onDropRef = useRef(onDrop)
  useEffect(() => { onDropRef.current = onDrop })
  const playSnapHaptic = useCallback(() => haptics.playSelection(), [haptics])
  const finishDrag = useCallback((drop) => {
    if (drop) onDropRef.current(drop)
    setActiveDrag(null)
  }, [])

  const controls = useMemo(() => {
    const updateDraft = () => {
      'worklet'
      const previous = viewport.draft.value
      const draft = getDraft(session.value, viewport, frame, snapIntervalMs)
      if (previous !== null && isSamePlacement(previous, draft)) return
      viewport.draft.value = draft
      const isStep = previous !== null && (getSnapIntervalMs(draft, snapIntervalMs) > 0 || previous.rowIndex !== draft.rowIndex)
      if (isStep) scheduleOnRN(playSnapHaptic)
    }

    return {
      isDragging: () => {
        'worklet'
        return session.value !== null
      },
      start: (block, part, origin) => {
        'worklet'
        const anchor = getContentPoint(viewport, frame, origin)
        session.value = { block, part, origin, anchor, pointer: origin }
        viewport.draft.value = null
        updateDraft()
        scheduleOnRN(setActiveDrag, { block, part, anchorMs: anchor.timeMs })
      },
      move: (pointer) => {
        'worklet'
        if (session.value === null) return
        session.value = { ...session.value, pointer }
        updateDraft()
      },
      end: (isCommitted) => {
        'worklet'
        if (session.value === null) return
        const { block, part } = session.value
        const placement = getDraft(session.value, viewport, frame, snapIntervalMs)
        session.value = null
        scheduleOnRN(finishDrag, isCommitted && !isSamePlacement(placement, block) ? { block, part, placement } : null)
      },
      advance: ({ timeSincePreviousFrame }) => {
        'worklet'
        const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS)
        if (session.value !== null && scrollAtEdges(session.value, viewport, frame, elapsedMs)) updateDraft()
      }
    }
  }, [viewport, frame, session, snapIntervalMs, playSnapHaptic, finishDrag])

  const edgeScroll = useFrameCallback(controls.advance, false)
  useEffect(() => {
    edgeScroll.setActive(activeDrag !== null)
    // The draft outlives the gesture until React shows the edit, so the block never jumps back for a frame.
    if (activeDrag === null) viewport.draft.value = null
  }, [activeDrag, edgeScroll, viewport])

  return { controls, activeDrag }
}
