import { initializeApp } from 'firebase-admin/app'
import { onInit } from 'firebase-functions/v2/core'
import { setGlobalOptions } from 'firebase-functions/v2/options'
import { createDependencies } from '#functions/create-dependencies.js'
import { createFunctions } from '#functions/create-functions.js'
import { SECRET_NAMES, checkServerEnvironment, readServerConfig } from '#functions/server-config.js'
import { createStoreVerifiers } from '#functions/subscriptions/store-verifiers.js'

initializeApp()
setGlobalOptions({ secrets: SECRET_NAMES })
onInit(() => checkServerEnvironment(process.env))

const config = readServerConfig(process.env)

export const functions = createFunctions(createDependencies({
  config,
  purchaseVerifiers: createStoreVerifiers(config),
  // cli/build-functions.js puts this file beside the bundle.
  engineWasmPath: new URL('./roomtone-engine.wasm', import.meta.url)
}))
