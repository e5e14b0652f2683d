import { readStorageEntries } from '#core/lifecycle/storage-entries.js'
import { getUserStorageKey } from '#core/session/user-paths.js'

const FORMAT_VERSION = 1

function getKeyPrefix (userId) {
  return getUserStorageKey(userId, 'operation-queues/')
}

export async function readQueues (storage, userId) {
  const entries = await readStorageEntries(storage, { keyPrefix: getKeyPrefix(userId), formatVersion: FORMAT_VERSION })
  return Object.fromEntries(entries.map(({ id, entry }) => [id, entry.queue]))
}

/** An undefined `queue` removes the stored one. */
export function writeQueue (storage, { userId, projectId, queue }) {
  const key = getKeyPrefix(userId) + projectId
  return queue ? storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, queue })) : storage.removeItem(key)
}
