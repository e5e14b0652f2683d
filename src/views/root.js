import { useFonts } from 'expo-font'
import { NativeRouter } from 'react-router-native'

import { createApp } from '#core/create-app.js'
import { watchSession } from '#core/session/thunks.js'
import { i18n } from '#locales/i18n.js'
import { fontAssets } from '#styles/font-assets.js'
import { AppProviders } from '#views/components/app/app-providers.js'
import { ROUTER_FUTURE_FLAGS } from './router-flags.js'
import { AppRoutes } from './routes.js'

/**
 * Starts the app on `services` and returns its root component. The store lives outside the
 * component, because Android can remount it while JavaScript, and a running take, go on.
 */
export function createRoot (services) {
  const app = createApp({ services, translate: i18n.t })
  app.store.dispatch(watchSession())

  return function Root () {
    const [areFontsLoaded, fontError] = useFonts(fontAssets)
    if (!areFontsLoaded && !fontError) return null
    return (
      <AppProviders services={app.services} store={app.store}>
        <NativeRouter future={ROUTER_FUTURE_FLAGS}>
          <AppRoutes />
        </NativeRouter>
      </AppProviders>
    )
  }
}
