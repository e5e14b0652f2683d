/**
 * Wraps a react-native-webrtc data channel, whose `bufferedAmount` is the size of the last drain, not of the queue.
 * After one stall it stays high until the next send, so a sender that waits for it to fall never sends again.
 * WebRTC reports a drain when the queue becomes empty, or shrinks by 100 KiB, which the caller's limit must rule out.
 */
export function createBufferedDataChannel (nativeChannel) {
  let queuedByteCount = 0

  // The library emits `bufferedamountlow` for each drain that is smaller than the threshold.
  nativeChannel.bufferedAmountLowThreshold = Infinity
  nativeChannel.addEventListener('bufferedamountlow', () => { queuedByteCount = 0 })

  return {
    get bufferedAmount () { return queuedByteCount },
    get readyState () { return nativeChannel.readyState },
    addEventListener: (type, listener) => nativeChannel.addEventListener(type, listener),
    send (bytes) {
      nativeChannel.send(bytes)
      queuedByteCount += bytes.byteLength
    }
  }
}
