import { randomUUID } from 'node:crypto'

import { applyEntries } from './apply-entries.js'
import { commitEdits, readStateForCommit, retryOnConflict } from './commit.js'
import { createBatcher } from './create-batcher.js'
import { getPacing, updateActivity } from './pacing.js'
import { readSubmission } from './read-submission.js'
import { registerTakeAssets } from './register-take-assets.js'
import { loadTombstones } from './tombstones.js'

/** Applies the submissions one after another. Resolves an edit for each, with the state after it and all its rejections. */
async function applySubmissions (dependencies, { projectId, previousState, submissions }) {
  const edits = []
  for (const submission of submissions) {
    const state = edits.at(-1)?.editedState ?? previousState
    const { editedState, rejections } = applyEntries(state, submission)
    await registerTakeAssets(dependencies, { projectId, userId: submission.userId, previousState: state, editedState })
    edits.push({ ...submission, editedState, rejections: [...submission.rejections, ...rejections] })
  }
  return edits
}

/** Resolves the `responses` by user id, and the delay before the project's next batch. */
async function commitSubmissions (dependencies, { projectSnapshot, submissions, instanceId, nowMs }) {
  // A call with nothing new still loads the state, which warms this instance for the first edit.
  const storedState = await readStateForCommit(projectSnapshot)
  const operations = submissions.flatMap(({ entries }) => entries.map((entry) => entry.operation))
  const previousState = await loadTombstones(projectSnapshot.ref, storedState, operations)
  const edits = await applySubmissions(dependencies, { projectId: projectSnapshot.id, previousState, submissions })

  const newEdits = edits.filter(({ sequenceNumber }) => sequenceNumber !== null)
  const activity = updateActivity(projectSnapshot.data(), { userIds: newEdits.map(({ userId }) => userId), instanceId, nowMs })
  if (newEdits.length > 0) {
    const batch = dependencies.firestore.batch()
    for (const { cursorReference, userId, sequenceNumber, rejections } of newEdits) {
      batch.set(cursorReference, { userId, sequenceNumber, rejections })
    }
    await commitEdits(batch, { projectSnapshot, previousState, edits: newEdits, nowMs, extraProjectFields: activity })
  }

  const version = previousState.project.version + newEdits.length
  const { nextCallDelayMs, nextBatchDelayMs } = getPacing(activity)
  const responses = new Map(edits.map(({ userId, rejections }) => [userId, { rejections, version, nextCallDelayMs }]))
  return { responses, nextBatchDelayMs }
}

/** The requests are for one project, and each from another user. */
function submitBatch (dependencies, { requests, instanceId }) {
  return retryOnConflict(dependencies.firestore, requests[0].projectId, async (projectSnapshot) => {
    const nowMs = dependencies.clock.getTimeMs()
    // These are read after the project, so that a removal or a duplicate call in between fails the commit.
    const outcomes = await Promise.allSettled(requests.map((request) => readSubmission(projectSnapshot.ref, request, nowMs)))
    const submissions = outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value)
    if (submissions.length === 0) return { outcomes, nextBatchDelayMs: 0 }

    const { responses, nextBatchDelayMs } = await commitSubmissions(dependencies, { projectSnapshot, submissions, instanceId, nowMs })
    // A refusal stays as it is, because only the value of a fulfilled outcome is read.
    return { outcomes: outcomes.map((outcome, index) => ({ ...outcome, value: responses.get(requests[index].userId) })), nextBatchDelayMs }
  })
}

/**
 * Returns this instance's handler of `submitOperations`, which applies the operations that follow the client's cursor as
 * one new version. Repeating a call changes nothing. Calls that overlap share one commit instead of competing for it.
 */
export function createOperationSubmitter (dependencies) {
  const instanceId = randomUUID()
  return createBatcher((requests) => submitBatch(dependencies, { requests, instanceId }))
}
