import { readDeviceTimeMs } from '@roomtone/native-audio/device-client.js'

import { callFunction } from '#core/connection/call-function.js'
import { delayScope } from '#core/lifecycle/delay.js'

import { estimateClock, getSampleDelayMs, INITIAL_SAMPLE_COUNT } from './clock-estimate.js'
import { clockEstimated } from './slice.js'

const CALL_TIMEOUT_MS = 10000
const RETRY_DELAY_MS = 2000

/** Resolves with null if the server cannot be reached; the last estimate then stays in use. */
async function sampleServerClock ({ dispatch, extra: { audioEngine } }) {
  try {
    const sentMs = await readDeviceTimeMs(audioEngine)
    const { serverTimeMs } = await dispatch(callFunction('getServerTime', {}, { timeoutMs: CALL_TIMEOUT_MS }))
    return { sentMs, serverMs: serverTimeMs, receivedMs: await readDeviceTimeMs(audioEngine) }
  } catch {
    return null
  }
}

/** Relates the clock that stamps the microphone to the server's, until `scope` is cancelled. */
export async function trackServerClock (scope) {
  const samples = []
  while (true) {
    const sample = await scope.pause(sampleServerClock(scope))
    if (sample) samples.push(sample)
    if (sample && samples.length >= INITIAL_SAMPLE_COUNT) scope.dispatch(clockEstimated(estimateClock(samples)))
    await delayScope(scope, sample ? getSampleDelayMs(samples.length) : RETRY_DELAY_MS)
  }
}
