function emit (target, type, fields) {
  target.dispatchEvent(Object.assign(new Event(type), fields))
}

/** Peer connections that reach one another in memory. A description's SDP is the index of its connection. */
export function createFakePeerNetwork () {
  const connections = []
  let isReachable = true

  function connectChannels (first, second) {
    for (const [channel, remoteChannel] of [[first, second], [second, first]]) {
      channel.readyState = 'open'
      channel.send = (bytes) => emit(remoteChannel, 'message', { data: typeof bytes === 'string' ? bytes : bytes.slice().buffer })
      emit(channel, 'open')
    }
  }

  function createPeerConnection () {
    const sdp = String(connections.length)
    const channel = Object.assign(new EventTarget(), { readyState: 'connecting', bufferedAmount: 0 })
    const connection = Object.assign(new EventTarget(), {
      channel,
      iceGatheringState: 'complete',
      createDataChannel: (label, options) => Object.assign(channel, { options }),
      createOffer: async () => ({ type: 'offer', sdp }),
      createAnswer: async () => ({ type: 'answer', sdp }),
      setLocalDescription: async (description) => { connection.localDescription = description },
      async setRemoteDescription (description) {
        const remoteChannel = connections[description.sdp].channel
        if (description.type === 'answer' && isReachable) connectChannels(channel, remoteChannel)
      },
      close: () => { channel.readyState = 'closed' }
    })
    connections.push(connection)
    return connection
  }

  const listOpenConnections = () => connections.filter(({ channel }) => channel.readyState === 'open')

  function setIsReachable (value) {
    isReachable = value
    for (const connection of value ? [] : listOpenConnections()) {
      connection.connectionState = 'failed'
      emit(connection, 'connectionstatechange')
    }
  }

  return { createPeerConnection, setIsReachable, listOpenChannels: () => listOpenConnections().map(({ channel }) => channel) }
}
