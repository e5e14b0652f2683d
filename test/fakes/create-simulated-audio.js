import { convertFramesToMs, convertMsToFrames } from '@roomtone/domain/time.js'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { decodeMessages, encodeMessages } from '@roomtone/native-audio/messages.js'
import { createWasmEngine } from '@roomtone/native-audio/wasm-engine.js'

import { BLUETOOTH_HEADSET, HEADPHONES, PHONE_MICROPHONE } from './audio-ports.js'

export const ROUND_TRIP_MS = 20

const BLOCK_FRAMES = convertMsToFrames(10)

/**
 * The real audio core on a device that runs only in `advance`. It answers the commands of
 * cpp/device/device-session.h, which has tests of its own. Assign `fillInput(samples, engineFrame)` to make sound.
 */
export function createSimulatedAudio ({ module, engineFiles }) {
  let memoryBytes = 0
  // The bytes of a write are a view of the core's whole memory.
  function append (path, bytes) {
    memoryBytes = bytes.buffer.byteLength
    return engineFiles.append(path, bytes)
  }
  const engine = createWasmEngine({ module, files: { ...engineFiles, append } })
  const input = new Float32Array(BLOCK_FRAMES)
  const route = { input: PHONE_MICROPHONE, output: HEADPHONES, inputs: [PHONE_MICROPHONE, BLUETOOTH_HEADSET], roundTripMs: ROUND_TRIP_MS }
  let engineFrame = 0
  let stalledMs = 0
  let eventListener = null

  function deliverEvents (buffer) {
    queueMicrotask(() => eventListener(buffer))
  }

  const emitEvent = (event) => deliverEvents(encodeMessages([event]))
  const emitRoute = () => emitEvent({
    name: 'routeChanged',
    text: JSON.stringify({ ...route, input: audio.isInputOpen ? route.input : null })
  })

  function setInputOpen (isInputOpen) {
    audio.isInputOpen = isInputOpen
    emitRoute()
  }

  const deviceHandlers = {
    startOutput: () => {},
    stopOutput: () => {},
    openInput ({ text: inputId }) {
      route.input = route.inputs.find(({ id }) => id === inputId) ?? route.input
      return audio.isMicrophoneBusy ? emitEvent({ name: 'deviceFailed' }) : setInputOpen(true)
    },
    closeInput: () => setInputOpen(false),
    readRoute: emitRoute,
    readDeviceClock: ({ values: [requestId] }) => emitEvent({ name: 'deviceClock', values: [requestId, audio.getTimeMs()] })
  }

  function runIo () {
    while (engine.runIo()) continue
    const events = engine.takeEvents()
    if (events) deliverEvents(events)
  }

  function sendCommands (buffer) {
    for (const command of decodeMessages(buffer)) {
      if (command.name in deviceHandlers) deviceHandlers[command.name](command)
      else engine.sendCommands(encodeMessages([command]))
    }
    runIo()
  }

  function processBlock () {
    if (audio.isInputOpen) audio.fillInput(input, engineFrame)
    engine.setDeviceTiming({ roundTripFrames: convertMsToFrames(ROUND_TRIP_MS), inputTimeMs: audio.getTimeMs() })
    const { left } = engine.processFrames(BLOCK_FRAMES, audio.isInputOpen ? input : undefined)
    audio.onOutput(left, engineFrame)
    engineFrame += BLOCK_FRAMES
    runIo()
  }

  const binding = {
    sendCommands,
    sendMidi: engine.sendMidi,
    readStatus: engine.readStatus,
    setEventListener: (listener) => { eventListener = listener }
  }
  const audio = {
    audioEngine: createAudioEngine({ binding }),
    isInputOpen: false,
    isMicrophoneBusy: false,
    fillInput: (samples) => samples.fill(0),
    onOutput: () => {},
    emitEvent,
    getTimeMs: () => stalledMs + convertFramesToMs(engineFrame),
    stall (durationMs) {
      stalledMs += durationMs
    },
    getMemoryBytes: () => memoryBytes,
    changeRoute (changes) {
      Object.assign(route, changes)
      emitRoute()
    },
    /** Synchronous, so the app hears of what happened only afterwards, as when JavaScript is paused. */
    advance (durationMs) {
      const endFrame = engineFrame + convertMsToFrames(durationMs)
      while (engineFrame < endFrame) processBlock()
    }
  }
  return audio
}
