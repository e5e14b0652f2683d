import { getVisibleSpan } from '#core/studio/viewport.js'

export const NOTE_INSET = 2
const MIN_NOTE_WIDTH = 6

/** Returns the layout of the part of a note at `placement` that lies in `renderWindow`, or null when none does. */
export function getNoteBox (placement, renderWindow, rowHeight) {
  const { pixelsPerMs, startRowIndex, endRowIndex } = renderWindow
  const span = getVisibleSpan(placement, renderWindow)
  if (!span || placement.rowIndex < startRowIndex || placement.rowIndex >= endRowIndex) return null
  return {
    top: placement.rowIndex * rowHeight + NOTE_INSET,
    left: span.startMs * pixelsPerMs + 1,
    width: Math.max(MIN_NOTE_WIDTH, (span.endMs - span.startMs) * pixelsPerMs - 1),
    height: rowHeight - 2 * NOTE_INSET - 1
  }
}
