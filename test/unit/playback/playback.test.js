import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assetListOpened } from '#core/media/slice.js'
import { selectIsPlaying, selectLoopRegion, selectPositionMs } from '#core/playback/selectors.js'
import { loopRegionChanged, loopToggled, metronomeToggled } from '#core/playback/slice.js'
import { getPlayheadMs, previewEffect, previewTrack, seekPlayback, startPlayback, stopPlayback } from '#core/playback/thunks.js'
import { projectClosed } from '#core/project/events.js'
import { visibleStateChanged } from '#core/project/slice.js'
import { buildEffect, buildProject, buildTrack } from '#test/builders.js'
import { openProject } from './open-project.js'

test('a count-in lasts whole bars at the project tempo', async () => {
  const { dispatch, getTransport } = await openProject(buildProject({ tempoBpm: 90, timeSignature: '3/4' }))

  await dispatch(startPlayback({ fromMs: 500, countInBars: 2 }))

  assert.deepEqual(getTransport(), { isPlaying: true, positionMs: 500, countInMs: 4000 })
})

test('a stop keeps the position that the engine had reached', async () => {
  const { dispatch, getState, movePlayheadTo } = await openProject()
  await dispatch(startPlayback())
  await movePlayheadTo(1500)

  dispatch(stopPlayback())

  assert.equal(selectPositionMs(getState()), 1500)
})

test('a stop cancels a start that is waiting for audio', async () => {
  const { dispatch, getTransport } = await openProject()
  const start = dispatch(startPlayback())

  dispatch(stopPlayback())
  await start

  assert.equal(getTransport().isPlaying, false)
})

test('playback starts without audio that takes more than two seconds to arrive', async () => {
  const { dispatch, clock, getTransport } = await openProject()
  dispatch(assetListOpened({ projectId: 'project-1', assetsDirectory: '/assets' }))
  dispatch(startPlayback())
  await clock.advance(1999)
  const wasPlayingBeforeTimeout = getTransport().isPlaying

  await clock.advance(1)

  assert.deepEqual([wasPlayingBeforeTimeout, getTransport().isPlaying], [false, true])
})

test('the playhead follows a seek before the engine has obeyed it', async () => {
  const { dispatch, movePlayheadTo } = await openProject()
  await dispatch(startPlayback())
  await movePlayheadTo(1500)

  dispatch(seekPlayback(3000))

  assert.equal(dispatch(getPlayheadMs()), 3000)
})

test('a seek during a recording is ignored', async () => {
  const { dispatch, getTransport } = await openProject()
  await dispatch(startPlayback({ isRecording: true }))

  dispatch(seekPlayback(3000))

  assert.equal(getTransport().positionMs, 0)
})

test('playback stops at the end of the last clip', async () => {
  const { dispatch, getState, movePlayheadTo } = await openProject()
  await dispatch(startPlayback())

  await movePlayheadTo(4010)

  assert.equal(selectIsPlaying(getState()), false)
})

test('a recording runs past the end of the last clip', async () => {
  const { dispatch, getState, movePlayheadTo } = await openProject()
  await dispatch(startPlayback({ isRecording: true }))

  await movePlayheadTo(9000)

  assert.equal(selectIsPlaying(getState()), true)
})

test('play at the end of the project starts from the top', async () => {
  const { dispatch, getTransport } = await openProject()
  dispatch(seekPlayback(4000))

  await dispatch(startPlayback())

  assert.equal(getTransport().positionMs, 0)
})

test('the loop region reaches the engine once looping is on', async () => {
  const { dispatch, clock, getLastValues } = await openProject()

  dispatch(loopRegionChanged({ startMs: 1000, endMs: 2000 }))
  dispatch(loopToggled())
  await clock.advance(0)

  assert.deepEqual(getLastValues('setLoop'), [48000, 96000])
})

test('the metronome counts eighth notes in 6/8', async () => {
  const { dispatch, clock, getLastValues } = await openProject(buildProject({ timeSignature: '6/8' }))

  dispatch(metronomeToggled())
  await clock.advance(0)

  assert.deepEqual(getLastValues('setMetronome'), [1, 12000, 6])
})

test('a change to the project reaches the engine', async () => {
  const { dispatch, clock, getLastValues } = await openProject()

  dispatch(visibleStateChanged(buildProject({ tracks: [buildTrack({ volume: 0.25 })] })))
  await clock.advance(0)

  assert.deepEqual(getLastValues('setTrackGains'), [0, 0.25, 0.25])
})

test('moving the fader of a muted track does not make it audible', async () => {
  const { dispatch, getLastValues } = await openProject(buildProject({ tracks: [buildTrack({ muted: true })] }))

  dispatch(previewTrack('track-1', { volume: 1.2 }))

  assert.deepEqual(getLastValues('setTrackGains'), [0, 0, 0])
})

test('a turning knob reaches the engine without changing the store', async () => {
  const { dispatch, getState, getLastValues } = await openProject(buildProject({ effects: [buildEffect({ type: 'compressor' })] }))
  const stateBefore = getState()

  dispatch(previewEffect('effect-1', { thresholdDb: -33 }))

  assert.ok(getLastValues('setTrackEffects').includes(-33))
  assert.equal(getState(), stateBefore)
})

test('a phone call pauses playback', async () => {
  const { dispatch, getState, binding } = await openProject()
  await dispatch(startPlayback())

  binding.emitEvent({ name: 'interruptionBegan' })

  assert.equal(selectIsPlaying(getState()), false)
})

test('a pause for an interruption does not take the audio focus back', async () => {
  const { dispatch, clock, binding } = await openProject()
  await dispatch(startPlayback())
  await clock.advance(0)
  binding.commands.length = 0

  binding.emitEvent({ name: 'interruptionBegan' })
  await clock.advance(0)

  assert.ok(binding.commands.every(({ name }) => name !== 'startOutput'))
})

test('unplugging headphones pauses playback', async () => {
  const { dispatch, getState, binding } = await openProject()
  const emitRoute = (kind) => binding.emitEvent({
    name: 'routeChanged',
    text: JSON.stringify({ input: null, inputs: [], output: { kind } })
  })
  emitRoute('wired')
  await dispatch(startPlayback())

  emitRoute('speaker')

  assert.equal(selectIsPlaying(getState()), false)
})

test('closing the project stops the transport', async () => {
  const { dispatch, getTransport } = await openProject()
  await dispatch(startPlayback())

  dispatch(projectClosed())

  assert.equal(getTransport().isPlaying, false)
})

test('closing the project empties the engine', async () => {
  const { dispatch, audioEngine } = await openProject()

  dispatch(projectClosed())

  assert.equal(audioEngine.getSlotTrackId(0), null)
})

test('the loop region keeps its bars through a tempo change', async () => {
  const { dispatch, getState } = await openProject(buildProject({ tempoBpm: 120 }))
  dispatch(loopRegionChanged({ startMs: 2000, endMs: 6000 }))

  dispatch(visibleStateChanged(buildProject({ tempoBpm: 60 })))

  assert.deepEqual(selectLoopRegion(getState()), { startMs: 4000, endMs: 12000 })
})

test('a loop region that a tempo change moves past 60 minutes stays where it was', async () => {
  const { dispatch, getState } = await openProject(buildProject({ tempoBpm: 120 }))
  const region = { startMs: 3_000_000, endMs: 3_004_000 }
  dispatch(loopRegionChanged(region))

  dispatch(visibleStateChanged(buildProject({ tempoBpm: 60 })))

  assert.deepEqual(selectLoopRegion(getState()), region)
})

test('the loop region cannot change during a recording', async () => {
  const { dispatch, getState } = await openProject()
  dispatch(loopRegionChanged({ startMs: 0, endMs: 2000 }))
  await dispatch(startPlayback({ isRecording: true, isLooping: true }))

  dispatch(loopRegionChanged({ startMs: 0, endMs: 4000 }))

  assert.deepEqual(selectLoopRegion(getState()), { startMs: 0, endMs: 2000 })
})
