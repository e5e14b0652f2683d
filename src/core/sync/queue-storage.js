const FORMAT_VERSION = 1

function getKeyPrefix (userId) {
  return `users/${userId}/operation-queues/`
}

export async function readQueues (storage, userId) {
  const prefix = getKeyPrefix(userId)
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
  const records = (await storage.multiGet(keys)).map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)])
  return Object.fromEntries(records
    .filter(([, record]) => record?.formatVersion === FORMAT_VERSION)
    .map(([projectId, record]) => [projectId, record.queue]))
}

/** An undefined `queue` removes the stored one. */
export function writeQueue (storage, { userId, projectId, queue }) {
  const key = getKeyPrefix(userId) + projectId
  return queue ? storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, queue })) : storage.removeItem(key)
}
