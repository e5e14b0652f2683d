import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs'
import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'
import { getChannels } from './chunks.js'
import { createMp3Encoder } from './mp3-encoder.js'
import { createWavEncoder } from './wav-encoder.js'

const { outputPath, format, channelCount, tags } = workerInput
const createEncoder = format === 'mp3' ? createMp3Encoder : createWavEncoder
const encoder = await createEncoder({ channelCount, tags })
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
