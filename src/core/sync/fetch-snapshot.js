import { callForQueue } from './call-for-queue.js'
import { selectQueue } from './selectors.js'

/** Resolves the project's state, its members and this client's cursor at one version, or null on failure. */
export function fetchSnapshot (projectId) {
  return (dispatch, getState) => {
    const { clientId } = selectQueue(getState(), projectId)
    return dispatch(callForQueue(projectId, 'getProjectSnapshot', { projectId, clientId }))
  }
}
