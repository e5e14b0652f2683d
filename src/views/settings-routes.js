import { DeleteAccountPage } from '#views/pages/delete-account-page.js'
import { RecentlyDeletedPage } from '#views/pages/recently-deleted-page.js'
import { BlockedPeoplePage } from '#views/pages/blocked-people-page.js'
import { SubscribePage } from '#views/pages/subscribe-page.js'

export const settingsRoutes = [
  { path: '/settings/delete-account', element: <DeleteAccountPage /> },
  { path: '/settings/recently-deleted', element: <RecentlyDeletedPage /> },
  { path: '/settings/blocked-people', element: <BlockedPeoplePage /> },
  { path: '/settings/subscribe', element: <SubscribePage /> }
]
