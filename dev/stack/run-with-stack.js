import { createStack } from './create-stack.js'
import { StartError } from './start-error.js'

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP']

/**
 * Starts a stack, runs `task`, stops the stack and exits with the code that `task` returns.
 * A stop signal or a crashed server ends the run early.
 */
export async function runWithStack ({ interruptedExitCode = 130, ...stackOptions }, task) {
  const stack = createStack(stackOptions)
  const interrupted = new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(interruptedExitCode))
  })

  async function startAndRun () {
    const { crashed } = await stack.start()
    return Promise.race([task(), crashed.then((error) => Promise.reject(error))])
  }

  let exitCode = 1
  try {
    exitCode = await Promise.race([startAndRun(), interrupted])
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error)
  }
  await stack.stop()
  process.exit(exitCode)
}
