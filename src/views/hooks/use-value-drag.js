import { useRef } from 'react'
import { Gesture } from 'react-native-gesture-handler'

// A shorter movement is the jitter of a tap.
const DEAD_ZONE_POINTS = 3

/**
 * A pan that edits a value. It activates on touch, so a scroll view around the control cannot take the drag.
 *
 * @param {object} options
 * @param {(startValue: *, translation: { x: number, y: number }) => *} options.getMovedValue
 * @param {(value: *) => void} options.onChange Runs while the finger moves.
 * @param {(value: *) => void} options.onCommit Runs once at the end, even of a cancelled drag, if `onChange` ran.
 */
export function useValueDrag ({ value, getMovedValue, onChange, onCommit }) {
  const drag = useRef(null)

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => {
      if (drag.current === null && Math.hypot(translationX, translationY) < DEAD_ZONE_POINTS) return
      drag.current ??= { startValue: value }
      drag.current.value = getMovedValue(drag.current.startValue, { x: translationX, y: translationY })
      onChange(drag.current.value)
    })
    .onEnd(() => {
      if (drag.current !== null) onCommit(drag.current.value)
      drag.current = null
    })
}
