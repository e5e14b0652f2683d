import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { portOffset } from './addresses.js'

export const rootDirectory = fileURLToPath(new URL('../..', import.meta.url))

/** Holds the data and logs of the stack at this port offset. */
export const stateDirectory = path.join(rootDirectory, 'tmp', `stack-${portOffset}`)

export const mediaDirectory = path.join(stateDirectory, 'media')
