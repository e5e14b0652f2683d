import { submitOperation } from '#core/project/thunks.js'

import { trackSelected } from './slice.js'

/** Adds and selects a track. Returns its id, or null when the project refuses it. */
export function addTrack (fields) {
  return (dispatch, getState, { createId }) => {
    const trackId = createId()
    const { isAccepted } = dispatch(submitOperation({ type: 'addTrack', track: { ...fields, id: trackId } }))
    if (!isAccepted) return null
    dispatch(trackSelected({ trackId }))
    return trackId
  }
}

export function reorderTrack (trackId, index) {
  return submitOperation({ type: 'reorderTrack', trackId, index })
}

export function updateTrack (trackId, fields) {
  return submitOperation({ type: 'updateTrack', trackId, fields })
}
