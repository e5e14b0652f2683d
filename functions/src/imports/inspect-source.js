import { MAX_PROJECT_LENGTH_MS } from '@roomtone/domain/limits.js'
import { isContainerTruncated } from './detect-truncation.js'

// Lossy encoders pad a 60-minute recording slightly.
export const MAX_SOURCE_SECONDS = MAX_PROJECT_LENGTH_MS / 1000 + 0.25

const PROBE_ENTRIES = 'stream=codec_name,channels,sample_rate,sample_fmt,duration:format=format_name'
const MIN_SAMPLE_RATE = 4000
const MAX_SAMPLE_RATE = 384000
// The measured length can lack one packet, and FLAC has the longest.
const MAX_PACKET_FRAME_COUNT = 65535

// Only these containers state a length that does not depend on the size of the file.
function getDeclaredSeconds ({ stream, format, log }) {
  const isDeclared = /^(aiff|flac|mp3|mov)/.test(format.format_name) && !log.includes('Estimating duration')
  return isDeclared && Number(stream.duration) > 0 ? Number(stream.duration) : null
}

// These containers state the length to the sample, unless they are fragmented or chained and state only a part.
function getExactSeconds ({ stream, format }, measuredSeconds) {
  const isConsistent = Math.abs(stream.duration - measuredSeconds) <= MAX_PACKET_FRAME_COUNT / stream.sample_rate
  return /^(aiff|flac|mov|ogg)/.test(format.format_name) && isConsistent ? Number(stream.duration) : null
}

/** Describes FFmpeg's current input without decoding it, or returns `{ failureReason }`. */
export function inspectSource (ffmpeg, source) {
  if (source.sizeBytes === 0) return { failureReason: 'empty' }
  if (isContainerTruncated(source)) return { failureReason: 'truncated' }

  const probe = ffmpeg.probeInput(PROBE_ENTRIES)
  const sampleRate = Number(probe.stream?.sample_rate)
  if (!(probe.stream?.channels > 0 && sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    return { failureReason: probe.log.includes('moov atom not found') ? 'truncated' : 'notAudio' }
  }

  const declaredSeconds = getDeclaredSeconds(probe)
  if (declaredSeconds > MAX_SOURCE_SECONDS) return { failureReason: 'tooLong' }
  const measuredSeconds = ffmpeg.measureInputSeconds(MAX_SOURCE_SECONDS + 1)
  if (measuredSeconds > MAX_SOURCE_SECONDS) return { failureReason: 'tooLong' }
  if (declaredSeconds - measuredSeconds > MAX_PACKET_FRAME_COUNT / sampleRate) return { failureReason: 'truncated' }

  const exactSeconds = getExactSeconds(probe, measuredSeconds)
  return {
    codecName: probe.stream.codec_name,
    sampleRate,
    channelCount: probe.stream.channels,
    is16Bit: /^(u8|s16)/.test(probe.stream.sample_fmt),
    isMp4: probe.format.format_name.startsWith('mov'),
    exactSeconds,
    declaredSeconds,
    durationMs: Math.round(1000 * (exactSeconds ?? measuredSeconds))
  }
}
