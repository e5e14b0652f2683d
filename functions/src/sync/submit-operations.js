import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { OperationError } from '@roomtone/domain/operations/operation-error.js'
import { parseOperation } from '@roomtone/domain/operations/registry.js'
import { isEntitled } from '@roomtone/domain/subscription.js'
import { logger } from 'firebase-functions'

import { checkMember } from '#functions/common/membership.js'
import { getMembershipReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

import { commitVersion, readStateForCommit, retryOnConflict } from './commit.js'
import { getCursorReference, readCursor } from './cursors.js'
import { getNextCallDelayMs, updateEditorActivity } from './pacing.js'
import { registerTakeAssets } from './register-take-assets.js'
import { loadTombstones } from './tombstones.js'

const MAX_REJECTION_MESSAGE_LENGTH = 300

/** Even an unexpected error becomes a rejection, because a failed call would block the client's queue for good. */
function createRejection (sequenceNumber, error) {
  if (error instanceof OperationError) {
    return { sequenceNumber, reason: error.reason, message: error.message.slice(0, MAX_REJECTION_MESSAGE_LENGTH) }
  }
  logger.error(`Operation ${sequenceNumber} failed unexpectedly`, error)
  return { sequenceNumber, reason: 'invalidOperation', message: 'The operation could not be applied' }
}

/** Calls `handle(entry)` for each entry, and returns the rejections of those for which it throws. */
function collectRejections (entries, handle) {
  return entries.flatMap((entry) => {
    try {
      handle(entry)
      return []
    } catch (error) {
      return [createRejection(entry.sequenceNumber, error)]
    }
  })
}

async function applyEntries (projectSnapshot, entries, author) {
  const parsedEntries = []
  const parseRejections = collectRejections(entries, (entry) => {
    parsedEntries.push({ ...entry, operation: parseOperation(entry.operation) })
  })

  const storedState = await readStateForCommit(projectSnapshot)
  const previousState = await loadTombstones(projectSnapshot.ref, storedState, parsedEntries.map((entry) => entry.operation))
  let editedState = previousState
  const applyRejections = collectRejections(parsedEntries, (entry) => {
    editedState = applyOperation(editedState, entry.operation, author)
  })
  return { previousState, editedState, rejections: [...parseRejections, ...applyRejections] }
}

function listNewEntries (entries, cursor) {
  const newEntries = entries.filter((entry) => entry.sequenceNumber > cursor.sequenceNumber)
  newEntries.forEach(({ sequenceNumber }, index) => {
    const expected = cursor.sequenceNumber + index + 1
    if (sequenceNumber !== expected) {
      throw createRefusal('failed-precondition', 'sequenceGap', `sequenceNumber must be ${expected}, received ${sequenceNumber}`)
    }
  })
  return newEntries
}

/** Applies the operations that follow the client's cursor as one new version. Repeating a call changes nothing. */
export function submitOperations ({ firestore, clock }, { userId, projectId, clientId, operations: entries }) {
  return retryOnConflict(firestore, projectId, async (projectSnapshot) => {
    // These are read after the project, so that a removal or a duplicate call in between fails the commit.
    const cursorReference = getCursorReference(projectSnapshot.ref, { userId, clientId })
    const [membershipSnapshot, cursorSnapshot, subscriptionSnapshot] = await firestore.getAll(
      getMembershipReference(firestore, { projectId, userId }),
      cursorReference,
      firestore.collection('subscriptions').doc(userId)
    )
    checkMember(membershipSnapshot)

    const cursor = readCursor(cursorSnapshot)
    // A client that lost a response sends the same operations again, and must still learn which were rejected.
    const earlierRejections = cursor.rejections.filter(({ sequenceNumber }) => sequenceNumber >= entries[0]?.sequenceNumber)
    const newEntries = listNewEntries(entries, cursor)
    const nowMs = clock.getTimeMs()
    const author = { isEntitled: isEntitled(subscriptionSnapshot.data(), nowMs) }
    // An empty call still loads the state, which warms this instance for the first edit.
    const { previousState, editedState, rejections: newRejections } = await applyEntries(projectSnapshot, newEntries, author)
    const rejections = [...earlierRejections, ...newRejections]
    if (newEntries.length === 0) return { rejections, version: previousState.project.version, nextCallDelayMs: 0 }

    await registerTakeAssets({ firestore, clock }, { projectId, userId, previousState, editedState })
    const { sequenceNumber } = newEntries.at(-1)
    const editorActivity = updateEditorActivity(projectSnapshot.get('editorActivity'), { userId, nowMs })
    const batch = firestore.batch().set(cursorReference, { userId, sequenceNumber, rejections })
    const commit = { projectSnapshot, previousState, editedState, author: { clientId, sequenceNumber }, nowMs }
    const version = await commitVersion(batch, { ...commit, extraProjectFields: { editorActivity } })
    return { rejections, version, nextCallDelayMs: getNextCallDelayMs(editorActivity) }
  })
}
