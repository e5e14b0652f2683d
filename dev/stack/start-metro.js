import { getBundlePath } from '../browser/page/bundle-path.js'
import { ports, urls } from './addresses.js'
import { StartError } from './start-error.js'
import { startProcess } from './start-process.js'

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

export function startMetro () {
  return startProcess({
    name: 'metro',
    command: process.execPath,
    commandArguments: ['node_modules/expo/bin/cli', 'start', '--localhost', '--port', String(ports.metro)],
    environment: { ...EXPO_ENVIRONMENT, CI: undefined },
    readyPattern: /Waiting on/
  })
}

/** Builds the browser bundle ahead of the first page load. */
export async function buildBrowserBundle (variant) {
  const response = await fetch(urls.metro + getBundlePath(variant))
  const body = await response.text()
  if (!response.ok) {
    throw new StartError(`Metro could not build the app: ${JSON.parse(body).message}`)
  }
}
