import { COLLECTION_NAMES } from '@roomtone/domain/project-state.js'
import { convertMembershipsToMembers } from '@roomtone/domain/members.js'

import { checkMember } from '#functions/common/membership.js'
import { getMembershipReference, getProjectReference } from '#functions/common/references.js'

import { getCursorReference, readCursor } from './cursors.js'
import { readStateInTransaction } from './project-store.js'

/** Resolves the live entities, the members and the caller's cursor, all at one version. */
export function getProjectSnapshot ({ firestore }, { userId, projectId, clientId }) {
  const projectReference = getProjectReference(firestore, projectId)
  return firestore.runTransaction(async (transaction) => {
    checkMember(await transaction.get(getMembershipReference(firestore, { projectId, userId })))
    const [state, memberships, cursorSnapshot] = await Promise.all([
      readStateInTransaction(transaction, projectReference),
      transaction.get(projectReference.collection('memberships')),
      transaction.get(getCursorReference(projectReference, { userId, clientId }))
    ])
    return {
      project: state.project,
      ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, Object.values(state[name])])),
      members: convertMembershipsToMembers(memberships.docs.map((membership) => membership.data())),
      clientId,
      sequenceNumber: readCursor(cursorSnapshot).sequenceNumber
    }
  }, { readOnly: true })
}
