import { callFunction } from '#core/connection/call-function.js'
import { noticeShown } from '#core/notices/slice.js'
import { selectUserId } from '#core/session/selectors.js'
import { deletionFailed, deletionStarted } from './slice.js'

export const DELETE_CONFIRMATION = 'DELETE'

// The function's own limit. An account with many projects needs more than a call's default.
const DELETION_TIMEOUT_MS = 540000

async function deleteLocalUserData ({ storage, fileSystem }, userId) {
  const keys = await storage.getAllKeys()
  await storage.multiRemove(keys.filter((key) => key.startsWith(`users/${userId}/`)))
  await fileSystem.remove(`${fileSystem.documentsDirectory}/users/${userId}`)
  await fileSystem.remove(`${fileSystem.cachesDirectory}/users/${userId}`)
}

// Signing out first stops every task that could write the user's files again.
export const deleteAccount = () => async (dispatch, getState, services) => {
  const userId = selectUserId(getState())
  dispatch(deletionStarted())
  try {
    await dispatch(callFunction('deleteAccount', { confirmation: DELETE_CONFIRMATION }, { timeoutMs: DELETION_TIMEOUT_MS }))
  } catch (error) {
    dispatch(deletionFailed())
    throw error
  }
  if (selectUserId(getState()) === userId) await services.auth.signOut()
  await deleteLocalUserData(services, userId)
  dispatch(noticeShown({ messageKey: 'settings.deletion.done', tone: 'success' }))
}
