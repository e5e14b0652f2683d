import { selectUserId } from './selectors.js'

/**
 * Returns a function that tells whether the current user is still signed in. Paths and storage keys follow the
 * signed-in user, so work that resumes after a sign-out must stop.
 */
export function createSessionCheck (getState) {
  const userId = selectUserId(getState())
  return () => selectUserId(getState()) === userId
}
