import { requireOwner } from '#functions/common/membership.js'
import { createRefusal } from '#functions/common/refusal.js'

export function revokeInvite ({ firestore }, { inviteId, userId }) {
  return firestore.runTransaction(async (transaction) => {
    const invite = await transaction.get(firestore.collection('invites').doc(inviteId))
    if (!invite.exists) throw createRefusal('not-found', 'notFound', `Invite ${inviteId} does not exist`)
    await requireOwner(firestore, { projectId: invite.get('projectId'), userId })
    if (invite.get('status') === 'pending') transaction.update(invite.ref, { status: 'revoked' })
  })
}
