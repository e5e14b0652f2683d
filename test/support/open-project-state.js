import { confirmedStateChanged, projectRequested } from '#core/project/slice.js'
import { subscriptionStatusChanged } from '#core/subscription/slice.js'

/** A thunk that puts `projectState` in the store as the open project. */
export function openProjectState (projectState, { subscriptionStatus = 'none' } = {}) {
  return (dispatch) => {
    dispatch(subscriptionStatusChanged(subscriptionStatus))
    dispatch(projectRequested({ projectId: projectState.project.id }))
    dispatch(confirmedStateChanged({ confirmed: { state: projectState, sequenceNumber: 0 }, visible: projectState }))
  }
}
