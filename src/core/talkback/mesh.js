import { z } from 'zod'
import { TALKBACK_PEER_SLOT_COUNT } from '@roomtone/native-audio/talkback-client.js'
import { createPeer } from './peer.js'

const MAX_SDP_LENGTH = 20000

// Rules cannot check the values of a map, so the reader does.
const descriptionSchema = z.object({
  type: z.enum(['offer', 'answer']),
  sdp: z.string().max(MAX_SDP_LENGTH),
  offerId: z.string(),
  peerConnectionId: z.string()
})

/**
 * Connects to everyone who has a signal document. A signal is `{ connectionId, descriptions }`: `connectionId` changes
 * each time its owner joins, and `descriptions` holds an offer or an answer for each peer, by user id.
 */
export function createMesh (services, { userId, onSignal, onPeerChange, onPeerLeft, onPacket }) {
  const connectionId = services.createId()
  const entries = new Map()

  function publishSignal () {
    const descriptions = [...entries].filter(([, entry]) => entry.description).map(([peerId, entry]) => [peerId, entry.description])
    onSignal({ connectionId, descriptions: Object.fromEntries(descriptions) })
  }

  function findFreeSlot () {
    const usedSlots = [...entries.values()].map((entry) => entry.slot)
    return [...Array(TALKBACK_PEER_SLOT_COUNT).keys()].find((slot) => !usedSlots.includes(slot))
  }

  function addPeer (signal) {
    const slot = findFreeSlot()
    if (slot === undefined) return
    const entry = { slot, connectionId: signal.connectionId, description: null }
    entries.set(signal.id, entry)
    entry.peer = createPeer(services, {
      isOfferer: userId < signal.id,
      onStateChange: (state) => onPeerChange({ userId: signal.id, state, slot }),
      onPacket: (bytes) => onPacket({ peerSlot: slot, bytes }),
      onDescription (description) {
        entry.description = { ...description, peerConnectionId: signal.connectionId }
        publishSignal()
      }
    })
  }

  function removePeer (peerId) {
    entries.get(peerId).peer.close()
    entries.delete(peerId)
    onPeerLeft({ userId: peerId })
  }

  /** @param {object[]} signals Every signal document of the session, each with its owner's user id as `id`. */
  function receiveSignals (signals) {
    for (const [peerId, entry] of [...entries]) {
      if (!signals.some((signal) => signal.id === peerId && signal.connectionId === entry.connectionId)) removePeer(peerId)
    }
    for (const signal of signals.filter(({ id }) => id !== userId)) {
      if (!entries.has(signal.id)) addPeer(signal)
      const { data: description } = descriptionSchema.safeParse(signal.descriptions?.[userId])
      if (description?.peerConnectionId === connectionId) entries.get(signal.id)?.peer.receiveDescription(description)
    }
  }

  function sendPacket (bytes) {
    for (const { peer } of entries.values()) peer.sendPacket(bytes)
  }

  function close () {
    for (const { peer } of entries.values()) peer.close()
    entries.clear()
  }

  publishSignal()
  return { receiveSignals, sendPacket, close }
}
