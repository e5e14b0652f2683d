import { checkMember, checkOwner } from '#functions/common/membership.js'
import { getMembershipReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'
import { normalizeEmail } from '#functions/invites/invite-status.js'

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

/** Also revokes the open invites with which the removed member could come straight back: links, and those to their address. */
export async function removeMember ({ firestore, auth }, { projectId, userId, callerId }) {
  const { users: [account] } = await auth.getUsers([{ uid: userId }])
  const isUsable = (invite) => [null, normalizeEmail(account?.email ?? '')].includes(invite.get('email'))
  const openInvites = firestore.collection('invites').where('projectId', '==', projectId).where('status', '==', 'pending')

  return firestore.runTransaction(async (transaction) => {
    checkOwner(checkMember(await transaction.get(getMembershipReference(firestore, { projectId, userId: callerId }))))
    if (userId === callerId) throw createOwnerRefusal(projectId)
    const [memberships, invites] = await Promise.all([readMemberships(transaction, firestore, projectId), transaction.get(openInvites)])
    if (!memberships.some((membership) => membership.userId === userId)) return
    removeMembership(transaction, firestore, { projectId, userId, memberships })
    for (const invite of invites.docs.filter(isUsable)) transaction.update(invite.ref, { status: 'revoked' })
  })
}
