import { getSamplePath } from 'supersonic-scsynth-samples'
import { DRUM_PITCHES, isDrumKit } from '@roomtone/domain/catalog/drum-map.js'
import { convertDbToGain } from '@roomtone/domain/decibels.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { decodeAudio } from '../audio/decode-audio.js'
import { getPeak, mixToMono } from '../audio/measurements.js'
import { LOOP_MODES, createZone } from './sample-set-format.js'
import { findPreset } from './sound-banks.js'
import { extractZones } from './soundfont-zones.js'

const listPitches = (lowPitch, highPitch) => Array.from({ length: highPitch - lowPitch + 1 }, (_, index) => lowPitch + index)

const KEYBOARD_PITCHES = listPitches(12, 108)
const GENERAL_MIDI_DRUM_PITCHES = listPitches(35, 81)
const FALLBACK_PRESET_NAMES = ['TR-808', 'Standard']
const HAT_NAMES = ['hat', 'pedalHat', 'openHat']
const HAT_CHOKE_GROUP = 1
const FADE_OUT_FRAMES = 240
const ONSET_THRESHOLD = 0.01

// The peak level of each one-shot at full velocity, which balances it against the fallback kits.
const DRUM_LEVELS_DB = { kick: 0, snare: -1, tightSnare: -2, clap: -3, hat: -7, pedalHat: -9, openHat: -8, crash: -5, ride: -5 }
const DEFAULT_DRUM_LEVEL_DB = -6

// Bands of the SoundFont velocity curve, in which gain is the square of velocity.
const VELOCITY_BANDS = [[1, 31], [32, 63], [64, 95], [96, 127]]

/** Removes leading silence, which would play late, and fades the end, which would click. */
function loadOneShot (ffmpeg, sampleName) {
  const mono = mixToMono(decodeAudio(ffmpeg, getSamplePath(`${sampleName}.flac`)))
  const peak = getPeak([mono])
  const onsetFrame = mono.findIndex((value) => Math.abs(value) > peak * ONSET_THRESHOLD)
  const frames = mono.slice(onsetFrame).map((value, index, all) => value / peak * Math.min(1, (all.length - index) / FADE_OUT_FRAMES))
  return { frames, sampleRate: SAMPLE_RATE }
}

function createVelocityZones (sample, gain, fields) {
  return VELOCITY_BANDS.map(([lowVelocity, highVelocity]) => createZone(sample, {
    ...fields,
    lowVelocity,
    highVelocity,
    lowVelocityGain: gain * (lowVelocity / 127) ** 2,
    highVelocityGain: gain * (highVelocity / 127) ** 2
  }))
}

// A tap on a pad is shorter than the drum's sound, so a drum that ends by itself ignores the note's end.
function extractDrumZones (source, pitches) {
  return extractZones(findPreset(source), pitches).map(({ sample, settings }) => {
    const endsByItself = settings.loopMode === LOOP_MODES.none || settings.volumeEnvelope.sustainLevel === 0
    return { sample, settings: { ...settings, isOneShot: endsByItself } }
  })
}

function createOneShotKitZones (ffmpeg, { drums }) {
  const zones = []
  for (const [drumName, drum] of Object.entries(drums)) {
    const [sampleName, semitones = 0] = [drum].flat()
    const pitch = DRUM_PITCHES[drumName]
    const gain = convertDbToGain(DRUM_LEVELS_DB[drumName] ?? DEFAULT_DRUM_LEVEL_DB)
    zones.push(...createVelocityZones(loadOneShot(ffmpeg, sampleName), gain, {
      lowPitch: pitch,
      highPitch: pitch,
      rootPitch: pitch - semitones,
      isOneShot: true,
      chokeGroup: HAT_NAMES.includes(drumName) ? HAT_CHOKE_GROUP : 0
    }))
  }
  return zones
}

/** Gives every pad a sound, from the first fallback kit that has it. */
function addMissingDrums (kitZones) {
  const zones = [...kitZones]
  const isMissing = (pitch) => !zones.some(({ settings }) => settings.lowPitch <= pitch && pitch <= settings.highPitch)
  for (const presetName of FALLBACK_PRESET_NAMES) {
    zones.push(...extractDrumZones({ bankId: 'museScore', presetName }, Object.values(DRUM_PITCHES).filter(isMissing)))
  }
  return zones
}

/** Stretches the outermost zones across the rest of the keyboard, so that no key is silent. */
function extendKeyRange (zones) {
  const lowestPitch = Math.min(...zones.map(({ settings }) => settings.lowPitch))
  const highestPitch = Math.max(...zones.map(({ settings }) => settings.highPitch))
  return zones.map(({ sample, settings }) => ({
    sample,
    settings: {
      ...settings,
      lowPitch: settings.lowPitch === lowestPitch ? 0 : settings.lowPitch,
      highPitch: settings.highPitch === highestPitch ? 127 : settings.highPitch
    }
  }))
}

export function createZones (ffmpeg, { id, source }) {
  if (source.type === 'oneShotKit') return addMissingDrums(createOneShotKitZones(ffmpeg, source))
  if (source.type === 'oneShot') {
    const fields = { rootPitch: source.rootPitch, volumeEnvelope: { releaseSeconds: 0.25 } }
    return createVelocityZones(loadOneShot(ffmpeg, source.sampleName), 1, fields)
  }
  if (isDrumKit(id)) return addMissingDrums(extractDrumZones(source, GENERAL_MIDI_DRUM_PITCHES))
  return extendKeyRange(extractZones(findPreset(source), KEYBOARD_PITCHES))
}
