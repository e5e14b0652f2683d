import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { TALKBACK_PACKET_BYTES, TALKBACK_PEER_SLOT_COUNT } from '@roomtone/native-audio/talkback-client.js'
import { createMesh } from '#core/talkback/mesh.js'
import { createFakeClock } from '#test/fakes/create-fake-clock.js'
import { createFakePeerNetwork } from '#test/fakes/create-fake-peer-network.js'

const PACKET = new Uint8Array(TALKBACK_PACKET_BYTES)

function createCall () {
  const network = createFakePeerNetwork()
  const clock = createFakeClock()
  const services = { createPeerConnection: network.createPeerConnection, clock, createId: randomUUID, config: { iceServers: [] } }
  const signals = new Map()
  const meshes = new Map()

  function setSignal (userId, signal) {
    if (signal === null) signals.delete(userId)
    else signals.set(userId, { id: userId, ...signal })
    queueMicrotask(() => meshes.forEach((mesh) => mesh.receiveSignals([...signals.values()])))
  }

  async function join (userId) {
    const participant = { states: {}, packets: [] }
    meshes.get(userId)?.close()
    participant.mesh = createMesh(services, {
      userId,
      onSignal: (signal) => setSignal(userId, signal),
      onPeerChange: (peer) => { participant.states[peer.userId] = peer.state },
      onPeerLeft: (peer) => delete participant.states[peer.userId],
      onPacket: (packet) => participant.packets.push(packet)
    })
    meshes.set(userId, participant.mesh)
    await clock.advance(0)
    return participant
  }

  return { network, clock, signals, setSignal, join }
}

test('each of three people hears the other two on separate slots', async () => {
  const { join } = createCall()
  const participants = [await join('host'), await join('guest'), await join('visitor')]

  for (const { mesh } of participants) mesh.sendPacket(PACKET)

  for (const { packets } of participants) assert.deepEqual(packets.map((packet) => packet.peerSlot).sort(), [0, 1])
})

/** Returns how many packets each of `participantCount` people receives when all of them send one. */
async function countReceivedPackets (participantCount) {
  const { join } = createCall()
  const participants = []
  for (let index = 0; index < participantCount; index++) participants.push(await join(`guest-${index}`))
  for (const { mesh } of participants) mesh.sendPacket(PACKET)
  return participants.map(({ packets }) => packets.length)
}

test('a seventh person hears the other six and is heard by them', async () => {
  assert.deepEqual(await countReceivedPackets(7), Array(7).fill(6))
})

test('a person for whom no slot is free does not disturb the others', async () => {
  const packetCounts = await countReceivedPackets(TALKBACK_PEER_SLOT_COUNT + 2)

  assert.deepEqual(packetCounts, [...Array(TALKBACK_PEER_SLOT_COUNT + 1).fill(TALKBACK_PEER_SLOT_COUNT), 0])
})

test('channels are unordered and never retransmit', async () => {
  const { join, network } = createCall()
  await join('host')
  await join('guest')

  assert.deepEqual(network.listOpenChannels().map(({ options }) => [options.ordered, options.maxRetransmits]), [[false, 0], [false, 0]])
})

test('both sides report a peer that cannot be reached', async () => {
  const { join, network, clock } = createCall()
  network.setIsReachable(false)
  const [host, guest] = [await join('host'), await join('guest')]

  await clock.advance(15000)

  assert.deepEqual([host.states, guest.states], [{ guest: 'failed' }, { host: 'failed' }])
})

test('a dropped connection comes back by itself', async () => {
  const { join, network, clock } = createCall()
  const [host, guest] = [await join('host'), await join('guest')]
  network.setIsReachable(false)
  await clock.advance(300000)

  network.setIsReachable(true)
  await clock.advance(45000)

  assert.deepEqual([host.states, guest.states], [{ guest: 'connected' }, { host: 'connected' }])
})

for (const userId of ['host', 'guest']) {
  test(`the ${userId} is heard again after a relaunch`, async () => {
    const { join } = createCall()
    const listener = await join(userId === 'host' ? 'guest' : 'host')
    await join(userId)

    const relaunched = await join(userId)
    relaunched.mesh.sendPacket(PACKET)

    assert.equal(listener.packets.length, 1)
  })
}

test('nothing is sent to someone whose signal is gone', async () => {
  const { join, setSignal, clock } = createCall()
  const [host, guest] = [await join('host'), await join('guest')]
  setSignal('guest', null)
  await clock.advance(0)

  host.mesh.sendPacket(PACKET)

  assert.deepEqual(guest.packets, [])
})

test('an offer that cannot be applied fails only that peer', async () => {
  const { join, setSignal, signals, clock } = createCall()
  const host = await join('host')
  await join('visitor')
  const offer = { type: 'offer', sdp: 'not a description', offerId: 'offer-1', peerConnectionId: signals.get('host').connectionId }

  setSignal('guest', { connectionId: 'connection-1', descriptions: { host: offer, visitor: 42 } })
  await clock.advance(0)

  assert.deepEqual(host.states, { visitor: 'connected', guest: 'failed' })
})

test('messages that are not packets are dropped', async () => {
  const { join } = createCall()
  const [host, guest] = [await join('host'), await join('guest')]

  for (const message of ['text', new Uint8Array(0), new Uint8Array(60000)]) guest.mesh.sendPacket(message)

  assert.deepEqual(host.packets, [])
})

test('a flood is cut to three times the normal rate', async () => {
  const { join } = createCall()
  const [host, guest] = [await join('host'), await join('guest')]

  for (let index = 0; index < 1000; index++) guest.mesh.sendPacket(PACKET)

  assert.equal(host.packets.length, 75)
})
