import isEqual from 'fast-deep-equal'

import { watchQuery } from '#core/connection/subscriptions.js'
import { selectUserId } from '#core/session/selectors.js'
import { presenceChanged } from './slice.js'

export const HEARTBEAT_INTERVAL_MS = 25000
export const PRESENCE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 10000

// A heartbeat that arrives while listening is timed on this device's clock, which may differ from the server's.
function getLastSeenAt ({ document, previousPeer, nowMs }) {
  if (!previousPeer) return Math.min(document.updatedAt, nowMs)
  return previousPeer.updatedAt === document.updatedAt ? previousPeer.lastSeenAt : nowMs
}

/** Keeps the project's online peers in the store. Returns a function that unsubscribes. */
export const watchPresence = (projectId) => (dispatch, getState, { clock }) => {
  const userId = selectUserId(getState())
  let peers = []
  let publishedEntries = null
  let expiryTimer = null

  function publishOnlinePeers () {
    const nowMs = clock.getTimeMs()
    const onlinePeers = peers.filter((peer) => nowMs - peer.lastSeenAt < PRESENCE_TIMEOUT_MS)
    const entries = Object.fromEntries(onlinePeers.map(({ id, selectedClipId }) => [id, { selectedClipId }]))
    if (!isEqual(entries, publishedEntries)) dispatch(presenceChanged({ projectId, entries }))
    publishedEntries = entries

    clock.clearTimeout(expiryTimer)
    if (onlinePeers.length === 0) return
    const earliestSeenAt = Math.min(...onlinePeers.map((peer) => peer.lastSeenAt))
    expiryTimer = clock.setTimeout(publishOnlinePeers, earliestSeenAt + PRESENCE_TIMEOUT_MS - nowMs)
  }

  const unsubscribe = dispatch(watchQuery({ path: `projects/${projectId}/presence` }, (documents) => {
    peers = documents.filter((document) => document.id !== userId).map((document) => {
      const previousPeer = peers.find((peer) => peer.id === document.id)
      return { ...document, lastSeenAt: getLastSeenAt({ document, previousPeer, nowMs: clock.getTimeMs() }) }
    })
    publishOnlinePeers()
  }))

  return () => {
    unsubscribe()
    peers = []
    publishOnlinePeers()
  }
}
