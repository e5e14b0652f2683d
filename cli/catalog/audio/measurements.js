// `channels` is an array of Float32Array of equal length.

export function getPeak (channels) {
  let peak = 0
  for (const channel of channels) {
    for (let index = 0; index < channel.length; index++) peak = Math.max(peak, Math.abs(channel[index]))
  }
  return peak
}

export function mixToMono ([left, right]) {
  return left.map((value, index) => (value + right[index]) / 2)
}

/** The peak of each of `count` equal spans, relative to the highest. */
export function getRelativePeaks (channels, count) {
  const getEdge = (index) => Math.floor(index * channels[0].length / count)
  const peaks = Array.from({ length: count }, (_, index) =>
    getPeak(channels.map((channel) => channel.subarray(getEdge(index), getEdge(index + 1)))))
  const highestPeak = Math.max(...peaks) || 1
  return peaks.map((peak) => Math.round(peak / highestPeak * 100) / 100)
}

const SIGNATURE_LENGTH = 4096

/** Evenly spaced samples with unit energy. The dot product of two signatures is the correlation of their sounds. */
export function getSignature ([left, right]) {
  const signature = Float32Array.from({ length: SIGNATURE_LENGTH }, (_, index) => {
    const frame = Math.floor(index * left.length / SIGNATURE_LENGTH)
    return left[frame] + right[frame]
  })
  const norm = Math.hypot(...signature) || 1
  return signature.map((value) => value / norm)
}
