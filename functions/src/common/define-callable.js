import { HttpsError, onCall } from 'firebase-functions/https'
import { z } from 'zod'

import { createRefusal } from './refusal.js'
import { getDeletedAccountReference } from './references.js'

/** Returns the caller and the parsed input of a call, without checking whether the account still exists. */
export function parseRequest (schema, { auth, data }) {
  // This has no refusal reason, because the same call succeeds once the token is refreshed.
  if (!auth) throw new HttpsError('unauthenticated', 'The caller must be signed in')
  const result = schema.safeParse(data)
  if (!result.success) {
    const [issue] = result.error.issues
    throw createRefusal('invalid-argument', 'invalidArgument', `${['data', ...issue.path].join('.')}: ${issue.message}`)
  }
  return { data: result.data, userId: auth.uid, token: auth.token }
}

/** Defines a callable function for signed-in users. `handler` receives `{ data, userId, token }`. */
export function defineCallable ({ firestore }, { schema, options = {} }, handler) {
  return onCall(options, async (request) => {
    const call = parseRequest(schema, request)
    // An ID token stays valid for up to an hour after its account is deleted.
    const deletedAccount = await getDeletedAccountReference(firestore, call.userId).get()
    if (deletedAccount.exists) throw createRefusal('permission-denied', 'accountDeleted', `Account ${call.userId} is deleted`)
    return handler(call)
  })
}

/** Defines a callable that validates `fields` and runs `runAction(dependencies, { ...data, userId })`. */
export function defineUserAction (dependencies, runAction, fields, options) {
  return defineCallable(dependencies, { schema: z.object(fields), options }, ({ data, userId }) => runAction(dependencies, { ...data, userId }))
}
