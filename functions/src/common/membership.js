import { getMembershipReference } from './references.js'
import { createRefusal } from './refusal.js'

/** Returns the data of a membership snapshot, or refuses. A non-member cannot tell whether the project exists. */
export function checkMember (snapshot) {
  if (!snapshot.exists) throw createRefusal('permission-denied', 'notMember', `User ${snapshot.id} is not a member of the project`)
  const membership = snapshot.data()
  if (membership.projectDeletedAt !== null) {
    throw createRefusal('permission-denied', 'projectDeleted', `Project ${membership.projectId} is deleted`)
  }
  return membership
}

export function checkOwner (membership) {
  if (membership.role !== 'owner') {
    throw createRefusal('permission-denied', 'notOwner', `User ${membership.userId} does not own project ${membership.projectId}`)
  }
  return membership
}

export async function requireMember (firestore, { projectId, userId }) {
  return checkMember(await getMembershipReference(firestore, { projectId, userId }).get())
}

export async function requireOwner (firestore, { projectId, userId }) {
  return checkOwner(await requireMember(firestore, { projectId, userId }))
}
