import { findExecutable } from '#dev/stack/find-executable.js'
import { StartError } from '#dev/stack/start-error.js'

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]

export function findChromium () {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable(CHROMIUM_NAMES)
  if (!executablePath) {
    throw new StartError('Chromium was not found: install Chromium or Chrome, or set CHROMIUM_PATH to its executable.')
  }
  return executablePath
}
