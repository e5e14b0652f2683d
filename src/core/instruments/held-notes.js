/**
 * Moves one finger to `pitch`, or lifts it when `pitch` is null. A note that two fingers hold ends with the last one.
 *
 * @param {Record<number, number>} pitchesByTouchId
 * @returns {{ pitchesByTouchId: Record<number, number>, endedPitch: number | null, startedPitch: number | null }}
 */
export function moveTouch (pitchesByTouchId, touchId, pitch) {
  'worklet'
  const previousPitch = pitchesByTouchId[touchId] ?? null
  if (pitch === previousPitch) return { pitchesByTouchId, endedPitch: null, startedPitch: null }

  const nextPitches = { ...pitchesByTouchId }
  if (pitch === null) delete nextPitches[touchId]
  else nextPitches[touchId] = pitch
  const isStillHeld = Object.values(nextPitches).includes(previousPitch)
  return { pitchesByTouchId: nextPitches, endedPitch: isStillHeld ? null : previousPitch, startedPitch: pitch }
}
