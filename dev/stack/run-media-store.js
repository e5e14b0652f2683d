import { startMediaStoreServer } from '#dev/media-store/server.js'
import { ports } from './addresses.js'
import { mediaDirectory } from './directories.js'

// The store runs in a process of its own because it renders catalog sounds on their first request.
async function buildMissingObject (key) {
  const { buildMissingCatalogObject } = await import('#dev/catalog/build-missing-object.js')
  return buildMissingCatalogObject(key)
}

await startMediaStoreServer({ directory: mediaDirectory, port: ports.mediaStore, buildMissingObject })
console.log(`The media store is listening on port ${ports.mediaStore}`)
