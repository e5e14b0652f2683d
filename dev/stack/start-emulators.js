import { existsSync, mkdirSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { PROJECT_ID, portOffset } from './addresses.js'
import { stateDirectory } from './directories.js'
import { startProcess } from './start-process.js'

const DATA_DIRECTORY_NAME = 'emulator-data'

function getPersistenceArguments () {
  const hasData = existsSync(path.join(stateDirectory, DATA_DIRECTORY_NAME))
  return [...(hasData ? ['--import', DATA_DIRECTORY_NAME] : []), '--export-on-exit', DATA_DIRECTORY_NAME]
}

export function startEmulators ({ isPersistent }) {
  // The CLI finds a running suite through a file in the temporary directory, so two stacks need one each.
  const temporaryDirectory = path.join(os.tmpdir(), `roomtone-${portOffset}`)
  mkdirSync(temporaryDirectory, { recursive: true })

  return startProcess({
    name: 'emulators',
    command: 'firebase',
    commandArguments: [
      'emulators:start',
      '--only', 'auth,firestore,functions',
      '--project', PROJECT_ID,
      ...(isPersistent ? getPersistenceArguments() : [])
    ],
    directory: stateDirectory,
    environment: {
      TMPDIR: temporaryDirectory,
      XDG_CONFIG_HOME: stateDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true'
    },
    readyPattern: /All emulators ready/
  })
}
