import { SAMPLE_RATE } from '@roomtone/domain/time.js'

const INPUT_PORT = { id: 'preview-input', name: 'Preview microphone', kind: 'builtInMicrophone', sampleRate: SAMPLE_RATE }
const OUTPUT_PORT = { id: 'preview-output', name: 'Preview headphones', kind: 'wired', sampleRate: SAMPLE_RATE }

/** Answers the commands that cpp/device/device-session.h answers on a phone, one at a time. */
export function createPreviewDevice ({ audioContext, node, openMicrophone, emitEvent }) {
  let microphone = null
  let queue = Promise.resolve()
  const roundTripMs = Math.round(2000 * audioContext.baseLatency)
  node.port.postMessage({ type: 'timing', roundTripFrames: (roundTripMs * SAMPLE_RATE) / 1000 })

  function emitRoute () {
    const route = { input: microphone && INPUT_PORT, output: OUTPUT_PORT, inputs: [INPUT_PORT], roundTripMs }
    emitEvent({ name: 'routeChanged', text: JSON.stringify(route) })
  }

  // The promise of resume() stays pending until the page has had a user gesture, so nothing waits for it.
  function startOutput () {
    audioContext.resume()
  }

  async function openInput () {
    startOutput()
    try {
      microphone ??= await openMicrophone(audioContext)
      microphone.node.connect(node)
      node.port.postMessage({ type: 'diskState', isFull: false })
      emitRoute()
    } catch (error) {
      emitEvent({ name: 'deviceFailed', text: error.message })
    }
  }

  function closeInput () {
    microphone?.close()
    microphone = null
    emitRoute()
  }

  const handlers = {
    startOutput,
    // The context keeps running, because the worklet also stands in for the I/O thread.
    stopOutput: () => {},
    openInput,
    closeInput,
    readRoute: emitRoute,
    readDeviceClock: ({ values: [requestId] }) => emitEvent({ name: 'deviceClock', values: [requestId, Date.now()] })
  }

  return {
    canHandle: (command) => Object.hasOwn(handlers, command.name),
    handle: (command) => { queue = queue.then(() => handlers[command.name](command)) }
  }
}
