/* global AudioWorkletProcessor, registerProcessor, sampleRate */

import { createWasmEngine } from '@roomtone/native-audio/wasm-engine.js'
import { createWorkletFiles } from './worklet-files.js'

const QUANTA_PER_STATUS = 4
const QUANTA_PER_CLOCK_WINDOW = 375

/** The preview's audio thread and I/O thread in one: it runs the WebAssembly build of the phone's audio core. */
class EngineProcessor extends AudioWorkletProcessor {
  quantumCount = 0
  frameCount = 0
  roundTripFrames = 0
  clockOffsetMs = null
  windowOffsetMs = Infinity
  measurements = []

  constructor ({ processorOptions }) {
    super()
    this.files = createWorkletFiles((message) => this.port.postMessage(message))
    this.engine = createWasmEngine({ module: new WebAssembly.Module(processorOptions.wasmBytes), files: this.files })
    this.port.onmessage = ({ data }) => this.handlers[data.type](data)
  }

  handlers = {
    commands: ({ buffer }) => {
      this.engine.sendCommands(buffer)
      this.runIo()
    },
    midi: ({ values }) => this.engine.sendMidi(...values),
    file: (file) => this.files.receiveFile(file),
    diskState: ({ isFull }) => this.files.setIsDiskFull(isFull),
    timing: ({ roundTripFrames }) => { this.roundTripFrames = roundTripFrames },
    runIo: () => this.runIo(),
    measure: ({ id, frameCount }) => {
      this.measurements.push({ id, left: new Float32Array(frameCount), right: new Float32Array(frameCount), offset: 0 })
    }
  }

  runIo () {
    this.engine.runIo()
    const buffer = this.engine.takeEvents()
    if (buffer !== null) this.port.postMessage({ type: 'events', buffer }, [buffer])
  }

  // The browser renders quanta in bursts, so the least delayed one of each second relates frames to the wall clock.
  getInputTimeMs () {
    const elapsedMs = (1000 * this.frameCount) / sampleRate
    this.windowOffsetMs = Math.min(this.windowOffsetMs, Date.now() - elapsedMs)
    this.clockOffsetMs = Math.min(this.clockOffsetMs ?? Infinity, this.windowOffsetMs)
    if (this.quantumCount % QUANTA_PER_CLOCK_WINDOW === QUANTA_PER_CLOCK_WINDOW - 1) {
      this.clockOffsetMs = this.windowOffsetMs
      this.windowOffsetMs = Infinity
    }
    return elapsedMs + this.clockOffsetMs
  }

  fillMeasurements (left, right) {
    for (const measurement of this.measurements) {
      const frameCount = Math.min(left.length, measurement.left.length - measurement.offset)
      measurement.left.set(left.subarray(0, frameCount), measurement.offset)
      measurement.right.set(right.subarray(0, frameCount), measurement.offset)
      measurement.offset += frameCount
      if (measurement.offset === measurement.left.length) this.port.postMessage({ type: 'measurement', ...measurement })
    }
    this.measurements = this.measurements.filter(({ left, offset }) => offset < left.length)
  }

  process ([[input]], [[left, right]]) {
    this.engine.setDeviceTiming({ roundTripFrames: this.roundTripFrames, inputTimeMs: this.getInputTimeMs() })
    const output = this.engine.processFrames(left.length, input)
    left.set(output.left)
    right.set(output.right)
    this.fillMeasurements(left, right)
    this.runIo()

    this.frameCount += left.length
    if (++this.quantumCount % QUANTA_PER_STATUS === 0) {
      const buffer = this.engine.readStatus()
      this.port.postMessage({ type: 'status', buffer }, [buffer])
    }
    return true
  }
}

registerProcessor('roomtone-engine', EngineProcessor)
