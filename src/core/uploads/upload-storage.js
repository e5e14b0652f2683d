import { readStorageEntries } from '#core/lifecycle/storage-entries.js'
import { getUserStorageKey } from '#core/session/user-paths.js'

const FORMAT_VERSION = 1

function getKeyPrefix (userId) {
  return getUserStorageKey(userId, 'uploads/')
}

export function writeUpload ({ storage, userId, upload }) {
  return storage.setItem(getKeyPrefix(userId) + upload.assetId, JSON.stringify({ formatVersion: FORMAT_VERSION, upload }))
}

export function deleteUpload ({ storage, userId, assetId }) {
  return storage.removeItem(getKeyPrefix(userId) + assetId)
}

export async function readUploads ({ storage, userId }) {
  const entries = await readStorageEntries(storage, { keyPrefix: getKeyPrefix(userId), formatVersion: FORMAT_VERSION })
  return entries.map(({ entry }) => entry.upload)
}
