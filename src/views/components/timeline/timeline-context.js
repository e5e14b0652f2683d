import { createContext, useContext } from 'react'

// Clips read only the viewport, whose identity never changes, so scrolling and editing do not render them again.
export const ViewportContext = createContext(null)
export const FrameContext = createContext(null)
export const RenderWindowContext = createContext(null)

/** Returns the shared values `{ scrollMs, scrollY, pixelsPerMs, layoutPixelsPerMs, draft }`. */
export function useViewport () {
  return useContext(ViewportContext)
}

/** @returns {import('#core/studio/viewport.js').Frame} */
export function useFrame () {
  return useContext(FrameContext)
}

/** Returns `{ pixelsPerMs, startMs, endMs, startRowIndex, endRowIndex }`. Within a TimeLayer, x is `timeMs * pixelsPerMs`. */
export function useRenderWindow () {
  return useContext(RenderWindowContext)
}
