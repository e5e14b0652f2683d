import { convertMsToTicks, getTicksPerBar } from '@roomtone/domain/time.js'
import { selectIsItemAvailable } from '#core/catalog/selectors.js'
import { getPlayheadMs } from '#core/playback/thunks.js'
import { selectProject, selectTracks } from '#core/project/selectors.js'
import { submitOperation } from '#core/project/thunks.js'
import { selectSelectedClip, selectSelectedTrack, selectTrackClips } from '#core/studio/selectors.js'
import { clipSelected, trackSelected } from '#core/studio/slice.js'
import { addTrack, updateTrack } from '#core/studio/track-thunks.js'

const NEW_CLIP_BAR_COUNT = 4

/**
 * Makes sure that an instrument track is selected: the current one, an empty one, or a new one with the first of
 * `instruments` that is available.
 */
export function selectOrAddInstrumentTrack (instruments) {
  return (dispatch, getState) => {
    const state = getState()
    if (selectSelectedTrack(state)?.kind === 'instrument') return

    const emptyTrack = selectTracks(state).find(({ id, kind }) => kind === 'instrument' && selectTrackClips(state, id).length === 0)
    const instrument = instruments.find(({ id }) => selectIsItemAvailable(state, 'instrument', id))
    if (emptyTrack) dispatch(trackSelected({ trackId: emptyTrack.id }))
    else if (instrument) dispatch(addTrack({ kind: 'instrument', name: instrument.name, instrumentId: instrument.id }))
  }
}

/** A track that is named after its instrument takes the new name. One that the user named keeps its own. */
export function changeInstrument ({ track, previousInstrument, instrument }) {
  const name = track.name === previousInstrument?.name ? instrument.name : track.name
  return updateTrack(track.id, { instrumentId: instrument.id, name })
}

/** Selects the track's clip at the playhead, or adds an empty one there. Returns whether a clip is selected. */
export function selectOrAddNoteClip (track) {
  return (dispatch, getState, { createId }) => {
    const state = getState()
    if (selectSelectedClip(state)?.trackId === track.id) return true

    const playheadMs = dispatch(getPlayheadMs())
    const existingClip = selectTrackClips(state, track.id).findLast((clip) => clip.startMs <= playheadMs && playheadMs < clip.startMs + clip.lengthMs)
    const clipId = existingClip?.id ?? createId()
    if (!existingClip) {
      const { tempoBpm, timeSignature } = selectProject(state)
      const ticksPerBar = getTicksPerBar(timeSignature)
      const startTick = Math.floor(Math.round(convertMsToTicks(playheadMs, tempoBpm)) / ticksPerBar) * ticksPerBar
      const clip = { id: clipId, trackId: track.id, name: track.name, notes: [], startTick, lengthTicks: NEW_CLIP_BAR_COUNT * ticksPerBar }
      if (!dispatch(submitOperation({ type: 'addClip', clip })).isAccepted) return false
    }
    dispatch(clipSelected({ clipId, trackId: track.id }))
    return true
  }
}
