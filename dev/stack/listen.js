import { once } from 'node:events'
import { HOST } from './addresses.js'

/** Listens on the loopback address and resolves with a function that closes the server. */
export async function listen (server, port) {
  await once(server.listen(port, HOST), 'listening')
  return async function close () {
    server.close()
    server.closeAllConnections?.()
  }
}
