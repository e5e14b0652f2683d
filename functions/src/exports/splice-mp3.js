import { getPacketByteCount } from './mp3-format.js'

// An encoder assumes silence before its input, which distorts its first packets.
const MIN_SPLICE_PACKET_INDEX = 4

// The layout of an MPEG-1 Layer III packet without a checksum (ISO/IEC 11172-3). Its side information follows the header.
const HEADER_BYTE_COUNT = 4
const SIDE_INFO_BYTE_COUNT_BY_CHANNEL_COUNT = { 1: 17, 2: 32 }
const MAIN_DATA_BEGIN_BIT_COUNT = 9
const FIRST_GRANULE_BIT_OFFSET_BY_CHANNEL_COUNT = { 1: 18, 2: 20 }
const GRANULE_CHANNEL_BIT_COUNT = 59
const WINDOW_SWITCHING_BIT_OFFSET = 33
const NORMAL_BLOCK_TYPE = 0

function readBits (bytes, bitOffset, bitCount) {
  const byteOffset = bitOffset >> 3
  const word = bytes[byteOffset] << 8 | bytes[byteOffset + 1]
  return word >> (16 - bitOffset % 8 - bitCount) & (1 << bitCount) - 1
}

/** Returns how many bytes of a packet's audio lie in earlier packets, and the transform window of its first granule in each channel. */
function readSideInfo (stream, packetIndex, channelCount) {
  const sideInfo = stream.subarray(packetIndex * getPacketByteCount(channelCount) + HEADER_BYTE_COUNT)
  const blockTypes = Array.from({ length: channelCount }, (_, channel) => {
    const bitOffset = FIRST_GRANULE_BIT_OFFSET_BY_CHANNEL_COUNT[channelCount] + channel * GRANULE_CHANNEL_BIT_COUNT + WINDOW_SWITCHING_BIT_OFFSET
    return readBits(sideInfo, bitOffset, 1) === 1 ? readBits(sideInfo, bitOffset + 1, 2) : NORMAL_BLOCK_TYPE
  })
  return { reservoirByteCount: readBits(sideInfo, 0, MAIN_DATA_BEGIN_BIT_COUNT), blockTypes }
}

// The new packet must fit the bit reservoir of the one that it replaces, and overlapping windows must match to cancel aliasing.
function canReplacePacket (oldSideInfo, newSideInfo) {
  return newSideInfo.reservoirByteCount <= oldSideInfo.reservoirByteCount &&
    newSideInfo.blockTypes.every((blockType, channel) => blockType === oldSideInfo.blockTypes[channel])
}

/** Copies the last `byteCount` bytes of audio data before `packetIndex`, and skips the headers among them. */
function copyReservoir (source, destination, { packetIndex, byteCount, channelCount }) {
  const packetByteCount = getPacketByteCount(channelCount)
  const dataByteCount = packetByteCount - HEADER_BYTE_COUNT - SIDE_INFO_BYTE_COUNT_BY_CHANNEL_COUNT[channelCount]
  let endOffset = packetIndex * packetByteCount
  for (let remainingCount = byteCount; remainingCount > 0; remainingCount -= dataByteCount) {
    const startOffset = endOffset - Math.min(remainingCount, dataByteCount)
    destination.set(source.subarray(startOffset, endOffset), startOffset)
    endOffset -= packetByteCount
  }
}

/**
 * Joins two encodings of the same audio that begin at the same packet: `tail`, the end of a stream, and `next`, a new stream.
 * The result has the packets of `tail` up to the latest one that `next` can replace, and those of `next` from there.
 * Returns null if there is no such packet.
 */
export function spliceMp3 (tail, next, channelCount) {
  const packetByteCount = getPacketByteCount(channelCount)
  const sharedPacketCount = Math.floor(Math.min(tail.length, next.length) / packetByteCount)
  for (let packetIndex = sharedPacketCount - 1; packetIndex >= MIN_SPLICE_PACKET_INDEX; packetIndex--) {
    const sideInfo = readSideInfo(next, packetIndex, channelCount)
    if (!canReplacePacket(readSideInfo(tail, packetIndex, channelCount), sideInfo)) continue
    const spliceOffset = packetIndex * packetByteCount
    const stream = Buffer.concat([tail.subarray(0, spliceOffset), next.subarray(spliceOffset)])
    copyReservoir(next, stream, { packetIndex, byteCount: sideInfo.reservoirByteCount, channelCount })
    return stream
  }
  return null
}
