import { listTracks } from '../project-state.js'
import { compileDucking, listActiveRanges } from './compile-ducking.js'
import { compileTrack, isTrackAudible } from './compile-track.js'
import { createPlanCache } from './plan-cache.js'

/**
 * The local files of a project. A clip or instrument without an entry is silent.
 * @typedef {object} ProjectMedia
 * @property {Record<string, { segmentPaths: string[], channelCount: number, activeRanges?: object[] }>} [assets]
 *   `activeRanges` comes from findActiveRanges, and is needed only when a track ducks.
 * @property {Record<string, { segmentPaths: string[] }>} [loops]
 * @property {Record<string, { path: string }>} [instruments]
 */

function groupByTrackId (entities) {
  const groups = new Map()
  for (const entity of Object.values(entities)) {
    if (!groups.has(entity.trackId)) groups.set(entity.trackId, [])
    groups.get(entity.trackId).push(entity)
  }
  return groups
}

function compileTrackDucking (track, compiledTracks, { media, cache }) {
  if (!(track.duckingDb > 0)) return null
  const leadingTracks = compiledTracks.filter((other) => other.plannedTrack.isAudible && !(other.track.duckingDb > 0))
  const inputs = [track.duckingDb, ...leadingTracks.flatMap(({ parts, mediaEntries }) => [parts, ...mediaEntries])]
  return cache.memoize(`ducking ${track.id}`, inputs, () => {
    return compileDucking(track.duckingDb, leadingTracks.map(({ parts }) => listActiveRanges(parts, media)))
  })
}

/**
 * Flattens a project into what the audio core plays, as plain data. Every part of a track whose inputs have the same
 * identity as for `previousPlan` keeps its identity, so that an edit recompiles and resends only what it changed.
 * @param {{ state: import('../project-state.js').ProjectState, media: ProjectMedia }} inputs
 * @returns {{ tracks: object[], endFrame: number }} `endFrame` is the end of the last audible clip.
 */
export function compileRenderPlan ({ state, media }, previousPlan) {
  const context = { project: state.project, media, cache: createPlanCache(previousPlan) }
  const clipsByTrackId = groupByTrackId(state.clips)
  const effectsByTrackId = groupByTrackId(state.effects)
  const projectTracks = listTracks(state)

  const compiledTracks = projectTracks.map((track) => {
    const isAudible = isTrackAudible(track, projectTracks)
    const contents = { clips: clipsByTrackId.get(track.id) ?? [], effects: effectsByTrackId.get(track.id) ?? [] }
    return { track, ...compileTrack({ track, isAudible, ...contents }, context) }
  })
  const tracks = compiledTracks.map(({ track, plannedTrack }) => {
    return { ...plannedTrack, ducking: compileTrackDucking(track, compiledTracks, context) }
  })

  const plan = { tracks, endFrame: Math.max(0, ...tracks.filter((track) => track.isAudible).map((track) => track.endFrame)) }
  context.cache.attachTo(plan)
  return plan
}
