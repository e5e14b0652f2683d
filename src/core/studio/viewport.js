import { clamp } from '@roomtone/domain/clamp.js'
import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'

// A sixteenth note at the fastest tempo is then a whole touch target.
const MAX_PIXELS_PER_MS = 0.75
// The distance between waveform bars. Tiles hold whole bars, so bars stay in place as tiles change.
export const BAR_PITCH = 3
export const TILE_WIDTH = 80 * BAR_PITCH

const WINDOW_STEP = 128
const WINDOW_OVERSCAN = 192
const ROW_OVERSCAN_COUNT = 1
const EDGE_ZONE_SIZE = 32
const MIN_EDGE_TRAVEL = 8
const MAX_EDGE_SPEED_PIXELS_PER_MS = 0.5

/**
 * @typedef {object} Frame The fixed geometry of a scrollable surface.
 * @property {number} width The visible width of the lanes.
 * @property {number} height
 * @property {number} [uncoveredHeight] The part of `height` that no sheet covers.
 * @property {number} rowHeight
 * @property {number} contentHeight
 * @property {{ startMs: number, endMs: number }} bounds The times that can be shown.
 * @property {number} maxVisibleMs The time across the width when zoomed out fully.
 * @property {number} contentEndMs Where scrolling by hand ends, so that nobody gets lost in empty time.
 */

export function getMaxScrollY (frame) {
  'worklet'
  return Math.max(0, frame.contentHeight - frame.height)
}

export function clampScrollMs (scrollMs, pixelsPerMs, { bounds, width }) {
  'worklet'
  return clamp(scrollMs, bounds.startMs, Math.max(bounds.startMs, bounds.endMs - width / pixelsPerMs))
}

/** Zooms about `focalMs`, which stays under `focalX`. */
export function getZoomedView ({ pixelsPerMs, focalMs, focalX, frame }) {
  'worklet'
  const minPixelsPerMs = frame.width / frame.maxVisibleMs
  const clampedPixelsPerMs = clamp(pixelsPerMs, minPixelsPerMs, MAX_PIXELS_PER_MS)
  return {
    pixelsPerMs: clampedPixelsPerMs,
    scrollMs: clampScrollMs(focalMs - focalX / clampedPixelsPerMs, clampedPixelsPerMs, frame)
  }
}

/**
 * Returns the times and rows to mount: the visible ones plus an overscan, in steps, so that most scroll frames
 * leave it unchanged. `pixelsPerMs` is the scale of the layout, which `visibleMs` departs from during a pinch.
 */
export function getRenderWindow ({ scrollMs, visibleMs, pixelsPerMs, scrollY, height, rowHeight }) {
  'worklet'
  const startX = Math.floor((scrollMs * pixelsPerMs - WINDOW_OVERSCAN) / WINDOW_STEP) * WINDOW_STEP
  const endX = Math.ceil(((scrollMs + visibleMs) * pixelsPerMs + WINDOW_OVERSCAN) / WINDOW_STEP) * WINDOW_STEP
  const startY = Math.floor(scrollY / WINDOW_STEP) * WINDOW_STEP
  const endY = Math.ceil((scrollY + height) / WINDOW_STEP) * WINDOW_STEP
  return {
    pixelsPerMs,
    startMs: Math.max(0, startX / pixelsPerMs),
    endMs: Math.min(MAX_PROJECT_LENGTH_MS, endX / pixelsPerMs),
    startRowIndex: Math.max(0, Math.floor(startY / rowHeight) - ROW_OVERSCAN_COUNT),
    endRowIndex: Math.ceil(endY / rowHeight) + ROW_OVERSCAN_COUNT
  }
}

/**
 * Returns the auto-scroll speed in pixels per ms for a pointer at `position` on an axis of `length`.
 * It is 0 until the pointer has travelled from `origin` towards that edge, so a block can be held beside an edge.
 */
export function getEdgeScrollSpeed ({ position, origin, length }) {
  'worklet'
  const startDepth = position < origin - MIN_EDGE_TRAVEL ? clamp(EDGE_ZONE_SIZE - position, 0, EDGE_ZONE_SIZE) : 0
  const endDepth = position > origin + MIN_EDGE_TRAVEL ? clamp(position - length + EDGE_ZONE_SIZE, 0, EDGE_ZONE_SIZE) : 0
  return (endDepth - startDepth) / EDGE_ZONE_SIZE * MAX_EDGE_SPEED_PIXELS_PER_MS
}

/** Returns the part of `[startMs, endMs]` inside `renderWindow`, or null when there is none. */
export function getVisibleSpan ({ startMs, endMs }, renderWindow) {
  const span = { startMs: Math.max(startMs, renderWindow.startMs), endMs: Math.min(endMs, renderWindow.endMs) }
  return span.endMs > span.startMs ? span : null
}

/** Cuts `[startX, endX]` at multiples of `TILE_WIDTH`, so that no drawing surface outgrows a GPU texture. */
export function listTiles (startX, endX) {
  if (endX <= startX) return []
  const firstIndex = Math.floor(startX / TILE_WIDTH)
  const count = Math.ceil(endX / TILE_WIDTH) - firstIndex
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset
    const left = Math.max(index * TILE_WIDTH, Math.floor(startX / BAR_PITCH) * BAR_PITCH)
    const right = Math.min((index + 1) * TILE_WIDTH, Math.ceil(endX / BAR_PITCH) * BAR_PITCH)
    return { index, left, width: right - left }
  })
}
