import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { createEncoder } from 'wasm-media-encoders'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { CHUNK_FRAME_COUNT } from './chunks.js'
import { MP3_BITRATE_KBPS_BY_CHANNEL_COUNT } from './mp3-format.js'

// The attenuation in LAME's preset for each constant bit rate.
const INPUT_SCALE_BY_BITRATE_KBPS = { 128: 0.95, 192: 0.97 }

/** Encodes a constant-bit-rate MP3 stream at the level of its input. `startStream` comes first, and may be repeated. */
export async function createMp3Encoder (channelCount) {
  const lame = await createEncoder('audio/mpeg', await readFile(createRequire(import.meta.url).resolve('wasm-media-encoders/wasm/mp3')))
  const bitrate = MP3_BITRATE_KBPS_BY_CHANNEL_COUNT[channelCount]
  const inputScale = INPUT_SCALE_BY_BITRATE_KBPS[bitrate]
  const scaledChannels = Array.from({ length: channelCount }, () => new Float32Array(CHUNK_FRAME_COUNT))

  function scaleSamples (samples, channel) {
    const scaledSamples = scaledChannels[channel].subarray(0, samples.length)
    for (let index = 0; index < samples.length; index++) scaledSamples[index] = samples[index] / inputScale
    return scaledSamples
  }

  /** Returns the next bytes of the stream, which lag `channels` by a few packets and may end inside one. */
  function encode (channels) {
    const parts = []
    for (let startFrame = 0; startFrame < channels[0].length; startFrame += CHUNK_FRAME_COUNT) {
      const chunkChannels = channels.map((samples) => samples.subarray(startFrame, startFrame + CHUNK_FRAME_COUNT))
      parts.push(lame.encode(chunkChannels.map(scaleSamples)).slice())
    }
    return Buffer.concat(parts)
  }

  return {
    startStream: () => lame.configure({ channels: channelCount, sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, bitrate }),
    encode,
    finishStream: () => lame.finalize().slice()
  }
}
