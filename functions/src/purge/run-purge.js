import { DAY_MS, RETENTION_MS } from '@roomtone/domain/limits.js'

import { deleteDocuments, forEachDocument } from '#functions/common/for-each-document.js'

import { purgeAccount } from './purge-account.js'
import { purgeAssetIfUnused, purgeExport, purgeTombstone } from './purge-media.js'
import { purgeProject } from './purge-project.js'

// The `deletedAccounts` document must outlive the account's last ID token. Purging early leaves weeks for retries.
const ACCOUNT_PURGE_DELAY_MS = DAY_MS
const SHORT_RETENTION_MS = 7 * DAY_MS
// An asset that never got a clip is looked for during this time after its retention ends. Any other is found through
// its clip's tombstone, so the job does not read every asset every day.
const UNUSED_ASSET_WINDOW_MS = 14 * DAY_MS
// Projects and accounts each fan out into many deletions.
const LARGE_ITEM_PAGE = { pageSize: 5 }

function listSteps (dependencies, nowMs) {
  const { firestore } = dependencies
  const cutoffMs = nowMs - RETENTION_MS
  const findOlder = (collectionGroup, fieldName, ageMs) => firestore.collectionGroup(collectionGroup).where(fieldName, '<', nowMs - ageMs)
  const deletedAccounts = findOlder('deletedAccounts', 'deletedAt', ACCOUNT_PURGE_DELAY_MS)
  const deletedProjects = findOlder('projects', 'deletedAt', RETENTION_MS)
  const agedAssets = findOlder('assets', 'createdAt', RETENTION_MS).where('createdAt', '>=', cutoffMs - UNUSED_ASSET_WINDOW_MS)

  return [
    () => forEachDocument(deletedAccounts, (account) => purgeAccount(dependencies, account), LARGE_ITEM_PAGE),
    () => forEachDocument(deletedProjects, (project) => purgeProject(dependencies, project), LARGE_ITEM_PAGE),
    () => forEachDocument(findOlder('tombstones', 'deletedAt', RETENTION_MS), (tombstone) => purgeTombstone(dependencies, tombstone, cutoffMs)),
    () => forEachDocument(agedAssets, (asset) => purgeAssetIfUnused(dependencies, asset, cutoffMs)),
    () => forEachDocument(findOlder('exports', 'createdAt', SHORT_RETENTION_MS), (exportDocument) => purgeExport(dependencies, exportDocument)),
    () => deleteDocuments(findOlder('operations', 'createdAt', SHORT_RETENTION_MS)),
    () => deleteDocuments(findOlder('groupRecordings', 'createdAt', SHORT_RETENTION_MS)),
    () => deleteDocuments(findOlder('invites', 'expiresAt', RETENTION_MS))
  ]
}

/** Deletes whatever has outlived its retention. A failed step does not stop the others, and the next run repeats it. */
export async function runPurge (dependencies) {
  const errors = []
  for (const runStep of listSteps(dependencies, dependencies.clock.getTimeMs())) {
    await runStep().catch((error) => errors.push(error))
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} purge steps failed, the first with: ${errors[0].message}`)
}
