import { callFunction } from '#core/connection/call-function.js'
import { listStorageKeys } from '#core/lifecycle/storage-entries.js'
import { noticeShown } from '#core/notices/slice.js'
import { selectUserId } from '#core/session/selectors.js'
import { getUserDirectory, getUserStorageKey } from '#core/session/user-paths.js'
import { deletionFailed, deletionStarted } from './slice.js'

export const DELETE_CONFIRMATION = 'DELETE'

// The function's own limit. An account with many projects needs more than a call's default.
const DELETION_TIMEOUT_MS = 540000

async function deleteLocalUserData ({ storage, fileSystem }, userId) {
  await storage.multiRemove(await listStorageKeys(storage, getUserStorageKey(userId, '')))
  await fileSystem.remove(getUserDirectory(fileSystem.documentsDirectory, userId))
  await fileSystem.remove(getUserDirectory(fileSystem.cachesDirectory, userId))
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
