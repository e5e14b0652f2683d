import { onTaskDispatched } from 'firebase-functions/tasks'
import { idSchema } from '@roomtone/domain/entities.js'
import { defineUserAction } from '#functions/common/define-callable.js'
import { convertImport, MAX_IMPORT_ATTEMPT_COUNT, startImport } from './import-task.js'

const TASK_OPTIONS = {
  memory: '1GiB',
  cpu: 1,
  concurrency: 1,
  timeoutSeconds: 900,
  // The extra delivery records the failure if the last attempt timed out or ran out of memory.
  retryConfig: { maxAttempts: MAX_IMPORT_ATTEMPT_COUNT + 1, minBackoffSeconds: 5 }
}

export function createImportsFunctions (dependencies) {
  return {
    startImport: defineUserAction(dependencies, startImport, { projectId: idSchema, assetId: idSchema }),
    convertImport: onTaskDispatched(TASK_OPTIONS, ({ data, retryCount = 0 }) => convertImport(dependencies, { ...data, retryCount }))
  }
}
