import { BLOCK_BYTE_COUNT } from './block-source.js'
import { callParent } from './worker-runtime.js'

const CACHED_BLOCKS_PER_STREAM = 2

/** Gives a worker synchronous reads of media store objects, through a fixed number of cached blocks. */
export function createRemoteFiles ({ sizesByKey, streamCount }) {
  // Ordered from least to most recently used.
  const blocks = new Map()

  function takeFreeBlock () {
    if (blocks.size < streamCount * CACHED_BLOCKS_PER_STREAM) return new Uint8Array(new SharedArrayBuffer(BLOCK_BYTE_COUNT))
    const [blockId, block] = blocks.entries().next().value
    blocks.delete(blockId)
    return block
  }

  function getBlock (key, start) {
    const blockId = `${key}:${start}`
    let block = blocks.get(blockId)
    if (block === undefined) {
      block = takeFreeBlock()
      callParent('readBlock', key, start, block)
    }
    blocks.delete(blockId)
    blocks.set(blockId, block)
    return block
  }

  function getSize (key) {
    return sizesByKey.get(key) ?? -1
  }

  /** Returns the number of bytes copied into `destination`. */
  function read (key, offset, destination) {
    const endOffset = Math.min(offset + destination.length, getSize(key))
    let position = offset
    while (position < endOffset) {
      const start = position - position % BLOCK_BYTE_COUNT
      const bytes = getBlock(key, start).subarray(position - start, Math.min(BLOCK_BYTE_COUNT, endOffset - start))
      destination.set(bytes, position - offset)
      position += bytes.length
    }
    return position - offset
  }

  return { getSize, read }
}
