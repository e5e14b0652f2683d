import { useDerivedValue } from 'react-native-reanimated'
import { clamp } from '@roomtone/domain/clamp.js'

import { useFrame, useViewport } from './timeline-context.js'

const DEFAULT_MARGIN = 24

/**
 * Returns a shared `{ left, width, top }` on screen for `span`, or for the draft while a block of `kind` is dragged.
 * A span can be a million points long, so the box ends `margin` outside the lanes.
 */
export function useSpanBox (kind, { startMs, endMs, rowIndex = 0 }, margin = DEFAULT_MARGIN) {
  const { scrollMs, scrollY, pixelsPerMs, draft } = useViewport()
  const { width, rowHeight } = useFrame()
  return useDerivedValue(() => {
    const span = draft.value?.kind === kind ? draft.value : { startMs, endMs, rowIndex }
    const left = clamp((span.startMs - scrollMs.value) * pixelsPerMs.value, -margin, width + margin)
    const right = clamp((span.endMs - scrollMs.value) * pixelsPerMs.value, -margin, width + margin)
    return { left, width: right - left, top: span.rowIndex * rowHeight - scrollY.value }
  })
}
