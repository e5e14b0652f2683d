import { createOwnerMember } from '@roomtone/domain/members.js'
import { createProjectState } from '@roomtone/domain/project-state.js'
import { summarizeProject } from '@roomtone/domain/summary.js'
import { createInitialState } from '@roomtone/domain/templates.js'

import { getMembershipReference, getProjectReference, getSummaryReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'
import { writeEntities } from '#functions/sync/entity-documents.js'

import { getSummaryMemberFields, readDisplayName } from './memberships.js'

/** The client chooses the id, so repeating the call changes nothing. */
export function createProject ({ firestore, clock }, { data: newProject, userId, token = {} }) {
  const projectId = newProject.id
  const projectReference = getProjectReference(firestore, projectId)

  return firestore.runTransaction(async (transaction) => {
    const existing = await transaction.get(projectReference)
    if (existing.exists && existing.get('ownerId') !== userId) {
      throw createRefusal('already-exists', 'projectIdTaken', `Project ${projectId} belongs to another user`)
    }
    if (existing.exists) return { projectId }

    const nowMs = clock.getTimeMs()
    const owner = createOwnerMember({ userId, displayName: await readDisplayName(transaction, firestore, { userId, token }) })
    const membership = { ...owner, projectId, joinedAt: nowMs, projectDeletedAt: null }
    const state = createInitialState(newProject, owner)
    const times = { updatedAt: nowMs, deletedAt: null }

    transaction.create(projectReference, { ...state.project, ...times, createdAt: nowMs, summaryUpdatedAt: nowMs })
    transaction.set(getMembershipReference(firestore, membership), membership)
    transaction.set(getSummaryReference(firestore, projectId), {
      ...summarizeProject(state),
      ...getSummaryMemberFields([membership]),
      ...times
    })
    writeEntities(transaction, projectReference, { previousState: createProjectState({}), nextState: state, nowMs })
    return { projectId }
  })
}
