import { SAMPLE_RATE } from '@roomtone/domain/time.js'
import { CHUNK_FRAME_COUNT } from './chunks.js'

export const WAV_BYTES_PER_SAMPLE = 3

const FULL_SCALE = 2 ** 23
const PCM_FORMAT_TAG = 1
const HEADER_BYTE_COUNT = 44
const CHUNK_HEADER_BYTE_COUNT = 8

function createChunkHeader (id, byteCount) {
  const header = Buffer.alloc(CHUNK_HEADER_BYTE_COUNT)
  header.write(id, 'latin1')
  header.writeUInt32LE(byteCount, 4)
  return header
}

function createRiffChunk (id, body) {
  return Buffer.concat([createChunkHeader(id, body.length), body, Buffer.alloc(body.length % 2)])
}

function createFormatChunk (channelCount) {
  const frameByteCount = channelCount * WAV_BYTES_PER_SAMPLE
  const body = Buffer.alloc(16)
  body.writeUInt16LE(PCM_FORMAT_TAG, 0)
  body.writeUInt16LE(channelCount, 2)
  body.writeUInt32LE(SAMPLE_RATE, 4)
  body.writeUInt32LE(SAMPLE_RATE * frameByteCount, 8)
  body.writeUInt16LE(frameByteCount, 12)
  body.writeUInt16LE(WAV_BYTES_PER_SAMPLE * 8, 14)
  return createRiffChunk('fmt ', body)
}

function createInfoChunk ({ title, artist }) {
  const entries = Object.entries({ INAM: title, IART: artist }).filter(([, text]) => text)
  return createRiffChunk('LIST', Buffer.concat([
    Buffer.from('INFO'),
    ...entries.map(([id, text]) => createRiffChunk(id, Buffer.from(`${text}\0`)))
  ]))
}

function quantizeSample (sample) {
  const value = Math.floor(sample * FULL_SCALE + 0.5) | 0
  return Math.max(-FULL_SCALE, Math.min(FULL_SCALE - 1, value))
}

/** Encodes 24-bit PCM. `createHeader()` is final only after `finish()`, and always has the same length. */
export function createWavEncoder ({ channelCount, tags }) {
  const frameByteCount = channelCount * WAV_BYTES_PER_SAMPLE
  // Each sample is written as four bytes, of which the next sample overwrites the last.
  const output = new DataView(new ArrayBuffer(CHUNK_FRAME_COUNT * frameByteCount + 1))
  let dataByteCount = 0
  let trailer = Buffer.alloc(0)

  function encode (channels) {
    const [left, right] = channels
    for (let frame = 0; frame < left.length; frame++) {
      output.setInt32(frame * frameByteCount, quantizeSample(left[frame]), true)
      if (right !== undefined) output.setInt32(frame * frameByteCount + WAV_BYTES_PER_SAMPLE, quantizeSample(right[frame]), true)
    }
    dataByteCount += left.length * frameByteCount
    return new Uint8Array(output.buffer, 0, left.length * frameByteCount)
  }

  function finish () {
    trailer = Buffer.concat([Buffer.alloc(dataByteCount % 2), createInfoChunk(tags)])
    return trailer
  }

  function createHeader () {
    const riffByteCount = HEADER_BYTE_COUNT - CHUNK_HEADER_BYTE_COUNT + dataByteCount + trailer.length
    return Buffer.concat([
      createChunkHeader('RIFF', riffByteCount),
      Buffer.from('WAVE'),
      createFormatChunk(channelCount),
      createChunkHeader('data', dataByteCount)
    ])
  }

  return { createHeader, encode, finish }
}
