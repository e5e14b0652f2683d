import { parseProjectKey } from '@roomtone/domain/assets/keys.js'
import {
  IMPORT_SOURCE_FILE_NAME,
  MAX_IMPORT_BYTES,
  MAX_PEAKS_BYTES,
  MAX_SEGMENT_BYTES,
  MAX_SEGMENT_COUNT,
  parseSegmentIndex,
  PEAKS_FILE_NAME
} from '@roomtone/domain/assets/layout.js'
import { parseCatalogKey } from '@roomtone/domain/catalog/catalog-files.js'
import { requireMember } from '#functions/common/membership.js'
import { createRefusal } from '#functions/common/refusal.js'
import { getAssetReference, isAssetComplete, requireOwnAsset } from './asset-store.js'

function createKeyRefusal (key) {
  return createRefusal('invalid-argument', 'invalidKey', `key must name a media file, received ${key}`)
}

function getMaxUploadBytes ({ collection, fileName }) {
  if (collection !== 'assets') return null
  if (fileName === PEAKS_FILE_NAME) return MAX_PEAKS_BYTES
  if (fileName === IMPORT_SOURCE_FILE_NAME) return MAX_IMPORT_BYTES
  const segmentIndex = parseSegmentIndex(fileName)
  return segmentIndex !== null && segmentIndex < MAX_SEGMENT_COUNT ? MAX_SEGMENT_BYTES : null
}

function isFileWritable (asset, fileName) {
  if (isAssetComplete(asset) || !['uploading', 'uploaded'].includes(asset.uploadState)) return false
  const segmentIndex = parseSegmentIndex(fileName)
  return segmentIndex === null || segmentIndex >= asset.confirmedSegmentCount
}

export async function createUploadUrl ({ firestore, mediaStore }, { key, sizeBytes, userId }) {
  const location = parseProjectKey(key)
  const maxBytes = location && getMaxUploadBytes(location)
  if (maxBytes === null) throw createKeyRefusal(key)
  if (sizeBytes > maxBytes) throw createRefusal('invalid-argument', 'tooLarge', `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`)

  const asset = await requireOwnAsset(firestore, { projectId: location.projectId, assetId: location.documentId, userId })
  if (!isFileWritable(asset, location.fileName)) {
    throw createRefusal('failed-precondition', 'alreadyConfirmed', `${key} is confirmed and cannot be replaced`)
  }
  return { url: await mediaStore.getUploadUrl(key, sizeBytes) }
}

/** Returns null for a key of the catalog. */
function parseDownloadKey (key) {
  if (parseCatalogKey(key) !== null) return null
  const location = parseProjectKey(key)
  if (!location?.fileName) throw createKeyRefusal(key)
  return location
}

async function listRemovedStorageKeys (firestore, locations) {
  const references = locations
    .filter(({ collection }) => collection === 'assets')
    .map(({ projectId, documentId }) => getAssetReference(firestore, { projectId, assetId: documentId }))
  if (references.length === 0) return []
  const assets = await firestore.getAll(...references)
  return assets.filter((asset) => asset.get('uploadState') === 'unavailable').map((asset) => asset.get('storageKey'))
}

/** A file of a removed asset gets null for a URL, so that it does not fail the other downloads of the call. */
export async function createDownloadUrls ({ firestore, mediaStore }, { keys, userId }) {
  const locations = keys.map(parseDownloadKey).filter((location) => location !== null)
  const projectIds = new Set(locations.map(({ projectId }) => projectId))
  await Promise.all([...projectIds].map((projectId) => requireMember(firestore, { projectId, userId })))
  const removedStorageKeys = await listRemovedStorageKeys(firestore, locations)
  const isRemoved = (key) => removedStorageKeys.some((storageKey) => key.startsWith(`${storageKey}/`))
  return { urls: await Promise.all(keys.map((key) => (isRemoved(key) ? null : mediaStore.getUrl(key)))) }
}
