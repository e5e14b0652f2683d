import { DEFAULT_TEMPO_BPM } from '@roomtone/domain/limits.js'
import { createOwnerMember } from '@roomtone/domain/members.js'
import { summarizeProject } from '@roomtone/domain/summary.js'
import { createInitialState, newProjectSchema } from '@roomtone/domain/templates.js'

import { callFunction } from '#core/connection/call-function.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectUser } from '#core/session/selectors.js'
import { queueCreated } from '#core/sync/slice.js'
import { loseAccess } from '#core/sync/thunks.js'

import { summaryChangedLocally } from './slice.js'

/** Returns the id of the new project at once. The server gets the project when there is a connection. */
export function createProject ({ type, title, tempoBpm = DEFAULT_TEMPO_BPM }) {
  return (dispatch, getState, { createId, clock }) => {
    const newProject = newProjectSchema.parse({ id: createId(), type, title, tempoBpm })
    const user = selectUser(getState())
    const owner = createOwnerMember({ userId: user.uid, displayName: user.displayName ?? '' })
    const summary = summarizeProject(createInitialState(newProject, owner))
    dispatch(queueCreated({ projectId: newProject.id, clientId: createId(), newProject }))
    dispatch(summaryChangedLocally({ ...summary, members: [owner], updatedAt: clock.getTimeMs() }))
    return newProject.id
  }
}

export function renameProject ({ projectId, title }) {
  return (dispatch, getState, { clock }) => {
    const result = dispatch(submitOperation({ type: 'updateProject', fields: { title } }, { projectId }))
    if (result.isAccepted) dispatch(summaryChangedLocally({ id: projectId, title: title.trim(), updatedAt: clock.getTimeMs() }))
    return result
  }
}

export function deleteProject (projectId) {
  return async (dispatch) => {
    await dispatch(callFunction('deleteProject', { projectId }))
    dispatch(loseAccess({ projectId, reason: 'deleted' }))
  }
}

export function restoreProject (projectId) {
  return callFunction('restoreProject', { projectId })
}

export function leaveProject (projectId) {
  return async (dispatch) => {
    await dispatch(callFunction('leaveProject', { projectId }))
    dispatch(loseAccess({ projectId, reason: 'left' }))
  }
}
