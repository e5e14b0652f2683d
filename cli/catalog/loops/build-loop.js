import { THUMBNAIL_STEP_COUNT, encodeThumbnail } from '@roomtone/domain/catalog/thumbnail.js'
import { SAMPLE_RATE, convertTicksToFrames } from '@roomtone/domain/time.js'
import { decodeAudio } from '../audio/decode-audio.js'
import { encodeFlac } from '../audio/encode-flac.js'
import { normalizeLoop } from '../audio/loudness.js'
import { getRelativePeaks, getSignature } from '../audio/measurements.js'
import { renderNotes } from '../audio/render-notes.js'
import { findLoopProblems } from '../checks.js'
import { STEPS_PER_BAR, TICKS_PER_BAR } from './patterns.js'

const MAX_TAIL_FRAME_COUNT = 6 * SAMPLE_RATE
const TAIL_FADE_FRAME_COUNT = SAMPLE_RATE
const SEAM_FADE_FRAME_COUNT = 32
const PEAKS_PER_BAR = 64

// Loops of one role match each other, and a set balances with every fader at its default.
const ROLE_TARGETS_LUFS = { drums: -21, bass: -22, chords: -24, melody: -24, texture: -26, percussion: -28 }

function getRole ({ role, instrument }) {
  if (role) return role
  if (instrument === 'fx') return 'texture'
  return instrument in ROLE_TARGETS_LUFS ? instrument : 'chords'
}

/** Adds whatever rings past the end onto the start, as it would sound from the previous repeat. */
export function wrapTail (channel, frameCount) {
  const wrapped = new Float32Array(frameCount)
  for (let frame = 0; frame < channel.length; frame++) {
    wrapped[frame % frameCount] += channel[frame] * Math.min(1, (channel.length - frame) / TAIL_FADE_FRAME_COUNT)
  }
  return wrapped
}

function renderComposedLoop ({ engineModule, getSampleSet }, { instrumentId, notes, effects, bpm }, frameCount) {
  const sampleSet = getSampleSet(instrumentId)
  const channels = renderNotes({ engineModule, sampleSet, notes, effects, tempoBpm: bpm, frameCount: frameCount + MAX_TAIL_FRAME_COUNT })
  return channels.map((channel) => wrapTail(channel, frameCount))
}

/** Resamples a recording that is slightly off its tempo to exactly `frameCount`, and fades both sides of the seam. */
function conformRecordedLoop ({ ffmpeg }, { path, repeatCount = 1 }, frameCount) {
  const [decoded] = decodeAudio(ffmpeg, path)
  const sampleRate = Math.round(SAMPLE_RATE * frameCount / (decoded.length * repeatCount))
  return decodeAudio(ffmpeg, path, sampleRate).map((channel) => {
    const repeatFrameCount = Math.ceil(frameCount / repeatCount)
    const lastFrame = Math.min(channel.length, frameCount - (repeatCount - 1) * repeatFrameCount)
    return new Float32Array(frameCount).map((_, index) => {
      const frame = index % repeatFrameCount
      if (frame >= lastFrame) return 0
      return channel[frame] * Math.min(1, (frame + 1) / SEAM_FADE_FRAME_COUNT, (lastFrame - frame) / SEAM_FADE_FRAME_COUNT)
    })
  })
}

function measureThumbnail (channels, barCount) {
  const stepPeaks = getRelativePeaks(channels, barCount * STEPS_PER_BAR)
  return encodeThumbnail(Array.from({ length: THUMBNAIL_STEP_COUNT }, (_, step) => stepPeaks[step % stepPeaks.length]))
}

export function buildLoop (tools, loop) {
  const frameCount = convertTicksToFrames(loop.bars * TICKS_PER_BAR, loop.bpm)
  const source = loop.notes ? renderComposedLoop(tools, loop, frameCount) : conformRecordedLoop(tools, loop, frameCount)
  const targetLufs = ROLE_TARGETS_LUFS[getRole(loop)]
  const { channels, lufs } = normalizeLoop(tools.engineExports, source, targetLufs)
  return {
    bytes: encodeFlac(tools.engineModule, channels),
    peaks: getRelativePeaks(channels, loop.bars * PEAKS_PER_BAR),
    thumbnail: measureThumbnail(channels, loop.bars),
    frameCount,
    signature: getSignature(channels),
    problems: findLoopProblems({ channels, expectedFrameCount: frameCount, lufs, targetLufs })
  }
}
