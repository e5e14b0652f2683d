export const ASSET_SAMPLE_RATE = 48000
export const SEGMENT_DURATION_MS = 30000
export const SEGMENT_FRAME_COUNT = ASSET_SAMPLE_RATE * SEGMENT_DURATION_MS / 1000

// A 60-minute take may also hold its count-in and latency, which spill into one more segment.
export const MAX_SEGMENT_COUNT = 121
export const MAX_ASSET_FRAME_COUNT = MAX_SEGMENT_COUNT * SEGMENT_FRAME_COUNT

// Incompressible 24-bit stereo is 8.64 MB a segment.
export const MAX_SEGMENT_BYTES = 9 * 1024 * 1024
export const MAX_PEAKS_BYTES = 4 * 1024 * 1024
export const MAX_IMPORT_BYTES = 2 * 1024 * 1024 * 1024

export const MAX_ASSET_COUNT = 10000
export const MAX_DOWNLOAD_URL_COUNT = 100

export const PEAKS_FILE_NAME = 'peaks.bin'
export const IMPORT_SOURCE_FILE_NAME = 'source'

/** A partial asset's peaks have a name of their own, because its owner may still upload the complete ones. */
export function getPeaksFileName ({ isPartial }) {
  return isPartial ? 'partial-peaks.bin' : PEAKS_FILE_NAME
}

export function getSegmentFileName (segmentIndex) {
  return `${segmentIndex}.flac`
}

/** Returns null for a file that is not a segment. */
export function parseSegmentIndex (fileName) {
  const match = /^(0|[1-9]\d*)\.flac$/.exec(fileName)
  return match && Number(match[1])
}

export function getSegmentCount (frameCount) {
  return Math.ceil(frameCount / SEGMENT_FRAME_COUNT)
}

export function getSegmentIndexes (segmentCount) {
  return Array.from({ length: segmentCount }, (_, segmentIndex) => segmentIndex)
}

export function getAssetDurationMs (frameCount) {
  return Math.round(frameCount * 1000 / ASSET_SAMPLE_RATE)
}
