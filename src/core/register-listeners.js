import { registerAccountListeners } from './account/listeners.js'
import { registerCatalogListeners } from './catalog/listeners.js'
import { registerChatListeners } from './chat/listeners.js'
import { registerChatOutboxListeners } from './chat-outbox/listeners.js'
import { registerConnectionListeners } from './connection/listeners.js'
import { registerExportsListeners } from './exports/listeners.js'
import { registerGroupRecordingListeners } from './group-recording/listeners.js'
import { registerImportsListeners } from './imports/listeners.js'
import { registerInstrumentsListeners } from './instruments/listeners.js'
import { registerInvitesListeners } from './invites/listeners.js'
import { registerMediaListeners } from './media/listeners.js'
import { registerModerationListeners } from './moderation/listeners.js'
import { registerPlaybackListeners } from './playback/listeners.js'
import { registerPreferencesListeners } from './preferences/listeners.js'
import { registerPresenceListeners } from './presence/listeners.js'
import { registerProjectListeners } from './project/listeners.js'
import { registerProjectsListeners } from './projects/listeners.js'
import { registerRecordingListeners } from './recording/listeners.js'
import { registerSessionListeners } from './session/listeners.js'
import { registerSubscriptionListeners } from './subscription/listeners.js'
import { registerSyncListeners } from './sync/listeners.js'
import { registerTalkbackListeners } from './talkback/listeners.js'
import { registerUploadsListeners } from './uploads/listeners.js'

export function registerListeners (startListening) {
  registerAccountListeners(startListening)
  registerCatalogListeners(startListening)
  registerChatListeners(startListening)
  registerChatOutboxListeners(startListening)
  registerConnectionListeners(startListening)
  registerExportsListeners(startListening)
  registerGroupRecordingListeners(startListening)
  registerImportsListeners(startListening)
  registerInstrumentsListeners(startListening)
  registerInvitesListeners(startListening)
  registerMediaListeners(startListening)
  registerModerationListeners(startListening)
  registerPlaybackListeners(startListening)
  registerPreferencesListeners(startListening)
  registerPresenceListeners(startListening)
  registerProjectListeners(startListening)
  registerProjectsListeners(startListening)
  registerRecordingListeners(startListening)
  registerSessionListeners(startListening)
  registerSubscriptionListeners(startListening)
  registerSyncListeners(startListening)
  registerTalkbackListeners(startListening)
  registerUploadsListeners(startListening)
}
