import { useEffect } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useColorScheme } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { Outlet, useLocation, useNavigate } from 'react-router-native'

import { watchInviteLinks } from '#core/invites/thunks.js'
import { selectIsSessionRestored } from '#core/session/selectors.js'
import { darkTheme, lightTheme } from '#styles/themes.js'
import { CrashScreen } from '#views/components/app/crash-screen.js'
import { NoticeHost } from '#views/components/app/notice-host.js'
import { ThemeScope } from '#views/components/app/theme-scope.js'
import { MenuHost } from '#views/components/common/menu-host.js'
import { useBackHandler } from '#views/hooks/use-back-handler.js'
import { useServices } from '#views/hooks/use-services.js'
import { getParentPath } from '#views/parent-path.js'

export function AppLayout () {
  const { splashScreen } = useServices()
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const colorScheme = useColorScheme()
  const isSessionRestored = useSelector(selectIsSessionRestored)

  useEffect(() => {
    if (!isSessionRestored) return
    splashScreen.hide()
    return dispatch(watchInviteLinks())
  }, [isSessionRestored, splashScreen, dispatch])

  useBackHandler(() => {
    const parentPath = getParentPath(pathname)
    if (parentPath === null) return false
    navigate(parentPath, { replace: true })
  })

  return (
    <ThemeScope theme={colorScheme === 'dark' ? darkTheme : lightTheme}>
      <ErrorBoundary FallbackComponent={CrashScreen} resetKeys={[pathname]} onReset={() => navigate('/projects', { replace: true })}>
        <NoticeHost>
          <MenuHost>{isSessionRestored && <Outlet />}</MenuHost>
        </NoticeHost>
      </ErrorBoundary>
    </ThemeScope>
  )
}
