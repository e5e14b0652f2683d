export async function listStorageKeys (storage, keyPrefix) {
  const keys = await storage.getAllKeys()
  return keys.filter((key) => key.startsWith(keyPrefix))
}

/** Resolves with `{ id, entry }` for each JSON entry under `keyPrefix` that has `formatVersion`. `id` is the rest of its key. */
export async function readStorageEntries (storage, { keyPrefix, formatVersion }) {
  const keyValuePairs = await storage.multiGet(await listStorageKeys(storage, keyPrefix))
  return keyValuePairs
    .map(([key, json]) => ({ id: key.slice(keyPrefix.length), entry: JSON.parse(json) }))
    .filter(({ entry }) => entry?.formatVersion === formatVersion)
}
