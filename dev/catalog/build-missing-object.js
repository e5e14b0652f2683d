import { getItemKey, parseCatalogKey } from '@roomtone/domain/catalog/catalog-files.js'
import { findInstrument } from '#cli/catalog/instruments/list-instruments.js'
import { findLoop } from '#cli/catalog/loops/list-loops.js'
import { startBuilder } from '#cli/catalog/start-builder.js'
import { createDiskMediaStore } from '#dev/media-store/disk-media-store.js'
import { mediaDirectory } from '#dev/stack/directories.js'

const pendingBuilds = new Map()
let builderPromise = null

// Stores the audio and its manifest together, so that the two always come from the same build.
async function buildAndStoreItem (kind, definition) {
  builderPromise ??= startBuilder(1)
  try {
    const builder = await builderPromise
    const { objects } = await builder.buildItem(kind, definition)
    for (const [key, bytes] of objects) await createDiskMediaStore(mediaDirectory).put(key, bytes)
    return objects
  } catch (error) {
    // An exception ends the worker, so the next request needs a new one.
    builderPromise = null
    throw error
  }
}

/** @returns {Promise<Uint8Array | null>} null when `key` names no built-in instrument or loop */
export async function buildMissingCatalogObject (key) {
  const item = parseCatalogKey(key)
  const definition = item && (item.kind === 'loop' ? findLoop(item.id) : findInstrument(item.id))
  if (!definition) return null

  const itemKey = getItemKey(item)
  if (!pendingBuilds.has(itemKey)) {
    pendingBuilds.set(itemKey, buildAndStoreItem(item.kind, definition).finally(() => pendingBuilds.delete(itemKey)))
  }
  const objects = await pendingBuilds.get(itemKey)
  return objects.get(key)
}
