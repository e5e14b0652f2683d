import { convertMsToFrames, SAMPLE_RATE } from '@roomtone/domain/time.js'

import { loadEngineModule } from '#cli/build-engine.js'
import { preferencesChanged } from '#core/preferences/slice.js'
import { selectProjectState } from '#core/project/selectors.js'
import { openProject } from '#core/project/thunks.js'
import { createProject } from '#core/projects/thunks.js'
import { toggleRecording } from '#core/recording/thunks.js'
import { createFakeBackend } from '#test/fakes/create-fake-backend.js'
import { createFakeDevice } from '#test/fakes/create-fake-device.js'
import { createSimulatedAudio } from '#test/fakes/create-simulated-audio.js'
import { createSimulatedDisk } from '#test/fakes/create-simulated-disk.js'
import { flushTasks, startSession } from '#test/fakes/start-session.js'

import { createInterrupter } from './interruptions.js'

const module = await loadEngineModule()

export function createToneInput (amplitude = 0.25) {
  const period = Float32Array.from({ length: convertMsToFrames(10) }, (_, frame) => amplitude * Math.sin(2 * Math.PI * 400 * frame / SAMPLE_RATE))
  return (samples) => samples.set(period)
}

/** Launches the whole store, with the real audio core, on a phone whose server never answers unless `backend` does. */
async function launchPhone ({ disk, storage, backend = createFakeBackend() }) {
  const audio = createSimulatedAudio({ module, engineFiles: disk.engineFiles })
  audio.fillInput = createToneInput()
  const interrupter = createInterrupter()
  const { store, services } = await startSession({
    backend,
    storage: interrupter.wrapService(storage),
    fileSystem: interrupter.wrapService(disk.fileSystem),
    audioEngine: audio.audioEngine
  })
  const select = (selector, ...parameters) => selector(store.getState(), ...parameters)

  const phone = {
    audio,
    disk,
    interrupter,
    services,
    select,
    listClips: () => Object.values(select(selectProjectState).clips).sort((first, second) => first.stackOrder - second.stackOrder),
    relaunch: (options) => launchPhone({ disk, storage, ...options }),
    /** Dispatches without waiting for the thunk, which may last as long as a take, and lets its effects run. */
    async act (action) {
      store.dispatch(action)
      await flushTasks()
    },
    async advance (durationMs) {
      audio.advance(durationMs)
      await services.clock.advance(durationMs)
    },
    async record (durationMs) {
      await phone.act(toggleRecording())
      await phone.advance(durationMs)
      await phone.act(toggleRecording())
    },
    dispatch: store.dispatch
  }
  return phone
}

/** Returns a phone that has a new project open, with the count-in off. */
export async function openStudio ({ type = 'music', backend } = {}) {
  const phone = await launchPhone({ disk: createSimulatedDisk(), storage: createFakeDevice().storage, backend })
  await phone.act(preferencesChanged({ countInBars: 0 }))
  const projectId = phone.dispatch(createProject({ type, title: 'Demo' }))
  await phone.act(openProject(projectId))
  return Object.assign(phone, { projectId })
}
