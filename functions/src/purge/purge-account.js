import { eraseAccount } from '#functions/accounts/erase-account.js'
import { forEachDocument } from '#functions/common/for-each-document.js'

import { purgeProject } from './purge-project.js'

export async function purgeAccount (dependencies, deletedAccount) {
  const { firestore } = dependencies
  const userId = deletedAccount.id
  const findOwned = (query) => query.where('ownerId', '==', userId)

  // This finishes a deletion that failed midway, and deletes whatever arrived through an upload URL that was signed before it.
  await eraseAccount(dependencies, { userId, verifiedEmail: deletedAccount.get('verifiedEmail') })
  await forEachDocument(findOwned(firestore.collection('projects')), (project) => purgeProject(dependencies, project))
  // An asset's document stays, without an owner, so that other people's clips can show "Recording removed".
  await forEachDocument(findOwned(firestore.collectionGroup('assets')), ({ ref }) => ref.update({ ownerId: null, sizeBytes: 0 }))
  await deletedAccount.ref.delete()
}
