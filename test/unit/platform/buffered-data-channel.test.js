import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { createBufferedDataChannel } from '#services/buffered-data-channel.js'

const PACKET = new Uint8Array(328)

function createChannel () {
  const nativeChannel = Object.assign(new EventTarget(), {
    readyState: 'connecting',
    bufferedAmount: 0,
    bufferedAmountLowThreshold: 0,
    send: mock.fn()
  })

  // Follows react-native-webrtc's handler of `dataChannelDidChangeBufferedAmount`.
  function reportDrain (byteCount) {
    nativeChannel.bufferedAmount = byteCount
    if (byteCount < nativeChannel.bufferedAmountLowThreshold) nativeChannel.dispatchEvent(new Event('bufferedamountlow'))
  }

  return { nativeChannel, reportDrain, channel: createBufferedDataChannel(nativeChannel) }
}

test('a packet reaches the native channel', () => {
  const { channel, nativeChannel } = createChannel()

  channel.send(PACKET)

  assert.deepEqual(nativeChannel.send.mock.calls[0].arguments, [PACKET])
})

test('bufferedAmount grows during a stall', () => {
  const { channel } = createChannel()

  channel.send(PACKET)
  channel.send(PACKET)

  assert.equal(channel.bufferedAmount, 2 * PACKET.byteLength)
})

test('bufferedAmount returns to 0 when a stalled queue drains', () => {
  const { channel, reportDrain } = createChannel()
  channel.send(PACKET)
  channel.send(PACKET)

  reportDrain(2 * PACKET.byteLength)

  assert.equal(channel.bufferedAmount, 0)
})

test('an open listener sees the new readyState', () => {
  const { channel, nativeChannel } = createChannel()
  const readyStates = []
  channel.addEventListener('open', () => readyStates.push(channel.readyState))

  nativeChannel.readyState = 'open'
  nativeChannel.dispatchEvent(new Event('open'))

  assert.deepEqual(readyStates, ['open'])
})
