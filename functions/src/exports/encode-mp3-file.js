import { appendFile, writeFile } from 'node:fs/promises'
import { encodeMp3Stream } from './encode-mp3-stream.js'

// Each thread holds about 25 MB.
const MAX_WORKER_COUNT = 4

/** `onBytesWritten` is called as the file grows. */
export async function encodeMp3File (chunks, { outputPath, channelCount, tags, workerCount, onBytesWritten }) {
  // Loaded on demand, so that other functions and WAV exports start without it.
  const { default: id3 } = await import('node-id3')
  await writeFile(outputPath, id3.create(tags))
  for await (const bytes of encodeMp3Stream(chunks, { channelCount, workerCount: Math.min(workerCount, MAX_WORKER_COUNT) })) {
    await appendFile(outputPath, bytes)
    onBytesWritten?.()
  }
}
