import { projectAccessLost } from '#core/project/events.js'
import { userSignedOut } from '#core/session/slice.js'

import { selectIsProjectOnServer } from './selectors.js'

/** Resolves true once the server has the project, or false if access is lost or the user signs out first. */
export async function waitForProjectOnServer ({ getState, take }, projectId) {
  if (selectIsProjectOnServer(getState(), projectId)) return true
  const isEnding = (action) => userSignedOut.match(action) || (projectAccessLost.match(action) && action.payload.projectId === projectId)
  const [action] = await take((action, state) => isEnding(action) || selectIsProjectOnServer(state, projectId))
  return !isEnding(action)
}
