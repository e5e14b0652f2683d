/**
 * The export pipeline passes audio as async iterables of chunks.
 *
 * @typedef {{ left: Float32Array, right: Float32Array }} Chunk Valid, and writable, until the next chunk is requested.
 */

export const CHUNK_FRAME_COUNT = 32768

/** Returns a chunk that worker threads read and write without copying. */
export function createSharedChunk () {
  const buffer = new SharedArrayBuffer(2 * CHUNK_FRAME_COUNT * Float32Array.BYTES_PER_ELEMENT)
  const samples = new Float32Array(buffer)
  return { left: samples.subarray(0, CHUNK_FRAME_COUNT), right: samples.subarray(CHUNK_FRAME_COUNT) }
}

export function sliceChunk ({ left, right }, startFrame, endFrame) {
  return { left: left.subarray(startFrame, endFrame), right: right.subarray(startFrame, endFrame) }
}

export function copyChunk (source, destination) {
  destination.left.set(source.left)
  destination.right.set(source.right)
  return sliceChunk(destination, 0, source.left.length)
}

/** A mono mix has equal channels, so its left one stands for it. */
export function getChannels ({ left, right }, channelCount) {
  return channelCount === 1 ? [left] : [left, right]
}

export function * generateSilence (frameCount) {
  for (let remaining = frameCount; remaining > 0; remaining -= CHUNK_FRAME_COUNT) {
    const length = Math.min(remaining, CHUNK_FRAME_COUNT)
    yield { left: new Float32Array(length), right: new Float32Array(length) }
  }
}

/** Calls `onChunk` for each chunk and passes the chunk on. */
export async function * observeChunks (chunks, onChunk) {
  for await (const chunk of chunks) {
    onChunk(chunk)
    yield chunk
  }
}
