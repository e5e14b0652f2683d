import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { clamp } from '@roomtone/domain/clamp.js'

/** Scrolls just far enough to show a child once it has its new size. Spread `scrollProps` on the scroll view. */
export function useRevealingScroll () {
  const isMotionReduced = useReducedMotion()
  const scrollView = useRef(null)
  const viewport = useRef({ offset: 0, height: 0 })
  const pendingId = useRef(null)

  function handleLayout (id, { y, height }) {
    if (id !== pendingId.current) return
    pendingId.current = null
    const offset = clamp(viewport.current.offset, y + height - viewport.current.height, y)
    scrollView.current.scrollTo({ y: offset, animated: !isMotionReduced })
  }

  return {
    handleLayout,
    revealAfterLayout: (id) => { pendingId.current = id },
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 100,
      onLayout: ({ nativeEvent }) => { viewport.current.height = nativeEvent.layout.height },
      onScroll: ({ nativeEvent }) => { viewport.current.offset = nativeEvent.contentOffset.y }
    }
  }
}
