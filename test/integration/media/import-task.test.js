import assert from 'node:assert/strict'
import { test } from 'node:test'

import { convertImport, MAX_IMPORT_ATTEMPT_COUNT } from '#functions/imports/import-task.js'
import { getAssetReference } from '#functions/media/asset-store.js'
import { createIsolatedFirestore, createTestServer } from '#test/integration/test-server.js'
import { buildAsset, PROJECT_ID } from '#test/support/media-session.js'

test('an import whose every attempt died is marked as failed without another conversion', async (context) => {
  const loadEngine = context.mock.fn()
  const { dependencies, firestore } = createTestServer({ firestore: createIsolatedFirestore(), loadEngine })
  const ids = { projectId: PROJECT_ID, assetId: 'asset-1' }
  await getAssetReference(firestore, ids).set(buildAsset({ uploadState: 'importing' }))

  await convertImport(dependencies, { ...ids, retryCount: MAX_IMPORT_ATTEMPT_COUNT })

  assert.equal((await getAssetReference(firestore, ids).get()).get('uploadState'), 'failed')
  assert.equal(loadEngine.mock.callCount(), 0)
})
