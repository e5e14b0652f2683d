import { randomBytes } from 'node:crypto'

import { DAY_MS, INVITE_LIFETIME_MS, MAX_INVITES_PER_DAY, MAX_MEMBER_COUNT } from '@roomtone/domain/limits.js'
import { logger } from 'firebase-functions'

import { readVerifiedEmail } from '#functions/accounts/read-verified-email.js'
import { requireOwner } from '#functions/common/membership.js'
import { getSummaryReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

import { createInviteMail } from './invite-mail.js'

const TOKEN_BYTE_COUNT = 16

async function requireVerifiedSender (auth, userId) {
  if (await readVerifiedEmail(auth, userId) === null) {
    throw createRefusal('failed-precondition', 'senderUnverified', `User ${userId} must verify their address to send mail`)
  }
}

async function checkRecipient (auth, { email, memberIds }) {
  if (memberIds.length >= MAX_MEMBER_COUNT) {
    throw createRefusal('resource-exhausted', 'projectFull', `A project can have at most ${MAX_MEMBER_COUNT} members`)
  }
  if (email === null) return
  const { users } = await auth.getUsers([{ email }])
  if (users.some(({ uid }) => memberIds.includes(uid))) {
    throw createRefusal('already-exists', 'alreadyMember', 'The address belongs to a member of the project')
  }
}

function storeInvite (firestore, invite) {
  const invites = firestore.collection('invites')
  const recentInvites = invites.where('ownerId', '==', invite.ownerId).where('createdAt', '>', invite.createdAt - DAY_MS)
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(recentInvites.select())).size >= MAX_INVITES_PER_DAY) {
      throw createRefusal('resource-exhausted', 'inviteLimit', `A user can create at most ${MAX_INVITES_PER_DAY} invites a day`)
    }
    const reference = invites.doc()
    transaction.create(reference, invite)
    return reference
  })
}

async function sendMailOrRevoke (mailer, mail, inviteReference) {
  try {
    await mailer.sendMail(mail)
  } catch (error) {
    logger.error(`The mail for invite ${inviteReference.id} was not sent`, error)
    // A revoked invite still counts toward the daily limit.
    await inviteReference.update({ status: 'revoked' })
    throw createRefusal('unavailable', 'mailFailed', 'The mail server did not accept the invite')
  }
}

/** Creates a link that anyone can use, or with `email`, an invite for that address, which is sent by mail. */
export async function createInvite ({ firestore, auth, mailer, clock, config }, { projectId, userId, email = null }) {
  const owner = await requireOwner(firestore, { projectId, userId })
  if (email !== null) await requireVerifiedSender(auth, userId)
  const { title, memberIds } = (await getSummaryReference(firestore, projectId).get()).data()
  await checkRecipient(auth, { email, memberIds })

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex')
  const url = `${config.linkBaseUrl}/invite/${token}`
  const createdAt = clock.getTimeMs()
  const expiresAt = createdAt + INVITE_LIFETIME_MS
  const invite = { projectId, ownerId: userId, email, token, url, status: 'pending', createdAt, expiresAt }
  const reference = await storeInvite(firestore, invite)
  if (email !== null) {
    await sendMailOrRevoke(mailer, createInviteMail({ from: config.mailFrom, invite, inviterName: owner.displayName, title }), reference)
  }
  return { inviteId: reference.id, url, token, expiresAt }
}
