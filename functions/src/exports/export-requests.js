import { getExportKeyPrefix } from '@roomtone/domain/assets/keys.js'
import { getTargetLufs, MAX_ACTIVE_EXPORT_COUNT } from '@roomtone/domain/exports/options.js'
import { DAY_MS } from '@roomtone/domain/limits.js'
import { requireMember } from '#functions/common/membership.js'
import { getProjectReference } from '#functions/common/references.js'
import { createRefusal } from '#functions/common/refusal.js'
import { createIfAbsent } from '#functions/media/create-if-absent.js'
import { getExportReference, getFailedFields, isExportClaimable, updateExport } from './export-store.js'

const MAX_WAIT_MS = DAY_MS

function enqueueExport (enqueueTask, { projectId, id: exportId }) {
  return enqueueTask('renderExport', { projectId, exportId })
}

/** Refuses when the user's limit is filled by exports that were written before the one at `reference`. */
async function requireFreeSlot (firestore, { reference, userId }) {
  const { docs } = await firestore.collectionGroup('exports').where('activeOwnerId', '==', userId).select().get()
  const createTime = docs.find((snapshot) => snapshot.ref.isEqual(reference))?.createTime
  const earlierCount = docs.filter((snapshot) => createTime === undefined || snapshot.createTime < createTime).length
  if (earlierCount >= MAX_ACTIVE_EXPORT_COUNT) {
    throw createRefusal('failed-precondition', 'exportLimit', `A user has at most ${MAX_ACTIVE_EXPORT_COUNT} unfinished exports`)
  }
}

/** Queues an export. The client picks `exportId`, so a repeated request makes no second export. */
export async function createExport ({ firestore, clock, enqueueTask }, { projectId, exportId, format, isNormalized, hasStems, userId }) {
  const membership = await requireMember(firestore, { projectId, userId })
  const project = (await getProjectReference(firestore, projectId).get()).data()
  const reference = getExportReference(firestore, { projectId, exportId })
  const exportDocument = {
    id: exportId,
    projectId,
    ownerId: userId,
    activeOwnerId: userId,
    title: project.title,
    artist: membership.displayName,
    format,
    targetLufs: isNormalized ? getTargetLufs(project) : null,
    hasStems,
    state: 'queued',
    progress: 0,
    attemptCount: 0,
    storageKey: null,
    createdAt: clock.getTimeMs()
  }

  await requireFreeSlot(firestore, { reference, userId })
  const isCreated = await createIfAbsent(reference, exportDocument)
  // Simultaneous requests all pass the first check. The order of their writes decides which of them stay.
  await requireFreeSlot(firestore, { reference, userId }).catch(async (error) => {
    if (isCreated) await reference.delete()
    throw error
  })
  await enqueueExport(enqueueTask, exportDocument)
  return {}
}

/** Cancels an unfinished export, or deletes a finished one. */
export async function deleteExport ({ firestore, mediaStore }, { projectId, exportId, userId }) {
  const membership = await requireMember(firestore, { projectId, userId })
  const reference = getExportReference(firestore, { projectId, exportId })
  const snapshot = await reference.get()
  if (snapshot.exists && snapshot.get('ownerId') !== userId && membership.role !== 'owner') {
    throw createRefusal('permission-denied', 'notExportOwner', `Export ${exportId} does not belong to the caller`)
  }
  await reference.delete()
  await mediaStore.deletePrefix(getExportKeyPrefix({ projectId, exportId }))
  return {}
}

async function resumeExport ({ clock, enqueueTask }, snapshot) {
  const exportDocument = snapshot.data()
  const nowMs = clock.getTimeMs()
  if (!isExportClaimable(exportDocument, nowMs)) return
  if (nowMs - exportDocument.createdAt < MAX_WAIT_MS) return enqueueExport(enqueueTask, exportDocument)
  await updateExport(snapshot.ref, (current) => isExportClaimable(current, nowMs) ? getFailedFields('timedOut') : null)
}

async function resumeMatchingExports (dependencies, collection) {
  const activeExports = await collection.where('activeOwnerId', '>', '').get()
  await Promise.all(activeExports.docs.map((snapshot) => resumeExport(dependencies, snapshot)))
}

/** Queues a task for each of the project's exports that waited for an upload or lost its task. */
export function resumeProjectExports (dependencies, projectId) {
  return resumeMatchingExports(dependencies, dependencies.firestore.collection(`projects/${projectId}/exports`))
}

export function resumeAllExports (dependencies) {
  return resumeMatchingExports(dependencies, dependencies.firestore.collectionGroup('exports'))
}

export async function resumeExports (dependencies, { projectId, userId }) {
  await requireMember(dependencies.firestore, { projectId, userId })
  await resumeProjectExports(dependencies, projectId)
  return {}
}
