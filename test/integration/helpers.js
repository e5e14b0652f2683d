import { after } from 'node:test'

import { closeClients } from './emulator-client.js'

// Benchmarks import emulator-client.js directly, because importing node:test starts a test run.
export * from './emulator-client.js'

after(closeClients)
