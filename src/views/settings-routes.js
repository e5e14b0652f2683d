import { CalibrationPage } from '#views/pages/calibration-page.js'
import { CreditsPage } from '#views/pages/credits-page.js'
import { DeleteAccountPage } from '#views/pages/delete-account-page.js'
import { MicrophoneTestPage } from '#views/pages/microphone-test-page.js'
import { RecentlyDeletedPage } from '#views/pages/recently-deleted-page.js'
import { RecoveredRecordingsPage } from '#views/pages/recovered-recordings-page.js'
import { BlockedPeoplePage } from '#views/pages/blocked-people-page.js'
import { SubscribePage } from '#views/pages/subscribe-page.js'

export const settingsRoutes = [
  { path: '/settings/calibration', element: <CalibrationPage /> },
  { path: '/settings/credits', element: <CreditsPage /> },
  { path: '/settings/delete-account', element: <DeleteAccountPage /> },
  { path: '/settings/microphone-test', element: <MicrophoneTestPage /> },
  { path: '/settings/recently-deleted', element: <RecentlyDeletedPage /> },
  { path: '/settings/recovered-recordings', element: <RecoveredRecordingsPage /> },
  { path: '/settings/blocked-people', element: <BlockedPeoplePage /> },
  { path: '/settings/subscribe', element: <SubscribePage /> }
]
