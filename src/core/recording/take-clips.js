import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { convertMsToFrames } from '@roomtone/domain/time.js'

/**
 * @typedef {object} Take What is needed to place a recording. It is stored before the first frame is captured.
 * @property {string} assetId
 * @property {string} projectId
 * @property {string} trackId
 * @property {string} name
 * @property {number} startMs Where the first captured frame belongs, net of latency. It can be negative.
 * @property {{ startMs: number, endMs: number }} [keptRange] The part of the timeline that the clip may cover.
 * @property {{ startMs: number, endMs: number }} [loopRegion] The region that playback repeated.
 * @property {boolean} [isPunch] The take ends by itself after `keptRange`.
 * @property {boolean} [isMuted]
 * @property {string} [groupRecordingId]
 */

const WHOLE_PROJECT = { startMs: 0, endMs: MAX_PROJECT_LENGTH_MS }
const MAX_PASS_COUNT = 100
// A shorter last pass is only the time that it took to press Stop.
const MIN_LAST_PASS_MS = 1000
// A punch-in runs this far past its region, because the input lags the playhead by the round trip.
const PUNCH_OVERRUN_MS = 500

export function getMaxFrameCount ({ startMs, keptRange, isPunch, loopRegion }) {
  if (isPunch) return convertMsToFrames(keptRange.endMs + PUNCH_OVERRUN_MS - startMs)
  if (!loopRegion) return Math.max(1, convertMsToFrames(MAX_PROJECT_LENGTH_MS - Math.max(0, startMs)))
  const passesMs = MAX_PASS_COUNT * (loopRegion.endMs - loopRegion.startMs)
  return convertMsToFrames(Math.min(MAX_PROJECT_LENGTH_MS, loopRegion.startMs + passesMs - startMs))
}

/** `sourceStartMs` is the timeline position of the take's first frame in this pass. */
function placePass ({ sourceStartMs, durationMs, range }) {
  const startMs = Math.round(Math.max(sourceStartMs, range.startMs))
  const offsetMs = Math.max(0, Math.round(startMs - sourceStartMs))
  const lengthMs = Math.floor(Math.min(Math.round(range.endMs) - startMs, durationMs - offsetMs))
  return { startMs, offsetMs, lengthMs }
}

function placeLoopPasses ({ startMs, loopRegion }, durationMs) {
  const loopLengthMs = loopRegion.endMs - loopRegion.startMs
  const passes = [placePass({ sourceStartMs: startMs, durationMs, range: { startMs: 0, endMs: loopRegion.endMs } })]
  while (true) {
    const pass = placePass({ sourceStartMs: startMs - passes.length * loopLengthMs, durationMs, range: loopRegion })
    if (pass.lengthMs < Math.min(MIN_LAST_PASS_MS, Math.floor(loopLengthMs) - 1)) return passes
    passes.push(pass)
  }
}

export function getPassName (takeName, passIndex) {
  return `${takeName}.${passIndex + 1}`
}

function createLoopClips (take, durationMs) {
  const clips = placeLoopPasses(take, durationMs).map((pass, passIndex) => ({
    ...pass,
    id: `${take.assetId}-${passIndex + 1}`,
    name: getPassName(take.name, passIndex),
    takeGroupId: take.assetId
  }))
  if (clips.length === 1) return [{ ...clips[0], name: take.name, takeGroupId: null }]
  const lastClip = clips.at(-1)
  const isLastPassComplete = lastClip.startMs + lastClip.lengthMs === Math.round(take.loopRegion.endMs)
  // The clip added last is the one heard, and that should be a complete pass.
  return isLastPassComplete ? clips : [lastClip, ...clips.slice(0, -1)]
}

function createSingleClip ({ assetId, name, startMs, keptRange = WHOLE_PROJECT }, durationMs) {
  return { ...placePass({ sourceStartMs: startMs, durationMs, range: keptRange }), id: assetId, name }
}

/**
 * Returns the clips of a take in stacking order: one, one for each loop pass, or none if it is empty.
 * @param {Take} take
 */
export function createTakeClips (take, durationMs) {
  const clips = take.loopRegion ? createLoopClips(take, durationMs) : [createSingleClip(take, durationMs)]
  return clips
    .filter((clip) => clip.lengthMs > 0)
    .map((clip) => ({ ...clip, trackId: take.trackId, assetId: take.assetId }))
}
