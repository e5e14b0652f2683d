import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs'
import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'
import { getChannels } from './chunks.js'
import { createWavEncoder } from './wav-encoder.js'

const { outputPath, channelCount, tags } = workerInput
const encoder = createWavEncoder({ channelCount, tags })
const descriptor = openSync(outputPath, 'w')
writeFileSync(descriptor, encoder.createHeader())

function encodeChunk (chunk) {
  writeFileSync(descriptor, encoder.encode(getChannels(chunk, channelCount)))
}

function closeFile () {
  writeFileSync(descriptor, encoder.finish())
  const header = encoder.createHeader()
  writeSync(descriptor, header, 0, header.length, 0)
  closeSync(descriptor)
}

serveCalls({ encodeChunk, closeFile })
