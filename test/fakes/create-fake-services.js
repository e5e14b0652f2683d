import { createFakeDevice } from './create-fake-device.js'

const config = {
  appVersion: '1.0.0',
  linkBaseUrl: 'https://roomtone.example.test',
  termsUrl: 'https://roomtone.example.test/terms',
  privacyUrl: 'https://roomtone.example.test/privacy',
  supportEmail: 'support@example.test',
  iceServers: []
}

export function createFakeServices (overrides = {}) {
  return {
    ...createFakeDevice(),
    config,
    ...overrides
  }
}
