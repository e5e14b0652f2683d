import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

const INPUT_PATH = '/input'
const REPORT_PATH = '/report'
const OUTPUT_DEVICE_PATH = '/dev/output'
const OUTPUT_DEVICE_MAJOR_NUMBER = 100
const MAX_LOG_LINE_COUNT = 200

// Playlist and script formats could name other inputs, so only audio containers are opened.
const INPUT_ARGUMENTS = ['-format_whitelist', 'wav,w64,aiff,caf,flac,mp3,aac,mov,ogg,matroska', '-i', INPUT_PATH]

export async function createFfmpegCore () {
  // The build targets web workers and reads this global while it loads.
  globalThis.self ??= { location: { href: import.meta.url } }
  const { default: createCore } = await import('@ffmpeg/core')
  return createCore({ wasmBinary: await readFile(createRequire(import.meta.url).resolve('@ffmpeg/core/wasm')) })
}

/**
 * Loads FFmpeg's WebAssembly build, which blocks its thread: call it in a worker.
 * Its one input is read on demand and its output is streamed, so memory does not grow with the file.
 */
export async function loadFfmpeg () {
  const core = await createFfmpegCore()
  const { FS } = core
  let logLines = []
  let writeOutput = null

  core.setLogger(({ message }) => {
    if (logLines.length < MAX_LOG_LINE_COUNT) logLines.push(message)
  })

  const deviceId = FS.makedev(OUTPUT_DEVICE_MAJOR_NUMBER, 0)
  FS.registerDevice(deviceId, {
    write (stream, heap, offset, length) {
      writeOutput(new Uint8Array(heap.buffer, offset, length))
      return length
    }
  })
  FS.mkdev(OUTPUT_DEVICE_PATH, deviceId)
  FS.writeFile(INPUT_PATH, '')
  const inputNode = FS.lookupPath(INPUT_PATH).node

  /** @param {{ sizeBytes: number, read: (offset: number, destination: Uint8Array) => number }} source */
  function setInput (source) {
    inputNode.usedBytes = source.sizeBytes
    inputNode.stream_ops = {
      ...inputNode.stream_ops,
      read: (stream, heap, offset, length, position) => source.read(position, new Uint8Array(heap.buffer, offset, length))
    }
  }

  function runProgram (program, args) {
    logLines = []
    FS.writeFile(REPORT_PATH, '')
    const exitCode = program('-v', 'warning', ...args)
    core.reset()
    return { exitCode, log: logLines.join('\n'), report: FS.readFile(REPORT_PATH, { encoding: 'utf8' }) }
  }

  /** Returns ffprobe's `entries` for the first audio stream. `stream` is undefined when there is none. */
  function probeInput (entries) {
    const args = ['-select_streams', 'a:0', '-show_entries', entries, '-of', 'json', '-o', REPORT_PATH, ...INPUT_ARGUMENTS]
    const { log, report } = runProgram(core.ffprobe, args)
    const { streams, format } = JSON.parse(report || '{}')
    return { stream: streams?.[0], format, log }
  }

  /** Returns the seconds of audio that the container holds, up to `maxSeconds`, without decoding it. */
  function measureInputSeconds (maxSeconds) {
    const args = [...INPUT_ARGUMENTS, '-map', '0:a:0', '-c', 'copy', '-t', String(maxSeconds), '-progress', REPORT_PATH, '-f', 'null', '-']
    const lastTime = [...runProgram(core.exec, args).report.matchAll(/out_time_us=(\d+)/g)].at(-1)
    return Number(lastTime?.[1] ?? 0) / 1e6
  }

  /** Decodes the first audio stream, passing whole interleaved frames to `onSamples`. Returns false when FFmpeg fails. */
  function decodeInput ({ channelCount, inputArguments = [], outputArguments = [], onSamples }) {
    writeOutput = createFrameAssembler(channelCount, onSamples)
    const formatArguments = ['-ac', String(channelCount), '-f', 'f32le', '-flush_packets', '0', OUTPUT_DEVICE_PATH]
    return runProgram(core.exec, [
      ...inputArguments,
      ...INPUT_ARGUMENTS,
      '-map',
      '0:a:0',
      ...outputArguments,
      ...formatArguments
    ]).exitCode === 0
  }

  return { setInput, probeInput, measureInputSeconds, decodeInput }
}

// FFmpeg's writes are neither aligned in memory nor cut at frame boundaries.
function createFrameAssembler (channelCount, onSamples) {
  const frameByteCount = channelCount * Float32Array.BYTES_PER_ELEMENT
  let buffer = new Uint8Array(0)
  let pendingByteCount = 0
  return (bytes) => {
    const byteCount = pendingByteCount + bytes.length
    if (byteCount > buffer.length) {
      const grownBuffer = new Uint8Array(byteCount)
      grownBuffer.set(buffer)
      buffer = grownBuffer
    }
    buffer.set(bytes, pendingByteCount)
    pendingByteCount = byteCount % frameByteCount
    onSamples(new Float32Array(buffer.buffer, 0, Math.floor(byteCount / frameByteCount) * channelCount))
    buffer.copyWithin(0, byteCount - pendingByteCount, byteCount)
  }
}
