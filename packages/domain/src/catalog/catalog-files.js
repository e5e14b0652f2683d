/** Part of every storage key and local path. Raise it when the file format or the audio of a published id changes. */
export const CATALOG_VERSION = 1

const CATALOG_ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,79}$/
export const CATALOG_KEY_PREFIX = `catalog/v${CATALOG_VERSION}`
const MANIFEST_SUFFIX = '.json'

function isCatalogId (id) {
  return typeof id === 'string' && CATALOG_ID_PATTERN.test(id)
}

function requireCatalogId (id) {
  if (!isCatalogId(id)) throw new RangeError(`id must match ${CATALOG_ID_PATTERN}, received ${id}`)
  return id
}

export function getSampleSetKey (instrumentId) {
  return `${CATALOG_KEY_PREFIX}/instruments/${requireCatalogId(instrumentId)}.rtss`
}

export function getLoopKey (loopId) {
  return `${CATALOG_KEY_PREFIX}/loops/${requireCatalogId(loopId)}.flac`
}

export function getItemKey ({ kind, id }) {
  return kind === 'instrument' ? getSampleSetKey(id) : getLoopKey(id)
}

/** Each audio file has a manifest beside it: `{ sha256, peaks }`. A sample set's `peaks` is null. */
export function getManifestKey (storageKey) {
  return `${storageKey}${MANIFEST_SUFFIX}`
}

/** @returns {{ kind: 'instrument' | 'loop', id: string, isManifest: boolean } | null} null for any other key */
export function parseCatalogKey (key) {
  const isManifest = key.endsWith(MANIFEST_SUFFIX)
  const storageKey = isManifest ? key.slice(0, -MANIFEST_SUFFIX.length) : key
  const id = storageKey.slice(storageKey.lastIndexOf('/') + 1, storageKey.lastIndexOf('.'))
  if (!isCatalogId(id)) return null
  if (storageKey === getSampleSetKey(id)) return { kind: 'instrument', id, isManifest }
  if (storageKey === getLoopKey(id)) return { kind: 'loop', id, isManifest }
  return null
}
