import { applyChanges } from '@roomtone/domain/changes.js'
import { projectSchema } from '@roomtone/domain/entities.js'
import { pickFields } from '@roomtone/domain/operations/fields.js'
import { COLLECTION_NAMES, createEmptyCollections, createProjectState } from '@roomtone/domain/project-state.js'
import { LRUCache } from 'lru-cache'

import { getProjectReference } from '#functions/common/references.js'

import { deserializeEntity } from './entity-documents.js'

const MAX_CATCH_UP_ENTRY_COUNT = 200
const MAX_CACHED_RECORD_COUNT = 200000

function countRecords (state) {
  return Object.values(state.clips).reduce((count, clip) => count + 1 + (clip.notes?.length ?? 0), 100)
}

// A version of a project never changes, so a cached state can be old but never wrong.
const stateCache = new LRUCache({ maxSize: MAX_CACHED_RECORD_COUNT, sizeCalculation: countRecords })

// The creation time tells apart two projects that had the same id, one after the other's purge.
function getCacheKey ({ id, createTime }) {
  return `${id}@${createTime.valueOf()}`
}

/** Returns the state as it is cached: without tombstones, which each commit reads for itself. */
export function cacheProjectState (projectSnapshot, state) {
  const liveState = { ...state, deleted: createEmptyCollections() }
  stateCache.set(getCacheKey(projectSnapshot), liveState)
  return liveState
}

async function readAllEntities (transaction, projectSnapshot) {
  const project = pickFields(projectSnapshot.data(), Object.keys(projectSchema.shape))
  const collections = await Promise.all(COLLECTION_NAMES.map(async (name) => {
    const { docs } = await transaction.get(projectSnapshot.ref.collection(name))
    return [name, docs.map((document) => deserializeEntity(document.data()))]
  }))
  return createProjectState({ project, ...Object.fromEntries(collections) })
}

/** Resolves the state at the version of `projectSnapshot` from the cache and the log, or null if they cannot give it. */
export async function readCachedState (projectSnapshot) {
  const cachedState = stateCache.get(getCacheKey(projectSnapshot))
  if (!cachedState) return null
  const missingEntryCount = projectSnapshot.get('version') - cachedState.project.version
  if (missingEntryCount === 0) return cachedState
  if (missingEntryCount < 0 || missingEntryCount > MAX_CATCH_UP_ENTRY_COUNT) return null

  const { docs } = await projectSnapshot.ref.collection('operations')
    .where('version', '>', cachedState.project.version)
    .where('version', '<=', projectSnapshot.get('version'))
    .orderBy('version')
    .get()
  const changesJsonList = docs.map((entry) => entry.get('changesJson'))
  if (docs.length !== missingEntryCount || changesJsonList.includes(null)) return null
  return cacheProjectState(projectSnapshot, changesJsonList.map((json) => JSON.parse(json)).reduce(applyChanges, cachedState))
}

/** Resolves the project's state as `transaction` sees it. */
export async function readStateInTransaction (transaction, projectReference) {
  const projectSnapshot = await transaction.get(projectReference)
  if (!projectSnapshot.exists) throw new Error(`Project ${projectReference.id} does not exist`)
  const cachedState = await readCachedState(projectSnapshot)
  if (cachedState) return cachedState
  return cacheProjectState(projectSnapshot, await readAllEntities(transaction, projectSnapshot))
}

/** Resolves the project's latest state, with every entity at the same version. The result is shared: do not change it. */
export function readProjectState (firestore, projectId) {
  const projectReference = getProjectReference(firestore, projectId)
  return firestore.runTransaction((transaction) => readStateInTransaction(transaction, projectReference), { readOnly: true })
}
