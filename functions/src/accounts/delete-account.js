import { getDeletedAccountReference } from '#functions/common/references.js'

import { eraseAccount } from './erase-account.js'
import { readVerifiedEmail } from './read-verified-email.js'

/** The `deletedAccounts` document locks the account out at once, and schedules the purge of its projects. */
export async function deleteAccount (dependencies, { userId }) {
  const { firestore, auth, clock } = dependencies
  const reference = getDeletedAccountReference(firestore, userId)
  const verifiedEmail = await readVerifiedEmail(auth, userId)
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) transaction.create(reference, { deletedAt: clock.getTimeMs(), verifiedEmail })
  })
  await eraseAccount(dependencies, { userId, verifiedEmail })
}
