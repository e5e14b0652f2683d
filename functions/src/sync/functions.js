import { idSchema } from '@roomtone/domain/entities.js'
import { MAX_OPERATIONS_PER_CALL } from '@roomtone/domain/limits.js'
import { onCall } from 'firebase-functions/https'
import { z } from 'zod'

import { defineCallable, defineUserAction } from '#functions/common/define-callable.js'

import { getProjectSnapshot } from './get-project-snapshot.js'
import { createOperationSubmitter } from './submit-operations.js'

// Both functions keep recently used project states in memory.
const options = { memory: '512MiB' }

const clientFields = { projectId: idSchema, clientId: idSchema }

// Each operation is validated separately, so that an invalid one is rejected without failing the call.
const entrySchema = z.object({ sequenceNumber: z.int().min(1), baseVersion: z.int().min(0), operation: z.unknown() })
const submissionSchema = z.object({ ...clientFields, operations: z.array(entrySchema).max(MAX_OPERATIONS_PER_CALL) })

export function createSyncFunctions (dependencies) {
  const submitOperations = createOperationSubmitter(dependencies)
  return {
    submitOperations: defineCallable(dependencies, { schema: submissionSchema, options }, ({ data, userId }) => {
      return submitOperations({ ...data, userId })
    }),
    getProjectSnapshot: defineUserAction(dependencies, getProjectSnapshot, clientFields, options),
    checkConnection: onCall(() => null)
  }
}
