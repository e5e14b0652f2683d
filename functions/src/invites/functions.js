import { idSchema } from '@roomtone/domain/entities.js'
import { onRequest } from 'firebase-functions/https'
import { z } from 'zod'

import { defineUserAction } from '#functions/common/define-callable.js'

import { acceptInvite } from './accept-invite.js'
import { createInvite } from './create-invite.js'
import { serveInvitePages } from './invite-pages.js'
import { normalizeEmail } from './invite-status.js'
import { revokeInvite } from './revoke-invite.js'

const MAX_EMAIL_LENGTH = 254
const MAX_PASTED_LENGTH = 2000

const emailSchema = z.string().transform(normalizeEmail).pipe(z.email().max(MAX_EMAIL_LENGTH))

export function createInvitesFunctions (dependencies) {
  return {
    createInvite: defineUserAction(dependencies, createInvite, { projectId: idSchema, email: emailSchema.nullish() }),
    revokeInvite: defineUserAction(dependencies, revokeInvite, { inviteId: idSchema }),
    acceptInvite: defineUserAction(dependencies, acceptInvite, { token: z.string().max(MAX_PASTED_LENGTH) }),
    invitePages: onRequest({ invoker: 'public' }, (request, response) => serveInvitePages(dependencies, request, response))
  }
}
