import { forEachDocument } from '#functions/common/for-each-document.js'

import { queryMembershipsOfUser, readMemberships, writeMemberships } from './memberships.js'

/** Copies a user's name to their memberships, which is the only place where other people can read it. */
export function copyDisplayName ({ firestore }, userId) {
  return forEachDocument(queryMembershipsOfUser(firestore, userId), (document) => firestore.runTransaction(async (transaction) => {
    const projectId = document.get('projectId')
    // Events can arrive out of order, so the current name is read instead of the event's.
    const displayName = (await transaction.get(firestore.collection('users').doc(userId))).get('displayName')
    const previous = await readMemberships(transaction, firestore, projectId)
    const isOutdated = (membership) => membership.userId === userId && membership.displayName !== displayName
    if (!displayName || !previous.some(isOutdated)) return
    const next = previous.map((membership) => (isOutdated(membership) ? { ...membership, displayName } : membership))
    writeMemberships(transaction, firestore, { projectId, previous, next })
  }))
}
