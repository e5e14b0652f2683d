import { useDerivedValue } from 'react-native-reanimated'
import { clamp } from '@roomtone/domain/clamp.js'

import { getHandleOffset } from '#core/studio/hit-testing.js'

import { useFrame, useViewport } from './timeline-context.js'

const DEFAULT_MARGIN = 32

/**
 * Returns a shared `{ left, width, top, handleOffset }` on screen for `span`, or for the draft while a block of `kind` is dragged.
 * A span can be a million points long, so the box ends `margin` outside the lanes.
 */
export function useSpanBox (kind, { startMs, endMs, rowIndex = 0 }, margin = DEFAULT_MARGIN) {
  const { scrollMs, scrollY, pixelsPerMs, draft } = useViewport()
  const { width, rowHeight } = useFrame()
  return useDerivedValue(() => {
    const span = draft.value?.kind === kind ? draft.value : { startMs, endMs, rowIndex }
    const left = clamp((span.startMs - scrollMs.value) * pixelsPerMs.value, -margin, width + margin)
    const right = clamp((span.endMs - scrollMs.value) * pixelsPerMs.value, -margin, width + margin)
    const handleOffset = getHandleOffset((span.endMs - span.startMs) * pixelsPerMs.value)
    return { left, width: right - left, top: span.rowIndex * rowHeight - scrollY.value, handleOffset }
  })
}
