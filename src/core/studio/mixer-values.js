import { convertGainToDb } from '@roomtone/domain/decibels.js'
import { MAX_VOLUME } from '@roomtone/domain/limits.js'

// Volume is the square of the fader's travel, which puts 0 dB at 82% and -20 dB at 26%.
export function convertVolumeToTravel (volume) {
  'worklet'
  return Math.sqrt(volume / MAX_VOLUME)
}

export function convertTravelToVolume (travel) {
  'worklet'
  const volume = travel * travel * MAX_VOLUME
  const isNearUnity = Math.abs(volume - 1) < 0.025
  return isNearUnity ? 1 : Math.round(volume * 1000) / 1000
}

/** Formats with a sign and one decimal: "+1.5", "−6.0", "0.0". */
export function formatDecibels (decibels) {
  'worklet'
  if (decibels === -Infinity) return '−∞'
  const magnitude = Math.abs(decibels).toFixed(1)
  if (magnitude === '0.0') return magnitude
  return `${decibels > 0 ? '+' : '−'}${magnitude}`
}

export function formatVolume (volume) {
  'worklet'
  return formatDecibels(convertGainToDb(volume))
}
