import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { STATUS_INDEX } from '@roomtone/native-audio/status.js'
import { createApp } from '#core/create-app.js'
import { assetsReceived } from '#core/media/slice.js'
import { projectOpened } from '#core/project/events.js'
import { projectRequested, visibleStateChanged } from '#core/project/slice.js'
import { buildClip, buildProject } from '#test/builders.js'
import { createAppServices } from '#test/fakes/create-app-services.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'
import { TEST_USER } from '#test/fakes/create-fake-auth.js'

const FRAMES_PER_MS = 48

/** Opens `state` in a whole store whose engine is a fake binding. */
export async function openProject (state = buildProject({ clips: [buildClip({ lengthMs: 4000 })] })) {
  const binding = createFakeAudioBinding()
  const audioEngine = createAudioEngine({ binding })
  const projectId = state.project.id
  const { store, services } = createApp({
    services: createAppServices({ audioEngine }),
    translate: (key) => key,
    preloadedState: { session: { user: TEST_USER } }
  })
  const actions = [projectRequested({ projectId }), visibleStateChanged(state), projectOpened({ projectId }), assetsReceived([])]
  for (const action of actions) store.dispatch(action)
  await services.clock.advance(0)

  function getLastValues (name) {
    return binding.commands.findLast((command) => command.name === name)?.values
  }

  function getTransport () {
    const [, isPlaying, startFrame, countInFrames] = getLastValues('setTransport')
    return { isPlaying: isPlaying === 1, positionMs: startFrame / FRAMES_PER_MS, countInMs: countInFrames / FRAMES_PER_MS }
  }

  async function movePlayheadTo (positionMs) {
    binding.status[STATUS_INDEX.transportRevision] = audioEngine.getTransportRevision()
    binding.status[STATUS_INDEX.playheadFrame] = positionMs * FRAMES_PER_MS
    await services.clock.advance(200)
  }

  const getOutputCommandName = () => binding.commands.findLast(({ name }) => name.endsWith('Output')).name

  return { ...store, ...services, binding, getOutputCommandName, getLastValues, getTransport, movePlayheadTo }
}
