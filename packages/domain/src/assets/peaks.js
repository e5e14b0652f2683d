import { ASSET_SAMPLE_RATE } from './layout.js'

const MAGIC = 'RTPK'
const FORMAT_VERSION = 1
const HEADER_BYTE_COUNT = 8
const MAX_PEAK_BYTE = 255

export const PEAK_RECORD_BYTE_COUNT = 2

/** The byte holds the square root of the amplitude, which keeps detail in quiet passages. */
export function decodePeakByte (byte) {
  const root = byte / MAX_PEAK_BYTE
  return root * root
}

/**
 * Parses a peaks file: 'RTPK', a 16-bit version, 16-bit frames per peak, then a peak byte and a loudness byte for each window.
 *
 * @param {Uint8Array} bytes
 * @returns {{ framesPerPeak: number, peakDurationMs: number, peaks: Float32Array, loudnessBytes: Uint8Array }}
 *   `peaks` are linear amplitudes from 0 to 1.
 */
export function parsePeaks (bytes) {
  if (bytes.length < HEADER_BYTE_COUNT || String.fromCharCode(...bytes.subarray(0, MAGIC.length)) !== MAGIC) {
    throw new RangeError(`bytes must start with a ${MAGIC} header, received ${bytes.length} bytes without one`)
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTE_COUNT)
  const version = header.getUint16(4, true)
  const framesPerPeak = header.getUint16(6, true)
  if (version !== FORMAT_VERSION) throw new RangeError(`version must be ${FORMAT_VERSION}, received ${version}`)
  if (framesPerPeak === 0) throw new RangeError('framesPerPeak must be positive, received 0')

  const peaks = new Float32Array(Math.floor((bytes.length - HEADER_BYTE_COUNT) / PEAK_RECORD_BYTE_COUNT))
  const loudnessBytes = new Uint8Array(peaks.length)
  for (let index = 0; index < peaks.length; index++) {
    const offset = HEADER_BYTE_COUNT + index * PEAK_RECORD_BYTE_COUNT
    peaks[index] = decodePeakByte(bytes[offset])
    loudnessBytes[index] = bytes[offset + 1]
  }
  return { framesPerPeak, peakDurationMs: framesPerPeak * 1000 / ASSET_SAMPLE_RATE, peaks, loudnessBytes }
}
