import fs from 'node:fs/promises'
import path from 'node:path'
import chokidar from 'chokidar'
import { HOST, ports } from './addresses.js'
import { rootDirectory, stateDirectory } from './directories.js'

const RULES_FILE_NAME = 'firestore.rules'
// An editor may truncate a file before writing it.
const WRITE_STABILITY_MS = 200
const FUNCTIONS_SOURCE_DIRECTORIES = ['functions/src', 'packages/domain/src', 'dev/functions']

const functionsDirectory = path.join(stateDirectory, 'functions')

async function writeJson (filePath, value) {
  await fs.mkdir(path.dirname(filePath), { recursive: true })
  await fs.writeFile(filePath, JSON.stringify(value, null, 2))
}

// The emulator reads the file as soon as it changes, and refuses every request after reading a partial one.
async function copyRules () {
  const rulesPath = path.join(stateDirectory, RULES_FILE_NAME)
  await fs.copyFile(path.join(rootDirectory, RULES_FILE_NAME), `${rulesPath}.tmp`)
  await fs.rename(`${rulesPath}.tmp`, rulesPath)
}

/** The functions emulator reloads whenever this file is written. */
function writeFunctionsEntry () {
  const entryPath = path.join(rootDirectory, 'dev/functions/index.js')
  return fs.writeFile(path.join(functionsDirectory, 'index.js'), `module.exports = require(${JSON.stringify(entryPath)}).functions\n`)
}

function getEmulatorSettings () {
  const emulatorNames = ['auth', 'firestore', 'functions', 'tasks', 'eventarc', 'hub', 'logging']
  const settings = Object.fromEntries(emulatorNames.map((name) => [name, { host: HOST, port: ports[name] }]))
  settings.firestore.websocketPort = ports.firestoreWebsocket
  // Rules and purge tests use project ids of their own.
  return { ...settings, ui: { enabled: false }, singleProjectMode: false }
}

/** Writes the Firebase project that the emulators run. It is generated because the CLI takes ports only from firebase.json. */
export async function writeEmulatorProject () {
  await writeJson(path.join(stateDirectory, 'firebase.json'), {
    firestore: { rules: RULES_FILE_NAME },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: getEmulatorSettings()
  })
  await writeJson(path.join(functionsDirectory, 'package.json'), { type: 'commonjs', main: 'index.js' })
  await writeFunctionsEntry()
  // A fresh message of the day and no usage reports keep the CLI off the network.
  await writeJson(path.join(stateDirectory, 'configstore/firebase-tools.json'), { usage: false, motd: { fetched: Date.now() } })
  await copyRules()
}

export function watchEmulatorSources () {
  const options = { cwd: rootDirectory, ignoreInitial: true, awaitWriteFinish: { stabilityThreshold: WRITE_STABILITY_MS } }
  const watcher = chokidar.watch([RULES_FILE_NAME, ...FUNCTIONS_SOURCE_DIRECTORIES], options)
  watcher.on('all', (eventName, changedPath) => {
    const update = changedPath === RULES_FILE_NAME ? copyRules : writeFunctionsEntry
    update().catch((error) => console.error(`Could not reload ${changedPath}: ${error.message}`))
  })
  return { stop: () => watcher.close() }
}
