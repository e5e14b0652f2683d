import { ChatSheet } from '#views/components/chat/chat-sheet.js'
import { InviteSheet } from '#views/components/members/invite-sheet.js'
import { PaywallSheet } from '#views/components/subscription/paywall-sheet.js'

export const studioSheetRoutes = [
  { path: 'chat', element: <ChatSheet /> },
  { path: 'invite', element: <InviteSheet /> },
  { path: 'paywall', element: <PaywallSheet /> }
]
