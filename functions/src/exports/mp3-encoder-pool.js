import { startWorker } from '#functions/workers/start-worker.js'

// One encoder keeps its stream open until the next one is spliced to it, while the other encodes a section.
const ENCODERS_PER_WORKER = 2

/**
 * MP3 encoders on up to `workerCount` threads, each of which starts when it is first needed. An encoder has `channels`,
 * a shared buffer of `frameCount` frames for its input, and `call`, which runs a method of `mp3-worker.js`.
 */
export function createMp3EncoderPool ({ workerCount, channelCount, frameCount }) {
  const capacity = workerCount * ENCODERS_PER_WORKER
  const input = { channelCount, encoderCount: ENCODERS_PER_WORKER }
  const workers = []
  const freeEncoders = []
  let encoderCount = 0

  function createEncoder (index) {
    const workerIndex = index % workerCount
    workers[workerIndex] ??= startWorker(new URL('./mp3-worker.js', import.meta.url), { input })
    const createChannel = () => new Float32Array(new SharedArrayBuffer(frameCount * Float32Array.BYTES_PER_ELEMENT))
    return {
      channels: Array.from({ length: channelCount }, createChannel),
      call: (name, ...args) => workers[workerIndex].call(name, Math.floor(index / workerCount), ...args)
    }
  }

  return {
    hasFreeEncoder: () => encoderCount < capacity || freeEncoders.length > 0,
    acquireEncoder: () => encoderCount < capacity ? createEncoder(encoderCount++) : freeEncoders.shift(),
    releaseEncoder: (encoder) => freeEncoders.push(encoder),
    terminate: () => Promise.all(workers.map((worker) => worker.terminate()))
  }
}
