import { createMasterStage } from '@roomtone/native-audio/master-stage.js'
import { createBlockSource } from '#functions/workers/block-source.js'
import { startWorker } from '#functions/workers/start-worker.js'
import { CHUNK_FRAME_COUNT, createSharedChunk, sliceChunk } from './chunks.js'

// Chunks that a worker may render ahead, which evens out tracks that are busy at different times.
const QUEUE_DEPTH = 16
// A track reads one file, and a second across a cut.
const STREAMS_PER_TRACK = 2

/** Splits the tracks into groups of similar cost, costliest track first. */
function partitionTracks (tracks, workerCount) {
  const groups = Array.from({ length: Math.min(workerCount, tracks.length) }, () => ({ cost: 0, trackIds: [] }))
  for (const track of tracks.toSorted((first, second) => second.cost - first.cost)) {
    const cheapestGroup = groups.reduce((cheapest, group) => group.cost < cheapest.cost ? group : cheapest)
    cheapestGroup.cost += track.cost
    cheapestGroup.trackIds.push(track.id)
  }
  return groups.map((group) => group.trackIds).filter((trackIds) => trackIds.length > 0)
}

function startMixWorker ({ mediaStore, engineModule, plan, sizesByKey, nextKeysByKey }, trackIds) {
  const streamCount = trackIds.length * STREAMS_PER_TRACK
  return startWorker(new URL('./mix-worker.js', import.meta.url), {
    input: { engineModule, plan, trackIds, sizesByKey, nextKeysByKey, streamCount },
    handlers: { readBlock: createBlockSource(mediaStore) }
  })
}

/** Yields, for each position in turn, one chunk from every worker. */
async function * renderTracks (source, { tracks, workerCount, minFrameCount, maxFrameCount }) {
  const workers = partitionTracks(tracks, workerCount).map((trackIds) => startMixWorker(source, trackIds))
  const requestChunks = (chunks) => workers.map((worker, index) => ({
    chunk: chunks[index],
    reply: worker.call('renderChunk', chunks[index])
  }))
  const queue = Array.from({ length: QUEUE_DEPTH }, () => requestChunks(workers.map(createSharedChunk)))
  try {
    for (let startFrame = 0; startFrame < maxFrameCount; startFrame += CHUNK_FRAME_COUNT) {
      source.signal?.throwIfAborted()
      const requests = queue.shift()
      const replies = await Promise.all(requests.map((request) => request.reply))
      if (startFrame >= minFrameCount && replies.every((reply) => reply.isSilent)) return
      const chunks = requests.map((request) => request.chunk)
      yield chunks.map((chunk) => sliceChunk(chunk, 0, maxFrameCount - startFrame))
      queue.push(requestChunks(chunks))
    }
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()))
  }
}

/**
 * Renders `tracks` across worker threads, and yields their sum through the master stage. It runs to `minFrameCount`,
 * and from there until every tail has ended or `maxFrameCount` is reached.
 */
export async function * mixTracks (source, options) {
  const masterStage = createMasterStage({ module: source.engineModule })
  for await (const chunks of renderTracks(source, options)) yield masterStage.process(...chunks)
  yield masterStage.flush()
}
