import { createSelector } from '@reduxjs/toolkit'

import { selectOutboxMessages } from '#core/chat-outbox/slice.js'
import { selectBlockedUsers } from '#core/moderation/slice.js'
import { selectOpenProjectId } from '#core/project/selectors.js'
import { selectUserId } from '#core/session/selectors.js'
import { getMessageKey } from './message.js'

export const selectSentMessages = (state) => state.chat.messages
export const selectLastReadAt = (state) => state.chat.lastReadAt
export const selectIsChatLoaded = (state) => state.chat.isLoaded
export const selectHasOlderMessages = (state) => state.chat.hasOlderMessages
export const selectChatDraft = (state) => state.chat.draft

const selectUnblockedMessages = createSelector(
  [selectSentMessages, selectBlockedUsers],
  (messages, blockedUsers) => messages.filter((message) => !blockedUsers.some((user) => user.id === message.senderId))
)

/** Sent messages, oldest first, followed by this user's queued and failed ones. */
export const selectChatMessages = createSelector(
  [selectUnblockedMessages, selectOutboxMessages, selectOpenProjectId],
  (sentMessages, outboxMessages, projectId) => {
    const sentKeys = new Set(sentMessages.map(getMessageKey))
    const unsentMessages = outboxMessages.filter((message) => message.projectId === projectId && !sentKeys.has(getMessageKey(message)))
    return [...sentMessages, ...unsentMessages]
  }
)

export const selectUnreadCount = createSelector(
  [selectUnblockedMessages, selectLastReadAt, selectUserId],
  (messages, lastReadAt, userId) => messages.filter((message) => message.sentAt > lastReadAt && message.senderId !== userId).length
)
