const FORMAT_VERSION = 1

function getKeyPrefix (userId) {
  return `users/${userId}/uploads/`
}

export function writeUpload ({ storage, userId, upload }) {
  return storage.setItem(getKeyPrefix(userId) + upload.assetId, JSON.stringify({ formatVersion: FORMAT_VERSION, upload }))
}

export function deleteUpload ({ storage, userId, assetId }) {
  return storage.removeItem(getKeyPrefix(userId) + assetId)
}

export async function readUploads ({ storage, userId }) {
  const keys = await storage.getAllKeys()
  const entries = await storage.multiGet(keys.filter(key => key.startsWith(getKeyPrefix(userId))))
  return entries
    .map(([, text]) => JSON.parse(text))
    .filter(record => record.formatVersion === FORMAT_VERSION)
    .map(record => record.upload)
}
