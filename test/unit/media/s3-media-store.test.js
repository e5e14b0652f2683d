import { after } from 'node:test'
import { getDevMediaStoreConfig } from '#dev/media-store/config.js'
import { startMediaStoreServer } from '#dev/media-store/server.js'
import { createS3MediaStore } from '#functions/media/s3-media-store.js'
import { testMediaStoreContract } from '#test/support/media-store-contract.js'
import { scratchDirectory } from '#test/support/scratch-store.js'

const server = await startMediaStoreServer({ directory: scratchDirectory, port: 0 })
after(server.close)

testMediaStoreContract(createS3MediaStore(getDevMediaStoreConfig(server.port)), scratchDirectory)
