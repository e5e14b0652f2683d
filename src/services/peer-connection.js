import { RTCPeerConnection } from 'react-native-webrtc'
import { createBufferedDataChannel } from './buffered-data-channel.js'

class PhonePeerConnection extends RTCPeerConnection {
  createDataChannel (label, options) {
    return createBufferedDataChannel(super.createDataChannel(label, options))
  }
}

export function createPeerConnection (configuration) {
  return new PhonePeerConnection(configuration)
}
