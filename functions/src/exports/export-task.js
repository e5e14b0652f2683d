import { randomUUID } from 'node:crypto'
import { logger } from 'firebase-functions'
import { getExportKeyPrefix } from '@roomtone/domain/assets/keys.js'
import { ExportError } from './export-error.js'
import { storeExportFiles } from './export-files.js'
import {
  claimExport,
  getExportReference,
  getFailedFields,
  getFinishedFields,
  isExportClaimable,
  LEASE_DURATION_MS,
  updateLeasedExport
} from './export-store.js'
import { readProjectSnapshot } from './project-snapshot.js'
import { loadRenderSource } from './render-source.js'

const HEARTBEAT_INTERVAL_MS = 1000

/** Publishes progress and renews the lease. Its signal aborts when the export is canceled or taken over. */
function startHeartbeat ({ reference, leaseId, clock }) {
  const controller = new AbortController()
  let progress = 0
  let pendingWrite = null

  async function renewLease () {
    const isHeld = await updateLeasedExport(reference, leaseId, { progress, leaseExpiresAt: clock.getTimeMs() + LEASE_DURATION_MS })
    if (!isHeld) controller.abort()
  }

  const intervalId = setInterval(() => {
    pendingWrite ??= renewLease()
      .catch((error) => logger.warn(`Lease of ${reference.path} was not renewed`, error))
      .finally(() => { pendingWrite = null })
  }, HEARTBEAT_INTERVAL_MS)

  async function stop () {
    clearInterval(intervalId)
    await pendingWrite
  }

  return { signal: controller.signal, setProgress: (fraction) => { progress = fraction }, stop }
}

async function renderSnapshot ({ mediaStore, loadEngine }, { snapshot, exportDocument, keyPrefix, heartbeat }) {
  try {
    const source = await loadRenderSource({ ...snapshot, mediaStore, engineModule: await loadEngine(), signal: heartbeat.signal })
    const files = await storeExportFiles(source, { exportDocument, keyPrefix, onProgress: heartbeat.setProgress })
    return getFinishedFields({ ...files, state: 'ready', progress: 1 })
  } catch (error) {
    if (error instanceof ExportError) return getFailedFields(error.reason)
    if (!heartbeat.signal.aborted) logger.error(`Export ${keyPrefix} failed`, error)
    return getFailedFields('internal')
  }
}

/** Renders an export once. A task that dies leaves a lease that expires, after which a later delivery takes over. */
export async function renderExport (dependencies, { projectId, exportId }) {
  const { firestore, mediaStore, clock } = dependencies
  const reference = getExportReference(firestore, { projectId, exportId })
  const exportDocument = (await reference.get()).data()
  if (!isExportClaimable(exportDocument, clock.getTimeMs())) return

  const snapshot = await readProjectSnapshot(firestore, projectId)
  const leaseId = randomUUID()
  if (snapshot.isWaiting || !await claimExport(reference, { leaseId, nowMs: clock.getTimeMs() })) return

  const exportKeyPrefix = getExportKeyPrefix({ projectId, exportId })
  await mediaStore.deletePrefix(exportKeyPrefix)
  // Keys include the lease, so a task that lost its lease cannot overwrite the result.
  const keyPrefix = `${exportKeyPrefix}${leaseId}-`
  const heartbeat = startHeartbeat({ reference, leaseId, clock })
  const outcome = await renderSnapshot(dependencies, { snapshot, exportDocument, keyPrefix, heartbeat }).finally(heartbeat.stop)
  const { title, version } = snapshot.state.project
  const isPublished = await updateLeasedExport(reference, leaseId, { ...outcome, title, projectVersion: version })
  if (!isPublished || outcome.state === 'failed') await mediaStore.deletePrefix(keyPrefix)
}
