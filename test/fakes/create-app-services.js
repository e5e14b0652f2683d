import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'

import { createFakeBilling } from '#dev/billing/create-fake-billing.js'
import { createMediaStore } from '#services/media-store.js'
import { createFakeAudioBinding } from './create-fake-audio-binding.js'
import { createFakeAuth } from './create-fake-auth.js'
import { createFakeBackend } from './create-fake-backend.js'
import { createFakeServices } from './create-fake-services.js'

/** Every service that the whole store needs. `overrides` may be a partial or a complete set. */
export function createAppServices (overrides = {}) {
  const services = createFakeServices({ backend: createFakeBackend(), auth: createFakeAuth(), ...overrides })
  return {
    audioEngine: createAudioEngine({ binding: createFakeAudioBinding() }),
    billing: createFakeBilling({ ...services, requestSandboxChoice: async () => 'Approve' }),
    mediaStore: createMediaStore(services),
    translate: (key) => key,
    ...services
  }
}
