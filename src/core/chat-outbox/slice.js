import { createSlice } from '@reduxjs/toolkit'

import { projectAccessLost } from '#core/project/events.js'

const setMessageState = (messageState) => (messages, { payload: clientMessageId }) => {
  const message = messages.find((candidate) => candidate.clientMessageId === clientMessageId)
  if (message) message.state = messageState
}

/** This user's unsent messages in every project, oldest first. Each is `queued` or `failed`. */
export const chatOutboxSlice = createSlice({
  name: 'chatOutbox',
  initialState: [],
  reducers: {
    outboxRestored: (messages, { payload: storedMessages }) => [
      ...storedMessages.map((message) => ({ ...message, isFromEarlierLaunch: true })),
      ...messages
    ],
    messageQueued (messages, { payload: message }) {
      messages.push({ ...message, state: 'queued' })
    },
    messageFailed: setMessageState('failed'),
    messageRetried: setMessageState('queued'),
    messageDequeued: (messages, { payload: clientMessageId }) => messages.filter((message) => message.clientMessageId !== clientMessageId)
  },
  extraReducers: (builder) => builder.addCase(
    projectAccessLost,
    (messages, { payload: { projectId } }) => messages.filter((message) => message.projectId !== projectId)
  ),
  selectors: {
    selectOutboxMessages: (messages) => messages
  }
})

export const { outboxRestored, messageQueued, messageFailed, messageRetried, messageDequeued } = chatOutboxSlice.actions
export const { selectOutboxMessages } = chatOutboxSlice.selectors
