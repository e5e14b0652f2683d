// In points, the smallest size of anything that is touched.
export const MIN_TARGET_SIZE = 44

const HANDLE_INNER_WIDTH = 18

function getCenterMs ({ startMs, endMs }) {
  'worklet'
  return (startMs + endMs) / 2
}

function isOnTarget (span, timeMs, minLengthMs) {
  'worklet'
  return Math.abs(getCenterMs(span) - timeMs) <= Math.max(span.endMs - span.startMs, minLengthMs) / 2
}

/**
 * Returns the one of `items`, listed from the bottom of their stack, that a touch at `timeMs` targets, or null.
 * An item shorter than `minLengthMs` has a target of that length. Where targets overlap, the nearest center wins.
 */
export function findTouchedItem (items, { timeMs, minLengthMs, getSpan }) {
  const spans = items.map((item) => ({ item, ...getSpan(item) }))
  const findTopSpan = (positionMs) => spans.findLast(({ startMs, endMs }) => positionMs >= startMs && positionMs < endMs)
  const isShort = (span) => span.endMs - span.startMs < minLengthMs
  const getDistanceMs = (span) => Math.abs(getCenterMs(span) - timeMs)

  const touchedSpan = findTopSpan(timeMs)
  if (touchedSpan && isShort(touchedSpan)) return touchedSpan.item

  const isVisible = (span) => findTopSpan(getCenterMs(span)) === span
  const nearbySpans = spans.filter((span) => isShort(span) && isOnTarget(span, timeMs, minLengthMs) && isVisible(span))
  const candidates = touchedSpan ? [touchedSpan, ...nearbySpans] : nearbySpans
  return candidates.sort((left, right) => getDistanceMs(left) - getDistanceMs(right))[0]?.item ?? null
}

/** Returns how far outside a span of `width` points its handles are drawn, which leaves the body a whole touch target. */
export function getHandleOffset (width) {
  'worklet'
  return Math.max(0, (MIN_TARGET_SIZE - width) / 2)
}

/** Returns the part of `span` at `timeMs`: 'start', 'end', 'body' or null. Each part is at least one touch target wide. */
export function findSpanPart (span, timeMs, pixelsPerMs) {
  'worklet'
  const halfWidth = (span.endMs - span.startMs) * pixelsPerMs / 2
  const offset = (timeMs - span.startMs) * pixelsPerMs - halfWidth
  const halfBodyWidth = Math.max(halfWidth - HANDLE_INNER_WIDTH, MIN_TARGET_SIZE / 2)
  if (Math.abs(offset) <= halfBodyWidth) return 'body'
  if (Math.abs(offset) > halfBodyWidth + MIN_TARGET_SIZE) return null
  return offset < 0 ? 'start' : 'end'
}

/** Returns the part of `block` at a point of the lanes, as `findSpanPart` does. */
export function findBlockPart (block, { timeMs, row, pixelsPerMs }) {
  'worklet'
  const rowIndex = Math.floor(row)
  const minLengthMs = MIN_TARGET_SIZE / pixelsPerMs
  if (block.kind === 'noteGroup') {
    return block.members.some((member) => member.rowIndex === rowIndex && isOnTarget(member, timeMs, minLengthMs)) ? 'body' : null
  }
  const part = findSpanPart(block, timeMs, pixelsPerMs)
  if (block.kind !== 'range') return rowIndex === block.rowIndex ? part : null
  if (part !== 'body') return part
  // The range covers every row and is held by its edges only, so that a drag well inside it still scrolls.
  if (block.endMs - block.startMs > 2 * minLengthMs) return null
  return timeMs < getCenterMs(block) ? 'start' : 'end'
}
