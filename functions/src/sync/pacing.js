const ACTIVITY_WINDOW_MS = 3000
const UNPACED_INSTANCE_COUNT = 2
const DELAY_PER_INSTANCE_MS = 75

/** Returns the time of the last commit of each function instance that is writing to the project now. */
export function updateInstanceActivity (instanceActivity = {}, { instanceId, nowMs }) {
  const recentEntries = Object.entries(instanceActivity).filter(([, timeMs]) => nowMs - timeMs < ACTIVITY_WINDOW_MS)
  return { ...Object.fromEntries(recentEntries), [instanceId]: nowMs }
}

/**
 * An instance merges the calls that it receives, but only one of the commits that overlap between instances succeeds.
 * Spacing each client's calls by the number of instances lets edits travel in batches instead of colliding.
 */
export function getNextCallDelayMs (instanceActivity) {
  return Math.max(0, Object.keys(instanceActivity).length - UNPACED_INSTANCE_COUNT) * DELAY_PER_INSTANCE_MS
}
