import { callFunction } from '#core/connection/call-function.js'
import { selectUserId } from '#core/session/selectors.js'

export const getBlocksPath = (userId) => `users/${userId}/blocks`

export const reportMessage = ({ projectId, messageId }) => callFunction('reportMessage', { projectId, messageId })

export const blockUser = ({ userId, displayName }) => (dispatch, getState, { backend }) => {
  const path = `${getBlocksPath(selectUserId(getState()))}/${userId}`
  return backend.setDocument(path, { blockedUserId: userId, displayName, createdAt: backend.createServerTimestamp() })
}

export const unblockUser = (userId) => (dispatch, getState, { backend }) => {
  return backend.deleteDocument(`${getBlocksPath(selectUserId(getState()))}/${userId}`)
}
