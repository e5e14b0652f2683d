// Xcode and Gradle run this before a release build, so that a missing setting fails the build and not the first launch.

import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { parseReleaseConfig } from '#services/release-config.js'

const SETTINGS_PATH = fileURLToPath(new URL('../.env', import.meta.url))

/** Xcode passes its build setting ROOMTONE_LINK_HOST, which names the host in the app's entitlements. */
function checkEntitledHost ({ ROOMTONE_LINK_HOST, EXPO_PUBLIC_LINK_HOST }) {
  if (ROOMTONE_LINK_HOST && ROOMTONE_LINK_HOST !== EXPO_PUBLIC_LINK_HOST) {
    throw new Error(`The build setting ROOMTONE_LINK_HOST must be ${EXPO_PUBLIC_LINK_HOST}, received ${ROOMTONE_LINK_HOST}.`)
  }
}

if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH)

try {
  parseReleaseConfig(process.env)
  checkEntitledHost(process.env)
} catch (error) {
  console.error(`error: ${error.message} See .env.example.`)
  process.exit(1)
}
