import { isEntitled } from '@roomtone/domain/subscription.js'

import { checkMember } from '#functions/common/membership.js'
import { getMembershipReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

import { parseEntries } from './apply-entries.js'
import { getCursorReference, readCursor } from './cursors.js'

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

/**
 * Checks a `submitOperations` request, and resolves its parsed `entries` that follow the client's cursor.
 * `sequenceNumber` is the cursor's next value, or null if the request has nothing new.
 */
export async function readSubmission (projectReference, { userId, clientId, operations }, nowMs) {
  const { firestore, id: projectId } = projectReference
  const cursorReference = getCursorReference(projectReference, { userId, clientId })
  const [membershipSnapshot, cursorSnapshot, subscriptionSnapshot] = await firestore.getAll(
    getMembershipReference(firestore, { projectId, userId }),
    cursorReference,
    firestore.collection('subscriptions').doc(userId)
  )
  checkMember(membershipSnapshot)

  const cursor = readCursor(cursorSnapshot)
  // A client that lost a response sends the same operations again, and must still learn which were rejected.
  const earlierRejections = cursor.rejections.filter(({ sequenceNumber }) => sequenceNumber >= operations[0]?.sequenceNumber)
  const newEntries = listNewEntries(operations, cursor)
  const { entries, rejections } = parseEntries(newEntries)
  return {
    userId,
    clientId,
    cursorReference,
    sequenceNumber: newEntries.at(-1)?.sequenceNumber ?? null,
    isEntitled: isEntitled(subscriptionSnapshot.data(), nowMs),
    entries,
    rejections: [...earlierRejections, ...rejections]
  }
}
