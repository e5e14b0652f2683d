import { createPacketFilter } from './packet-filter.js'
import { createPeerLink } from './peer-link.js'

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30000

/**
 * Keeps a link to one peer. The offering side makes a new offer after each failure, and the other side answers each
 * offer whose id it has not seen.
 */
export function createPeer (services, { isOfferer, onStateChange, onDescription, onPacket }) {
  const { clock, createId } = services
  const isAcceptedPacket = createPacketFilter(clock)
  let link = null
  let offerId = null
  let retryTimer = null
  let retryDelayMs = FIRST_RETRY_DELAY_MS

  function handleOpen () {
    retryDelayMs = FIRST_RETRY_DELAY_MS
    onStateChange('connected')
  }

  function handleMessage (data) {
    if (isAcceptedPacket(data)) onPacket(new Uint8Array(data))
  }

  function handleFailure () {
    onStateChange('failed')
    if (!isOfferer) return
    retryTimer = clock.setTimeout(sendOffer, retryDelayMs)
    retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, 2 * retryDelayMs)
  }

  function replaceLink (nextOfferId) {
    link?.close()
    offerId = nextOfferId
    link = createPeerLink(services, {
      onDescription: (description) => onDescription({ ...description, offerId }),
      onOpen: handleOpen,
      onMessage: handleMessage,
      onFailure: handleFailure
    })
  }

  function sendOffer () {
    replaceLink(createId())
    link.sendOffer()
  }

  function receiveDescription (description) {
    if (isOfferer) {
      if (description.type === 'answer' && description.offerId === offerId) link.acceptAnswer(description.sdp)
    } else if (description.type === 'offer' && description.offerId !== offerId) {
      replaceLink(description.offerId)
      link.answerOffer(description.sdp)
    }
  }

  function close () {
    clock.clearTimeout(retryTimer)
    link?.close()
  }

  onStateChange('connecting')
  // The answering side starts a link too, whose timeout reports an offer that never comes.
  if (isOfferer) sendOffer()
  else replaceLink(null)
  return { receiveDescription, sendPacket: (bytes) => link.sendPacket(bytes), close }
}
