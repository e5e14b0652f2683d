export const MAX_MESSAGE_LENGTH = 2000
export const PAGE_SIZE = 50

/** Identifies a message across resends. The sender is included so that nobody can replace another's message. */
export const getMessageKey = (message) => `${message.senderId}/${message.clientMessageId}`

export const getMessagesPath = (projectId) => `projects/${projectId}/messages`
