import { getPeak } from '../audio/measurements.js'

const MAGIC = 'RTSS'
const FORMAT_VERSION = 1
const HEADER_BYTES = 16
const INT16_MAX = 32767

export const LOOP_MODES = { none: 0, continuous: 1, untilRelease: 2 }
const OPEN_CUTOFF_CENTS = 13500

const FLAT_ENVELOPE = { delaySeconds: 0, attackSeconds: 0, holdSeconds: 0, decaySeconds: 0, sustainLevel: 1, releaseSeconds: 0 }
const IDLE_LFO = { delaySeconds: 0, frequencyHz: 0, pitchCents: 0, cutoffCents: 0, gainDb: 0 }

/**
 * A zone that plays the whole of `sample` (`{ frames: Float32Array, sampleRate }`) unchanged, with `fields` replaced.
 * The properties are in the order of `SampleZone` in the audio module's sample-set.h.
 */
export function createZone (sample, fields = {}) {
  const settings = {
    lowPitch: 0,
    highPitch: 127,
    lowVelocity: 1,
    highVelocity: 127,
    startFrame: 0,
    endFrame: sample.frames.length,
    loopStartFrame: 0,
    loopEndFrame: sample.frames.length,
    loopMode: LOOP_MODES.none,
    sampleRate: sample.sampleRate,
    rootPitch: 60,
    centsPerKey: 100,
    tuneCents: 0,
    chokeGroup: 0,
    isOneShot: false,
    pan: 0,
    lowVelocityGain: 0,
    highVelocityGain: 1,
    lowVelocityCutoffCents: OPEN_CUTOFF_CENTS,
    highVelocityCutoffCents: OPEN_CUTOFF_CENTS,
    resonanceDb: 0,
    envelopePitchCents: 0,
    envelopeCutoffCents: 0,
    volumeEnvelope: { ...FLAT_ENVELOPE, ...fields.volumeEnvelope },
    modulationEnvelope: { ...FLAT_ENVELOPE, ...fields.modulationEnvelope },
    modulationLfo: { ...IDLE_LFO, ...fields.modulationLfo },
    vibratoLfo: { ...IDLE_LFO, ...fields.vibratoLfo }
  }
  for (const [name, value] of Object.entries(fields)) {
    if (!(name in settings)) throw new RangeError(`fields must name zone settings, received ${name}`)
    if (typeof value !== 'object') settings[name] = value
  }
  return { sample, settings }
}

// Each sample is scaled to the full 16-bit range, and its zones' gains undo the scaling.
function layOutSamples (zones) {
  const placements = new Map()
  let frameCount = 0
  for (const { sample } of zones) {
    if (placements.has(sample)) continue
    placements.set(sample, { firstFrame: frameCount, peak: getPeak([sample.frames]) || 1 })
    frameCount += sample.frames.length
  }
  return { placements, frameCount }
}

function listZoneValues (settings, { firstFrame, peak }, gain) {
  const record = {
    ...settings,
    startFrame: firstFrame + settings.startFrame,
    endFrame: firstFrame + settings.endFrame,
    loopStartFrame: firstFrame + settings.loopStartFrame,
    loopEndFrame: firstFrame + settings.loopEndFrame,
    lowVelocityGain: settings.lowVelocityGain * peak * gain,
    highVelocityGain: settings.highVelocityGain * peak * gain
  }
  return Object.values(record).flatMap((value) => typeof value === 'object' ? Object.values(value) : Number(value))
}

/** Encodes a header, the zones as 32-bit floats and the mono PCM as 16-bit integers, all little-endian. */
export function encodeSampleSet (zones, gain = 1) {
  const { placements, frameCount } = layOutSamples(zones)
  const header = Buffer.alloc(HEADER_BYTES)
  header.write(MAGIC, 0, 'ascii')
  header.writeUInt32LE(FORMAT_VERSION, 4)
  header.writeUInt32LE(zones.length, 8)
  header.writeUInt32LE(frameCount, 12)

  const zoneValues = Float32Array.from(zones.flatMap((zone) => listZoneValues(zone.settings, placements.get(zone.sample), gain)))
  const frames = new Int16Array(frameCount)
  for (const [sample, { firstFrame, peak }] of placements) {
    sample.frames.forEach((value, index) => {
      frames[firstFrame + index] = Math.round(value / peak * INT16_MAX)
    })
  }
  return Buffer.concat([header, Buffer.from(zoneValues.buffer), Buffer.from(frames.buffer)])
}
