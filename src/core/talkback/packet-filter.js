import { TALKBACK_PACKET_BYTES } from '@roomtone/native-audio/talkback-client.js'

// A peer sends 25 packets a second. The margin admits the burst that follows a stall.
const MAX_PACKETS_PER_WINDOW = 75
const WINDOW_MS = 1000

/** Returns a predicate that keeps one peer's malformed or flooding messages from reaching the engine. */
export function createPacketFilter (clock) {
  let windowStartMs = -Infinity
  let packetCount = 0

  return function isAcceptedPacket (data) {
    if (data.byteLength !== TALKBACK_PACKET_BYTES) return false
    const timeMs = clock.getTimeMs()
    if (Math.abs(timeMs - windowStartMs) >= WINDOW_MS) {
      windowStartMs = timeMs
      packetCount = 0
    }
    return ++packetCount <= MAX_PACKETS_PER_WINDOW
  }
}
