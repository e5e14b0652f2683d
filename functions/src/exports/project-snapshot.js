import { getAssetAvailability, getPendingClips } from '@roomtone/domain/assets/availability.js'
import { getLoopKey, getSampleSetKey } from '@roomtone/domain/catalog/catalog-files.js'
import { getProjectReference } from '#functions/common/references.js'
import { readProjectState } from '#functions/sync/project-store.js'

function getUniqueValues (entities, fieldName) {
  return [...new Set(Object.values(entities).map((entity) => entity[fieldName]))].filter((value) => value !== null)
}

/** Returns the sample set keys of the project's instruments, by instrument id. */
export function getInstrumentKeys (state) {
  return Object.fromEntries(getUniqueValues(state.tracks, 'instrumentId').map((instrumentId) => [instrumentId, getSampleSetKey(instrumentId)]))
}

/** Reads one consistent version of a project, with the media that it uses. `isWaiting` is true while an upload is pending. */
export async function readProjectSnapshot (firestore, projectId) {
  const state = await readProjectState(firestore, projectId)
  const projectReference = getProjectReference(firestore, projectId)
  const assetReferences = getUniqueValues(state.clips, 'assetId').map((assetId) => projectReference.collection('assets').doc(assetId))
  const [memberships, assetSnapshots] = await Promise.all([
    projectReference.collection('memberships').select().get(),
    assetReferences.length === 0 ? [] : firestore.getAll(...assetReferences)
  ])
  const memberIds = memberships.docs.map((membership) => membership.id)
  const assets = Object.fromEntries(assetSnapshots.map((snapshot) => [snapshot.id, snapshot.data()]))

  return {
    state,
    isWaiting: getPendingClips({ clips: state.clips, assets, memberIds }).length > 0,
    assets: Object.values(assets).filter((asset) => getAssetAvailability(asset, memberIds) === 'ready'),
    loopKeys: Object.fromEntries(getUniqueValues(state.clips, 'loopId').map((loopId) => [loopId, [getLoopKey(loopId)]])),
    instrumentKeys: getInstrumentKeys(state)
  }
}
