import { cancelAnimation, withDecay } from 'react-native-reanimated'
import { clamp } from '@roomtone/domain/clamp.js'

import { clampScrollMs, getMaxScrollY, getZoomedView } from '#core/studio/viewport.js'

// During a pinch the layout is stretched, and laid out again once it is off by this ratio.
const MAX_STRETCH_RATIO = 1.25
const REVEAL_MARGIN_RATIO = 0.1

/** Returns the time and fractional row under the point `{ x, y }` of the lanes. */
export function getContentPoint (viewport, frame, point) {
  'worklet'
  return {
    timeMs: viewport.scrollMs.value + point.x / viewport.pixelsPerMs.value,
    row: (viewport.scrollY.value + point.y) / frame.rowHeight,
    pixelsPerMs: viewport.pixelsPerMs.value
  }
}

function getMaxManualScrollMs (viewport, frame) {
  'worklet'
  return clampScrollMs(Math.max(frame.contentEndMs, viewport.scrollMs.value), viewport.pixelsPerMs.value, frame)
}

export function stopScrolling (viewport) {
  'worklet'
  cancelAnimation(viewport.scrollMs)
  cancelAnimation(viewport.scrollY)
}

export function scrollRowsBy (viewport, frame, distance) {
  'worklet'
  viewport.scrollY.value = clamp(viewport.scrollY.value + distance, 0, getMaxScrollY(frame))
}

export function scrollTimeBy (viewport, frame, distance) {
  'worklet'
  const scrollMs = viewport.scrollMs.value + distance / viewport.pixelsPerMs.value
  viewport.scrollMs.value = clamp(scrollMs, frame.bounds.startMs, getMaxManualScrollMs(viewport, frame))
}

export function scrollTimeTo (viewport, frame, scrollMs) {
  'worklet'
  viewport.scrollMs.value = clampScrollMs(scrollMs, viewport.pixelsPerMs.value, frame)
}

export function flingRows (viewport, frame, velocity) {
  'worklet'
  viewport.scrollY.value = withDecay({ velocity, clamp: [0, getMaxScrollY(frame)] })
}

export function flingTime (viewport, frame, velocity) {
  'worklet'
  viewport.scrollMs.value = withDecay({
    velocity,
    velocityFactor: 1 / viewport.pixelsPerMs.value,
    clamp: [frame.bounds.startMs, getMaxManualScrollMs(viewport, frame)]
  })
}

export function zoomTo (viewport, frame, { pixelsPerMs, focalMs, focalX }) {
  'worklet'
  const view = getZoomedView({ pixelsPerMs, focalMs, focalX, frame })
  viewport.pixelsPerMs.value = view.pixelsPerMs
  viewport.scrollMs.value = view.scrollMs
  const stretchRatio = view.pixelsPerMs / viewport.layoutPixelsPerMs.value
  if (Math.max(stretchRatio, 1 / stretchRatio) > MAX_STRETCH_RATIO) viewport.layoutPixelsPerMs.value = view.pixelsPerMs
}

export function finishZoom (viewport) {
  'worklet'
  viewport.layoutPixelsPerMs.value = viewport.pixelsPerMs.value
}

/** Scrolls the least distance that shows the whole row. */
export function revealRow (viewport, frame, rowIndex) {
  'worklet'
  const top = rowIndex * frame.rowHeight
  const scrollY = clamp(viewport.scrollY.value, top + frame.rowHeight - frame.uncoveredHeight, top)
  viewport.scrollY.value = clamp(scrollY, 0, getMaxScrollY(frame))
}

export function isSpanVisible (viewport, frame, span) {
  'worklet'
  const startMs = viewport.scrollMs.value
  return span.endMs >= startMs && span.startMs <= startMs + frame.width / viewport.pixelsPerMs.value
}

/** Brings the start of `span` into view, unless some of it is in view already. */
export function revealSpan (viewport, frame, span) {
  'worklet'
  if (isSpanVisible(viewport, frame, span)) return
  scrollTimeTo(viewport, frame, span.startMs - frame.width * REVEAL_MARGIN_RATIO / viewport.pixelsPerMs.value)
}
