import { readFileSync } from 'node:fs'
import { SAMPLE_RATE } from '@roomtone/domain/time.js'

export function openAudioFile (ffmpeg, path) {
  const bytes = readFileSync(path)
  const source = { sizeBytes: bytes.length, read: (offset, destination) => bytes.copy(destination, 0, Math.min(offset, bytes.length)) }
  ffmpeg.setInput(source)
  return source
}

/** @returns {Float32Array[]} the left and right channels at `sampleRate` */
export function decodeAudio (ffmpeg, path, sampleRate = SAMPLE_RATE) {
  openAudioFile(ffmpeg, path)
  const chunks = []
  const isDecoded = ffmpeg.decodeInput({
    channelCount: 2,
    outputArguments: ['-ar', String(sampleRate)],
    onSamples: (samples) => chunks.push(Buffer.from(samples.slice().buffer))
  })
  if (!isDecoded) throw new Error(`path must name an audio file, received ${path}`)

  const samples = new Float32Array(new Uint8Array(Buffer.concat(chunks)).buffer)
  return [0, 1].map((channel) => Float32Array.from({ length: samples.length / 2 }, (_, frame) => samples[frame * 2 + channel]))
}
