import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { NativeRouter } from 'react-router-native'

import { createApp } from '#core/create-app.js'
import { watchSession } from '#core/session/thunks.js'
import { i18n } from '#locales/i18n.js'
import { fontAssets } from '#styles/font-assets.js'
import { AppProviders } from '#views/components/app/app-providers.js'
import { ROUTER_FUTURE_FLAGS } from './router-flags.js'
import { AppRoutes } from './routes.js'

export function Root ({ services }) {
  const [app] = useState(() => createApp({ services, translate: i18n.t }))
  const [areFontsLoaded, fontError] = useFonts(fontAssets)

  useEffect(() => app.store.dispatch(watchSession()), [app])

  if (!areFontsLoaded && !fontError) return null
  return (
    <AppProviders services={app.services} store={app.store}>
      <NativeRouter future={ROUTER_FUTURE_FLAGS}>
        <AppRoutes />
      </NativeRouter>
    </AppProviders>
  )
}
