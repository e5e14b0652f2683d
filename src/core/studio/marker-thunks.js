import { submitOperation } from '#core/project/thunks.js'

export function addMarker ({ positionMs, name }) {
  return (dispatch, getState, { createId }) => {
    const marker = { id: createId(), positionMs: Math.max(0, Math.round(positionMs)), name }
    return dispatch(submitOperation({ type: 'addMarker', marker }))
  }
}
