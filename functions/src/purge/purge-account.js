import { eraseAccount } from '#functions/accounts/erase-account.js'
import { forEachDocument } from '#functions/common/for-each-document.js'

import { deleteAssetFiles, purgeExport } from './purge-media.js'
import { purgeProject } from './purge-project.js'

/** The asset's document stays, without an owner, so that other people's clips can show "Recording removed". */
async function purgeOwnedAsset (dependencies, asset) {
  await deleteAssetFiles(dependencies, asset)
  await asset.ref.update({ ownerId: null, sizeBytes: 0 })
}

export async function purgeAccount (dependencies, deletedAccount) {
  const { firestore } = dependencies
  const userId = deletedAccount.id
  const findOwned = (query) => query.where('ownerId', '==', userId)

  // This finishes a deletion that failed midway and was never retried.
  await eraseAccount(dependencies, { userId, verifiedEmail: deletedAccount.get('verifiedEmail') })
  await forEachDocument(findOwned(firestore.collection('projects')), (project) => purgeProject(dependencies, project))
  await forEachDocument(findOwned(firestore.collectionGroup('assets')), (asset) => purgeOwnedAsset(dependencies, asset))
  await forEachDocument(findOwned(firestore.collectionGroup('exports')), (exportDocument) => purgeExport(dependencies, exportDocument))
  await deletedAccount.ref.delete()
}
