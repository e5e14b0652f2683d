/**
 * The index that the card at `draggedIndex` takes after moving by `translationY`.
 * It passes a neighbor when its leading edge crosses that neighbor's middle.
 *
 * @param {number[]} heights Of every card, the gap after it included.
 */
export function findDropIndex (heights, draggedIndex, translationY) {
  'worklet'
  const direction = Math.sign(translationY)
  let index = draggedIndex
  let remainingDistance = Math.abs(translationY)
  while (remainingDistance > heights[index + direction] / 2) {
    index += direction
    remainingDistance -= heights[index]
  }
  return index
}
