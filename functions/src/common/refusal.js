import { HttpsError } from 'firebase-functions/https'

/** A final answer, which the app must not retry. `reason` selects the message that it shows. */
export function createRefusal (code, reason, message) {
  return new HttpsError(code, message, { reason })
}
