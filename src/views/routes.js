import { Navigate, useRoutes } from 'react-router-native'

import { darkTheme } from '#styles/themes.js'
import { ThemeScope } from '#views/components/app/theme-scope.js'
import { NewProjectSheet } from '#views/components/projects/new-project-sheet.js'
import { AppLayout } from '#views/layouts/app-layout.js'
import { SignedInLayout } from '#views/layouts/signed-in-layout.js'
import { SignedOutLayout } from '#views/layouts/signed-out-layout.js'
import { TabLayout } from '#views/layouts/tab-layout.js'
import { ProjectsPage } from '#views/pages/projects-page.js'
import { ResetPasswordPage } from '#views/pages/reset-password-page.js'
import { SettingsPage } from '#views/pages/settings-page.js'
import { SignInPage } from '#views/pages/sign-in-page.js'
import { SignUpPage } from '#views/pages/sign-up-page.js'
import { StudioPage } from '#views/pages/studio-page.js'
import { settingsRoutes } from './settings-routes.js'
import { studioSheetRoutes } from './studio-sheet-routes.js'

const signedOutRoutes = [
  { path: '/sign-in', element: <SignInPage /> },
  { path: '/sign-up', element: <SignUpPage /> },
  { path: '/reset-password', element: <ResetPasswordPage /> }
]

const signedInRoutes = [
  { path: '/projects', element: <TabLayout><ProjectsPage /></TabLayout>, children: [{ path: 'new', element: <NewProjectSheet /> }] },
  { path: '/settings', element: <TabLayout><SettingsPage /></TabLayout> },
  { path: '/projects/:projectId', element: <ThemeScope theme={darkTheme}><StudioPage /></ThemeScope>, children: studioSheetRoutes },
  ...settingsRoutes
]

const routes = [{
  element: <AppLayout />,
  children: [
    { element: <SignedOutLayout />, children: signedOutRoutes },
    { element: <SignedInLayout />, children: signedInRoutes },
    { path: '*', element: <Navigate replace to='/projects' /> }
  ]
}]

export function AppRoutes () {
  return useRoutes(routes)
}
