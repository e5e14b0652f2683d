// `firebase deploy` runs this first. It checks functions/.env and writes the package that firebase.json deploys.

import { existsSync } from 'node:fs'
import { copyFile, readFile, rm } from 'node:fs/promises'
import { parseSettings } from '@roomtone/domain/parse-settings.js'
import dotenv from 'dotenv'
import { serverSettingsSchema } from '#functions/server-config.js'
import { bundleFunctions } from './release/bundle-functions.js'

const SETTINGS_PATH = 'functions/.env'
const OUTPUT_DIRECTORY = 'build/functions'

try {
  const settingsText = existsSync(SETTINGS_PATH) ? await readFile(SETTINGS_PATH, 'utf8') : ''
  // Node's parseEnv, unlike the Firebase CLI, loses the setting after a line of spaces.
  parseSettings(serverSettingsSchema, dotenv.parse(settingsText))
} catch (error) {
  console.error(`${error.message} See ${SETTINGS_PATH}.example.`)
  process.exit(1)
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
await bundleFunctions(OUTPUT_DIRECTORY)
await copyFile(SETTINGS_PATH, `${OUTPUT_DIRECTORY}/.env`)
console.log(`Built ${OUTPUT_DIRECTORY}`)
