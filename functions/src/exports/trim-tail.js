import { generateSilence, sliceChunk } from './chunks.js'

// -96 dBFS
const AUDIBLE_AMPLITUDE = 1.6e-5

/** Returns the number of frames up to and including the chunk's last audible one. */
export function getAudibleFrameCount ({ left, right }) {
  let frameCount = left.length
  while (frameCount > 0 && Math.max(Math.abs(left[frameCount - 1]), Math.abs(right[frameCount - 1])) < AUDIBLE_AMPLITUDE) frameCount--
  return frameCount
}

/** Drops the inaudible end of the audio after `minFrameCount`. A gap before a later echo is kept. */
export async function * trimTail (chunks, minFrameCount) {
  let startFrame = 0
  let withheldFrameCount = 0
  for await (const chunk of chunks) {
    const { length } = chunk.left
    const requiredFrameCount = minFrameCount - startFrame
    const keptFrameCount = requiredFrameCount >= length ? length : Math.max(requiredFrameCount, getAudibleFrameCount(chunk))
    if (keptFrameCount > 0) {
      yield * generateSilence(withheldFrameCount)
      yield sliceChunk(chunk, 0, keptFrameCount)
      withheldFrameCount = 0
    }
    withheldFrameCount += length - keptFrameCount
    startFrame += length
  }
}
