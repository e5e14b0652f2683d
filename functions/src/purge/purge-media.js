import { getAssetStorageKey, getExportKeyPrefix } from '@roomtone/domain/assets/keys.js'

import { getProjectReferenceOf } from '#functions/common/references.js'

export function deleteAssetFiles ({ mediaStore }, asset) {
  const storageKey = getAssetStorageKey({ projectId: getProjectReferenceOf(asset).id, assetId: asset.id })
  return mediaStore.deletePrefix(`${storageKey}/`)
}

export async function purgeExport ({ mediaStore }, exportDocument) {
  await mediaStore.deletePrefix(getExportKeyPrefix({ projectId: getProjectReferenceOf(exportDocument).id, exportId: exportDocument.id }))
  await exportDocument.ref.delete()
}

/** An asset is in use while a clip refers to it, or a tombstone that is newer than `cutoffMs` and so can be restored. */
export async function purgeAssetIfUnused (dependencies, asset, cutoffMs) {
  const projectReference = getProjectReferenceOf(asset)
  const isUsed = await dependencies.firestore.runTransaction(async (transaction) => {
    const [clips, tombstones] = await Promise.all([
      transaction.get(projectReference.collection('clips').where('assetId', '==', asset.id).limit(1)),
      transaction.get(projectReference.collection('tombstones').where('entity.assetId', '==', asset.id).select('deletedAt'))
    ])
    return !clips.empty || tombstones.docs.some((tombstone) => tombstone.get('deletedAt') >= cutoffMs)
  }, { readOnly: true })
  if (isUsed) return
  await deleteAssetFiles(dependencies, asset)
  await asset.ref.delete()
}

export async function purgeTombstone (dependencies, tombstone, cutoffMs) {
  const assetId = tombstone.get('entity.assetId')
  if (assetId) {
    const asset = await getProjectReferenceOf(tombstone).collection('assets').doc(assetId).get()
    if (asset.exists) await purgeAssetIfUnused(dependencies, asset, cutoffMs)
  }
  await tombstone.ref.delete()
}
