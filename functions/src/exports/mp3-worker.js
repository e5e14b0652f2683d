import { serveCalls, workerInput } from '#functions/workers/worker-runtime.js'
import { createMp3Encoder } from './mp3-encoder.js'

const { channelCount, encoderCount } = workerInput
const encoders = await Promise.all(Array.from({ length: encoderCount }, () => createMp3Encoder(channelCount)))

function startStream (encoderIndex, channels) {
  encoders[encoderIndex].startStream()
  return encoders[encoderIndex].encode(channels)
}

serveCalls({
  startStream,
  continueStream: (encoderIndex, channels) => encoders[encoderIndex].encode(channels),
  finishStream: (encoderIndex) => encoders[encoderIndex].finishStream()
})
