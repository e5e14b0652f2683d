import { openSync, readSync } from 'node:fs'
import { MPEGDecoder } from 'mpg123-decoder'
import { createLoudnessMeter } from '@roomtone/native-audio/effects/loudness-meter.js'
import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'

const READ_BYTE_COUNT = 64 * 1024

const { engineModule, filePath, channelCount } = workerInput
const meter = createLoudnessMeter(createWasmInstance({ module: engineModule }).exports)
const decoder = new MPEGDecoder()
await decoder.ready
const bytes = new Uint8Array(READ_BYTE_COUNT)
let descriptor = null

function measureBytes (encodedBytes) {
  const { channelData, errors } = decoder.decode(encodedBytes)
  if (errors.length > 0) throw new Error(`${filePath} cannot be decoded: ${errors[0].message}`)
  meter.process(channelData.slice(0, channelCount))
}

/** Decodes and meters what has been appended to the MP3 file since the previous call. */
function measureNewBytes () {
  descriptor ??= openSync(filePath, 'r')
  for (let byteCount = readSync(descriptor, bytes); byteCount > 0; byteCount = readSync(descriptor, bytes)) {
    measureBytes(bytes.subarray(0, byteCount))
  }
}

function finishMeasurement () {
  measureNewBytes()
  return { integratedLufs: meter.getIntegratedLufs(), truePeakDb: meter.getTruePeakDb() }
}

serveCalls({ measureNewBytes, finishMeasurement })
