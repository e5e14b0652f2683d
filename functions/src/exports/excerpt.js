// 11 seconds.
const EXCERPT_CHUNK_COUNT = 16

function getPeak (samples) {
  let peak = 0
  for (let index = 0; index < samples.length; index++) {
    // A branch that is rarely taken is faster here than Math.max.
    if (Math.abs(samples[index]) > peak) peak = Math.abs(samples[index])
  }
  return peak
}

function cloneChunk ({ left, right }) {
  return { left: left.slice(), right: right.slice() }
}

/** Keeps the chunks with the highest peaks, which are the likeliest to exceed the true-peak limit once encoded. */
export function createPeakExcerpt () {
  // Ordered from highest to lowest peak.
  const entries = []

  function addChunk (chunk) {
    const peak = Math.max(getPeak(chunk.left), getPeak(chunk.right))
    if (entries.length === EXCERPT_CHUNK_COUNT) {
      if (peak <= entries.at(-1).peak) return
      entries.pop()
    }
    entries.push({ peak, chunk: cloneChunk(chunk) })
    entries.sort((first, second) => second.peak - first.peak)
  }

  return { addChunk, readChunks: () => entries.map((entry) => cloneChunk(entry.chunk)) }
}
