import { act } from '@testing-library/react-native'
import { createAudioEngine } from '@roomtone/native-audio/audio-engine.js'
import { STATUS_INDEX } from '@roomtone/native-audio/status.js'
import { compileRenderPlan } from '@roomtone/domain/render-plan/compile-render-plan.js'
import { playbackStarted } from '#core/playback/slice.js'
import { seekPlayback } from '#core/playback/thunks.js'
import { buildProject, buildTrack } from '#test/builders.js'
import { createFakeAudioBinding } from '#test/fakes/create-fake-audio-binding.js'
import { renderWithApp } from '#test/views/render-with-app.js'
import { usePlayheadMs, useTrackLevels } from '#views/hooks/use-engine-status.js'

// Reanimated has one frame loop for the whole file, which would not survive a change of timers between tests.
jest.useFakeTimers()

async function renderPlayingHook (useHook) {
  const binding = createFakeAudioBinding()
  const audioEngine = createAudioEngine({ binding })
  const results = []
  function HookProbe () {
    results.push(useHook())
    return null
  }

  const { store } = await renderWithApp(<HookProbe />, { services: { audioEngine }, actions: [playbackStarted({ positionMs: 0 })] })
  return { binding, audioEngine, store, results }
}

function runFrames () {
  return act(() => jest.advanceTimersByTimeAsync(100))
}

test('the playhead follows the engine without a render', async () => {
  const { binding, results } = await renderPlayingHook(usePlayheadMs)
  const renderCount = results.length

  binding.status[STATUS_INDEX.playheadFrame] = 72000
  await runFrames()

  expect(results.at(-1).value).toBe(1500)
  expect(results).toHaveLength(renderCount)
})

test('the playhead does not jump back while the engine has yet to apply a seek', async () => {
  const { binding, store, results } = await renderPlayingHook(usePlayheadMs)
  binding.status[STATUS_INDEX.playheadFrame] = 72000

  await act(async () => store.dispatch(seekPlayback(9000)))
  await runFrames()

  expect(results.at(-1).value).toBe(9000)
})

test('a meter finds a track that reaches the engine after it was mounted', async () => {
  const { binding, audioEngine, results } = await renderPlayingHook(() => useTrackLevels('track-2'))
  const state = buildProject({ tracks: [buildTrack(), buildTrack({ id: 'track-2', order: 1 })] })
  binding.status.set([0.1, 0.1, 0.25, 0.5], STATUS_INDEX.trackPeaks)

  await act(async () => audioEngine.setPlan(compileRenderPlan({ state, media: {} })))
  await runFrames()

  expect([results.at(-1).left.value, results.at(-1).right.value]).toEqual([0.25, 0.5])
})
