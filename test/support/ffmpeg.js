// FFmpeg's WebAssembly build, as an encoder, decoder and meter that is independent of the audio core.

import { createFfmpegCore } from '#functions/workers/ffmpeg.js'

const INPUT_PATH = '/input'
const OUTPUT_PATH = '/output'

let corePromise = null

/** Runs FFmpeg with `input` at /input. Resolves with its log and the bytes that it wrote to /output. */
async function runFfmpeg (args, input = '') {
  corePromise ??= createFfmpegCore()
  const core = await corePromise
  const logLines = []
  core.setLogger(({ message }) => logLines.push(message))
  core.FS.writeFile(INPUT_PATH, input)
  core.FS.writeFile(OUTPUT_PATH, '')
  const exitCode = core.exec('-hide_banner', '-nostats', ...args, OUTPUT_PATH)
  core.reset()
  if (exitCode !== 0) throw new Error(`ffmpeg ${args.join(' ')} failed:\n${logLines.join('\n')}`)
  return { output: core.FS.readFile(OUTPUT_PATH), log: logLines.join('\n') }
}

/** Encodes the lavfi graph `source`. `outputArguments` is split at spaces, and must name a format with -f. */
export async function synthesizeFile (source, outputArguments = '-f wav') {
  const { output } = await runFfmpeg(['-f', 'lavfi', '-i', source, ...outputArguments.split(' ')])
  return output
}

export function describeTone ({ frequencyHz = 440, amplitude = 0.25, seconds = 1, sampleRate = 48000 } = {}) {
  return `aevalsrc=${amplitude}*sin(2*PI*${frequencyHz}*t):s=${sampleRate}:d=${seconds}`
}

/** Resolves with a file's planar `channels`, and FFmpeg's `description` of its format and tags. */
export async function decodeFile (bytes) {
  const { output, log } = await runFfmpeg(['-i', INPUT_PATH, '-f', 'f32le'], bytes)
  const description = log.slice(0, log.indexOf('Stream mapping'))
  const channelCount = /Audio:.*(mono|1 channels)/.test(description) ? 1 : 2
  const samples = new Float32Array(output.buffer)
  const channels = Array.from({ length: channelCount }, (_, channel) => {
    return new Float32Array(samples.length / channelCount).map((_, frame) => samples[frame * channelCount + channel])
  })
  return { channels, description }
}

export async function measureEbur128 (bytes) {
  const { log } = await runFfmpeg(['-i', INPUT_PATH, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null'], bytes)
  return { integratedLufs: Number(/I:\s+(\S+) LUFS/.exec(log)[1]), truePeakDb: Number(/Peak:\s+(\S+) dBFS/.exec(log)[1]) }
}
