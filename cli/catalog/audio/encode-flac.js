import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { createAssetEncoder } from '@roomtone/native-audio/asset-encoder.js'

/** Encodes up to one asset segment, 30 seconds, of stereo audio at 16 bits. */
export function encodeFlac (engineModule, [left, right]) {
  const segments = []
  const encoder = createAssetEncoder({
    module: engineModule,
    sampleRate: SAMPLE_RATE,
    channelCount: 2,
    bitsPerSample: 16,
    onSegment: (index, bytes) => segments.push(bytes)
  })
  encoder.write(new Float32Array(left.length * 2).map((_, index) => (index % 2 === 0 ? left : right)[index >> 1]))
  encoder.finish()
  if (segments.length !== 1) throw new RangeError(`left.length must fit one segment, received ${left.length}`)
  return segments[0]
}
