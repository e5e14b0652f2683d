import assert from 'node:assert/strict'

import { applyOperation } from '@roomtone/domain/apply-operation.js'

export function assertRefusal (state, operation, reason) {
  assert.throws(() => applyOperation(state, operation), { name: 'OperationError', reason })
}
