// A lost packet is better skipped than played late. Both sides create the channel, which saves a round trip.
const CHANNEL_OPTIONS = { negotiated: true, id: 0, ordered: false, maxRetransmits: 0 }

// About a third of a second of audio. Anything queued beyond that would arrive too late to use.
const MAX_BUFFERED_BYTES = 2600

const ICE_GATHERING_TIMEOUT_MS = 3000
const CONNECT_TIMEOUT_MS = 15000

// Candidates travel inside the description, so that a connection costs one document write on each side.
function waitForCandidates (connection, clock) {
  return new Promise((resolve) => {
    const timer = clock.setTimeout(resolve, ICE_GATHERING_TIMEOUT_MS)
    function resolveIfComplete () {
      if (connection.iceGatheringState !== 'complete') return
      clock.clearTimeout(timer)
      resolve()
    }
    connection.addEventListener('icegatheringstatechange', resolveIfComplete)
    resolveIfComplete()
  })
}

/**
 * One attempt to connect to one peer. It has a data channel and no media track, so WebRTC never opens the microphone.
 * `onFailure` is called at most once, and no callback is called after `close`.
 */
export function createPeerLink ({ createPeerConnection, config, clock }, { onDescription, onOpen, onMessage, onFailure }) {
  const connection = createPeerConnection({ iceServers: config.iceServers })
  const channel = connection.createDataChannel('talkback', CHANNEL_OPTIONS)
  const connectTimer = clock.setTimeout(failLink, CONNECT_TIMEOUT_MS)
  let isClosed = false
  let hasAnswer = false

  function close () {
    if (isClosed) return
    isClosed = true
    clock.clearTimeout(connectTimer)
    connection.close()
  }

  function failLink () {
    if (isClosed) return
    close()
    onFailure()
  }

  async function publishLocalDescription (description) {
    await connection.setLocalDescription(description)
    await waitForCandidates(connection, clock)
    if (!isClosed) onDescription({ type: description.type, sdp: connection.localDescription.sdp })
  }

  function sendOffer () {
    connection.createOffer().then(publishLocalDescription).catch(failLink)
  }

  function answerOffer (sdp) {
    connection.setRemoteDescription({ type: 'offer', sdp })
      .then(() => connection.createAnswer())
      .then(publishLocalDescription)
      .catch(failLink)
  }

  function acceptAnswer (sdp) {
    if (hasAnswer || isClosed) return
    hasAnswer = true
    connection.setRemoteDescription({ type: 'answer', sdp }).catch(failLink)
  }

  function sendPacket (bytes) {
    if (!isClosed && channel.readyState === 'open' && channel.bufferedAmount < MAX_BUFFERED_BYTES) channel.send(bytes)
  }

  channel.binaryType = 'arraybuffer'
  channel.addEventListener('open', () => {
    clock.clearTimeout(connectTimer)
    if (!isClosed) onOpen()
  })
  channel.addEventListener('message', ({ data }) => {
    if (!isClosed) onMessage(data)
  })
  channel.addEventListener('close', failLink)
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'failed') failLink()
  })

  return { sendOffer, answerOffer, acceptAnswer, sendPacket, close }
}
