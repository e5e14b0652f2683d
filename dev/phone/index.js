import { registerRootComponent } from 'expo'
import { createFakeBilling } from '#dev/billing/create-fake-billing.js'
import { requestSandboxChoice, SandboxSheet } from '#dev/billing/sandbox-sheet.js'
import { connectEmulators } from '#dev/device/connect-emulators.js'
import { createDevConfig } from '#dev/device/dev-config.js'
import { HOST, PROJECT_ID, ports } from '#dev/stack/addresses.js'
import { createAudioBinding } from '#services/audio-binding.js'
import { createPhoneDevice } from '#services/create-phone-device.js'
import { createServices } from '#services/create-services.js'
import { initializePhoneFirebase } from '#services/firebase/initialize-phone-firebase.js'
import { createRoot } from '#views/root.js'

// Debug builds load this entry point: the real device and audio engine, against `npm run dev`.
const config = createDevConfig({ projectId: PROJECT_ID, ports })

const firebase = initializePhoneFirebase(config.firebase)
connectEmulators(firebase, { host: HOST, ports })

const device = createPhoneDevice()
const billing = createFakeBilling({ ...device, requestSandboxChoice })
const services = createServices({ config, firebase, device, billing, audioBinding: createAudioBinding() })

const Root = createRoot(services)
registerRootComponent(() => <><Root /><SandboxSheet /></>)
