/** Hides every ICE candidate but loopback from the pages of `context`, so that talkback sends nothing to a network. */
export function restrictWebRtcToLoopback (context) {
  return context.addInitScript(() => {
    const { setRemoteDescription } = window.RTCPeerConnection.prototype
    const isKeptLine = (line) => !line.startsWith('a=candidate:') || line.includes(' 127.0.0.1 ')
    window.RTCPeerConnection.prototype.setRemoteDescription = function ({ type, sdp }) {
      return setRemoteDescription.call(this, { type, sdp: sdp.split('\r\n').filter(isKeptLine).join('\r\n') })
    }
  })
}
