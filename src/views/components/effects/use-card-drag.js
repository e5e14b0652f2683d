import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { findDropIndex } from '#core/effects/drop-index.js'
import { COLOR_TRANSITION_MS } from '#styles/motion.js'

/**
 * Lets a card of the chain follow its handle while the other cards make room.
 *
 * @param {object} options
 * @param {import('react-native-reanimated').SharedValue} options.drag Null, or the chain's `{ index, translationY }`.
 * @param {number[]} options.heights Of every card.
 */
export function useCardDrag ({ drag, heights, index, onDrop }) {
  // Activating on touch keeps the scroll view from taking the drag.
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      'worklet'
      drag.value = { index, translationY }
    })
    .onEnd(({ translationY }, didSucceed) => {
      'worklet'
      scheduleOnRN(onDrop, didSucceed ? findDropIndex(heights, index, translationY) : index)
    })

  const style = useAnimatedStyle(() => {
    if (drag.value === null) return { zIndex: 0, transform: [{ translateY: 0 }] }
    const { index: draggedIndex, translationY } = drag.value
    if (index === draggedIndex) return { zIndex: 1, transform: [{ translateY: translationY }] }

    const dropIndex = findDropIndex(heights, draggedIndex, translationY)
    const isPassed = index >= Math.min(draggedIndex, dropIndex) && index <= Math.max(draggedIndex, dropIndex)
    const offset = isPassed ? Math.sign(draggedIndex - index) * heights[draggedIndex] : 0
    return { zIndex: 0, transform: [{ translateY: withTiming(offset, { duration: COLOR_TRANSITION_MS }) }] }
  })

  return { gesture, style }
}
