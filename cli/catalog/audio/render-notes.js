import { createClip, createEffect, createProject, createTrack } from '@roomtone/domain/entities.js'
import { createProjectState } from '@roomtone/domain/project-state.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { createOfflineRenderer } from '@roomtone/native-audio/offline-renderer.js'

const BLOCK_FRAME_COUNT = 4096

/** The engine's file interface, with `buffer` as the content of every path. */
export function createBufferFiles (buffer) {
  return { getSize: () => buffer.length, read: (path, offset, destination) => buffer.copy(destination, 0, offset) }
}

function createPlan ({ notes, effects, tempoBpm }) {
  const lengthTicks = Math.max(...notes.map((note) => note.startTick + note.lengthTicks))
  const state = createProjectState({
    project: createProject({ id: 'project', tempoBpm }),
    tracks: [createTrack({ id: 'track', kind: 'instrument', instrumentId: 'instrument' })],
    clips: [createClip({ id: 'clip', trackId: 'track', notes, startTick: 0, lengthTicks }, tempoBpm)],
    effects: effects.map((effect, order) => createEffect({ ...effect, id: `effect-${order}`, trackId: 'track', order }))
  })
  return compileRenderPlan({ state, media: { assets: {}, loops: {}, instruments: { instrument: { path: 'instrument' } } } })
}

/**
 * Plays `notes` on one track of the app's engine.
 *
 * @param {Buffer} options.sampleSet
 * @returns {Float32Array[]} the left and right channels, `frameCount` long
 */
export function renderNotes ({ engineModule, sampleSet, notes, effects = [], tempoBpm, frameCount }) {
  const plan = createPlan({ notes, effects, tempoBpm })
  const renderer = createOfflineRenderer({ module: engineModule, files: createBufferFiles(sampleSet), plan })
  const channels = [new Float32Array(frameCount), new Float32Array(frameCount)]

  for (let frame = 0; frame < frameCount; frame += BLOCK_FRAME_COUNT) {
    const { left, right, isSilent } = renderer.render(Math.min(BLOCK_FRAME_COUNT, frameCount - frame))
    if (isSilent && frame >= plan.endFrame) break
    channels[0].set(left, frame)
    channels[1].set(right, frame)
  }
  return channels
}
