import pLimit from 'p-limit'
import { getPeaksKey, getSegmentKey } from '@roomtone/domain/assets/keys.js'
import { getSegmentIndexes } from '@roomtone/domain/assets/layout.js'
import { parsePeaks } from '@roomtone/domain/assets/peaks.js'
import { listTracks } from '@roomtone/domain/project-state.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { findActiveRanges } from '@roomtone/domain/render-plan/find-active-ranges.js'

const REQUEST_CONCURRENCY = 16

export function getSegmentKeys ({ storageKey, segmentCount }) {
  return getSegmentIndexes(segmentCount).map((segmentIndex) => getSegmentKey(storageKey, segmentIndex))
}

function pairConsecutiveKeys (keys) {
  return keys.slice(1).map((nextKey, index) => [keys[index], nextKey])
}

function mapValues (object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([id, value]) => [id, mapValue(value)]))
}

async function describeAsset (mediaStore, asset, hasDucking) {
  const activeRanges = hasDucking ? findActiveRanges(parsePeaks(await mediaStore.get(getPeaksKey(asset.storageKey, asset)))) : undefined
  return [asset.id, { segmentPaths: getSegmentKeys(asset), channelCount: asset.channelCount, activeRanges }]
}

// A one-byte read confirms that the object exists, where a listing would silently omit it.
async function listCatalogObject (mediaStore, key) {
  await mediaStore.get(key, { start: 0, end: 1 })
  return mediaStore.list(key)
}

/**
 * Compiles a project and finds its files in the media store. A clip whose asset is not in `assets` is left out.
 *
 * @param {object} options
 * @param {object[]} options.assets Complete asset documents.
 * @param {Record<string, string[]>} options.loopKeys FLAC keys by loop id.
 * @param {Record<string, string>} options.instrumentKeys Sample set keys by instrument id.
 * @param {AbortSignal} [options.signal] Stops any render of this source.
 */
export async function loadRenderSource ({ mediaStore, engineModule, state, assets, loopKeys, instrumentKeys, signal }) {
  const limit = pLimit(REQUEST_CONCURRENCY)
  const hasDucking = Object.values(state.tracks).some((track) => track.duckingDb > 0)
  const [assetEntries, assetListings, catalogListings] = await Promise.all([
    limit.map(assets, (asset) => describeAsset(mediaStore, asset, hasDucking)),
    limit.map(assets, (asset) => mediaStore.list(`${asset.storageKey}/`)),
    limit.map([...Object.values(loopKeys).flat(), ...Object.values(instrumentKeys)], (key) => listCatalogObject(mediaStore, key))
  ])
  const media = {
    assets: Object.fromEntries(assetEntries),
    loops: mapValues(loopKeys, (segmentPaths) => ({ segmentPaths })),
    instruments: mapValues(instrumentKeys, (path) => ({ path }))
  }
  const clips = Object.values(state.clips).filter((clip) => clip.assetId === null || clip.assetId in media.assets)
  const plan = compileRenderPlan({ state: { ...state, clips: Object.fromEntries(clips.map((clip) => [clip.id, clip])) }, media })
  const tracks = listTracks(state)
    .filter((track) => clips.some((clip) => clip.trackId === track.id))
    .map((track) => ({ ...plan.tracks.find((planTrack) => planTrack.id === track.id), name: track.name }))
    .filter((track) => track.isAudible)
  const sizesByKey = new Map([...assetListings, ...catalogListings].flat().map((object) => [object.key, object.sizeBytes]))
  const nextKeysByKey = new Map(assets.map(getSegmentKeys).flatMap(pairConsecutiveKeys))
  return { mediaStore, engineModule, project: state.project, plan, tracks, sizesByKey, nextKeysByKey, signal }
}
