import { createSlice, original } from '@reduxjs/toolkit'

import { projectClosed } from '#core/project/events.js'
import { getMessageKey, PAGE_SIZE } from './message.js'

const initialState = { messages: [], isLoaded: false, hasOlderMessages: false, lastReadAt: 0, draft: '' }

function indexBy (messages, getKey) {
  return new Map(messages.map((message) => [getKey(message), message]))
}

// Returns both lists oldest first. An incoming document replaces its older copy, and a resent message appears once.
function mergeMessages (messages, incomingMessages) {
  const documents = [...indexBy([...messages, ...incomingMessages], (message) => message.id).values()]
  return [...indexBy(documents, getMessageKey).values()].sort((first, second) => first.sentAt - second.sentAt)
}

/** The open project's sent messages. */
export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    chatRestored: (state, { payload: { messages, lastReadAt } }) => ({ ...state, messages, lastReadAt }),
    latestMessagesReceived (state, { payload: latestMessages }) {
      const knownIds = new Set(original(state.messages).map((message) => message.id))
      const isContiguous = state.isLoaded && latestMessages.some((message) => knownIds.has(message.id))
      // Without overlap, messages may be missing in between, so paging starts again.
      if (!isContiguous) state.hasOlderMessages = latestMessages.length >= PAGE_SIZE
      state.messages = mergeMessages(isContiguous ? original(state.messages) : [], latestMessages)
      state.isLoaded = true
    },
    olderMessagesReceived (state, { payload: olderMessages }) {
      state.messages = mergeMessages(original(state.messages), olderMessages)
      state.hasOlderMessages = olderMessages.length >= PAGE_SIZE
    },
    chatRead (state) {
      state.lastReadAt = state.messages.at(-1)?.sentAt ?? state.lastReadAt
    },
    draftChanged (state, { payload: draft }) {
      state.draft = draft
    }
  },
  extraReducers: (builder) => builder.addCase(projectClosed, () => initialState)
})

export const { chatRestored, latestMessagesReceived, olderMessagesReceived, chatRead, draftChanged } = chatSlice.actions
