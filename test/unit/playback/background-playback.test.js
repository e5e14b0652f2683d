import assert from 'node:assert/strict'
import { test } from 'node:test'
import { selectIsPlaying } from '#core/playback/selectors.js'
import { startPlayback, stopPlayback } from '#core/playback/thunks.js'
import { projectClosed } from '#core/project/events.js'
import { buildClip, buildProject } from '#test/builders.js'
import { openProject } from './open-project.js'

const LENGTH_MS = 120000
const PROJECT_STATE = buildProject({ clips: [buildClip({ lengthMs: LENGTH_MS })] })

async function playInBackground (playbackOptions) {
  const app = await openProject(PROJECT_STATE)
  await app.dispatch(startPlayback(playbackOptions))
  await app.clock.advance(0)
  app.appState.setIsActive(false)
  return app
}

function listServiceEvents (deviceEvents) {
  return deviceEvents.filter(({ type }) => type === 'playbackService')
}

test('playback continues in the background', async () => {
  const { getTransport, getOutputCommandName } = await playInBackground()

  assert.deepEqual([getTransport().isPlaying, getOutputCommandName()], [true, 'startOutput'])
})

test('the playback service names the project', async () => {
  const { deviceEvents } = await playInBackground()

  assert.equal(listServiceEvents(deviceEvents)[0].title, PROJECT_STATE.project.title)
})

test('downloads follow the playhead in the background', async () => {
  const { getState, movePlayheadTo } = await playInBackground()

  await movePlayheadTo(45000)

  assert.equal(getState().media.downloadPositionMs, 45000)
})

for (const [cause, endPlayback] of [
  ['the end of the project', (app) => app.movePlayheadTo(LENGTH_MS)],
  ['the Stop action', (app) => app.notifications.pressStop()],
  ['a phone call', (app) => app.binding.emitEvent({ name: 'interruptionBegan' })],
  ['closing the project', (app) => app.dispatch(projectClosed())]
]) {
  test(`${cause} releases the service and the output in the background`, async () => {
    const app = await playInBackground()

    await endPlayback(app)
    await app.clock.advance(0)

    assert.deepEqual(listServiceEvents(app.deviceEvents).map((event) => event.isRunning), [true, false])
    assert.equal(app.getOutputCommandName(), 'stopOutput')
  })
}

for (const [outcome, startPlaybackService] of [
  ['failed', () => Promise.reject(new Error('Start refused'))],
  ['is still starting', () => new Promise(() => {})]
]) {
  test(`playback pauses in the background if the service ${outcome}`, async () => {
    const { dispatch, getState, appState, clock, notifications } = await openProject()
    notifications.startPlaybackService = startPlaybackService
    await dispatch(startPlayback())
    await clock.advance(0)

    appState.setIsActive(false)

    assert.equal(selectIsPlaying(getState()), false)
  })
}

test('a recording starts no playback service', async () => {
  const { deviceEvents } = await playInBackground({ isRecording: true })

  assert.deepEqual(listServiceEvents(deviceEvents), [])
})

test('the Stop action does not end a recording', async () => {
  const { getState, notifications } = await playInBackground({ isRecording: true })

  notifications.pressStop()

  assert.equal(selectIsPlaying(getState()), true)
})

test('the output stops in the background once a recording ends', async () => {
  const { dispatch, clock, getOutputCommandName } = await playInBackground({ isRecording: true })
  const nameWhilePlaying = getOutputCommandName()

  dispatch(stopPlayback())
  await clock.advance(0)

  assert.deepEqual([nameWhilePlaying, getOutputCommandName()], ['startOutput', 'stopOutput'])
})
