import { registerCatalogListeners } from './catalog/listeners.js'
import { registerChatListeners } from './chat/listeners.js'
import { registerChatOutboxListeners } from './chat-outbox/listeners.js'
import { registerConnectionListeners } from './connection/listeners.js'
import { registerInvitesListeners } from './invites/listeners.js'
import { registerModerationListeners } from './moderation/listeners.js'
import { registerPreferencesListeners } from './preferences/listeners.js'
import { registerPresenceListeners } from './presence/listeners.js'
import { registerProjectListeners } from './project/listeners.js'
import { registerProjectsListeners } from './projects/listeners.js'
import { registerSessionListeners } from './session/listeners.js'
import { registerSubscriptionListeners } from './subscription/listeners.js'
import { registerSyncListeners } from './sync/listeners.js'
import { registerUploadsListeners } from './uploads/listeners.js'

export function registerListeners (startListening) {
  registerCatalogListeners(startListening)
  registerChatListeners(startListening)
  registerChatOutboxListeners(startListening)
  registerConnectionListeners(startListening)
  registerInvitesListeners(startListening)
  registerModerationListeners(startListening)
  registerPreferencesListeners(startListening)
  registerPresenceListeners(startListening)
  registerProjectListeners(startListening)
  registerProjectsListeners(startListening)
  registerSessionListeners(startListening)
  registerSubscriptionListeners(startListening)
  registerSyncListeners(startListening)
  registerUploadsListeners(startListening)
}
