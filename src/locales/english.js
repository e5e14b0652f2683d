import accountStrings from './en/account.json'
import calibrationStrings from './en/calibration.json'
import catalogStrings from './en/catalog.json'
import chatStrings from './en/chat.json'
import cleanUpStrings from './en/clean-up.json'
import commonStrings from './en/common.json'
import creditsStrings from './en/credits.json'
import effectsStrings from './en/effects.json'
import exportsStrings from './en/exports.json'
import groupRecordingStrings from './en/group-recording.json'
import importsStrings from './en/imports.json'
import instrumentsStrings from './en/instruments.json'
import loopsStrings from './en/loops.json'
import mediaStrings from './en/media.json'
import membersStrings from './en/members.json'
import notesStrings from './en/notes.json'
import notificationChannelsStrings from './en/notification-channels.json'
import playbackStrings from './en/playback.json'
import projectListStrings from './en/project-list.json'
import recordingStrings from './en/recording.json'
import settingsStrings from './en/settings.json'
import studioStrings from './en/studio.json'
import subscriptionStrings from './en/subscription.json'
import syncStrings from './en/sync.json'

export const english = {
  account: accountStrings,
  calibration: calibrationStrings,
  catalog: catalogStrings,
  chat: chatStrings,
  cleanUp: cleanUpStrings,
  common: commonStrings,
  credits: creditsStrings,
  effects: effectsStrings,
  exports: exportsStrings,
  groupRecording: groupRecordingStrings,
  imports: importsStrings,
  instruments: instrumentsStrings,
  loops: loopsStrings,
  media: mediaStrings,
  members: membersStrings,
  notes: notesStrings,
  notificationChannels: notificationChannelsStrings,
  playback: playbackStrings,
  projectList: projectListStrings,
  recording: recordingStrings,
  settings: settingsStrings,
  studio: studioStrings,
  subscription: subscriptionStrings,
  sync: syncStrings
}
