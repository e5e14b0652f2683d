import { createOfflineRenderer } from '@roomtone/native-audio/offline-renderer.js'
import { createRemoteFiles } from '#functions/workers/remote-files.js'
import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'
import { copyChunk } from './chunks.js'

const { engineModule, plan, trackIds, sizesByKey, nextKeysByKey, streamCount } = workerInput
const files = createRemoteFiles({ sizesByKey, nextKeysByKey, streamCount })
const renderer = createOfflineRenderer({ module: engineModule, files, plan, trackIds })

function renderChunk (chunk) {
  const output = renderer.render(chunk.left.length)
  copyChunk(output, chunk)
  return { isSilent: output.isSilent }
}

serveCalls({ renderChunk })
