import { listTracks } from '@roomtone/domain/project-state.js'
import { convertMsToTicks, getStretchRatio, getTicksPerBar, isStretchRatioAllowed, TICKS_PER_LOOP_BAR } from '@roomtone/domain/time.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { noticeShown } from '#core/notices/slice.js'
import { selectIsPlaying } from '#core/playback/selectors.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectOpenProjectId, selectProjectState } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { snapTime } from '#core/studio/grid.js'
import { selectSnapIntervalMs } from '#core/studio/selectors.js'
import { clipSelected } from '#core/studio/slice.js'
import { loadCatalogItem } from './downloads.js'

/** A moving playhead cannot be aimed, so during playback the loop goes to the start of the current bar. */
function getStartTick (state, playheadMs) {
  const { tempoBpm, timeSignature } = selectProjectState(state).project
  if (!selectIsPlaying(state)) return Math.round(convertMsToTicks(snapTime(playheadMs, selectSnapIntervalMs(state)), tempoBpm))
  const ticksPerBar = getTicksPerBar(timeSignature)
  return Math.floor(convertMsToTicks(playheadMs, tempoBpm) / ticksPerBar) * ticksPerBar
}

/** An empty loop track, or one of the same name with room for the clip. */
function findFreeTrack (projectState, trackName, { startTick, lengthTicks }) {
  const overlaps = (clip) => clip.startTick < startTick + lengthTicks && startTick < clip.startTick + clip.lengthTicks
  return listTracks(projectState).find((track) => {
    if (track.kind !== 'loop') return false
    const clips = Object.values(projectState.clips).filter((clip) => clip.trackId === track.id)
    return clips.length === 0 || (track.name === trackName && !clips.some(overlaps))
  })
}

/** The first pitched sound of a song gives it its key, so that the loops added after it are transposed to match. */
function listKeyOperations ({ project, clips }, loop) {
  const hasOnlyUnpitchedLoops = Object.values(clips).every((clip) => clip.loop && !clip.loop.key)
  const isFirstPitchedSound = project.type === 'music' && !project.key && loop.key && hasOnlyUnpitchedLoops
  return isFirstPitchedSound ? [{ type: 'updateProject', fields: { key: loop.key } }] : []
}

function placeLoop ({ loop, trackName, startTick }) {
  return (dispatch, getState, { createId }) => {
    const projectState = selectProjectState(getState())
    const placement = { startTick, lengthTicks: loop.bars * TICKS_PER_LOOP_BAR }
    const freeTrack = findFreeTrack(projectState, trackName, placement)
    const trackId = freeTrack?.id ?? createId()
    const { id: loopId, name, bpm, bars, key } = loop
    const clip = { id: createId(), trackId, name, loopId, loop: { bpm, bars, key }, ...placement }
    const operations = [
      ...(freeTrack ? [] : [{ type: 'addTrack', track: { id: trackId, kind: 'loop', name: trackName } }]),
      ...listKeyOperations(projectState, loop),
      { type: 'addClip', clip }
    ]
    const { isAccepted } = dispatch(submitOperation({ type: 'batch', operations }))
    if (!isAccepted) return false
    dispatch(clipSelected({ clipId: clip.id, trackId }))
    dispatch(noticeShown({ messageKey: 'loops.added', values: { name }, tone: 'success' }))
    return true
  }
}

/** Resolves with the loop's file, or with null after telling the user why it is unavailable. */
export function loadLoop (loop) {
  return async (dispatch, getState) => {
    const file = await dispatch(loadCatalogItem({ kind: 'loop', id: loop.id }))
    if (file) return file
    const messageKey = selectIsOffline(getState()) ? 'loops.needsConnection' : 'loops.downloadFailed'
    dispatch(noticeShown({ messageKey, values: { name: loop.name }, tone: 'error' }))
    return null
  }
}

/** Downloads `loop` and adds it at the playhead, as one undo step. Resolves with whether it was added. */
export function addLoop ({ loop, trackName }) {
  return async (dispatch, getState) => {
    const { id: projectId, tempoBpm } = selectProjectState(getState()).project
    if (!isStretchRatioAllowed(getStretchRatio({ projectBpm: tempoBpm, loopBpm: loop.bpm }))) {
      dispatch(noticeShown({ messageKey: 'loops.tempoTooFar', values: { loopBpm: loop.bpm, projectBpm: tempoBpm }, tone: 'error' }))
      return false
    }
    const startTick = getStartTick(getState(), dispatch(getPlayheadMs()))
    const file = await dispatch(loadLoop(loop))
    if (!file || selectOpenProjectId(getState()) !== projectId) return false
    return dispatch(placeLoop({ loop, trackName, startTick }))
  }
}
