import { LOOP_MODES, createZone } from './sample-set-format.js'
import { resolveGenerators } from './soundfont-generators.js'

const MAX_STAGE_SECONDS = 120
const COARSE_OFFSET_FRAMES = 32768
const LOWEST_NOTE_HZ = 8.1758
const SOUNDFONT_LOOP_MODES = { 1: LOOP_MODES.continuous, 3: LOOP_MODES.untilRelease }

// The sampler interpolates gain and cutoff linearly inside a zone, so the velocity curves are split into these bands.
const VELOCITY_BAND_STARTS = [1, 16, 32, 48, 64, 80, 96, 112]

const convertTimecentsToSeconds = (timecents) => Math.min(MAX_STAGE_SECONDS, 2 ** (timecents / 1200))

function getEnvelope (getGenerator, { suffix, pitch, sustainRange }) {
  const getKeyScaling = (stage) => (60 - pitch) * getGenerator(`keyNumTo${suffix}${stage}`)
  return {
    delaySeconds: getDelaySeconds(getGenerator(`delay${suffix}`)),
    attackSeconds: convertTimecentsToSeconds(getGenerator(`attack${suffix}`)),
    holdSeconds: convertTimecentsToSeconds(getGenerator(`hold${suffix}`) + getKeyScaling('Hold')),
    decaySeconds: convertTimecentsToSeconds(getGenerator(`decay${suffix}`) + getKeyScaling('Decay')),
    sustainLevel: Math.max(0, 1 - getGenerator(`sustain${suffix}`) / sustainRange),
    releaseSeconds: convertTimecentsToSeconds(getGenerator(`release${suffix}`))
  }
}

// The specification's default of -12000 timecents is a millisecond, which would cut the start off a drum.
function getDelaySeconds (timecents) {
  return timecents <= -12000 ? 0 : convertTimecentsToSeconds(timecents)
}

function getLfoTiming (getGenerator, suffix) {
  return {
    delaySeconds: getDelaySeconds(getGenerator(`delay${suffix}`)),
    frequencyHz: LOWEST_NOTE_HZ * 2 ** (getGenerator(`freq${suffix}`) / 1200)
  }
}

function getFrameRange (getGenerator, source, frameCount) {
  const getOffset = (fineName, coarseName) => Math.trunc(getGenerator(fineName)) + getGenerator(coarseName) * COARSE_OFFSET_FRAMES
  const startFrame = Math.max(0, getOffset('startAddrsOffset', 'startAddrsCoarseOffset'))
  const endFrame = Math.min(frameCount, frameCount + getOffset('endAddrOffset', 'endAddrsCoarseOffset'))
  const loopStartFrame = Math.max(0, source.loopStart + getOffset('startloopAddrsOffset', 'startloopAddrsCoarseOffset'))
  const loopEndFrame = Math.min(endFrame, source.loopEnd + getOffset('endloopAddrsOffset', 'endloopAddrsCoarseOffset'))
  const loopMode = SOUNDFONT_LOOP_MODES[getGenerator('sampleModes')]
  if (!loopMode || loopEndFrame <= loopStartFrame) {
    return { startFrame, endFrame, loopStartFrame: startFrame, loopEndFrame: endFrame }
  }
  return { startFrame: Math.min(startFrame, loopStartFrame), endFrame, loopStartFrame, loopEndFrame, loopMode }
}

// SoundFont 2 lowers a resonant voice by half the height of its resonance.
function getGain (getGenerator) {
  return 10 ** (-(getGenerator('initialAttenuation') + getGenerator('initialFilterQ') / 2) / 200)
}

function convertVoice (voice, sample, { pitch, lowVelocity, highVelocity }) {
  const getLowGenerator = resolveGenerators(voice, { pitch, velocity: lowVelocity })
  const getHighGenerator = resolveGenerators(voice, { pitch, velocity: highVelocity })
  const getGenerator = resolveGenerators(voice, { pitch, velocity: Math.round((lowVelocity + highVelocity) / 2) })
  const overridingRootPitch = getGenerator('overridingRootKey')
  const fixedPitch = getGenerator('keyNum')
  const fixedPitchCents = fixedPitch < 0 ? 0 : (fixedPitch - pitch) * getGenerator('scaleTuning')

  return createZone(sample, {
    lowPitch: pitch,
    highPitch: pitch,
    lowVelocity,
    highVelocity,
    ...getFrameRange(getGenerator, voice.sample, sample.frames.length),
    rootPitch: overridingRootPitch < 0 ? voice.sample.originalKey : overridingRootPitch,
    centsPerKey: getGenerator('scaleTuning'),
    tuneCents: getGenerator('coarseTune') * 100 + getGenerator('fineTune') + voice.sample.pitchCorrection + fixedPitchCents,
    chokeGroup: getGenerator('exclusiveClass'),
    pan: getGenerator('pan') / 500,
    lowVelocityGain: getGain(getLowGenerator),
    highVelocityGain: getGain(getHighGenerator),
    lowVelocityCutoffCents: getLowGenerator('initialFilterFc'),
    highVelocityCutoffCents: getHighGenerator('initialFilterFc'),
    resonanceDb: getGenerator('initialFilterQ') / 10,
    envelopePitchCents: getGenerator('modEnvToPitch'),
    envelopeCutoffCents: getGenerator('modEnvToFilterFc'),
    volumeEnvelope: getEnvelope(getGenerator, { suffix: 'VolEnv', pitch, sustainRange: 960 }),
    modulationEnvelope: getEnvelope(getGenerator, { suffix: 'ModEnv', pitch, sustainRange: 1000 }),
    modulationLfo: {
      ...getLfoTiming(getGenerator, 'ModLFO'),
      pitchCents: getGenerator('modLfoToPitch'),
      cutoffCents: getGenerator('modLfoToFilterFc'),
      gainDb: getGenerator('modLfoToVolume') / 10
    },
    vibratoLfo: { ...getLfoTiming(getGenerator, 'VibLFO'), pitchCents: getGenerator('vibLfoToPitch') }
  })
}

/** Splits the velocities wherever the preset changes layer, and at each band start. */
function listVelocityBands (preset) {
  const instrumentZones = preset.zones.flatMap(({ instrument }) => [instrument.globalZone, ...instrument.zones])
  const layerEdges = [preset.globalZone, ...preset.zones, ...instrumentZones]
    .filter((zone) => zone.hasVelRange)
    .flatMap(({ velRange }) => [velRange.min, velRange.max + 1])
  const starts = [...new Set([...VELOCITY_BAND_STARTS, ...layerEdges])]
    .filter((velocity) => velocity >= 1 && velocity <= 127)
    .sort((first, second) => first - second)
  return starts.map((lowVelocity, index) => ({ lowVelocity, highVelocity: (starts[index + 1] ?? 128) - 1 }))
}

/** Flattens a SoundFont preset into zones for `pitches`, which ascend. Neighbors with equal settings share a zone. */
export function extractZones (preset, pitches) {
  const samples = new Map()
  const latestZones = new Map()
  const zones = []

  function getSample (source) {
    if (!samples.has(source)) samples.set(source, { frames: source.getAudioData(), sampleRate: source.sampleRate })
    return samples.get(source)
  }

  for (const band of listVelocityBands(preset)) {
    for (const pitch of pitches) {
      for (const voice of preset.getVoiceParameters(pitch, band.lowVelocity)) {
        const zone = convertVoice(voice, getSample(voice.sample), { pitch, ...band })
        const signature = JSON.stringify([voice.sample.name, { ...zone.settings, lowPitch: 0, highPitch: 0 }])
        const neighbor = latestZones.get(signature)
        if (neighbor?.settings.highPitch === pitch - 1) {
          neighbor.settings.highPitch = pitch
        } else {
          latestZones.set(signature, zone)
          zones.push(zone)
        }
      }
    }
  }
  return zones
}
