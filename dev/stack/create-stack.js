import './use-emulators.js'
import fs from 'node:fs/promises'
import { startAppServer } from './app-server.js'
import { checkPrerequisites } from './check-prerequisites.js'
import { stateDirectory } from './directories.js'
import { watchEmulatorSources, writeEmulatorProject } from './emulator-project.js'
import { startMailSink } from './mail-sink.js'
import { startEmulators } from './start-emulators.js'
import { buildBrowserBundle, startMetro } from './start-metro.js'
import { startProcess } from './start-process.js'

async function reportProgress (label, promise) {
  const startTimeMs = Date.now()
  console.log(`  … ${label}`)
  await promise
  console.log(`  ✓ ${label} (${Math.round((Date.now() - startTimeMs) / 1000)} s)`)
}

/**
 * The local backend and preview. A persistent stack keeps its data between runs and reloads edited server code;
 * any other starts empty. `bundleVariant` is the browser bundle to build ahead: 'debug' or 'release'.
 * Without it, Metro does not start.
 */
export function createStack ({ isPersistent, bundleVariant }) {
  const parts = []

  function addPart (part) {
    parts.push(part)
    return part
  }

  function runScript (name, commandArguments, readyPattern) {
    return addPart(startProcess({ name, command: process.execPath, commandArguments, readyPattern }))
  }

  async function start () {
    await checkPrerequisites()
    if (!isPersistent) await fs.rm(stateDirectory, { recursive: true, force: true })
    await writeEmulatorProject()
    if (isPersistent) addPart(watchEmulatorSources())

    const mailSink = addPart(await startMailSink())
    addPart(await startAppServer({ mailSink }))

    const emulators = addPart(startEmulators({ isPersistent }))
    const mediaStoreOptions = isPersistent ? ['--build-demo-sounds'] : []
    const mediaStore = runScript('media-store', ['dev/stack/run-media-store.js', ...mediaStoreOptions], /listening/)
    const metro = bundleVariant && addPart(startMetro())

    const backendReady = Promise.all([
      reportProgress('Audio engine', runScript('engine-build', ['cli/build-engine.js']).ready),
      reportProgress('Firebase emulators', emulators.ready),
      reportProgress('Media store', mediaStore.ready)
    ])
    await Promise.all([
      backendReady.then(() => reportProgress('Test accounts and catalog', runScript('seed', ['dev/seed/run-seed.js']).ready)),
      metro && reportProgress('App bundle', metro.ready.then(() => buildBrowserBundle(bundleVariant)))
    ])

    return { crashed: Promise.race([emulators, mediaStore, metro].filter(Boolean).map((server) => server.exited)) }
  }

  async function stop () {
    await Promise.all(parts.splice(0).map((part) => part.stop()))
  }

  return { start, stop }
}
