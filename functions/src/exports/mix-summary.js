import { getAudibleFrameCount } from './trim-tail.js'

const BAR_COUNT = 72
// The waveform is a thumbnail, so it samples the audio. An odd stride avoids locking onto a tone's zero crossings.
const SAMPLE_STRIDE = 61
const SAMPLES_PER_WINDOW = 32

/** Collects the length, audibility and thumbnail waveform of the chunks that it is given. */
export function createMixSummary () {
  const windowPeaks = []
  let frameCount = 0
  let sampleCount = 0
  let isAudible = false

  function addChunk (chunk) {
    const { left, right } = chunk
    isAudible ||= getAudibleFrameCount(chunk) > 0
    for (; sampleCount * SAMPLE_STRIDE < frameCount + left.length; sampleCount++) {
      const index = sampleCount * SAMPLE_STRIDE - frameCount
      const windowIndex = Math.floor(sampleCount / SAMPLES_PER_WINDOW)
      windowPeaks[windowIndex] = Math.max(windowPeaks[windowIndex] ?? 0, Math.abs(left[index]), Math.abs(right[index]))
    }
    frameCount += left.length
  }

  function getBarLevel (barIndex) {
    const startIndex = Math.floor(barIndex * windowPeaks.length / BAR_COUNT)
    const peaks = windowPeaks.slice(startIndex, Math.ceil((barIndex + 1) * windowPeaks.length / BAR_COUNT))
    return peaks.reduce((total, peak) => total + peak, 0) / peaks.length
  }

  function getWaveform () {
    const levels = Array.from({ length: BAR_COUNT }, (_, barIndex) => getBarLevel(barIndex))
    const maxLevel = Math.max(...levels, Number.MIN_VALUE)
    return levels.map((level) => Math.round(100 * level / maxLevel) / 100)
  }

  return { addChunk, getWaveform, getFrameCount: () => frameCount, getIsAudible: () => isAudible }
}
