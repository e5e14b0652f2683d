import { checkMember, checkOwner } from '#functions/common/membership.js'
import { getMembershipReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

import { readMemberships, removeMembership } from './memberships.js'

function createOwnerRefusal (projectId) {
  return createRefusal('failed-precondition', 'ownerCannotLeave', `The owner of project ${projectId} can only delete it`)
}

export function leaveProject ({ firestore }, { projectId, userId }) {
  return firestore.runTransaction(async (transaction) => {
    const memberships = await readMemberships(transaction, firestore, projectId)
    if (memberships.some((membership) => membership.userId === userId && membership.role === 'owner')) throw createOwnerRefusal(projectId)
    removeMembership(transaction, firestore, { projectId, userId, memberships })
  })
}

/** Also revokes the project's open links, with which the removed member could come straight back. */
export function removeMember ({ firestore }, { projectId, userId, callerId }) {
  const openLinks = firestore.collection('invites')
    .where('projectId', '==', projectId)
    .where('status', '==', 'pending')
    .where('email', '==', null)

  return firestore.runTransaction(async (transaction) => {
    checkOwner(checkMember(await transaction.get(getMembershipReference(firestore, { projectId, userId: callerId }))))
    if (userId === callerId) throw createOwnerRefusal(projectId)
    const [memberships, links] = await Promise.all([readMemberships(transaction, firestore, projectId), transaction.get(openLinks)])
    if (!memberships.some((membership) => membership.userId === userId)) return
    removeMembership(transaction, firestore, { projectId, userId, memberships })
    for (const link of links.docs) transaction.update(link.ref, { status: 'revoked' })
  })
}
