/**
 * @typedef {{ sentMs: number, serverMs: number, receivedMs: number }} ClockSample One round trip; `sentMs` and
 * `receivedMs` are device time.
 * @typedef {{ deviceMs: number, serverMs: number, speed: number }} ClockEstimate One instant on both clocks, and the
 * server milliseconds that pass in a device millisecond.
 */

const MAX_SKEW = 0.0002
// Over a shorter time, jitter hides the skew.
const MIN_SKEW_SPAN_MS = 3 * 60 * 1000
const SEARCH_STEP_COUNT = 30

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

// The true skew leaves the most room between the bounds. That room is concave in the skew, so ternary search finds it.
function findSkew (samples, referenceMs) {
  function getMarginMs (skew) {
    const { lowerMs, upperMs } = getOffsetBounds(samples, { referenceMs, skew })
    return upperMs - lowerMs
  }
  let lowSkew = -MAX_SKEW
  let highSkew = MAX_SKEW
  for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
    const third = (highSkew - lowSkew) / 3
    if (getMarginMs(lowSkew + third) < getMarginMs(highSkew - third)) lowSkew += third
    else highSkew -= third
  }
  return (lowSkew + highSkew) / 2
}

/**
 * @param {ClockSample[]} samples At least one, oldest first.
 * @returns {ClockEstimate}
 */
export function estimateClock (samples) {
  const referenceMs = samples.at(-1).sentMs
  const skew = referenceMs - samples[0].sentMs < MIN_SKEW_SPAN_MS ? 0 : findSkew(samples, referenceMs)
  const { lowerMs, upperMs } = getOffsetBounds(samples, { referenceMs, skew })
  return { deviceMs: referenceMs, serverMs: referenceMs + (lowerMs + upperMs) / 2, speed: 1 + skew }
}

export function convertToServerMs (estimate, deviceMs) {
  return estimate.serverMs + (deviceMs - estimate.deviceMs) * estimate.speed
}

/** Returns the engine's clock for a take whose first frame is at `startServerMs`. */
export function getTakeClock (estimate, startServerMs) {
  return { originMs: estimate.deviceMs + (startServerMs - estimate.serverMs) / estimate.speed, speed: estimate.speed }
}

export const INITIAL_SAMPLE_COUNT = 24
const SETTLED_SAMPLE_COUNT = 120

/** Returns how long to wait before the next round trip. */
export function getSampleDelayMs (sampleCount) {
  if (sampleCount < INITIAL_SAMPLE_COUNT) return 0
  return sampleCount < SETTLED_SAMPLE_COUNT ? 500 : 4000
}
