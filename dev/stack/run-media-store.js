import { buildMissingCatalogObject } from '#dev/catalog/build-missing-object.js'
import { startMediaStoreServer } from '#dev/media-store/server.js'
import { buildDemoSounds } from '#dev/seed/build-demo-sounds.js'
import { ports } from './addresses.js'
import { mediaDirectory } from './directories.js'

// The store runs in a process of its own because it renders catalog sounds on their first request.
await startMediaStoreServer({ directory: mediaDirectory, port: ports.mediaStore, buildMissingObject: buildMissingCatalogObject })
console.log(`The media store is listening on port ${ports.mediaStore}`)

if (process.argv.includes('--build-demo-sounds')) await buildDemoSounds()
