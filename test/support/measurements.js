import { convertGainToDb } from '@roomtone/domain/decibels.js'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'

function getEnergy (samples) {
  return samples.reduce((energy, sample) => energy + sample * sample, 0)
}

export function measureRmsDb (samples) {
  return 10 * Math.log10(getEnergy(samples) / samples.length)
}

/** NaN if any sample is NaN. */
export function measurePeakDb (samples) {
  return convertGainToDb(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0))
}

/** Returns the amplitude of a sine with the same power as `samples`. */
export function measureSineAmplitude (samples) {
  return Math.sqrt(2 * getEnergy(samples) / samples.length)
}

/** Estimates a tone's frequency from the spacing of its rising zero crossings. */
export function measureFrequencyHz (samples) {
  const crossings = []
  for (let index = 1; index < samples.length; index++) {
    if (samples[index - 1] < 0 && samples[index] >= 0) crossings.push(index)
  }
  return SAMPLE_RATE * (crossings.length - 1) / (crossings.at(-1) - crossings[0])
}

export function measureDifferenceDb (first, second) {
  return measurePeakDb(first.map((sample, frame) => sample - second[frame]))
}

export function findPeakFrame (samples) {
  return samples.reduce((peakFrame, sample, frame) => Math.abs(sample) > Math.abs(samples[peakFrame]) ? frame : peakFrame, 0)
}

/** The magnitude of the Fourier transform at one frequency: for an impulse response, the gain there. */
export function measureSpectrumDb (samples, frequencyHz) {
  const angleStep = 2 * Math.PI * frequencyHz / SAMPLE_RATE
  let real = 0
  let imaginary = 0
  for (let frame = 0; frame < samples.length; frame++) {
    real += samples[frame] * Math.cos(angleStep * frame)
    imaginary += samples[frame] * Math.sin(angleStep * frame)
  }
  return 10 * Math.log10(real ** 2 + imaginary ** 2)
}

/** The peak level of one sine component. It is exact when `samples` holds whole cycles of every component. */
export function measureToneDb (samples, frequencyHz) {
  return measureSpectrumDb(samples, frequencyHz) + convertGainToDb(2 / samples.length)
}

export function measureCorrelation (first, second) {
  const product = first.reduce((sum, sample, frame) => sum + sample * second[frame], 0)
  return product / Math.sqrt(getEnergy(first) * getEnergy(second))
}

/** T30 of ISO 3382: twice the time that the backward-integrated energy takes to fall from -5 dB to -35 dB. */
export function measureDecaySeconds (impulseResponse) {
  const totalEnergy = getEnergy(impulseResponse)
  const [startFrame, endFrame] = [-5, -35].map((levelDb) => {
    let remainingEnergy = totalEnergy
    return impulseResponse.findIndex((sample) => {
      remainingEnergy -= sample * sample
      return remainingEnergy < totalEnergy * 10 ** (levelDb / 10)
    })
  })
  return 2 * (endFrame - startFrame) / SAMPLE_RATE
}

export function splitIntoWindows (samples, windowFrames, hopFrames = windowFrames) {
  const windowCount = Math.floor((samples.length - windowFrames) / hopFrames) + 1
  return Array.from({ length: windowCount }, (_, index) => samples.subarray(index * hopFrames, index * hopFrames + windowFrames))
}
