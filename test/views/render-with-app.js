import { notifyManager } from '@tanstack/react-query'
import { act, render } from '@testing-library/react-native'
import { NativeRouter, Route, Routes, useLocation } from 'react-router-native'

import { createApp } from '#core/create-app.js'
import { i18n } from '#locales/i18n.js'
import { darkTheme, lightTheme } from '#styles/themes.js'
import { createAppServices } from '#test/fakes/create-app-services.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'
import { AppProviders } from '#views/components/app/app-providers.js'
import { NoticeHost } from '#views/components/app/notice-host.js'
import { MenuHost } from '#views/components/common/menu-host.js'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { ROUTER_FUTURE_FLAGS } from '#views/router-flags.js'

// By default React Query notifies from a timer, after the act() that caused the update has ended.
notifyManager.setScheduler(queueMicrotask)

const THEMES = { light: lightTheme, dark: darkTheme }

/**
 * Renders `element` at `path` with the real store on fake services, signed in as TEST_USER.
 * No sign-in listener runs unless `actions`, which are dispatched before the render, include `userSignedIn`.
 */
export async function renderWithApp (element, {
  services,
  preloadedState,
  actions = [],
  path = '/',
  routePath = path,
  theme = 'light'
} = {}) {
  const app = createApp({
    services: createAppServices(services),
    translate: i18n.t,
    preloadedState: { session: { isRestored: true, isSigningUp: false, user: TEST_USER }, ...preloadedState }
  })
  // A garbage-collection timer would keep Jest's worker alive.
  app.services.queryClient.setDefaultOptions({ queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } })
  for (const action of actions) await app.store.dispatch(action)

  let location = null
  function LocationProbe () {
    location = useLocation()
    return null
  }

  render(
    <AppProviders services={app.services} store={app.store}>
      <NativeRouter future={ROUTER_FUTURE_FLAGS} initialEntries={[path]}>
        <ThemeContext value={THEMES[theme]}>
          <NoticeHost>
            <MenuHost>
              <Routes>
                <Route path={routePath} element={element} />
                <Route path='*' element={null} />
              </Routes>
            </MenuHost>
          </NoticeHost>
          <LocationProbe />
        </ThemeContext>
      </NativeRouter>
    </AppProviders>
  )
  // Lets the effects that await a fake service finish.
  await act(async () => {})

  return {
    ...app,
    getPath: () => location.pathname,
    getAnnouncements: () => app.services.deviceEvents.filter(({ type }) => type === 'announcement').map(({ message }) => message)
  }
}
