import { MAX_NAME_LENGTH } from '@roomtone/domain/limits.js'
import { convertMembershipsToMembers } from '@roomtone/domain/members.js'
import { FieldValue } from 'firebase-admin/firestore'

import { getMembershipReference, getProjectReference, getSummaryReference } from '#functions/common/references.js'

// Subcollections of a project in which each member writes the document named by their user id.
const MEMBER_OWNED_COLLECTIONS = ['presence', 'groupParticipants', 'talkbackSignals']
const FALLBACK_DISPLAY_NAME = 'Member'

/** Reading the profile in the transaction makes a concurrent rename either precede it or see the new membership. */
export async function readDisplayName (transaction, firestore, { userId, token }) {
  const profile = await transaction.get(firestore.collection('users').doc(userId))
  return profile.get('displayName') ?? token.name?.slice(0, MAX_NAME_LENGTH) ?? FALLBACK_DISPLAY_NAME
}

export async function readMemberships (transaction, firestore, projectId) {
  const { docs } = await transaction.get(getProjectReference(firestore, projectId).collection('memberships'))
  return docs.map((document) => document.data())
}

export function queryMembershipsOfUser (firestore, userId) {
  return firestore.collectionGroup('memberships').where('userId', '==', userId)
}

/** `memberIds` decides who can read the summary. Only its owner sees a deleted project, under Recently deleted. */
export function getSummaryMemberFields (memberships) {
  const readers = memberships.filter(({ role, projectDeletedAt }) => projectDeletedAt === null || role === 'owner')
  return { memberIds: readers.map(({ userId }) => userId), members: convertMembershipsToMembers(memberships) }
}

/** Replaces the `previous` memberships of a project with `next`, and keeps its summary in step. */
export function writeMemberships (transaction, firestore, { projectId, previous, next }) {
  const projectReference = getProjectReference(firestore, projectId)
  for (const membership of next.filter((candidate) => !previous.includes(candidate))) {
    transaction.set(getMembershipReference(firestore, membership), membership)
  }
  for (const { userId } of previous.filter((membership) => !next.some((candidate) => candidate.userId === membership.userId))) {
    transaction.delete(getMembershipReference(firestore, { projectId, userId }))
    for (const name of MEMBER_OWNED_COLLECTIONS) transaction.delete(projectReference.collection(name).doc(userId))
  }
  transaction.update(getSummaryReference(firestore, projectId), getSummaryMemberFields(next))
  // Changing the project document fails any commit that a removed member has in flight.
  transaction.update(projectReference, { membershipVersion: FieldValue.increment(1) })
}

export function removeMembership (transaction, firestore, { projectId, userId, memberships }) {
  const next = memberships.filter((membership) => membership.userId !== userId)
  if (next.length < memberships.length) writeMemberships(transaction, firestore, { projectId, previous: memberships, next })
}
