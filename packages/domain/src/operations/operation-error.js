/** The refusal of an operation. `reason` selects the message that the app shows. */
export class OperationError extends Error {
  constructor (reason, message) {
    super(message)
    this.name = 'OperationError'
    this.reason = reason
  }
}

export function parseOrRefuse (schema, value, label) {
  const result = schema.safeParse(value)
  if (result.success) return result.data
  const [issue] = result.error.issues
  throw new OperationError('invalidOperation', `${[label, ...issue.path].join('.')}: ${issue.message}`)
}
