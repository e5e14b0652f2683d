import { fstatSync, openSync, readSync } from 'node:fs'
import { createLoudnessMeter } from '@roomtone/native-audio/effects/loudness-meter.js'
import { createWasmInstance } from '@roomtone/native-audio/wasm-instance.js'
import { loadFfmpeg } from '#functions/workers/ffmpeg.js'
import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'

const ffmpeg = await loadFfmpeg()

function deinterleave (samples, channelCount) {
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(samples.length / channelCount)
    for (let frame = 0; frame < channel.length; frame++) channel[frame] = samples[frame * channelCount + channelIndex]
    return channel
  })
}

/** Decodes an encoded file and measures what a listener's player will produce. */
function measureFile ({ filePath, channelCount }) {
  const descriptor = openSync(filePath, 'r')
  ffmpeg.setInput({
    sizeBytes: fstatSync(descriptor).size,
    read: (offset, destination) => readSync(descriptor, destination, 0, destination.length, offset)
  })
  const meter = createLoudnessMeter(createWasmInstance({ module: workerInput.engineModule }).exports)
  const isDecoded = ffmpeg.decodeInput({ channelCount, onSamples: samples => meter.process(deinterleave(samples, channelCount)) })
  if (!isDecoded) throw new Error(`${filePath} cannot be decoded`)
  return { integratedLufs: meter.getIntegratedLufs(), truePeakDb: meter.getTruePeakDb() }
}

serveCalls({ measureFile })
