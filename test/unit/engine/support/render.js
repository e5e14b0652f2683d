import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { createOfflineRenderer } from '@roomtone/native-audio/offline-renderer.js'
import { createWasmEngine } from '@roomtone/native-audio/wasm-engine.js'
import { concatenateSignals, convertSecondsToFrames } from '#test/support/signals.js'
import { engineModule } from './media-library.js'

const DEVICE_BLOCK_FRAMES = 128

/** Returns the sum of the tracks before the master stage, as `{ left, right }`. */
export function renderOffline (state, library, { seconds, trackIds }) {
  const plan = compileRenderPlan({ state, media: library.media })
  const renderer = createOfflineRenderer({ module: engineModule, files: library.files, plan, trackIds })
  return renderer.render(convertSecondsToFrames(seconds))
}

/** Drives the real-time path as a device would, with an I/O thread that always keeps up. */
export function createLivePlayer (library, { getBlockFrames = () => DEVICE_BLOCK_FRAMES } = {}) {
  const engine = createWasmEngine({ module: engineModule, files: library.files })
  let eventListener
  let plan
  const audioEngine = createAudioEngine({ binding: { ...engine, setEventListener: (listener) => { eventListener = listener } } })

  function runIo () {
    while (engine.runIo());
    const events = engine.takeEvents()
    if (events !== null) eventListener(events)
  }

  function setProject (state) {
    plan = compileRenderPlan({ state, media: library.media }, plan)
    audioEngine.setPlan(plan)
  }

  function processFrames (frameCount, input) {
    const output = { left: new Float32Array(frameCount), right: new Float32Array(frameCount) }
    for (let offset = 0; offset < frameCount;) {
      runIo()
      const blockFrames = Math.min(getBlockFrames(), frameCount - offset)
      const block = engine.processFrames(blockFrames, input?.subarray(offset, offset + blockFrames))
      output.left.set(block.left, offset)
      output.right.set(block.right, offset)
      offset += blockFrames
    }
    runIo()
    return output
  }

  /** Starts playback, and returns the first `seconds` that are heard from `positionMs`, without the pre-roll. */
  function play (seconds, positionMs = 0) {
    audioEngine.setTransport({ isPlaying: true, positionMs })
    let firstFrame
    do {
      firstFrame = processFrames(1)
    } while (audioEngine.getPlayheadMs() === positionMs)
    const { left, right } = processFrames(convertSecondsToFrames(seconds) - 1)
    return { left: concatenateSignals(firstFrame.left, left), right: concatenateSignals(firstFrame.right, right) }
  }

  function processSeconds (seconds, input) {
    return processFrames(convertSecondsToFrames(seconds), input)
  }

  return { audioEngine, setProject, play, processSeconds }
}

/** The largest change between consecutive samples, which a click exceeds. */
export function measureLargestStep (samples) {
  return samples.reduce((largest, sample, frame) => frame === 0 ? 0 : Math.max(largest, Math.abs(sample - samples[frame - 1])), 0)
}

export function findOnsetFrame (samples, threshold = 0.01) {
  return samples.findIndex((sample) => Math.abs(sample) > threshold)
}
