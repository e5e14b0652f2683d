import { registerRootComponent } from 'expo'
import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth'
import { createFakeBilling } from '#dev/billing/create-fake-billing.js'
import { requestSandboxChoice, SandboxSheet } from '#dev/billing/sandbox-sheet.js'
import { connectEmulators } from '#dev/device/connect-emulators.js'
import { createDevConfig } from '#dev/device/dev-config.js'
import { createServices } from '#services/create-services.js'
import { initializeFirebase } from '#services/firebase/initialize-firebase.js'
import { createRoot } from '#views/root.js'
import { installAirplaneMode } from './airplane-mode.js'
import { createWorkletBinding } from './audio/create-worklet-binding.js'
import { getSettings, updateSettings } from './device-settings.js'
import { FontScaleProvider, installFontScale } from './font-scale.js'
import { createBrowserDevice } from './services/create-browser-device.js'
import { openMicrophone } from './services/microphone.js'

const MAX_EVENT_COUNT = 1000

const events = []

function logEvent (event) {
  events.push(event)
  if (events.length > MAX_EVENT_COUNT) events.shift()
}

/** The panel and the tests choose the account of the next launch through the `login` setting. */
async function applyRequestedLogin (auth) {
  const { login } = getSettings()
  if (!login) return
  updateSettings({ login: null })
  await signInWithEmailAndPassword(auth, login.email, login.password).catch((error) => {
    console.error(`Could not sign in as ${login.email}: ${error.code}`)
  })
}

async function launchApp () {
  installAirplaneMode()
  installFontScale()
  const addresses = await (await fetch('/dev-api/addresses')).json()
  const config = createDevConfig(addresses)

  const firebase = initializeFirebase({ options: config.firebase, persistence: browserLocalPersistence })
  connectEmulators(firebase, addresses)
  await applyRequestedLogin(firebase.auth)

  const device = createBrowserDevice({ config, logEvent })
  const audioBinding = createWorkletBinding({
    wasmUrl: '/files/build/engine/roomtone-engine.wasm',
    workletUrl: '/files/build/engine/engine-worklet.js',
    fileSystem: device.fileSystem,
    openMicrophone
  })
  const services = createServices({
    config,
    firebase,
    device,
    audioBinding,
    billing: createFakeBilling({ ...device, requestSandboxChoice })
  })

  const Root = createRoot(services)
  registerRootComponent(() => <FontScaleProvider><Root /><SandboxSheet /></FontScaleProvider>)
  window.roomtoneDevice = {
    services,
    events,
    updateSettings,
    measureOutput: audioBinding.measureOutput,
    emitEngineEvent: audioBinding.emitEvent
  }
}

launchApp()
