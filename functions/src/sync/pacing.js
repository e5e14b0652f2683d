import { getChecksum } from '@roomtone/domain/operations/checksum.js'

const ACTIVITY_WINDOW_MS = 3000
const UNPACED_EDITOR_COUNT = 2
const DELAY_PER_EDITOR_MS = 75
const BATCH_DELAY_MS = 35

function recordCommit (timesByKey = {}, keys, nowMs) {
  const recentEntries = Object.entries(timesByKey).filter(([, timeMs]) => nowMs - timeMs < ACTIVITY_WINDOW_MS)
  return Object.fromEntries([...recentEntries, ...keys.map((key) => [key, nowMs])])
}

/**
 * Returns the project document's fields with the time of the last commit of each user and each function instance that
 * is editing now. A user's key is a checksum, so no user id stays behind.
 */
export function updateActivity ({ editorActivity, instanceActivity }, { userIds, instanceId, nowMs }) {
  return {
    editorActivity: recordCommit(editorActivity, userIds.map((userId) => getChecksum(userId)), nowMs),
    instanceActivity: recordCommit(instanceActivity, [instanceId], nowMs)
  }
}

/**
 * With many editors on one instance, the instance collects calls between commits, because every commit makes each open
 * Studio update its state and its render plan. Of the commits that overlap between instances only one succeeds, so with
 * several instances each client instead spaces its calls by the number of editors.
 */
export function getPacing ({ editorActivity, instanceActivity }) {
  const pacedEditorCount = Math.max(0, Object.keys(editorActivity).length - UNPACED_EDITOR_COUNT)
  if (Object.keys(instanceActivity).length > 1) return { nextBatchDelayMs: 0, nextCallDelayMs: pacedEditorCount * DELAY_PER_EDITOR_MS }
  return { nextBatchDelayMs: pacedEditorCount > 0 ? BATCH_DELAY_MS : 0, nextCallDelayMs: 0 }
}
