import { parentPort } from 'node:worker_threads'
import pLimit from 'p-limit'
import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { inspectSource } from '#functions/imports/inspect-source.js'
import { loadFfmpeg } from '#functions/workers/ffmpeg.js'
import { workerInput } from '#functions/workers/worker-runtime.js'
import { openAudioFile } from './audio/decode-audio.js'
import { buildInstrument } from './instruments/build-instrument.js'
import { findInstrument } from './instruments/list-instruments.js'
import { buildLoop } from './loops/build-loop.js'

// FFmpeg's WebAssembly build leaks stack on every run and crashes after about 150. An input takes up to two runs.
const MAX_INPUTS_PER_FFMPEG = 40

const { engineModule } = workerInput
const builtInstruments = new Map()
let inputCount = 0

const tools = {
  engineModule,
  engineExports: createWasmInstance({ module: engineModule }).exports,
  ffmpeg: null,
  getSampleSet: (instrumentId) => getBuiltInstrument(instrumentId).bytes
}

// Many loops use each instrument.
function getBuiltInstrument (instrumentId) {
  if (!builtInstruments.has(instrumentId)) builtInstruments.set(instrumentId, buildInstrument(tools, findInstrument(instrumentId)))
  return builtInstruments.get(instrumentId)
}

async function replaceFfmpeg () {
  const ffmpeg = await loadFfmpeg()
  inputCount = 0
  tools.ffmpeg = {
    ...ffmpeg,
    setInput (source) {
      inputCount++
      ffmpeg.setInput(source)
    }
  }
}

const JOBS = {
  buildInstrument: getBuiltInstrument,
  buildLoop: (loop) => buildLoop(tools, loop),
  inspectFile: (path) => inspectSource(tools.ffmpeg, openAudioFile(tools.ffmpeg, path))
}

// The parent matches answers to calls by their order.
const runInOrder = pLimit(1)

parentPort.on('message', ({ name, args }) => runInOrder(async () => {
  if (tools.ffmpeg === null || inputCount >= MAX_INPUTS_PER_FFMPEG) await replaceFfmpeg()
  parentPort.postMessage(JOBS[name](...args))
}))
