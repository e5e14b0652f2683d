import { getDeletedAccountReference } from '#functions/common/references.js'
import { normalizeEmail } from '#functions/invites/invite-status.js'

import { eraseAccount } from './erase-account.js'

/** The `deletedAccounts` document locks the account out at once, and schedules the purge of its media. */
export async function deleteAccount (dependencies, { userId, token }) {
  const { firestore, clock } = dependencies
  const reference = getDeletedAccountReference(firestore, userId)
  const verifiedEmail = token.email_verified ? normalizeEmail(token.email) : null
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) transaction.create(reference, { deletedAt: clock.getTimeMs(), verifiedEmail })
  })
  await eraseAccount(dependencies, { userId, verifiedEmail })
}
