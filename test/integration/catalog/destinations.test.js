import '#dev/stack/use-emulators.js'

import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { getFirestore } from 'firebase-admin/firestore'

import { openDestination } from '#cli/catalog/destinations.js'
import { getDevMediaStoreConfig } from '#dev/media-store/config.js'
import { ports } from '#dev/stack/addresses.js'
import { createS3MediaStore } from '#functions/media/s3-media-store.js'

const storeConfig = getDevMediaStoreConfig(ports.mediaStore)
Object.assign(process.env, {
  MEDIA_STORE_ENDPOINT: storeConfig.endpoint,
  MEDIA_STORE_BUCKET: storeConfig.bucket,
  MEDIA_STORE_REGION: storeConfig.region,
  MEDIA_STORE_ACCESS_KEY_ID: storeConfig.accessKeyId,
  MEDIA_STORE_SECRET_ACCESS_KEY: storeConfig.secretAccessKey
})

const destinations = {
  '--project': await openDestination({ project: `demo-${randomUUID().slice(0, 18)}` }),
  '--dev': await openDestination({ dev: true })
}

for (const [option, destination] of Object.entries(destinations)) {
  test(`a file that is written to ${option} is served by the media store`, async () => {
    const key = `catalog/test/${randomUUID()}.flac`

    await destination.mediaStore.put(key, Buffer.from('audio'))

    assert.equal(Buffer.from(await createS3MediaStore(storeConfig).get(key)).toString(), 'audio')
  })
}

test('--project publishes entries to that project\'s database', async () => {
  const entry = { id: 'test-loop', order: 0 }

  await destinations['--project'].publishEntries('loop', [entry])

  assert.deepEqual((await getFirestore().doc('loops/test-loop').get()).data(), entry)
})
