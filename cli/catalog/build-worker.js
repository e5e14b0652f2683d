import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { inspectSource } from '#functions/imports/inspect-source.js'
import { loadFfmpeg } from '#functions/workers/ffmpeg.js'
import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'
import { openAudioFile } from './audio/decode-audio.js'
import { buildInstrument } from './instruments/build-instrument.js'
import { findInstrument } from './instruments/list-instruments.js'
import { buildLoop } from './loops/build-loop.js'

const { engineModule } = workerInput
const builtInstruments = new Map()

const tools = {
  engineModule,
  engineExports: createWasmInstance({ module: engineModule }).exports,
  ffmpeg: await loadFfmpeg(),
  getSampleSet: (instrumentId) => getBuiltInstrument(instrumentId).bytes
}

// Many loops use each instrument.
function getBuiltInstrument (instrumentId) {
  if (!builtInstruments.has(instrumentId)) builtInstruments.set(instrumentId, buildInstrument(tools, findInstrument(instrumentId)))
  return builtInstruments.get(instrumentId)
}

serveCalls({
  buildInstrument: getBuiltInstrument,
  buildLoop: (loop) => buildLoop(tools, loop),
  inspectFile: (path) => inspectSource(tools.ffmpeg, openAudioFile(tools.ffmpeg, path))
})
