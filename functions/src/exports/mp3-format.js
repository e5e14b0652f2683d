import { SAMPLE_RATE } from '@roomtone/domain/time.js'

// An MP3 frame is called a packet here, because elsewhere a frame is one sample of each channel.
export const PACKET_FRAME_COUNT = 1152

export const MP3_BITRATE_KBPS_BY_CHANNEL_COUNT = { 1: 128, 2: 192 }

/** At 48 kHz no packet needs padding, so all packets of a constant-bit-rate stream have this size. */
export function getPacketByteCount (channelCount) {
  return MP3_BITRATE_KBPS_BY_CHANNEL_COUNT[channelCount] * 1000 / 8 * PACKET_FRAME_COUNT / SAMPLE_RATE
}
