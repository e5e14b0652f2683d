import assert from 'node:assert/strict'
import { test } from 'node:test'
import { CATALOG_INDEX_PATH, getCatalogPagePath } from '@roomtone/domain/catalog/catalog-pages.js'
import { readCachedPages, refreshPages } from '#core/catalog/metadata.js'
import { buildCatalogLoop, createFakeCatalog } from '#test/fakes/create-fake-catalog.js'

async function createCachedCatalog (context) {
  const { services } = createFakeCatalog()
  await refreshPages(services, 'loop')
  const getDocument = context.mock.method(services.backend, 'getDocument')
  return { services, listReadPaths: () => getDocument.mock.calls.map((call) => call.arguments[0]) }
}

test('fetched pages can be read from the device afterwards', async (context) => {
  const { services } = await createCachedCatalog(context)

  assert.deepEqual(await readCachedPages(services, 'loop'), [{ id: 'loop-1', entries: [buildCatalogLoop()] }])
})

test('an unchanged catalog costs one document read', async (context) => {
  const { services, listReadPaths } = await createCachedCatalog(context)

  await refreshPages(services, 'loop')

  assert.deepEqual(listReadPaths(), [CATALOG_INDEX_PATH])
})

test('only a new page is read when the catalog grows', async (context) => {
  const { services, listReadPaths } = await createCachedCatalog(context)
  services.backend.emit(CATALOG_INDEX_PATH, { pageIds: { loop: ['loop-1', 'loop-2'] } })
  services.backend.emit(getCatalogPagePath('loop-2'), { entriesJson: '[]' })

  await refreshPages(services, 'loop')

  assert.deepEqual(listReadPaths(), [CATALOG_INDEX_PATH, getCatalogPagePath('loop-2')])
})

test('a damaged cache counts as no cache', async (context) => {
  const { services } = await createCachedCatalog(context)
  await services.fileSystem.writeText('/documents/catalog/v1/loop-pages.json', '[{"id":')

  assert.equal(await readCachedPages(services, 'loop'), null)
})
