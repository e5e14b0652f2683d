import { urls } from './stack/addresses.js'
import { runWithStack } from './stack/run-with-stack.js'

console.log('Starting Roomtone. The first start also compiles the audio engine.')

await runWithStack({ isPersistent: true, bundleVariant: 'debug', interruptedExitCode: 0 }, () => {
  console.log(`\nRoomtone is running at ${urls.app}\nPress Ctrl-C to save the data and stop.`)
  return new Promise(() => {})
})
