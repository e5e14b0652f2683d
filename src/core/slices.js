import { accountSlice } from './account/slice.js'
import { calibrationSlice } from './calibration/slice.js'
import { catalogSlice } from './catalog/slice.js'
import { chatSlice } from './chat/slice.js'
import { chatOutboxSlice } from './chat-outbox/slice.js'
import { connectionSlice } from './connection/slice.js'
import { exportsSlice } from './exports/slice.js'
import { groupRecordingSlice } from './group-recording/slice.js'
import { importsSlice } from './imports/slice.js'
import { instrumentsSlice } from './instruments/slice.js'
import { invitesSlice } from './invites/slice.js'
import { mediaSlice } from './media/slice.js'
import { moderationSlice } from './moderation/slice.js'
import { noticesSlice } from './notices/slice.js'
import { playbackSlice } from './playback/slice.js'
import { preferencesSlice } from './preferences/slice.js'
import { presenceSlice } from './presence/slice.js'
import { projectSlice } from './project/slice.js'
import { projectsSlice } from './projects/slice.js'
import { recordingSlice } from './recording/slice.js'
import { sessionSlice } from './session/slice.js'
import { studioSlice } from './studio/slice.js'
import { subscriptionSlice } from './subscription/slice.js'
import { syncSlice } from './sync/slice.js'
import { talkbackSlice } from './talkback/slice.js'
import { uploadsSlice } from './uploads/slice.js'

export const slices = [
  accountSlice,
  calibrationSlice,
  catalogSlice,
  chatSlice,
  chatOutboxSlice,
  connectionSlice,
  exportsSlice,
  groupRecordingSlice,
  importsSlice,
  instrumentsSlice,
  invitesSlice,
  mediaSlice,
  moderationSlice,
  noticesSlice,
  playbackSlice,
  preferencesSlice,
  presenceSlice,
  projectSlice,
  projectsSlice,
  recordingSlice,
  sessionSlice,
  studioSlice,
  subscriptionSlice,
  syncSlice,
  talkbackSlice,
  uploadsSlice
]
