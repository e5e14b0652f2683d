import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 25
const TIMEOUT_MS = 90000

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil (getValue) {
  const deadlineMs = Date.now() + TIMEOUT_MS
  while (Date.now() < deadlineMs) {
    const value = await getValue()
    if (value) return value
    await delay(POLL_INTERVAL_MS)
  }
  throw new Error(`${getValue} was not truthy within ${TIMEOUT_MS} ms`)
}
