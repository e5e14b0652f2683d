import { convertMsToFrames, SAMPLE_RATE } from '@roomtone/domain/time.js'
import { decodeMessages, encodeMessages } from '@roomtone/native-audio/messages.js'
import { STATUS_VALUE_COUNT } from '@roomtone/native-audio/status.js'
import { createFileMirror } from './file-mirror.js'
import { createPreviewDevice } from './preview-device.js'

const SUSPENDED_IO_INTERVAL_MS = 10

async function createEngineNode ({ wasmUrl, workletUrl }) {
  const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'interactive' })
  const [response] = await Promise.all([fetch(wasmUrl), audioContext.audioWorklet.addModule(workletUrl)])
  const node = new AudioWorkletNode(audioContext, 'roomtone-engine', {
    channelCount: 1,
    channelCountMode: 'explicit',
    outputChannelCount: [2],
    processorOptions: { wasmBytes: await response.arrayBuffer() }
  })
  node.onprocessorerror = (event) => console.error(`The audio worklet stopped: ${event.message}`)
  node.connect(audioContext.destination)

  // A browser renders no audio before the first gesture, but the recovery of a take needs the I/O thread at launch.
  window.addEventListener('pointerdown', () => audioContext.resume(), { capture: true })
  const timer = setInterval(() => {
    if (audioContext.state === 'running') clearInterval(timer)
    node.port.postMessage({ type: 'runIo' })
  }, SUSPENDED_IO_INTERVAL_MS)
  return { audioContext, node }
}

/** The preview's stand-in for the JSI binding. It starts the worklet on first use, and queues calls until then. */
export function createWorkletBinding ({ wasmUrl, workletUrl, fileSystem, openMicrophone }) {
  const measurementResolvers = []
  let statusBuffer = new Float64Array(STATUS_VALUE_COUNT).buffer
  let eventListener = () => {}
  let connection = null

  const emitEvent = (event) => eventListener(encodeMessages([event]))
  const fileMirror = createFileMirror({ fileSystem, postToWorklet })
  const workletHandlers = {
    ...fileMirror.handlers,
    status: ({ buffer }) => { statusBuffer = buffer },
    events: ({ buffer }) => fileMirror.enqueue(() => eventListener(buffer)),
    measurement: ({ id, left, right }) => measurementResolvers[id]({ left, right })
  }

  function connect () {
    connection ??= createEngineNode({ wasmUrl, workletUrl }).then(({ audioContext, node }) => {
      node.port.onmessage = ({ data }) => workletHandlers[data.type](data)
      return { port: node.port, device: createPreviewDevice({ audioContext, node, openMicrophone, emitEvent }) }
    })
    return connection
  }

  async function postToWorklet (message) {
    const { port } = await connect()
    port.postMessage(message)
  }

  async function sendCommands (buffer) {
    const { port, device } = await connect()
    const commands = decodeMessages(buffer)
    commands.filter(device.canHandle).forEach(device.handle)
    port.postMessage({ type: 'commands', buffer: encodeMessages(commands.filter((command) => !device.canHandle(command))) })
  }

  /** For tests: resolves with the next `durationMs` of the engine's output as `{ left, right }`. */
  function measureOutput (durationMs) {
    return new Promise((resolve) => {
      const id = measurementResolvers.push(resolve) - 1
      postToWorklet({ type: 'measure', id, frameCount: convertMsToFrames(durationMs) })
    })
  }

  return {
    sendCommands,
    sendMidi: (...values) => postToWorklet({ type: 'midi', values }),
    readStatus: () => statusBuffer,
    setEventListener: (listener) => { eventListener = listener },
    measureOutput,
    emitEvent
  }
}
