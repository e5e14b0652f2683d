import { runWithWorker, startWorker } from '#functions/workers/start-worker.js'
import { copyChunk, createSharedChunk } from './chunks.js'

const QUEUE_DEPTH = 16

export function encodeWavFile (chunks, { outputPath, channelCount, tags }) {
  const wavWorker = startWorker(new URL('./wav-worker.js', import.meta.url), { input: { outputPath, channelCount, tags } })
  return runWithWorker(wavWorker, async (worker) => {
    const queue = Array.from({ length: QUEUE_DEPTH }, () => ({ buffer: createSharedChunk(), reply: null }))
    for await (const chunk of chunks) {
      const { buffer, reply } = queue.shift()
      await reply
      queue.push({ buffer, reply: worker.call('encodeChunk', copyChunk(chunk, buffer)) })
    }
    await worker.call('closeFile')
  })
}
