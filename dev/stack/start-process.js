import { createWriteStream } from 'node:fs'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { execa } from 'execa'
import { rootDirectory, stateDirectory } from './directories.js'
import { StartError } from './start-error.js'

const STOP_TIMEOUT_MS = 30000
const RECENT_OUTPUT_LENGTH = 2000

/**
 * Starts a child process whose output goes to `<name>.log` in the state directory.
 * `ready` resolves when the output matches `readyPattern`, or without a pattern when the process succeeds.
 * `exited` resolves with an error that names the log and quotes its end.
 */
export function startProcess ({ name, command, commandArguments, environment, readyPattern, directory = rootDirectory }) {
  const logPath = path.join(stateDirectory, `${name}.log`)
  // A process group of its own keeps Ctrl-C from reaching the child twice, which would make the emulators skip their export.
  const child = execa(command, commandArguments, {
    cwd: directory,
    env: { ...environment, NO_COLOR: '1', FORCE_COLOR: undefined },
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore'
  })
  child.all.pipe(createWriteStream(logPath))

  let recentOutput = ''
  child.all.on('data', (chunk) => {
    recentOutput = (recentOutput + chunk).slice(-RECENT_OUTPUT_LENGTH)
  })

  const exited = child.then(({ exitCode }) => {
    return new StartError(`The ${name} process exited with code ${exitCode}. The end of ${path.relative(rootDirectory, logPath)}:\n${recentOutput}`)
  })

  const ready = new Promise((resolve, reject) => {
    child.all.on('data', (chunk) => {
      if (readyPattern?.test(chunk.toString())) resolve()
    })
    child.then(async ({ failed }) => failed || readyPattern ? reject(await exited) : resolve())
  })

  async function stop () {
    child.kill('SIGINT')
    await Promise.race([child, sleep(STOP_TIMEOUT_MS, undefined, { ref: false })])
    killProcessGroup(child.pid)
  }

  return { ready, exited, stop }
}

function killProcessGroup (processId) {
  try {
    process.kill(-processId, 'SIGKILL')
  } catch (error) {
    const hasAlreadyExited = ['ESRCH', 'EPERM'].includes(error.code)
    if (!hasAlreadyExited) throw error
  }
}
