import { z } from 'zod'

import { MAX_OPERATIONS_PER_BATCH, MAX_OPERATION_JSON_LENGTH } from '../limits.js'
import { clipOperations } from './clip-operations.js'
import { effectOperations } from './effect-operations.js'
import { markerOperations } from './marker-operations.js'
import { OperationError, parseOrRefuse } from './operation-error.js'
import { projectOperations } from './project-operations.js'
import { revertOperations } from './revert-operations.js'
import { rippleOperations } from './ripple-operations.js'
import { trackOperations } from './track-operations.js'

/** Each definition has the zod `shape` of its fields and a pure `run(state, operation)`. */
const definitions = {
  ...projectOperations,
  ...trackOperations,
  ...clipOperations,
  ...effectOperations,
  ...markerOperations,
  ...rippleOperations,
  ...revertOperations
}

const singleOperationSchemas = Object.entries(definitions)
  .map(([type, { shape }]) => z.strictObject({ type: z.literal(type), ...shape }))

const batchSchema = z.strictObject({
  type: z.literal('batch'),
  operations: z.array(z.discriminatedUnion('type', singleOperationSchemas)).max(MAX_OPERATIONS_PER_BATCH)
})

const operationSchema = z.discriminatedUnion('type', [...singleOperationSchemas, batchSchema])

// JSON would write a non-finite number as null, which some fields accept.
function refuseNonFiniteNumber (key, value) {
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new OperationError('invalidOperation', `${key} must be finite, received ${value}`)
  }
  return value
}

/** Validates the operation as it travels: as JSON, in which a field set to undefined is an omitted field. */
export function parseOperation (operation) {
  const json = JSON.stringify(operation ?? null, refuseNonFiniteNumber)
  if (json.length > MAX_OPERATION_JSON_LENGTH) {
    throw new OperationError('tooLarge', `operation must be at most ${MAX_OPERATION_JSON_LENGTH} characters, received ${json.length}`)
  }
  return parseOrRefuse(operationSchema, JSON.parse(json), 'operation')
}

/** Runs a parsed operation without validating the resulting state. */
export function runOperation (state, operation) {
  if (operation.type === 'batch') return operation.operations.reduce(runOperation, state)
  return definitions[operation.type].run(state, operation)
}
