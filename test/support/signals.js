import { convertDbToGain } from '@roomtone/domain/decibels.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { measurePeakDb } from './measurements.js'

export function convertSecondsToFrames (seconds) {
  return Math.round(seconds * SAMPLE_RATE)
}

export function convertPitchToHz (pitch) {
  return 440 * 2 ** ((pitch - 69) / 12)
}

/** @param {(timeSeconds: number, frame: number) => number} getSample */
export function createSignal (seconds, getSample) {
  const samples = new Float32Array(convertSecondsToFrames(seconds))
  for (let frame = 0; frame < samples.length; frame++) {
    samples[frame] = getSample(frame / SAMPLE_RATE, frame)
  }
  return samples
}

export function createSilence (seconds) {
  return new Float32Array(convertSecondsToFrames(seconds))
}

export function createImpulse (seconds) {
  return createSilence(seconds).fill(1, 0, 1)
}

export function createSine ({ frequencyHz, peakDb, seconds, phase = 0 }) {
  const gain = convertDbToGain(peakDb)
  return createSignal(seconds, (time) => gain * Math.sin(2 * Math.PI * frequencyHz * time + phase))
}

/** Returns a repeatable generator of numbers from 0 to 1. */
export function createRandom (seed) {
  const modulus = 2 ** 31 - 1
  let state = seed * 7919
  return () => {
    state = state * 48271 % modulus
    return state / modulus
  }
}

export function createNoise ({ rmsDb, seconds, seed = 1 }) {
  const getRandom = createRandom(seed)
  const gain = convertDbToGain(rmsDb) * Math.sqrt(12)
  return createSignal(seconds, () => gain * (getRandom() - 0.5))
}

export function concatenateSignals (...signals) {
  const samples = new Float32Array(signals.reduce((frameCount, signal) => frameCount + signal.length, 0))
  let offset = 0
  for (const signal of signals) {
    samples.set(signal, offset)
    offset += signal.length
  }
  return samples
}

export function addSignals (first, second) {
  return first.map((sample, frame) => sample + second[frame])
}

export function scaleSignal (samples, gainDb) {
  const gain = convertDbToGain(gainDb)
  return samples.map((sample) => sample * gain)
}

export function sliceSeconds (samples, startSeconds, endSeconds = samples.length / SAMPLE_RATE) {
  return samples.subarray(convertSecondsToFrames(startSeconds), convertSecondsToFrames(endSeconds))
}

export function applyResonator (samples, { frequencyHz, bandwidthHz }) {
  const radius = Math.exp(-Math.PI * bandwidthHz / SAMPLE_RATE)
  const feedback = 2 * radius * Math.cos(2 * Math.PI * frequencyHz / SAMPLE_RATE)
  let previous = 0
  let beforePrevious = 0
  return samples.map((sample) => {
    const output = (1 - feedback + radius ** 2) * sample + feedback * previous - radius ** 2 * beforePrevious
    beforePrevious = previous
    previous = output
    return output
  })
}

export function normalizePeak (samples, peakDb) {
  return scaleSignal(samples, peakDb - measurePeakDb(samples))
}

export const VOWEL_FORMANTS = [
  { frequencyHz: 700, bandwidthHz: 110 },
  { frequencyHz: 1200, bandwidthHz: 120 },
  { frequencyHz: 2600, bandwidthHz: 160 }
]

/** A band-limited pulse train through vowel formants. `getPitch` maps seconds to a MIDI note number. */
export function createVoice ({ getPitch, seconds, formants = VOWEL_FORMANTS }) {
  const harmonicCount = Math.floor(8000 / convertPitchToHz(getPitch(0)))
  let phase = 0.1
  const pulses = createSignal(seconds, (time) => {
    phase += 2 * Math.PI * convertPitchToHz(getPitch(time)) / SAMPLE_RATE
    // The closed form of a sum of cosines with equal amplitudes.
    return Math.sin((harmonicCount + 0.5) * phase) / (2 * Math.sin(phase / 2)) - 0.5
  })
  return normalizePeak(formants.reduce(applyResonator, pulses), -10)
}

export const PHRASE_SECONDS = 1.5
export const PAUSE_SECONDS = 1

/** Phrases of gliding syllables, each followed by a silent pause. */
export function createSpeech ({ pitch, phraseCount }) {
  const syllablesPerSecond = 4
  const voice = createVoice({ seconds: PHRASE_SECONDS, getPitch: (time) => pitch + 3 * Math.sin(5 * time) })
  const phrase = voice.map((sample, frame) => sample * Math.sin(Math.PI * syllablesPerSecond * frame / SAMPLE_RATE) ** 2)
  return concatenateSignals(...Array(phraseCount).fill([phrase, createSilence(PAUSE_SECONDS)]).flat())
}
