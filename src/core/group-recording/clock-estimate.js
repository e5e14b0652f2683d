/**
 * @typedef {{ sentMs: number, serverMs: number, receivedMs: number }} ClockSample One round trip; `sentMs` and
 * `receivedMs` are device time.
 * @typedef {{ deviceMs: number, serverMs: number, speed: number }} ClockEstimate One instant on both clocks, and the
 * server milliseconds that pass in a device millisecond.
 */

// Phone clocks run within about 50 ppm of true time.
const TYPICAL_SKEW = 0.00005
const SKEW_STEP = 0.0000025
const MAX_SKEW_STEP_COUNT = 60
// 20 minutes. A clock's skew changes as the phone warms up.
const MAX_SAMPLE_COUNT = 600
const CANDIDATE_SKEWS = Array.from({ length: 2 * MAX_SKEW_STEP_COUNT + 1 }, (_, index) => (index - MAX_SKEW_STEP_COUNT) * SKEW_STEP)

// The server read its clock between sending and receiving, so each sample bounds the offset from both sides. The
// tightest bounds may come from different samples, which is far more exact than the single fastest round trip.
function getOffsetBounds (samples, { referenceMs, skew }) {
  let lowerMs = -Infinity
  let upperMs = Infinity
  for (const { sentMs, serverMs, receivedMs } of samples) {
    const driftMs = (sentMs - referenceMs) * skew
    lowerMs = Math.max(lowerMs, serverMs - receivedMs - driftMs)
    upperMs = Math.min(upperMs, serverMs - sentMs - driftMs)
  }
  return { lowerMs, upperMs }
}

/** Returns the typical gap between a bound and the best possible one, which shrinks as samples accumulate. */
function getBoundErrorMs (samples) {
  const roundTripsMs = samples.map(({ sentMs, receivedMs }) => receivedMs - sentMs)
  const meanMs = roundTripsMs.reduce((total, roundTripMs) => total + roundTripMs) / samples.length
  // The server reports whole milliseconds.
  return Math.max(1, (meanMs - Math.min(...roundTripsMs)) / samples.length)
}

/**
 * The true skew tends to leave the most room between the bounds, but over a few minutes jitter decides that as much as
 * skew does. So this averages all candidates, weighted by that room and by how plausible each is for a phone.
 *
 * @param {ClockSample[]} allSamples At least one, oldest first.
 * @returns {ClockEstimate}
 */
export function estimateClock (allSamples) {
  const samples = allSamples.slice(-MAX_SAMPLE_COUNT)
  const referenceMs = samples.at(-1).sentMs
  const boundErrorMs = getBoundErrorMs(samples)
  const candidates = CANDIDATE_SKEWS.map((skew) => {
    const { lowerMs, upperMs } = getOffsetBounds(samples, { referenceMs, skew })
    return { skew, offsetMs: (lowerMs + upperMs) / 2, logWeight: (upperMs - lowerMs) / boundErrorMs - (skew / TYPICAL_SKEW) ** 2 / 2 }
  })
  const maxLogWeight = Math.max(...candidates.map(({ logWeight }) => logWeight))
  const getWeight = ({ logWeight }) => Math.exp(logWeight - maxLogWeight)
  const sumWeighted = (getValue) => candidates.reduce((total, candidate) => total + getWeight(candidate) * getValue(candidate), 0)
  const totalWeight = sumWeighted(() => 1)
  return {
    deviceMs: referenceMs,
    serverMs: referenceMs + sumWeighted(({ offsetMs }) => offsetMs) / totalWeight,
    speed: 1 + sumWeighted(({ skew }) => skew) / totalWeight
  }
}

export function convertToServerMs (estimate, deviceMs) {
  return estimate.serverMs + (deviceMs - estimate.deviceMs) * estimate.speed
}

/** Returns the engine's clock for a take whose first frame is at `startServerMs`. */
export function getTakeClock (estimate, startServerMs) {
  return { originMs: estimate.deviceMs + (startServerMs - estimate.serverMs) / estimate.speed, speed: estimate.speed }
}

export const INITIAL_SAMPLE_COUNT = 32
const SETTLED_SAMPLE_COUNT = 100
const SETTLED_SAMPLE_DELAY_MS = 2000

/** Returns how long to wait before the next round trip. */
export function getSampleDelayMs (sampleCount) {
  return sampleCount < SETTLED_SAMPLE_COUNT ? 0 : SETTLED_SAMPLE_DELAY_MS
}
