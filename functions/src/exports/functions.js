import { onDocumentUpdated } from 'firebase-functions/firestore'
import { onSchedule } from 'firebase-functions/scheduler'
import { onTaskDispatched } from 'firebase-functions/tasks'
import { z } from 'zod'
import { idSchema } from '@roomtone/domain/entities.js'
import { EXPORT_FORMATS } from '@roomtone/domain/exports/options.js'
import { defineUserAction } from '#functions/common/define-callable.js'
import { createExport, deleteExport, resumeAllExports, resumeExports, resumeProjectExports } from './export-requests.js'
import { renderExport } from './export-task.js'

const TASK_OPTIONS = {
  memory: '4GiB',
  cpu: 4,
  concurrency: 1,
  timeoutSeconds: 1800,
  // The backoff outlasts a lease, so the retry of a task that died can take over.
  retryConfig: { maxAttempts: 4, minBackoffSeconds: 60 }
}

const exportIdFields = { projectId: idSchema, exportId: idSchema }
const exportOptionFields = { format: z.enum(EXPORT_FORMATS), isNormalized: z.boolean().default(true), hasStems: z.boolean().default(false) }

export function createExportsFunctions (dependencies) {
  return {
    createExport: defineUserAction(dependencies, createExport, { ...exportIdFields, ...exportOptionFields }),
    deleteExport: defineUserAction(dependencies, deleteExport, exportIdFields),
    resumeExports: defineUserAction(dependencies, resumeExports, { projectId: idSchema }),
    renderExport: onTaskDispatched(TASK_OPTIONS, ({ data }) => renderExport(dependencies, data)),
    resumeExportsAfterUpload: onDocumentUpdated('projects/{projectId}/assets/{assetId}', async ({ data, params }) => {
      if (data.before.get('uploadState') !== data.after.get('uploadState')) await resumeProjectExports(dependencies, params.projectId)
    }),
    recoverExports: onSchedule('every 10 minutes', () => resumeAllExports(dependencies))
  }
}
