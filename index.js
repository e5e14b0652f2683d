// expo comes first: it installs TextDecoder, URL and structuredClone, which Hermes lacks.
import { registerRootComponent, requireNativeModule } from 'expo'
import { createAudioBinding } from '#services/audio-binding.js'
import { createBilling } from '#services/billing.js'
import { createPhoneDevice } from '#services/create-phone-device.js'
import { createServices } from '#services/create-services.js'
import { initializePhoneFirebase } from '#services/firebase/initialize-phone-firebase.js'
import { parseReleaseConfig } from '#services/release-config.js'
import { createRoot } from '#views/root.js'

// The bundler inlines a variable only where it is written out in full.
const config = parseReleaseConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_LINK_HOST: process.env.EXPO_PUBLIC_LINK_HOST,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  EXPO_PUBLIC_ICE_SERVERS: process.env.EXPO_PUBLIC_ICE_SERVERS
})

const services = createServices({
  config,
  firebase: initializePhoneFirebase(config.firebase),
  device: createPhoneDevice(),
  audioBinding: createAudioBinding(),
  billing: createBilling({ nativeModule: requireNativeModule('StoreBilling') })
})

registerRootComponent(createRoot(services))
