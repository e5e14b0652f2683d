import accountStrings from './en/account.json'
import chatStrings from './en/chat.json'
import commonStrings from './en/common.json'
import mediaStrings from './en/media.json'
import membersStrings from './en/members.json'
import notificationChannelsStrings from './en/notification-channels.json'
import projectListStrings from './en/project-list.json'
import settingsStrings from './en/settings.json'
import subscriptionStrings from './en/subscription.json'
import syncStrings from './en/sync.json'

export const english = {
  account: accountStrings,
  chat: chatStrings,
  common: commonStrings,
  media: mediaStrings,
  members: membersStrings,
  notificationChannels: notificationChannelsStrings,
  projectList: projectListStrings,
  settings: settingsStrings,
  subscription: subscriptionStrings,
  sync: syncStrings
}
