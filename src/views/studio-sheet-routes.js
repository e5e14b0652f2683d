import { ChatSheet } from '#views/components/chat/chat-sheet.js'
import { EffectsSheet } from '#views/components/effects/effects-sheet.js'
import { CleanUpSheet } from '#views/components/effects/clean-up-sheet.js'
import { ExportSheet } from '#views/components/exports/export-sheet.js'
import { InstrumentSheet } from '#views/components/instruments/instrument-sheet.js'
import { LoopsSheet } from '#views/components/loops/loops-sheet.js'
import { InviteSheet } from '#views/components/members/invite-sheet.js'
import { NoteEditorSheet } from '#views/components/notes/note-editor-sheet.js'
import { TakesSheet } from '#views/components/recording/takes-sheet.js'
import { GroupRecordingSheet } from '#views/components/recording/group-recording-sheet.js'
import { AddTrackSheet } from '#views/components/studio/add-track-sheet.js'
import { AwaitedTakesSheet } from '#views/components/studio/awaited-takes-sheet.js'
import { TrackSheet } from '#views/components/studio/track-sheet.js'
import { ClipSheet } from '#views/components/studio/clip-sheet.js'
import { MixerSheet } from '#views/components/studio/mixer-sheet.js'
import { ProjectSheet } from '#views/components/studio/project-sheet.js'
import { MarkersSheet } from '#views/components/studio/markers-sheet.js'
import { ShortenSilencesSheet } from '#views/components/studio/shorten-silences-sheet.js'
import { PaywallSheet } from '#views/components/subscription/paywall-sheet.js'

export const studioSheetRoutes = [
  { path: 'chat', element: <ChatSheet /> },
  { path: 'effects', element: <EffectsSheet /> },
  { path: 'clean-up', element: <CleanUpSheet /> },
  { path: 'export', element: <ExportSheet /> },
  { path: 'instrument', element: <InstrumentSheet /> },
  { path: 'loops', element: <LoopsSheet /> },
  { path: 'invite', element: <InviteSheet /> },
  { path: 'note-editor', element: <NoteEditorSheet /> },
  { path: 'takes', element: <TakesSheet /> },
  { path: 'group-recording', element: <GroupRecordingSheet /> },
  { path: 'add-track', element: <AddTrackSheet /> },
  { path: 'track', element: <TrackSheet /> },
  { path: 'clip', element: <ClipSheet /> },
  { path: 'mixer', element: <MixerSheet /> },
  { path: 'project', element: <ProjectSheet /> },
  { path: 'markers', element: <MarkersSheet /> },
  { path: 'shorten-silences', element: <ShortenSilencesSheet /> },
  { path: 'awaited-takes', element: <AwaitedTakesSheet /> },
  { path: 'paywall', element: <PaywallSheet /> }
]
