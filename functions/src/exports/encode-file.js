import { runWithWorker, startWorker } from '#functions/workers/start-worker.js'
import { copyChunk, createSharedChunk } from './chunks.js'

const QUEUE_DEPTH = 16

/** Encodes on a worker thread, while the caller's thread produces the next chunks. `onChunkWritten` is called as the file grows. */
export function encodeFile (chunks, { outputPath, format, channelCount, tags, onChunkWritten }) {
  const encodeWorker = startWorker(new URL('./encode-worker.js', import.meta.url), { input: { outputPath, format, channelCount, tags } })
  return runWithWorker(encodeWorker, async (worker) => {
    const queue = Array.from({ length: QUEUE_DEPTH }, () => ({ buffer: createSharedChunk(), reply: null }))
    for await (const chunk of chunks) {
      const { buffer, reply } = queue.shift()
      await reply
      if (reply !== null) onChunkWritten?.()
      queue.push({ buffer, reply: worker.call('encodeChunk', copyChunk(chunk, buffer)) })
    }
    await worker.call('closeFile')
  })
}
