import { getChecksum } from '@roomtone/domain/operations/checksum.js'

const ACTIVITY_WINDOW_MS = 3000
const UNPACED_EDITOR_COUNT = 2
const DELAY_PER_EDITOR_MS = 75

/** Returns the time of the last commit of each user who is editing now. The keys are checksums, so no user id stays behind. */
export function updateEditorActivity (editorActivity = {}, { userId, nowMs }) {
  const recentEntries = Object.entries(editorActivity).filter(([, timeMs]) => nowMs - timeMs < ACTIVITY_WINDOW_MS)
  return { ...Object.fromEntries(recentEntries), [getChecksum(userId)]: nowMs }
}

/**
 * Only one of the commits that overlap succeeds. Spacing each client's calls by the number of editors keeps the
 * project's commit rate level, and lets edits travel in batches instead of colliding.
 */
export function getNextCallDelayMs (editorActivity) {
  return Math.max(0, Object.keys(editorActivity).length - UNPACED_EDITOR_COUNT) * DELAY_PER_EDITOR_MS
}
