import { idSchema } from '@roomtone/domain/entities.js'
import { newProjectSchema } from '@roomtone/domain/templates.js'
import { onDocumentWritten } from 'firebase-functions/firestore'
import { z } from 'zod'

import { defineCallable, defineUserAction } from '#functions/common/define-callable.js'

import { copyDisplayName } from './copy-display-name.js'
import { createProject } from './create-project.js'
import { leaveProject, removeMember } from './member-removal.js'
import { deleteProject, restoreProject } from './project-deletion.js'

const removalSchema = z.object({ projectId: idSchema, userId: idSchema })

export function createProjectsFunctions (dependencies) {
  return {
    createProject: defineCallable(dependencies, { schema: newProjectSchema }, (call) => createProject(dependencies, call)),
    deleteProject: defineUserAction(dependencies, deleteProject, { projectId: idSchema }),
    restoreProject: defineUserAction(dependencies, restoreProject, { projectId: idSchema }),
    leaveProject: defineUserAction(dependencies, leaveProject, { projectId: idSchema }),
    removeMember: defineCallable(dependencies, { schema: removalSchema }, ({ data, userId }) => {
      return removeMember(dependencies, { ...data, callerId: userId })
    }),
    copyDisplayName: onDocumentWritten({ document: 'users/{userId}', retry: true }, (event) => copyDisplayName(dependencies, event.params.userId))
  }
}
