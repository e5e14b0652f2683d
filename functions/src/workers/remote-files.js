import { startParentCall } from './worker-runtime.js'

const BLOCK_BYTE_COUNT = 512 * 1024
// The block that is being read, and the one after it.
const CACHED_BLOCKS_PER_STREAM = 2

/**
 * Gives a worker's WebAssembly code synchronous reads of media store objects, through a fixed number of cached blocks.
 * The parent fetches the next block while the current one is read.
 *
 * @param {object} options
 * @param {Map<string, number>} options.sizesByKey
 * @param {Map<string, string>} [options.nextKeysByKey] The object that is likely to be read after each one.
 * @param {number} options.streamCount Files that the worker reads at the same time.
 */
export function createRemoteFiles ({ sizesByKey, nextKeysByKey = new Map(), streamCount }) {
  // Ordered from least to most recently used.
  const blocks = new Map()

  function getSize (key) {
    return sizesByKey.get(key) ?? -1
  }

  function takeFreeBytes () {
    if (blocks.size < streamCount * CACHED_BLOCKS_PER_STREAM) return new Uint8Array(new SharedArrayBuffer(BLOCK_BYTE_COUNT))
    const [blockId, block] = blocks.entries().next().value
    blocks.delete(blockId)
    block.call.waitUntilSettled()
    return block.bytes
  }

  function fetchBlock (key, start) {
    const bytes = takeFreeBytes()
    const range = { start, end: Math.min(start + BLOCK_BYTE_COUNT, getSize(key)) }
    return { bytes, call: startParentCall('readBlock', key, range, bytes) }
  }

  function requestBlock (key, start) {
    const blockId = `${key}:${start}`
    const block = blocks.get(blockId) ?? fetchBlock(key, start)
    blocks.delete(blockId)
    blocks.set(blockId, block)
    return block
  }

  function requestNextBlock (key, start) {
    const nextKey = nextKeysByKey.get(key)
    if (start + BLOCK_BYTE_COUNT < getSize(key)) requestBlock(key, start + BLOCK_BYTE_COUNT)
    else if (getSize(nextKey) > 0) requestBlock(nextKey, 0)
  }

  function getBlockBytes (key, start) {
    const block = requestBlock(key, start)
    requestNextBlock(key, start)
    block.call.waitForResult()
    return block.bytes
  }

  /** Returns the number of bytes copied into `destination`. */
  function read (key, offset, destination) {
    const endOffset = Math.min(offset + destination.length, getSize(key))
    let position = offset
    while (position < endOffset) {
      const start = position - position % BLOCK_BYTE_COUNT
      const bytes = getBlockBytes(key, start).subarray(position - start, Math.min(BLOCK_BYTE_COUNT, endOffset - start))
      destination.set(bytes, position - offset)
      position += bytes.length
    }
    return position - offset
  }

  return { getSize, read }
}
