import { once } from 'node:events'
import net from 'node:net'
import { execa } from 'execa'
import { HOST, ports } from './addresses.js'
import { findExecutable } from './find-executable.js'
import { StartError } from './start-error.js'

async function checkJava () {
  // macOS has a `java` stub on PATH even without a runtime, so the command must also succeed.
  const { failed } = await execa('java', ['-version'], { reject: false })
  if (failed) {
    throw new StartError('Java was not found: install Java 17 or later, which the Firestore emulator needs.')
  }
}

function checkFirebaseCli () {
  if (!findExecutable(['firebase'])) {
    throw new StartError('The Firebase CLI was not found on PATH: install it with `npm install --global firebase-tools@14`.')
  }
}

async function checkPort (name, port) {
  const server = net.createServer().listen(port, HOST)
  try {
    await once(server, 'listening')
  } catch (error) {
    throw new StartError(`Port ${port} (${name}) is in use: stop the program that holds it, or set ROOMTONE_PORT_OFFSET=10 to shift every port.`, { cause: error })
  }
  await once(server.close(), 'close')
}

export async function checkPrerequisites () {
  checkFirebaseCli()
  await checkJava()
  for (const [name, port] of Object.entries(ports)) {
    await checkPort(name, port)
  }
}
