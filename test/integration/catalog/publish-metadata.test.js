import '#dev/stack/use-emulators.js'
import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { CATALOG_INDEX_PATH } from '@roomtone/domain/catalog/catalog-pages.js'
import { publishMetadata } from '#cli/catalog/publish-metadata.js'
import { refreshPages } from '#core/catalog/metadata.js'
import { buildCatalogLoop } from '#test/fakes/create-fake-catalog.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'

const FIRST_LOOP = buildCatalogLoop({ id: 'first', order: 0 })
const SECOND_LOOP = buildCatalogLoop({ id: 'second', order: 1 })

// A project of its own keeps these entries out of the dev catalog.
function createEmptyFirestore () {
  const projectId = `demo-catalog-${randomUUID().slice(0, 8)}`
  return getFirestore(initializeApp({ projectId }, projectId))
}

async function readLoopsAsApp (firestore) {
  const backend = { getDocument: async (path) => (await firestore.doc(path).get()).data() ?? null }
  const pages = await refreshPages({ backend, fileSystem: createFakeDevice().fileSystem }, 'loop')
  return pages.flatMap((page) => page.entries)
}

test('a second publication keeps the entries of the first', async () => {
  const firestore = createEmptyFirestore()
  await publishMetadata(firestore, 'loop', [SECOND_LOOP])

  await publishMetadata(firestore, 'loop', [FIRST_LOOP])

  assert.deepEqual(await readLoopsAsApp(firestore), [FIRST_LOOP, SECOND_LOOP])
})

test('each entry also has a document of its own', async () => {
  const firestore = createEmptyFirestore()

  await publishMetadata(firestore, 'loop', [FIRST_LOOP])

  assert.deepEqual((await firestore.doc('loops/first').get()).data(), FIRST_LOOP)
})

test('publishing the same entries again leaves the index untouched', async () => {
  const firestore = createEmptyFirestore()
  await publishMetadata(firestore, 'loop', [FIRST_LOOP])
  const { updateTime } = await firestore.doc(CATALOG_INDEX_PATH).get()

  await publishMetadata(firestore, 'loop', [FIRST_LOOP])

  assert.deepEqual((await firestore.doc(CATALOG_INDEX_PATH).get()).updateTime, updateTime)
})
