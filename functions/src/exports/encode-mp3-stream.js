import { getChannels } from './chunks.js'
import { createMp3EncoderPool } from './mp3-encoder-pool.js'
import { getPacketByteCount, PACKET_FRAME_COUNT } from './mp3-format.js'
import { spliceMp3 } from './splice-mp3.js'

// Sections start 12 s apart. The overlap lets a new encoder fill its bit reservoir and adapt its masking model.
const DEFAULT_SECTION_LAYOUT = { stepPacketCount: 512, overlapPacketCount: 32 }

function sliceChannels (channels, startFrame, endFrame) {
  return channels.map((samples) => samples.subarray(startFrame, endFrame))
}

function copyChannels (source, destination, destinationFrame) {
  source.forEach((samples, channel) => destination[channel].set(samples, destinationFrame))
}

/** Copies the chunks into the input buffers of encoders, and yields overlapping sections as `{ encoder, channels }`. */
async function * splitIntoSections (chunks, { pool, channelCount, stepFrameCount, overlapFrameCount }) {
  const sectionFrameCount = stepFrameCount + overlapFrameCount
  let encoder = pool.acquireEncoder()
  let frameCount = 0
  for await (const chunk of chunks) {
    let remainingChannels = getChannels(chunk, channelCount)
    while (frameCount + remainingChannels[0].length > sectionFrameCount) {
      const { channels } = encoder
      copyChannels(sliceChannels(remainingChannels, 0, sectionFrameCount - frameCount), channels, frameCount)
      remainingChannels = sliceChannels(remainingChannels, sectionFrameCount - frameCount)
      yield { encoder, channels }

      encoder = pool.acquireEncoder()
      copyChannels(sliceChannels(channels, stepFrameCount), encoder.channels, 0)
      frameCount = overlapFrameCount
    }
    copyChannels(remainingChannels, encoder.channels, frameCount)
    frameCount += remainingChannels[0].length
  }
  yield { encoder, channels: sliceChannels(encoder.channels, 0, frameCount) }
}

/** Joins encoded sections in order. `addSection` and `finish` resolve with the bytes that have become final. */
function createSectionJoiner ({ pool, channelCount, stepByteCount, overlapFrameCount }) {
  // The encoder of the stream so far, and its bytes from where the next section starts.
  let streamEncoder = null
  let tail = null

  async function joinSection ({ encoder, channels, reply }) {
    const bytes = await reply
    if (streamEncoder === null) {
      streamEncoder = encoder
      return bytes
    }
    const splicedBytes = spliceMp3(tail, bytes, channelCount)
    if (splicedBytes !== null) {
      pool.releaseEncoder(streamEncoder)
      streamEncoder = encoder
      return splicedBytes
    }
    // The stream's own encoder can always continue it, at the cost of encoding this section twice.
    const continuedBytes = await streamEncoder.call('continueStream', sliceChannels(channels, overlapFrameCount))
    pool.releaseEncoder(encoder)
    return Buffer.concat([tail, continuedBytes])
  }

  async function addSection (section) {
    const bytes = await joinSection(section)
    tail = bytes.subarray(stepByteCount)
    return bytes.subarray(0, stepByteCount)
  }

  return { addSection, finish: async () => Buffer.concat([tail, await streamEncoder.call('finishStream')]) }
}

/**
 * Yields the bytes of a constant-bit-rate MP3 stream. Overlapping sections are encoded in parallel and spliced, so the
 * stream has the length and timing of a single encoder's, and does not depend on `workerCount`.
 */
export async function * encodeMp3Stream (chunks, { channelCount, workerCount, sectionLayout = DEFAULT_SECTION_LAYOUT }) {
  const { stepPacketCount, overlapPacketCount } = sectionLayout
  const stepFrameCount = stepPacketCount * PACKET_FRAME_COUNT
  const overlapFrameCount = overlapPacketCount * PACKET_FRAME_COUNT
  const stepByteCount = stepPacketCount * getPacketByteCount(channelCount)
  const pool = createMp3EncoderPool({ workerCount, channelCount, frameCount: stepFrameCount + overlapFrameCount })
  const joiner = createSectionJoiner({ pool, channelCount, stepByteCount, overlapFrameCount })
  const queue = []
  try {
    for await (const section of splitIntoSections(chunks, { pool, channelCount, stepFrameCount, overlapFrameCount })) {
      queue.push({ ...section, reply: section.encoder.call('startStream', section.channels) })
      while (!pool.hasFreeEncoder()) yield await joiner.addSection(queue.shift())
    }
    for (const section of queue) yield await joiner.addSection(section)
    yield await joiner.finish()
  } finally {
    await pool.terminate()
  }
}
