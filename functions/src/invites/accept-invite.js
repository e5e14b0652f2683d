import { randomUUID } from 'node:crypto'

import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { MAX_MEMBER_COUNT, MAX_TRACK_COUNT } from '@roomtone/domain/limits.js'
import { chooseColorIndex } from '@roomtone/domain/members.js'
import { createVoiceTrackOperation } from '@roomtone/domain/templates.js'

import { getSummaryReference } from '#functions/common/references.js'
import { readDisplayName, readMemberships, writeMemberships } from '#functions/projects/memberships.js'
import { commitServerEdit } from '#functions/sync/commit.js'

import { findInvite, getInviteStatus, normalizeEmail } from './invite-status.js'

const OUTCOME_BY_STATUS = { expired: 'expired', revoked: 'revoked', accepted: 'used' }

function getOutcome ({ invite, account, memberships, nowMs }) {
  if (memberships.some(({ userId }) => userId === account.uid)) return 'alreadyMember'
  const status = getInviteStatus(invite, nowMs)
  if (status !== 'pending') return OUTCOME_BY_STATUS[status]
  if (invite.email !== null && invite.email !== normalizeEmail(account.email ?? '')) return 'wrongAddress'
  if (invite.email !== null && !account.emailVerified) return 'unverifiedAddress'
  return memberships.length < MAX_MEMBER_COUNT ? 'joined' : 'projectFull'
}

function joinProject ({ firestore, clock }, { inviteSnapshot, account }) {
  const projectId = inviteSnapshot.get('projectId')
  const userId = account.uid
  return firestore.runTransaction(async (transaction) => {
    const [currentInvite, summary] = await transaction.getAll(inviteSnapshot.ref, getSummaryReference(firestore, projectId))
    if (!currentInvite.exists || summary.get('deletedAt') !== null) return { outcome: 'notFound' }
    const invite = currentInvite.data()
    const nowMs = clock.getTimeMs()
    const memberships = await readMemberships(transaction, firestore, projectId)
    const displayName = await readDisplayName(transaction, firestore, { userId, token: { name: account.displayName } })
    const outcome = getOutcome({ invite, account, memberships, nowMs })
    if (outcome === 'expired') transaction.update(currentInvite.ref, { status: 'expired' })
    if (outcome !== 'joined') return { outcome, summary }

    const colorIndex = chooseColorIndex(memberships)
    const membership = { projectId, userId, displayName, colorIndex, role: 'editor', joinedAt: nowMs, projectDeletedAt: null }
    writeMemberships(transaction, firestore, { projectId, previous: memberships, next: [...memberships, membership] })
    if (invite.email !== null) transaction.update(currentInvite.ref, { status: 'accepted' })
    return { outcome, summary, membership }
  })
}

// The track can outlive the guest's account, so its id is random.
function addVoiceTrack (dependencies, membership) {
  return commitServerEdit(dependencies, membership.projectId, (state) => {
    const tracks = Object.values(state.tracks)
    if (tracks.length >= MAX_TRACK_COUNT || tracks.some((track) => track.participantId === membership.userId)) return state
    return applyOperation(state, createVoiceTrackOperation(randomUUID(), membership))
  })
}

/** Resolves `{ outcome }`, with the project's id and title only for someone who is now a member. */
export async function acceptInvite (dependencies, { token, userId }) {
  const inviteSnapshot = await findInvite(dependencies.firestore, token)
  if (!inviteSnapshot) return { outcome: 'notFound' }
  // The ID token can predate the verification of the address, so the account itself is read.
  const account = await dependencies.auth.getUser(userId)
  const { outcome, summary, membership } = await joinProject(dependencies, { inviteSnapshot, account })
  if (outcome !== 'joined' && outcome !== 'alreadyMember') return { outcome }
  if (membership && summary.get('type') === 'podcast') await addVoiceTrack(dependencies, membership)
  return { outcome, projectId: summary.id, title: summary.get('title') }
}
