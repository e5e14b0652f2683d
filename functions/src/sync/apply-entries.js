import { applyOperation } from '@roomtone/domain/apply-operation.js'
import { OperationError } from '@roomtone/domain/operations/operation-error.js'
import { parseOperation } from '@roomtone/domain/operations/registry.js'
import { logger } from 'firebase-functions'

const MAX_REJECTION_MESSAGE_LENGTH = 300

/** Even an unexpected error becomes a rejection, because a failed call would block the client's queue for good. */
function createRejection (sequenceNumber, error) {
  if (error instanceof OperationError) {
    return { sequenceNumber, reason: error.reason, message: error.message.slice(0, MAX_REJECTION_MESSAGE_LENGTH) }
  }
  logger.error(`Operation ${sequenceNumber} failed unexpectedly`, error)
  return { sequenceNumber, reason: 'invalidOperation', message: 'The operation could not be applied' }
}

/** Calls `handle(entry)` for each entry, and returns the rejections of those for which it throws. */
function collectRejections (entries, handle) {
  return entries.flatMap((entry) => {
    try {
      handle(entry)
      return []
    } catch (error) {
      return [createRejection(entry.sequenceNumber, error)]
    }
  })
}

export function parseEntries (rawEntries) {
  const entries = []
  const rejections = collectRejections(rawEntries, (entry) => {
    entries.push({ ...entry, operation: parseOperation(entry.operation) })
  })
  return { entries, rejections }
}

export function applyEntries (state, { entries, isEntitled }) {
  let editedState = state
  const rejections = collectRejections(entries, (entry) => {
    editedState = applyOperation(editedState, entry.operation, { isEntitled })
  })
  return { editedState, rejections }
}
