import { copyChunk, createSharedChunk, getChannels } from './chunks.js'

// 8 MiB, or 22 seconds of stereo.
const PAGE_SAMPLE_COUNT = 2 * 1024 * 1024
const DEFAULT_MEMORY_PAGE_COUNT = 12

/**
 * Holds a mix so that it can be read several times. The first pages stay in memory and the rest go to the media
 * store under `keyPrefix`, because a function's temporary files count as memory.
 */
export function createSpool ({ mediaStore, keyPrefix, channelCount, memoryPageCount = DEFAULT_MEMORY_PAGE_COUNT }) {
  // Each page holds whole chunks, one channel after the other: { chunkLengths, samples | key }.
  const pages = []
  let samples = new Float32Array(PAGE_SAMPLE_COUNT)
  let chunkLengths = []
  let sampleCount = 0

  async function closePage () {
    if (pages.length < memoryPageCount) {
      pages.push({ chunkLengths, samples })
      samples = new Float32Array(PAGE_SAMPLE_COUNT)
    } else {
      const key = `${keyPrefix}${pages.length}`
      await mediaStore.put(key, new Uint8Array(samples.buffer, 0, sampleCount * samples.BYTES_PER_ELEMENT))
      pages.push({ chunkLengths, key })
    }
    chunkLengths = []
    sampleCount = 0
  }

  async function writeChunks (chunks) {
    for await (const chunk of chunks) {
      const { length } = chunk.left
      if (sampleCount + channelCount * length > PAGE_SAMPLE_COUNT) await closePage()
      for (const channelSamples of getChannels(chunk, channelCount)) {
        samples.set(channelSamples, sampleCount)
        sampleCount += length
      }
      chunkLengths.push(length)
    }
    await closePage()
  }

  async function readPage (page) {
    if (page.samples !== undefined) return page.samples
    new Uint8Array(samples.buffer).set(await mediaStore.get(page.key))
    return samples
  }

  async function * readChunks () {
    const chunk = createSharedChunk()
    for (const page of pages) {
      const pageSamples = await readPage(page)
      let offset = 0
      for (const length of page.chunkLengths) {
        const left = pageSamples.subarray(offset, offset + length)
        const right = channelCount === 1 ? left : pageSamples.subarray(offset + length, offset + 2 * length)
        yield copyChunk({ left, right }, chunk)
        offset += channelCount * length
      }
    }
  }

  return { writeChunks, readChunks, destroy: () => mediaStore.deletePrefix(keyPrefix) }
}
