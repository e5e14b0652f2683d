import { createEffectProcessor } from '@roomtone/native-audio/effects/effect-processor.js'
import { createLoudnessMeter } from '@roomtone/native-audio/effects/loudness-meter.js'
import { createNodeFiles } from '@roomtone/native-audio/node-files.js'
import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'

import { loadEngineModule } from '#cli/build-engine.js'
import { concatenateSignals } from '#test/support/signals.js'

export const engineModule = await loadEngineModule()
export const instance = createWasmInstance({ module: engineModule, files: createNodeFiles() })

export function createProcessor (type, params = {}, tempoBpm = 120) {
  return createEffectProcessor(instance.exports, { type, params }, { tempoBpm })
}

/** Feeds `input` to both channels of `processor`, and returns the output as it leaves. */
export function processSignal (processor, input, options) {
  const left = input.slice()
  const right = input.slice()
  processor.process(left, right, options)
  return { left, right }
}

/** Runs `input` through a new effect, and returns output that is aligned with it. */
export function renderEffect ({ type, params, input, tempoBpm, ...options }) {
  const processor = createProcessor(type, params, tempoBpm)
  const { latencyFrames } = processor
  const { left, right } = processSignal(processor, concatenateSignals(input, new Float32Array(latencyFrames)), options)
  processor.destroy()
  return { left: left.subarray(latencyFrames), right: right.subarray(latencyFrames) }
}

export function measureLoudness (channels) {
  const meter = createLoudnessMeter(instance.exports)
  meter.process(channels)
  const reading = { integratedLufs: meter.getIntegratedLufs(), truePeakDb: meter.getTruePeakDb() }
  meter.destroy()
  return reading
}
