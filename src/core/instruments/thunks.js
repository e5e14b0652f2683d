import { selectIsItemAvailable } from '#core/catalog/selectors.js'
import { selectTracks } from '#core/project/selectors.js'
import { selectSelectedTrack, selectTrackClips } from '#core/studio/selectors.js'
import { trackSelected } from '#core/studio/slice.js'
import { addTrack, updateTrack } from '#core/studio/track-thunks.js'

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
