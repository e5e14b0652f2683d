import { useDerivedValue } from 'react-native-reanimated'

import { clamp } from '#core/studio/clamp.js'

import { useFrame, useViewport } from './timeline-context.js'

// A span can be a million points long. Its view ends this far outside the lanes.
const OFFSCREEN_MARGIN = 24

/** Returns a shared `{ left, width, top }` on screen for `span`, or for the draft while a block of `kind` is dragged. */
export function useSpanBox (kind, { startMs, endMs, rowIndex = 0 }) {
  const { scrollMs, scrollY, pixelsPerMs, draft } = useViewport()
  const { width, rowHeight } = useFrame()
  return useDerivedValue(() => {
    const span = draft.value?.kind === kind ? draft.value : { startMs, endMs, rowIndex }
    const left = clamp((span.startMs - scrollMs.value) * pixelsPerMs.value, -OFFSCREEN_MARGIN, width + OFFSCREEN_MARGIN)
    const right = clamp((span.endMs - scrollMs.value) * pixelsPerMs.value, -OFFSCREEN_MARGIN, width + OFFSCREEN_MARGIN)
    return { left, width: right - left, top: span.rowIndex * rowHeight - scrollY.value }
  })
}
