import { idSchema } from '@roomtone/domain/entities.js'
import { newProjectSchema } from '@roomtone/domain/templates.js'
import { onDocumentWritten } from 'firebase-functions/firestore'
import { z } from 'zod'

import { defineCallable } from '#functions/common/define-callable.js'

import { copyDisplayName } from './copy-display-name.js'
import { createProject } from './create-project.js'
import { leaveProject, removeMember } from './member-removal.js'
import { deleteProject, restoreProject } from './project-deletion.js'

const projectIdSchema = z.object({ projectId: idSchema })

export function createProjectsFunctions (dependencies) {
  const defineForProject = (handler) => {
    return defineCallable(dependencies, { schema: projectIdSchema }, ({ data, userId }) => handler(dependencies, { ...data, userId }))
  }
  return {
    createProject: defineCallable(dependencies, { schema: newProjectSchema }, (call) => createProject(dependencies, call)),
    deleteProject: defineForProject(deleteProject),
    restoreProject: defineForProject(restoreProject),
    leaveProject: defineForProject(leaveProject),
    removeMember: defineCallable(dependencies, { schema: projectIdSchema.extend({ userId: idSchema }) }, ({ data, userId }) => {
      return removeMember(dependencies, { ...data, callerId: userId })
    }),
    copyDisplayName: onDocumentWritten({ document: 'users/{userId}', retry: true }, (event) => copyDisplayName(dependencies, event.params.userId))
  }
}
