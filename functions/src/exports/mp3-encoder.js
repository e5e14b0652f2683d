import { SAMPLE_RATE } from '@roomtone/domain/time.js'

// `inputScale` is the attenuation in LAME's preset for that constant bit rate.
export const MP3_SETTINGS_BY_CHANNEL_COUNT = {
  1: { bitrateKbps: 128, inputScale: 0.95 },
  2: { bitrateKbps: 192, inputScale: 0.97 }
}

/** Encodes constant-bit-rate MP3 at the level of its input. `encode` overwrites its argument. */
export async function createMp3Encoder ({ channelCount, tags }) {
  // Loaded on demand, so that other functions and WAV exports start without them.
  const [codecs, { default: id3 }] = await Promise.all([import('wasm-media-encoders'), import('node-id3')])
  const { bitrateKbps, inputScale } = MP3_SETTINGS_BY_CHANNEL_COUNT[channelCount]
  const lame = await codecs.createMp3Encoder()
  lame.configure({ channels: channelCount, sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, bitrate: bitrateKbps })

  function encode (channels) {
    for (const samples of channels) {
      for (let index = 0; index < samples.length; index++) samples[index] /= inputScale
    }
    return lame.encode(channels)
  }

  return { createHeader: () => id3.create(tags), encode, finish: () => lame.finalize() }
}
