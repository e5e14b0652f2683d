import { normalizeEmail } from '#functions/invites/invite-status.js'

/** Resolves null if the account is gone or its address is not verified. An ID token can predate the verification. */
export async function readVerifiedEmail (auth, userId) {
  const { users: [account] } = await auth.getUsers([{ uid: userId }])
  return account?.emailVerified ? normalizeEmail(account.email) : null
}
