import { onCall } from 'firebase-functions/https'
import { z } from 'zod'

import { parseRequest } from '#functions/common/define-callable.js'

import { deleteAccount } from './delete-account.js'

const confirmationSchema = z.object({ confirmation: z.literal('DELETE') })

export function createAccountsFunctions (dependencies) {
  return {
    // Unlike every other callable, this accepts an account that is marked as deleted, so that it can be retried.
    deleteAccount: onCall({ timeoutSeconds: 540 }, (request) => deleteAccount(dependencies, parseRequest(confirmationSchema, request)))
  }
}
