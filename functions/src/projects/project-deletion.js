import { RETENTION_MS } from '@roomtone/domain/limits.js'

import { checkMember, checkOwner } from '#functions/common/membership.js'
import { getMembershipReference, getProjectReference, getSummaryReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'

import { readMemberships, writeMemberships } from './memberships.js'

async function writeDeletedAt (transaction, firestore, { projectId, deletedAt }) {
  const previous = await readMemberships(transaction, firestore, projectId)
  const next = previous.map((membership) => ({ ...membership, projectDeletedAt: deletedAt }))
  writeMemberships(transaction, firestore, { projectId, previous, next })
  transaction.update(getProjectReference(firestore, projectId), { deletedAt })
  transaction.update(getSummaryReference(firestore, projectId), { deletedAt })
}

/** Unlike other functions, these two accept the owner of a deleted project. */
async function readOwnerMembership (transaction, firestore, { projectId, userId }) {
  const snapshot = await transaction.get(getMembershipReference(firestore, { projectId, userId }))
  return snapshot.get('role') === 'owner' ? snapshot.data() : checkOwner(checkMember(snapshot))
}

export function deleteProject ({ firestore, clock }, { projectId, userId }) {
  return firestore.runTransaction(async (transaction) => {
    const { projectDeletedAt } = await readOwnerMembership(transaction, firestore, { projectId, userId })
    if (projectDeletedAt === null) await writeDeletedAt(transaction, firestore, { projectId, deletedAt: clock.getTimeMs() })
  })
}

export function restoreProject ({ firestore, clock }, { projectId, userId }) {
  return firestore.runTransaction(async (transaction) => {
    const { projectDeletedAt } = await readOwnerMembership(transaction, firestore, { projectId, userId })
    if (projectDeletedAt === null) return
    if (clock.getTimeMs() - projectDeletedAt > RETENTION_MS) {
      throw createRefusal('failed-precondition', 'retentionEnded', `Project ${projectId} was deleted more than ${RETENTION_MS} ms ago`)
    }
    await writeDeletedAt(transaction, firestore, { projectId, deletedAt: null })
  })
}
