import { useMemo, useState } from 'react'
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { clamp } from '@roomtone/domain/clamp.js'

import { getMaxScrollY, getRenderWindow, getZoomedView } from '#core/studio/viewport.js'

import { FrameContext, RenderWindowContext, ViewportContext } from './timeline-context.js'

function isSameWindow (first, second) {
  'worklet'
  return Object.keys(first).every((key) => first[key] === second[key])
}

function useViewportValues (initialView) {
  const scrollMs = useSharedValue(initialView.scrollMs)
  const scrollY = useSharedValue(initialView.scrollY)
  const pixelsPerMs = useSharedValue(initialView.pixelsPerMs)
  const layoutPixelsPerMs = useSharedValue(initialView.pixelsPerMs)
  const draft = useSharedValue(null)
  return useMemo(
    () => ({ scrollMs, scrollY, pixelsPerMs, layoutPixelsPerMs, draft }),
    [scrollMs, scrollY, pixelsPerMs, layoutPixelsPerMs, draft]
  )
}

/** Owns the scroll position and zoom of a surface of rows along time. `initialView` is `{ pixelsPerMs, startMs, scrollY }`. */
export function TimelineProvider ({ frame, initialView, children }) {
  const [view] = useState(() => ({
    ...getZoomedView({ pixelsPerMs: initialView.pixelsPerMs, focalMs: initialView.startMs, focalX: 0, frame }),
    scrollY: clamp(initialView.scrollY, 0, getMaxScrollY(frame))
  }))
  const viewport = useViewportValues(view)
  const { scrollMs, scrollY, pixelsPerMs, layoutPixelsPerMs } = viewport
  const { width, height, rowHeight } = frame
  const [initialWindow] = useState(() => getRenderWindow({ ...view, visibleMs: width / view.pixelsPerMs, height, rowHeight }))
  const [renderWindow, setRenderWindow] = useState(initialWindow)

  useAnimatedReaction(
    () => getRenderWindow({
      scrollMs: scrollMs.value,
      visibleMs: width / pixelsPerMs.value,
      pixelsPerMs: layoutPixelsPerMs.value,
      scrollY: scrollY.value,
      height,
      rowHeight
    }),
    (current, previous) => {
      if (!isSameWindow(current, previous ?? initialWindow)) scheduleOnRN(setRenderWindow, current)
    },
    [width, height, rowHeight]
  )

  const maxScrollY = getMaxScrollY(frame)
  useAnimatedReaction(
    () => scrollY.value > maxScrollY,
    (isPastEnd) => {
      if (isPastEnd) scrollY.value = maxScrollY
    },
    [maxScrollY]
  )

  return (
    <ViewportContext value={viewport}>
      <FrameContext value={frame}>
        <RenderWindowContext value={renderWindow}>{children}</RenderWindowContext>
      </FrameContext>
    </ViewportContext>
  )
}
