import { initializeApp } from 'firebase-admin/app'
import { createSandboxVerifiers } from '#dev/billing/sandbox-verifiers.js'
import { getDevMediaStoreConfig } from '#dev/media-store/config.js'
import { PROJECT_ID, ports, urls } from '#dev/stack/addresses.js'
import { createDependencies } from '#functions/create-dependencies.js'
import { createFunctions } from '#functions/create-functions.js'

// Without serviceAccountId, enqueueing a task asks the cloud metadata address for one.
initializeApp({ projectId: PROJECT_ID, serviceAccountId: 'dev@example.test' })

const config = {
  linkBaseUrl: urls.app,
  mailFrom: 'Roomtone <invites@example.test>',
  smtpUrl: urls.smtp,
  mediaStore: getDevMediaStoreConfig(ports.mediaStore),
  appleAppId: 'TEAMID.com.roomtone.app',
  androidPackageName: 'com.roomtone.app',
  androidCertificateFingerprints: []
}

export const functions = createFunctions(createDependencies({
  config,
  purchaseVerifiers: createSandboxVerifiers(),
  engineWasmPath: new URL('../../build/engine/roomtone-engine.wasm', import.meta.url)
}))
