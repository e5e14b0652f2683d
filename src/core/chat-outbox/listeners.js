import { getMessagesPath } from '#core/chat/message.js'
import { selectIsOffline } from '#core/connection/slice.js'
import { persistForUser } from '#core/lifecycle/persist-for-user.js'
import { runWhileSignedIn } from '#core/lifecycle/scopes.js'
import { waitUntil } from '#core/lifecycle/watch-state.js'
import { selectIsProjectOnServer } from '#core/sync/selectors.js'
import { messageDequeued, messageFailed, outboxRestored, selectOutboxMessages } from './slice.js'

const RETRY_DELAY_MS = 2000

function selectNextMessage (state) {
  if (selectIsOffline(state)) return undefined
  return selectOutboxMessages(state).find((message) => message.state === 'queued' && selectIsProjectOnServer(state, message.projectId))
}

async function isMessageOnServer (backend, { projectId, senderId, clientMessageId }) {
  const where = [['senderId', '==', senderId], ['clientMessageId', '==', clientMessageId]]
  const documents = await backend.getDocuments({ path: getMessagesPath(projectId), where, limit: 1 })
  return documents.length > 0
}

function addMessage (backend, { projectId, senderId, senderName, text, clientMessageId, positionMs }) {
  const sentAt = backend.createServerTimestamp()
  return backend.addDocument(getMessagesPath(projectId), { senderId, senderName, text, clientMessageId, positionMs, sentAt })
}

async function deliverMessage (backend, message) {
  // The SDK resends its own pending writes, but forgets them when the app exits.
  if (message.isFromEarlierLaunch && await isMessageOnServer(backend, message)) return
  try {
    await addMessage(backend, message)
  } catch (error) {
    if (error.code !== 'permission-denied') throw error
    // The rules accept only the name on the sender's membership, which may have changed since the message was queued.
    const membership = await backend.getDocument(`projects/${message.projectId}/memberships/${message.senderId}`)
    if (!membership) throw error
    await addMessage(backend, { ...message, senderName: membership.displayName })
  }
}

async function sendNextMessage (scope) {
  const message = selectNextMessage(scope.getState())
  if (!message) return
  try {
    await scope.pause(deliverMessage(scope.extra.backend, message))
    scope.dispatch(messageDequeued(message.clientMessageId))
  } catch (error) {
    scope.throwIfCancelled()
    if (error.code === 'unavailable') await scope.delay(RETRY_DELAY_MS)
    else scope.dispatch(messageFailed(message.clientMessageId))
  }
}

export function registerChatOutboxListeners (startListening) {
  persistForUser(startListening, { name: 'chat-outbox', select: selectOutboxMessages, restored: outboxRestored, defaultValue: [] })

  runWhileSignedIn(startListening, async (scope) => {
    while (true) {
      await waitUntil(scope, selectNextMessage)
      await sendNextMessage(scope)
    }
  })
}
