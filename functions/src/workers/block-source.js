export const BLOCK_BYTE_COUNT = 512 * 1024

/**
 * Returns the `readBlock` handler behind a worker's `createRemoteFiles`. It fetches each file one block ahead.
 *
 * @param {object} options
 * @param {Map<string, number>} options.sizesByKey
 * @param {number} options.streamCount Files that the worker reads at the same time.
 */
export function createBlockSource ({ mediaStore, sizesByKey, streamCount }) {
  const prefetchedBlocks = new Map()

  function fetchBlock (key, start) {
    return mediaStore.get(key, { start, end: Math.min(start + BLOCK_BYTE_COUNT, sizesByKey.get(key)) })
  }

  function prefetchBlock (key, start) {
    if (start >= sizesByKey.get(key)) return
    // A failed prefetch is repeated when the block is read.
    prefetchedBlocks.set(`${key}:${start}`, fetchBlock(key, start).catch(() => null))
    if (prefetchedBlocks.size > streamCount) prefetchedBlocks.delete(prefetchedBlocks.keys().next().value)
  }

  return async function readBlock (key, start, destination) {
    const prefetchedBlock = prefetchedBlocks.get(`${key}:${start}`)
    prefetchedBlocks.delete(`${key}:${start}`)
    prefetchBlock(key, start + BLOCK_BYTE_COUNT)
    destination.set(await prefetchedBlock ?? await fetchBlock(key, start))
  }
}
